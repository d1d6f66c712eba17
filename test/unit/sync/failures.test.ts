import { isAppActiveAtom } from '@/atoms/clock';
import { isSyncFailureVisibleAtom, syncPhaseAtom, syncStateAtom } from '@/atoms/sync';
import { startServices } from '@/services/lifecycle';
import { resumePausedSync, runSyncCycle } from '@/services/sync/syncCycle';
import { storedRejectedRecords } from '@/storage/storedValues';

import { createMemoryCloud } from '../../fakes/memoryCloud';
import { createMemorySyncStore } from '../../fakes/memorySyncStore';
import {
  addItem,
  createTestDevice,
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
