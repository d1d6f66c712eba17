import { getDoneUntimedItemsAtom } from '@/atoms/days';
import { routinesAtom } from '@/atoms/routines';
import { WEEKDAYS } from '@/lib/constants/time';
import { findItem } from '@/services/days';
import { undoLastEdit } from '@/services/edits/commitEdit';

import { createMemoryCloud } from '../../fakes/memoryCloud';
import { buildRepeat } from '../../support/builders';
import {
  addItem,
  advanceDays,
  createTestDevice,
  deleteItem,
  getItem,
  getItems,
  listDay,
  syncDevices,
  TODAY,
  TOMORROW,
  updateItem
} from '../../support/testDevice';
import { openItem, openNewItem } from './editorHarness';

const DAILY = { recurrence: { repeat: buildRepeat(WEEKDAYS), untilDayKey: null } };

let cloud, device, item;
beforeEach(() => {
  cloud = createMemoryCloud();
  device = createTestDevice({ cloud });
  addItem(device, 'Run', '07:00', '07:45');
  item = getItem(device, 'Run');
});

const editItem = (fields) =>
  openItem(device, findItem(device, item.id)).fillFields(fields).saveForm();

it('keeps a field that changed elsewhere while the editor was open', async () => {
  const editor = openItem(device, item).fillFields({ Start: '09:00' });
  updateItem(device, item, { title: 'Jog' });
  await editor.saveForm();
  expect(listDay(device)).toEqual(['Jog 09:00-09:45']);
});

it('keeps an edit to an item that was deleted elsewhere', async () => {
  const editor = openItem(device, item).fillFields({ Title: 'Jog' });
  deleteItem(device, item);
  await editor.saveForm();
  expect(listDay(device)).toEqual(['Jog 07:00-07:45']);
});

it.each([{ Start: '09:00' }, { color: 'red' }, { kind: 'reminder' }, { alerts: false }, DAILY])(
  'counts %j as a change',
  (fields) => {
    for (const editor of [openNewItem(device), openItem(device, item)]) {
      expect(editor.hasChanges()).toBe(false);
      expect(editor.fillFields(fields).hasChanges()).toBe(true);
    }
  }
);

it('keeps the length of a task that is made untimed and timed again the next day', async () => {
  await editItem({ kind: 'anytime' });
  advanceDays(device, 1);
  await editItem({ kind: 'task' });
  expect([listDay(device), listDay(device, TOMORROW)]).toEqual([[], ['Run 10:30-11:15']]);
});

it('lists an untimed item on the day that it is ticked', async () => {
  await editItem({ kind: 'anytime' });
  advanceDays(device, 1);
  await editItem({ done: true });
  expect(device.store.get(getDoneUntimedItemsAtom(TOMORROW))).toMatchObject([{ title: 'Run' }]);
});

describe('with a repeat', () => {
  it('replaces the item with its instance, and keeps the tick', async () => {
    updateItem(device, item, { done: true });
    await editItem(DAILY);
    expect([TODAY, TOMORROW].map((dayKey) => getItems(device, dayKey))).toMatchObject([
      [{ source: 'routine', done: true }],
      [{ source: 'routine', done: false }]
    ]);
  });

  it('keeps the item on a day that the routine skips', async () => {
    await editItem({ recurrence: { repeat: buildRepeat([5]), untilDayKey: null } });
    expect([listDay(device), listDay(device, TOMORROW)]).toEqual([
      ['Run 07:00-07:45'],
      ['Run 07:00-07:45']
    ]);
  });

  it('keeps a past item', async () => {
    advanceDays(device, 1);
    await editItem(DAILY);
    expect([listDay(device), listDay(device, TOMORROW)]).toEqual([
      ['Run 07:00-07:45'],
      ['Run 07:00-07:45']
    ]);
  });

  it('is reverted by one Undo', async () => {
    await editItem({ ...DAILY, done: true });
    undoLastEdit(device);
    expect(getItems(device)).toMatchObject([{ id: item.id }]);
    expect(device.store.get(routinesAtom)).toEqual([]);
  });

  it('can be converted again after an Undo', async () => {
    await editItem({ ...DAILY, done: true });
    undoLastEdit(device);
    await editItem(DAILY);
    expect(getItems(device)).toMatchObject([{ source: 'routine' }]);
  });

  it('gives one routine when two devices convert it', async () => {
    const otherDevice = createTestDevice({ cloud });
    await syncDevices(device, otherDevice);
    await editItem(DAILY);
    await openItem(otherDevice, item).fillFields(DAILY).saveForm();
    await syncDevices(device, otherDevice, device);
    expect(listDay(device, TOMORROW)).toEqual(['Run 07:00-07:45']);
  });
});
