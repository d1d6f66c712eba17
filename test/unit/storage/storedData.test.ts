import { entitlementAtom } from '@/atoms/access';
import { hasQuarantineNoticeAtom } from '@/atoms/database';
import { settingsAtom } from '@/atoms/settings';
import { syncStateAtom } from '@/atoms/sync';

import storedVersion1 from '../../fixtures/storageVersion1.json';
import {
  addItem,
  createTestDevice,
  flushPromises,
  getDayPlan,
  getItem,
  listDay,
  restartDevice,
  syncDevices,
  TODAY,
  TOMORROW,
  updateItem
} from '../../support/testDevice';

const DAY_KEY = `day/${TODAY}`;

let device;
let keyValueStore;
beforeEach(() => {
  device = createTestDevice();
  keyValueStore = device.platform.keyValueStore;
});

function rewriteValue(key, transformText) {
  keyValueStore.set(key, transformText(keyValueStore.getString(key)));
  restartDevice(device);
}

it('opens data stored in format version 1', () => {
  for (const [key, value] of Object.entries(storedVersion1))
    keyValueStore.set(key, JSON.stringify(value));
  restartDevice(device);

  expect({
    days: [TODAY, TOMORROW, '2027-01-11'].map((dayKey) => listDay(device, dayKey)),
    note: readNote(device),
    theme: device.store.get(settingsAtom).theme,
    product: device.store.get(entitlementAtom).product,
    pendingCount: device.store.get(syncStateAtom).pendingCount
  }).toEqual({
    days: [['Run 07:00-07:45', 'Coffee 08:00-08:30', 'Café 09:00'], ['Coffee 09:00-09:30'], []],
    note: 'Bring the folder',
    theme: 'light',
    product: 'lifetime',
    pendingCount: 7
  });
});

it('reads no other day when it opens one', () => {
  addItem(device, 'Run', '07:00', '07:45', { dayKey: TOMORROW });
  const getString = jest.spyOn(keyValueStore, 'getString');
  restartDevice(device);
  listDay(device);
  expect(getString.mock.calls.flat().filter((key) => key.startsWith('day/'))).toEqual([DAY_KEY]);
});

it('keeps a field from a newer version through an edit', () => {
  addItem(device, 'Run', '07:00', '07:45');
  rewriteValue(DAY_KEY, (text) => text.replace('"title"', '"location":"Park","title"'));
  updateItem(device, getItem(device, 'Run'), { title: 'Jog' });
  expect(JSON.parse(keyValueStore.getString(DAY_KEY))[0].record).toMatchObject({
    title: 'Jog',
    location: 'Park'
  });
});

describe('an unreadable value', () => {
  beforeEach(() => {
    addItem(device, 'Run', '07:00', '07:45');
    addItem(device, 'Read', '21:00', '22:00');
  });

  it('is quarantined before its key is written again', () => {
    rewriteValue(DAY_KEY, () => '[{"rec');
    addItem(device, 'Swim', '18:00', '19:00');
    expect(keyValueStore.getString(`quarantine/${DAY_KEY}/0`)).toBe('[{"rec');
  });

  it('is reported to the user', async () => {
    rewriteValue(DAY_KEY, () => '[{"rec');
    listDay(device);
    await flushPromises();
    expect(device.store.get(hasQuarantineNoticeAtom)).toBe(true);
  });

  it('keeps its valid records', () => {
    rewriteValue(DAY_KEY, (text) => text.replace('"startMin":420', '"startMin":"early"'));
    expect(listDay(device)).toEqual(['Read 21:00-22:00']);
  });

  it('is restored from the cloud', async () => {
    await syncDevices(device);
    rewriteValue(DAY_KEY, () => '');
    listDay(device);
    await flushPromises();
    await syncDevices(device);
    expect(listDay(device)).toEqual(['Run 07:00-07:45', 'Read 21:00-22:00']);
  });

  it('is rebuilt if it is the index', async () => {
    rewriteValue('partitionIndex', () => '{');
    device.store.get(syncStateAtom);
    await flushPromises();
    expect(device.store.get(syncStateAtom).pendingCount).toBe(2);
  });
});
