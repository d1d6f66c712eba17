import { isAppActiveAtom } from '@/atoms/clock';
import { syncStateAtom } from '@/atoms/sync';
import { runRemoteRefresh } from '@/services/lifecycle';
import { runSyncCycle } from '@/services/sync/syncCycle';
import { startSyncService } from '@/services/sync/syncService';
import { waitForDelay } from '@/utils/async';

import { holdBackgroundTime } from '../../../modules/cloud-sync/src/backgroundTime';
import { subscribeToSilentPushes } from '../../../modules/cloud-sync/src/silentPushes';
import { createScriptedBackgroundTime } from '../../fakes/scriptedBackgroundTime';
import { createCloudDevice, getSyncPhase } from '../../support/cloudDevices';
import { CLOUD_FACTORIES } from '../../support/cloudFactories';
import { addItem, getItem, moveItem, syncDevices, TOMORROW } from '../../support/testDevice';

const LATENCY_MS = 200;

describe.each(['cloudKit', 'drive'])('in the background, on %s', (storeName) => {
  let cloud;
  let phone;
  let system;
  beforeEach(async () => {
    jest.useFakeTimers();
    cloud = CLOUD_FACTORIES[storeName]();
    phone = createCloudDevice(cloud);
    system = createScriptedBackgroundTime();

    const { pull } = phone.platform.syncStore;
    Object.assign(phone.platform.syncStore, {
      pull: (since) => waitForDelay(LATENCY_MS).then(() => pull(since)),
      holdBackgroundTime: (work) => holdBackgroundTime(system.transport, work)
    });
    startSyncService(phone);
    await jest.advanceTimersByTimeAsync(1000);
  });
  afterEach(() => jest.useRealTimers());

  const leaveApp = () => phone.store.set(isAppActiveAtom, false);
  const getOutcome = () => [getSyncPhase(phone), phone.store.get(syncStateAtom).pendingCount];

  it('uploads an edit made just before leaving', async () => {
    addItem(phone, 'Run', '07:00', '07:45');
    leaveApp();
    await system.runUntilSuspended();
    expect(getOutcome()).toEqual(['idle', 0]);
  });

  it('uploads an edit made while a cycle was running', async () => {
    void runSyncCycle(phone);
    await jest.advanceTimersByTimeAsync(LATENCY_MS / 2);
    addItem(phone, 'Run', '07:00', '07:45');
    leaveApp();
    await system.runUntilSuspended();
    expect(getOutcome()).toEqual(['idle', 0]);
  });

  it('uploads an edit made after leaving', async () => {
    leaveApp();
    addItem(phone, 'Run', '07:00', '07:45');
    await system.runUntilSuspended();
    expect(getOutcome()).toEqual(['idle', 0]);
  });

  it('waits out throttling', async () => {
    cloud.queueFault('throttling', 2);
    addItem(phone, 'Run', '07:00', '07:45');
    leaveApp();
    await system.runUntilSuspended();
    expect(getOutcome()).toEqual(['idle', 0]);
  });

  it('times out a call that never returns, and leaves no timer', async () => {
    phone.platform.syncStore.pull = () => new Promise(() => {});
    addItem(phone, 'Run', '07:00', '07:45');
    leaveApp();
    await system.runUntilSuspended();
    expect([...getOutcome(), jest.getTimerCount()]).toEqual(['timedOut', 1, 0]);
  });
});

describe('a silent push', () => {
  // Resolves with the result of `readState` at the moment that the push is completed.
  function deliverPush(device, handlePush, readState) {
    return new Promise((resolve) => {
      const transport = {
        addListener: (_, listener) => listener({ pushId: 'push-1' }),
        completePush: async (pushId) => resolve(readState(pushId))
      };
      subscribeToSilentPushes(transport, handlePush, device.platform.logger);
    });
  }

  it('is completed only once the alerts follow the pulled change', async () => {
    const cloud = CLOUD_FACTORIES.cloudKit();
    const [phone, tablet] = [createCloudDevice(cloud), createCloudDevice(cloud)];
    addItem(tablet, 'Run', '17:00', '17:45');
    await syncDevices(tablet);
    await runRemoteRefresh(phone);
    moveItem(tablet, getItem(tablet, 'Run'), TOMORROW);
    await runRemoteRefresh(tablet);

    const alerts = await deliverPush(
      phone,
      () => runRemoteRefresh(phone),
      phone.platform.notifier.pending
    );
    expect(new Set(alerts)).toEqual(new Set(await tablet.platform.notifier.pending()));
  });

  it('is completed, and the error logged, when its handler fails', async () => {
    const phone = createCloudDevice(CLOUD_FACTORIES.cloudKit());
    const pushId = await deliverPush(
      phone,
      () => Promise.reject(new RangeError()),
      (id) => id
    );
    expect([pushId, phone.platform.logger.readLog()]).toEqual([
      'push-1',
      expect.stringContaining('RangeError')
    ]);
  });
});
