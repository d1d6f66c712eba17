import { isAppActiveAtom } from '@/atoms/clock';
import { isSyncFailureVisibleAtom, syncPhaseAtom, syncStateAtom } from '@/atoms/sync';
import { SyncError } from '@/lib/errors/SyncError';
import { startServices } from '@/services/lifecycle';
import { resumePausedSync } from '@/services/sync/syncActions';
import { runSyncCycle } from '@/services/sync/syncCycle';
import { storedRejectedRecords } from '@/storage/storedValues';

import { createMemoryCloud } from '../../fakes/memoryCloud';
import { createMemorySyncStore } from '../../fakes/memorySyncStore';
import {
  addItem,
  createTestDevice,
  deleteItem,
  getItem,
  listDay,
  restartDevice,
  syncDevices
} from '../../support/testDevice';

let device;
let syncStore;
beforeEach(() => {
  device = createTestDevice();
  syncStore = device.platform.syncStore;
  addItem(device, 'Run', '07:00', '07:45');
});

const listCloudTitles = () =>
  device.platform.syncStore.cloud.readRecords().flatMap((record) => record.fields.title ?? []);

it.each([
  ['offline', (store) => store.setOffline(true), false],
  ['signedOut', (store) => store.setMode('signedOut'), false],
  ['refused', (store) => store.setMode('refusing'), true],
  ['quotaExceeded', (store) => store.setMode('full'), true]
])('keeps the change queued when the outcome is %s', async (phase, configureStore, showsToast) => {
  configureStore(syncStore);
  await syncDevices(device);
  const { get } = device.store;
  expect([
    get(syncPhaseAtom),
    get(syncStateAtom).pendingCount,
    get(isSyncFailureVisibleAtom)
  ]).toEqual([phase, 1, showsToast]);
});

it('uploads no deletion until the other changes are in the cloud', async () => {
  await syncDevices(device);
  deleteItem(device, getItem(device, 'Run'));
  addItem(device, 'Ski', '09:00', '12:00', { dayKey: '2026-12-20' });
  const push = jest.spyOn(syncStore, 'push').mockRejectedValue(new SyncError('offline'));
  await syncDevices(device);
  expect(push.mock.calls.flatMap(([records]) => records)).toMatchObject([{ deleted: false }]);
});

it('logs nothing for being offline', async () => {
  jest.spyOn(syncStore, 'pull').mockRejectedValue(new SyncError('offline'));
  await syncDevices(device);
  expect(device.platform.logger.readLog()).toBe('[]');
});

it('keeps the cursor behind a page that was merged only in part', async () => {
  for (let index = 0; index < 50; index++) addItem(device, `Task ${index}`, '09:00', '10:00');
  await syncDevices(device);
  const tablet = createTestDevice({ cloud: syncStore.cloud });
  tablet.database.subscribe(() => (tablet.platform.keyValueStore.shouldFailWrites = true));
  await syncDevices(tablet);

  tablet.platform.keyValueStore.shouldFailWrites = false;
  restartDevice(tablet);
  expect(listDay(tablet).length).toBeLessThan(51);
  await syncDevices(tablet);
  expect(listDay(tablet)).toHaveLength(51);
});

it('keeps a refused change and its error across a restart', async () => {
  syncStore.setMode('refusing');
  await syncDevices(device);
  restartDevice(device);
  expect(device.store.get(syncStateAtom)).toEqual({
    pendingCount: 1,
    lastError: 'refused',
    lastSyncAt: null
  });
});

it('sets a malformed record aside and merges the rest of its page', async () => {
  await syncDevices(device);
  syncStore.cloud.appendRecords([{ type: 'item', id: 'broken' }]);
  const tablet = createTestDevice({ cloud: syncStore.cloud });
  await syncDevices(tablet);
  expect(listDay(tablet)).toEqual(['Run 07:00-07:45']);
  expect(storedRejectedRecords.read(tablet.database)).toEqual(['{"id":"broken","type":"item"}']);
});

it('uploads nothing while an edit exists only in memory', async () => {
  device.platform.keyValueStore.shouldFailWrites = true;
  addItem(device, 'Read', '21:00', '22:00');
  await syncDevices(device);
  expect(listCloudTitles()).toEqual([]);
});

describe.each([
  [
    'accountChanged',
    () => (device.platform.syncStore = createMemorySyncStore(createMemoryCloud('account-2')))
  ],
  ['cloudErased', () => syncStore.cloud.eraseRecords()]
])('when the phase is %s', (phase, changeCloud) => {
  beforeEach(async () => {
    await syncDevices(device);
    changeCloud();
    addItem(device, 'Read', '21:00', '22:00');
    await syncDevices(device);
  });

  it('pauses without uploading', () => {
    expect([device.store.get(syncPhaseAtom), listCloudTitles()]).toEqual([phase, []]);
  });

  it('uploads everything once the user agrees', async () => {
    await resumePausedSync(device);
    expect(listCloudTitles()).toEqual(['Run', 'Read']);
  });
});

describe('with timers', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('recovers after a call that never returns', async () => {
    jest.spyOn(syncStore, 'pull').mockReturnValueOnce(new Promise(() => {}));
    void runSyncCycle(device);
    await jest.advanceTimersByTimeAsync(120_000);
    await syncDevices(device);
    expect(listCloudTitles()).toEqual(['Run']);
  });

  describe.each([
    ['timedOut', 'TimeoutError', () => new Promise(() => {}), 120_000],
    ['internalError', 'TypeError', () => Promise.reject(new TypeError('bug')), 0]
  ])('when a push ends as %s', (phase, errorName, failPush, failureDelayMs) => {
    beforeEach(async () => {
      jest.spyOn(syncStore, 'push').mockImplementationOnce(failPush);
      startServices(device);
      await jest.advanceTimersByTimeAsync(failureDelayMs);
    });

    it('reports that cause', () => {
      const { get } = device.store;
      expect([
        get(syncPhaseAtom),
        get(syncStateAtom).lastError,
        get(isSyncFailureVisibleAtom)
      ]).toEqual([phase, phase, true]);
    });

    it('logs the error', () => {
      expect(JSON.parse(device.platform.logger.readLog())).toMatchObject([
        { operation: 'runSyncCycle', name: errorName }
      ]);
    });

    it('retries by itself', async () => {
      await jest.advanceTimersByTimeAsync(60_000);
      expect(listCloudTitles()).toEqual(['Run']);
    });
  });

  it('retries a refused push by itself', async () => {
    syncStore.setMode('refusing');
    startServices(device);
    await jest.advanceTimersByTimeAsync(1000);
    syncStore.setMode('normal');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listCloudTitles()).toEqual(['Run']);
  });

  it('uploads a fresh edit and leaves no timer when the app goes to the background', async () => {
    startServices(device);
    await jest.advanceTimersByTimeAsync(0);
    addItem(device, 'Read', '21:00', '22:00');
    device.store.set(isAppActiveAtom, false);
    await jest.advanceTimersByTimeAsync(0);
    expect([listCloudTitles(), jest.getTimerCount()]).toEqual([['Run', 'Read'], 0]);
  });
});
