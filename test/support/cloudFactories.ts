import { SyncError } from '@/lib/errors/SyncError';

import { createCloudKitStore } from '../../modules/cloud-sync/src/cloudKitStore';
import { createDriveStore } from '../../modules/cloud-sync/src/driveStore';
import { createFaultSource } from '../fakes/faultSource';
import { createMemoryCloud } from '../fakes/memoryCloud';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import { createMemorySyncStore } from '../fakes/memorySyncStore';
import { createScriptedCloudKit } from '../fakes/scriptedCloudKit';
import { createScriptedDrive } from '../fakes/scriptedDrive';

function addFaults(store, faults) {
  async function openConnection() {
    await faults.waitForLatency();
    if (faults.takeFault('throttling')) throw new SyncError('unavailable', 'simulated throttling');
  }

  return {
    ...store,
    async pull(since) {
      await openConnection();
      if (since !== null && faults.takeFault('emptyPage'))
        return { records: [], cursor: since, hasMore: true };
      return store.pull(faults.takeFault('expiredChangeToken') ? null : since);
    },
    async push(records) {
      await openConnection();
      return store.push(records);
    }
  };
}

/**
 * Each factory creates one cloud account. A condition is `offline`, `signedOut` or `full`.
 * `addRawRecord` stores a value as a device with another release would. `setFaultSource` makes the
 * cloud misbehave at random, until it is given null.
 */
export const CLOUD_FACTORIES = {
  memory() {
    const faults = createFaultSource();
    const cloud = createMemoryCloud();
    const stores = [];
    return {
      connectDevice() {
        stores.push(createMemorySyncStore(cloud));
        return addFaults(stores.at(-1), faults);
      },
      setFaultSource: faults.setRandom,
      queueFault: faults.queueFault,
      setCondition: (condition) =>
        stores.forEach((store) =>
          condition === 'offline' ? store.setOffline(true) : store.setMode(condition)
        ),
      eraseData: cloud.eraseRecords,
      addRawRecord: (value) => cloud.appendRecords([value]),
      addMalformedData: () => cloud.appendRecords([{ type: 'unknown' }])
    };
  },
  cloudKit() {
    const faults = createFaultSource();
    const server = createScriptedCloudKit(faults);
    return {
      ...server,
      setFaultSource: faults.setRandom,
      connectDevice: () => createCloudKitStore(server.transport, faults.timer)
    };
  },
  drive() {
    const faults = createFaultSource();
    const server = createScriptedDrive(faults);
    return {
      ...server,
      setFaultSource: faults.setRandom,
      connectDevice: ({
        auth = server.createAuth(),
        fetchResponse = server.fetchResponse,
        keyValueStore = createMemoryKeyValueStore()
      } = {}) => createDriveStore(auth, fetchResponse, keyValueStore, faults.timer)
    };
  }
};
