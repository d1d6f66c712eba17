import { createCloudKitStore } from '../../modules/cloud-sync/src/cloudKitStore';
import { createDriveStore } from '../../modules/cloud-sync/src/driveStore';
import { createMemoryCloud } from '../fakes/memoryCloud';
import { createMemorySyncStore } from '../fakes/memorySyncStore';
import { createScriptedCloudKit } from '../fakes/scriptedCloudKit';
import { createScriptedDrive } from '../fakes/scriptedDrive';

/**
 * Each factory creates one cloud account. A condition is `offline`, `signedOut` or `full`.
 * `addRawRecord` stores a value as a device with another release would.
 */
export const CLOUD_FACTORIES = {
  memory() {
    const cloud = createMemoryCloud();
    const stores = [];
    return {
      connectDevice() {
        stores.push(createMemorySyncStore(cloud));
        return stores.at(-1);
      },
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
    const server = createScriptedCloudKit();
    return { ...server, connectDevice: () => createCloudKitStore(server.transport) };
  },
  drive() {
    const server = createScriptedDrive();
    return {
      ...server,
      connectDevice: () => createDriveStore(server.createAuth(), server.fetchResponse)
    };
  }
};
