import { leftoversAtom } from '@/atoms/replanning';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { dismissItems, markItemsDone } from '@/services/replanning/leftoverEdits';
import { fitItemsIn, makeItemsAnytime } from '@/services/replanning/rescheduleEdits';

import { addRoutine, advanceDays, listDay, setTime, TOMORROW } from '../../support/testDevice';
import { createDay, getNoticeText } from './support';

const MISSED_ITEMS = [
  ['Write', '09:00', '11:00'],
  ['Mail', '14:00', '14:30'],
  ['Meds', '21:00']
];

function createNextDay(time, ...items) {
  const device = createDay('06:00', ...items);
  addRoutine(device);
  setTime(device, `${TOMORROW}T${time}:00Z`);
  return device;
}

const getLeftovers = (device) => device.store.get(leftoversAtom);
const listTitles = (device) => getLeftovers(device).map(({ title }) => title);

it('lists no ticked, fixed or routine item', () => {
  const device = createNextDay(
    '10:00',
    ...MISSED_ITEMS,
    ['Run', '07:00', '07:30', { done: true }],
    ['Dentist', '12:00', '13:00', { fixed: true }]
  );
  expect(listTitles(device)).toEqual(['Write', 'Mail', 'Meds']);
});

it('does not list a night that is still running', () => {
  expect(listTitles(createNextDay('06:59', ['Sleep', '23:00', '07:00']))).toEqual([]);
});

it('lists nothing a day later', () => {
  const device = createNextDay('10:00', ...MISSED_ITEMS, ['Sleep', '23:00', '07:00']);
  advanceDays(device, 1);
  expect(listTitles(device)).toEqual([]);
});

it('fits all in, one after another', () => {
  const device = createNextDay('08:10', ...MISSED_ITEMS);
  fitItemsIn(device, getLeftovers(device));
  expect(listDay(device, TOMORROW)).toEqual([
    'Coffee 08:00-08:30',
    'Write 08:30-10:30',
    'Mail 10:30-11:00',
    'Meds 21:00'
  ]);
});

it('keeps and names the one that no gap holds', () => {
  const device = createNextDay('23:00', ...MISSED_ITEMS);
  fitItemsIn(device, getLeftovers(device));
  expect(listTitles(device)).toEqual(['Write']);
  expect(getNoticeText(device)).toBe('Fitted in: Mail, Meds\nNo gap is long enough for Write');
});

it('leaves dismissed items on their day', () => {
  const device = createNextDay('10:00', ...MISSED_ITEMS);
  const expected = listDay(device);
  dismissItems(device, getLeftovers(device));
  expect(listDay(device)).toEqual(expected);
});

it.each([fitItemsIn, makeItemsAnytime, markItemsDone, dismissItems])(
  '%p clears them all with one Undo',
  (applyAction) => {
    const device = createNextDay('10:00', ...MISSED_ITEMS);
    applyAction(device, getLeftovers(device));
    expect(listTitles(device)).toEqual([]);
    undoLastEdit(device);
    expect(listTitles(device)).toEqual(['Write', 'Mail', 'Meds']);
  }
);
