import { createAgendaRowsAtom } from '@/atoms/home';
import { dismissCardAtom } from '@/atoms/onboarding';
import { selectDayAtom } from '@/atoms/selectedDay';
import { listAgendaRows } from '@/utils/home/agendaRows';
import { CARD_NAMES } from '@/utils/onboarding/cards';

import { buildItem, parseTime } from '../../support/builders';
import { addItem, createTestDevice, setTime, TODAY, TOMORROW } from '../../support/testDevice';

const MEDS = buildItem('Meds', '08:00');
const WATER = buildItem('Water', '09:00');
const LUNCH = buildItem('Lunch', '12:00', '13:00');
const WALK = buildItem('Walk', '17:00', '18:00');
const GYM_TOMORROW = buildItem('Gym', '07:00', '08:00', { dayKey: TOMORROW });

function listRows(items, time, rowCount = 2) {
  return listAgendaRows(items, { todayKey: TODAY, minuteOfDay: parseTime(time) }, rowCount);
}

const getTitles = (rows) => rows.map(({ item }) => item.title);

it('shows the next two items when nothing is due', () => {
  expect(getTitles(listRows([MEDS, LUNCH, WALK], '07:59'))).toEqual(['Meds', 'Lunch']);
});

it('gives all due reminders one row, named after the latest', () => {
  expect(listRows([MEDS, WATER, LUNCH, WALK], '09:00')).toEqual([
    { item: WATER, dueIds: ['Meds', 'Water'] },
    { item: LUNCH, dueIds: [] }
  ]);
});

it('leaves out ticked items and the running task', () => {
  const items = [{ ...MEDS, done: true }, LUNCH, { ...WALK, done: true }, GYM_TOMORROW];
  expect(getTitles(listRows(items, '12:30'))).toEqual(['Gym']);
});

it("does not follow an item with tomorrow's repeat of it", () => {
  const lunchTomorrow = buildItem('Lunch', '12:00', '13:00', { dayKey: TOMORROW });
  expect(getTitles(listRows([LUNCH, lunchTomorrow], '10:00'))).toEqual(['Lunch']);
});

it('never treats a calendar event of no length as due', () => {
  expect(listRows([{ ...MEDS, source: 'calendar', isEditable: false }], '12:30')).toEqual([]);
});

it('gives a single row to what comes next today', () => {
  expect(getTitles(listRows([MEDS, LUNCH], '10:00', 1))).toEqual(['Lunch']);
});

it("gives a single row to a due reminder before tomorrow's first item", () => {
  expect(getTitles(listRows([MEDS, GYM_TOMORROW], '10:00', 1))).toEqual(['Meds']);
});

it('gives a single row to what comes next in the night', () => {
  const nightDose = buildItem('Dose', '01:30', undefined, { dayKey: TOMORROW });
  expect(getTitles(listRows([MEDS, nightDose], '23:00', 1))).toEqual(['Dose']);
});

describe('on a device', () => {
  let device;
  let readRows;
  beforeEach(() => {
    device = createTestDevice({ now: `${TODAY}T23:30:00Z` });
    addItem(device, 'Night shift', '19:00', '07:00');
    addItem(device, 'Break', '02:00', '02:30', { dayKey: TOMORROW });
    const rowsAtom = createAgendaRowsAtom(2);
    readRows = () => device.store.get(rowsAtom);
  });

  it("includes tomorrow's first item, and not the second half of a split task", () => {
    expect(getTitles(readRows())).toEqual(['Break']);
  });

  it('shows a due reminder beside a single row while no card needs the room', () => {
    addItem(device, 'Meds', '22:00');
    for (const name of CARD_NAMES) device.store.set(dismissCardAtom, name);
    expect(getTitles(device.store.get(createAgendaRowsAtom(1, true)))).toEqual(['Meds', 'Break']);
  });

  it.each([
    ['00:00', ['Insulin', 'Break']],
    ['02:44', ['Insulin']],
    ['02:45', []]
  ])('keeps a reminder of 23:45 due for three hours: at %s, %j', (time, expected) => {
    addItem(device, 'Insulin', '23:45');
    setTime(device, `${TOMORROW}T${time}:00Z`);
    expect(getTitles(readRows())).toEqual(expected);
  });

  it('has no rows on a past day', () => {
    device.store.set(selectDayAtom, '2027-01-06');
    expect(readRows()).toEqual([]);
  });

  it('keeps its identity when a minute passes', () => {
    const rows = readRows();
    setTime(device, `${TODAY}T23:31:00Z`);
    expect(readRows()).toBe(rows);
  });
});
