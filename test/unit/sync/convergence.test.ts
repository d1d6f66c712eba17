import { getDayAtom } from '@/atoms/days';
import { settingsAtom } from '@/atoms/settings';
import { updateSettings } from '@/services/edits/settingEdits';

import { createMemoryCloud } from '../../fakes/memoryCloud';
import { buildWhen } from '../../support/builders';
import {
  addItem,
  addRoutine,
  advanceDays,
  createTestDevice,
  deleteItem,
  getItem,
  listDay,
  moveItem,
  syncDevices,
  TODAY,
  TOMORROW,
  updateItem
} from '../../support/testDevice';

let cloud;
let phone;
let tablet;
beforeEach(() => {
  cloud = createMemoryCloud();
  phone = createTestDevice({ cloud });
  tablet = createTestDevice({ cloud });
});

const syncBoth = () => syncDevices(phone, tablet, phone);

function expectOnBoth(dayKey, expected) {
  expect([listDay(phone, dayKey), listDay(tablet, dayKey)]).toEqual([expected, expected]);
}

it('does not update a day when its items are only marked as sent', async () => {
  addItem(phone, 'Run', '07:00', '07:45');
  const handleDayChange = jest.fn();
  phone.store.sub(getDayAtom(TODAY), handleDayChange);
  await syncBoth();
  expect(handleDayChange).not.toHaveBeenCalled();
});

it('has one instance a day after two offline devices extend a routine', async () => {
  addRoutine(phone);
  await syncBoth();
  advanceDays(phone, 10);
  advanceDays(tablet, 10);
  await syncBoth();
  expectOnBoth('2027-02-12', ['Coffee 08:00-08:30']);
});

it('keeps a moved instance when a stale device reaches that day later', async () => {
  addRoutine(phone);
  await syncBoth();
  advanceDays(phone, 10);
  updateItem(phone, getItem(phone, 'Coffee', '2027-02-12'), {
    when: buildWhen('10:00', '10:30', '2027-02-12')
  });
  await syncDevices(phone);
  advanceDays(tablet, 12);
  await syncDevices(tablet, phone);
  expectOnBoth('2027-02-12', ['Coffee 10:00-10:30']);
});

it('does not revive a deleted item when a device returns after 45 days', async () => {
  addItem(phone, 'Gym', '18:00', '19:00');
  await syncBoth();
  addItem(tablet, 'Read', '21:00', '22:00');
  deleteItem(phone, getItem(phone, 'Gym'));
  await syncDevices(phone);
  advanceDays(phone, 45);
  advanceDays(tablet, 45);
  await syncBoth();
  expectOnBoth(TODAY, ['Read 21:00-22:00']);
});

it.each([
  [29, true],
  [30, false]
])('%i days after it uploads, a tombstone is stored: %s', async (dayCount, expected) => {
  addItem(phone, 'Gym', '18:00', '19:00');
  deleteItem(phone, getItem(phone, 'Gym'));
  await syncDevices(phone);
  advanceDays(phone, dayCount);
  await syncDevices(phone);
  expect(phone.platform.keyValueStore.getAllKeys().includes(`day/${TODAY}`)).toBe(expected);
});

it('gives a new device the items, the settings and the earlier first launch', async () => {
  for (let index = 0; index < 40; index++) addItem(phone, `Item ${index}`, '09:00');
  updateSettings(phone, { summaryMin: 1200 });
  const newTablet = createTestDevice({ cloud, now: '2027-01-20T12:00:00Z' });
  await syncDevices(newTablet, phone, newTablet);

  for (const device of [phone, newTablet]) {
    expect(listDay(device)).toHaveLength(40);
    expect(device.store.get(settingsAtom)).toMatchObject({
      summaryMin: 1200,
      firstLaunchAt: Date.parse(`${TODAY}T10:30:00Z`)
    });
  }
});

it('merges settings field by field', async () => {
  updateSettings(phone, { theme: 'light' });
  updateSettings(tablet, { dragEnabled: false });
  await syncBoth();
  expect(phone.store.get(settingsAtom)).toMatchObject({ theme: 'light', dragEnabled: false });
});

it('uploads an edit that is made while its push is in flight', async () => {
  await syncDevices(phone);
  addItem(phone, 'Run', '07:00', '07:45');
  const { push } = phone.platform.syncStore;
  jest.spyOn(phone.platform.syncStore, 'push').mockImplementationOnce((records) => {
    updateItem(phone, getItem(phone, 'Run'), { title: 'Jog' });
    return push(records);
  });
  await syncDevices(phone, phone, tablet);
  expectOnBoth(TODAY, ['Jog 07:00-07:45']);
});

it('creates one item when both devices make the same move', async () => {
  addItem(phone, 'Run', '07:00', '07:45');
  await syncBoth();
  for (const device of [phone, tablet]) moveItem(device, getItem(device, 'Run'), TOMORROW);
  await syncBoth();
  expectOnBoth(TOMORROW, ['Run 07:00-07:45']);
});
