import { entitlementAtom } from '@/atoms/access';
import { quarantineNoticeAtom } from '@/atoms/quarantine';
import { routinesAtom } from '@/atoms/routines';
import { settingsAtom } from '@/atoms/settings';
import { syncStateAtom } from '@/atoms/sync';

import storedVersion1 from '../../fixtures/storageVersion1.json';
import {
  addItem,
  addRoutine,
  createTestDevice,
  flushPromises,
  getItem,
  listDay,
  loadStorage,
  readNote,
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
  loadStorage(device, storedVersion1);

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

it('reads only a day and the one before it', () => {
  addItem(device, 'Run', '07:00', '07:45', { dayKey: TOMORROW });
  const getString = jest.spyOn(keyValueStore, 'getString');
  restartDevice(device);
  listDay(device);
  expect(getString.mock.calls.flat().filter((key) => key.startsWith('day/'))).toEqual([
    'day/2027-01-06',
    DAY_KEY
  ]);
});

it('keeps a field from a newer version through an edit', () => {
  addItem(device, 'Run', '07:00', '07:45');
  rewriteValue(DAY_KEY, (text) => text.replace('"title"', '"location":"Park","title"'));
  updateItem(device, getItem(device, 'Run'), { title: 'Jog' });
  expect(JSON.parse(keyValueStore.getString(DAY_KEY))[0].record.fields).toMatchObject({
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

  it('is reported by its day', async () => {
    rewriteValue(DAY_KEY, () => '[{"rec');
    listDay(device);
    await flushPromises();
    expect(device.store.get(quarantineNoticeAtom)).toContain('7 January 2027');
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

it('shows a title and a color that the editor would refuse', () => {
  addItem(device, 'Run', '07:00');
  rewriteValue(DAY_KEY, (text) => text.replace('Run', 'a'.repeat(100)).replace('green', 'teal'));
  expect(getItem(device, 'a'.repeat(100)).color).toBe('cyan');
});

it.each([
  ['its last byte is cut', (text) => text.slice(0, -1), ['Coffee', 'Tea', 'Walk']],
  ['its last revision is cut', (text) => text.slice(0, -40), ['Coffee', 'Tea']],
  ['a quote is lost in the middle', (text) => text.replace('"Tea"', '"Tea'), ['Coffee', 'Walk']]
])('keeps the other revisions in the routines value when %s', (_, damageText, expected) => {
  for (const title of ['Coffee', 'Tea', 'Walk']) addRoutine(device, { title });
  rewriteValue('routines', damageText);
  expect(
    device.store
      .get(routinesAtom)
      .map(({ title }) => title)
      .sort()
  ).toEqual(expected);
});
