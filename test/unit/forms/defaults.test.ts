import { eventOccurrencesByDayAtom } from '@/atoms/deviceCalendar';
import { ITEM_COLORS } from '@/lib/constants/palettes';
import { updateSettings } from '@/services/edits/settingEdits';

import { buildItem } from '../../support/builders';
import {
  addItem,
  createTestDevice,
  getItem,
  getItems,
  listDay,
  setTime,
  TODAY,
  TOMORROW
} from '../../support/testDevice';
import { openNewItem, openNewRoutine, saveLines } from './editorHarness';

const TITLES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map(
  (letter, index) => `Job ${letter.repeat(index + 1)}`
);

let device;
beforeEach(() => (device = createTestDevice()));

it.each([
  ['typed one by one', TITLES],
  ['pasted together', [TITLES.join('\n')]]
])('gives titles %s neither red nor the color of a neighbor', async (_, lines) => {
  await saveLines(device, ...lines);
  const colors = getItems(device).map(({ color }) => color);
  expect(colors).toHaveLength(TITLES.length);
  expect(colors.filter((color, index) => color === 'red' || color === colors[index + 1])).toEqual(
    []
  );
});

it.each([
  [openNewItem, 'piano tomorrow 5pm'],
  [openNewItem, 'Tea 4pm\npiano tomorrow 5pm'],
  [openNewRoutine, 'piano every friday 5pm']
])('reuses the color of a title: %p, %j', async (openEditor, text) => {
  addItem(device, 'Piano', '18:00', '18:50', { color: 'brown' });
  await openEditor(device).fillFields({ Title: text }).saveForm();
  expect(getItem(device, 'piano', TOMORROW).color).toBe('brown');
});

it.each(ITEM_COLORS)('does not reuse the color of an enclosing %s task', async (color) => {
  addItem(device, 'Shift', '08:00', '20:00', { color });
  addItem(device, 'Meds', '09:00', undefined, { color: 'red' });
  await saveLines(device, 'Round 10am');
  expect(getItem(device, 'Round').color).not.toBe(color);
});

it.each([openNewItem, openNewRoutine])('starts with the default early alert: %p', (openEditor) => {
  updateSettings(device, { defaultEarlyAlertMin: 10 });
  expect(openEditor(device).getValues().earlyAlertMin).toBe(10);
});

it('suggests no calendar event', () => {
  const event = buildItem('Pitch', '09:00', '10:00', { source: 'calendar', color: 'neutral' });
  device.store.set(eventOccurrencesByDayAtom, new Map([[TODAY, [event]]]));
  addItem(device, 'Piano', '18:00', '18:50');
  expect(openNewItem(device).listSuggestions('pi')).toMatchObject([{ title: 'Piano' }]);
});

it('keeps the length of a suggestion when a time is typed after it', async () => {
  const editor = openNewItem(device);
  editor.applySuggestion({ title: 'Piano', durationMin: 50, color: 'brown' });
  await editor.fillFields({ Title: 'Piano 5pm' }).saveForm();
  expect(listDay(device)).toEqual(['Piano 17:00-17:50']);
});

it.each([
  ['Nap 23:55-03:00', 'Nap 00:00-03:00'],
  ['Run 07:00-07:45', 'Run 07:00-07:45']
])('saves %j, typed before midnight and saved after it, as %j', async (line, expected) => {
  setTime(device, `${TODAY}T23:50:00Z`);
  const editor = openNewItem(device).fillFields({ Title: line });
  setTime(device, `${TOMORROW}T00:05:00Z`);
  await editor.saveForm();
  expect(listDay(device, TOMORROW)).toEqual([expected]);
});
