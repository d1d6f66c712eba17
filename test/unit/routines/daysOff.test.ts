import { daysOffAtom } from '@/atoms/routines';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { endDaysOff, removeDaysOff, saveDaysOff } from '@/services/routines/daysOffEdits';
import { listDayKeys } from '@/utils/dayKeys';
import { addRangeEnd, buildDayRange } from '@/utils/month/dayRanges';

import { buildTimes } from '../../support/builders';
import {
  addItem,
  addRoutine,
  createTestDevice,
  getItem,
  getItems,
  listDay,
  setTime,
  updateItem
} from '../../support/testDevice';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = listDayKeys('2027-01-11', 4);
const HOLIDAY = { id: 'holiday', range: buildDayRange(MONDAY, WEDNESDAY), isKeptByRoutineId: {} };

let device;
let workId;
let pillsId;
beforeEach(() => {
  device = createTestDevice();
  pillsId = addRoutine(device, { title: 'Pills', times: buildTimes('08:00') });
  workId = addRoutine(device, { title: 'Work', times: buildTimes('09:00', '17:00') });
});

const listTitles = (dayKey) => getItems(device, dayKey).map(({ title }) => title);

it('skips routine tasks, and keeps routine reminders and one-off items', () => {
  addItem(device, 'Flight', '12:00', '14:00', { dayKey: MONDAY });
  saveDaysOff(device, HOLIDAY);
  expect(listTitles(MONDAY)).toEqual(['Pills', 'Flight']);
});

it('resumes after the last day', () => {
  saveDaysOff(device, HOLIDAY);
  expect([WEDNESDAY, THURSDAY].map(listTitles)).toEqual([['Pills'], ['Pills', 'Work']]);
});

it('follows the choice made for each routine', () => {
  saveDaysOff(device, { ...HOLIDAY, isKeptByRoutineId: { [workId]: true, [pillsId]: false } });
  expect(listTitles(MONDAY)).toEqual(['Work']);
});

it('refills the days that a change leaves out', () => {
  saveDaysOff(device, HOLIDAY);
  saveDaysOff(device, { ...HOLIDAY, range: buildDayRange(TUESDAY, THURSDAY) }, HOLIDAY);
  expect([MONDAY, THURSDAY].map(listTitles)).toEqual([['Pills', 'Work'], ['Pills']]);
});

it('leaves the days already taken empty when it is ended early', () => {
  saveDaysOff(device, HOLIDAY);
  setTime(device, `${TUESDAY}T07:00:00Z`);
  endDaysOff(device, HOLIDAY);
  expect([MONDAY, TUESDAY].map(listTitles)).toEqual([['Pills'], ['Pills', 'Work']]);
});

it.each([
  ['12:00', ['Pills', 'Work']],
  ['18:00', ['Pills']]
])('adds no task that is over when it is ended at %s', (time, expected) => {
  saveDaysOff(device, HOLIDAY);
  setTime(device, `${TUESDAY}T${time}:00Z`);
  endDaysOff(device, HOLIDAY);
  expect(listTitles(TUESDAY)).toEqual(expected);
});

describe.each([
  ['removed', () => removeDaysOff(device, HOLIDAY.id)],
  ['shortened', () => saveDaysOff(device, { ...HOLIDAY, range: buildDayRange(MONDAY) }, HOLIDAY)],
  ['moved', () => saveDaysOff(device, { ...HOLIDAY, range: buildDayRange(THURSDAY) }, HOLIDAY)],
  [
    'switched to keep a routine',
    () => saveDaysOff(device, { ...HOLIDAY, isKeptByRoutineId: { [workId]: true } }, HOLIDAY)
  ]
])('when it is %s on its second evening', (_, changeDaysOff) => {
  beforeEach(() => {
    saveDaysOff(device, HOLIDAY);
    setTime(device, `${TUESDAY}T18:00:00Z`);
    changeDaysOff();
  });

  it('refills no time that has passed', () => {
    expect([MONDAY, TUESDAY].map(listTitles)).toEqual([['Pills'], ['Pills']]);
  });

  it('refills the day that is ahead', () => {
    expect(listTitles(WEDNESDAY)).toEqual(['Pills', 'Work']);
  });

  it('is off again after Undo', () => {
    undoLastEdit(device);
    expect([MONDAY, TUESDAY, WEDNESDAY].flatMap(listTitles)).not.toContain('Work');
  });
});

describe('when it is removed after it has begun', () => {
  it('keeps a passed instance that was edited', () => {
    updateItem(device, getItem(device, 'Work', MONDAY), { title: 'Workshop' });
    saveDaysOff(device, HOLIDAY);
    setTime(device, `${THURSDAY}T18:00:00Z`);
    removeDaysOff(device, HOLIDAY.id);
    expect(listTitles(MONDAY)).toEqual(['Pills', 'Workshop']);
  });

  it('brings back the days that had passed before it was saved', () => {
    setTime(device, `${THURSDAY}T18:00:00Z`);
    saveDaysOff(device, HOLIDAY);
    removeDaysOff(device, HOLIDAY.id);
    expect(listTitles(MONDAY)).toEqual(['Pills', 'Work']);
  });

  it('leaves off a running night that started on a day off', () => {
    addRoutine(device, { title: 'Sleep', times: buildTimes('23:00', '07:00') });
    saveDaysOff(device, HOLIDAY);
    setTime(device, `${WEDNESDAY}T02:00:00Z`);
    removeDaysOff(device, HOLIDAY.id);
    expect([TUESDAY, WEDNESDAY].map((dayKey) => listDay(device, dayKey))).toEqual([
      ['Pills 08:00'],
      ['Pills 08:00', 'Work 09:00-17:00', 'Sleep 23:00-24:00']
    ]);
  });

  it('refills no day taken before both its range and its choices changed', () => {
    saveDaysOff(device, HOLIDAY);
    setTime(device, `${TUESDAY}T18:00:00Z`);
    const range = buildDayRange(MONDAY, THURSDAY);
    saveDaysOff(device, { ...HOLIDAY, range, isKeptByRoutineId: { [pillsId]: true } }, HOLIDAY);
    removeDaysOff(device, HOLIDAY.id);
    expect(listTitles(MONDAY)).toEqual(['Pills']);
  });
});

describe('when a kept routine is switched to skipped on the second day', () => {
  function skipPillsAt(time) {
    const changedHoliday = { ...HOLIDAY, isKeptByRoutineId: { [pillsId]: false } };
    saveDaysOff(device, HOLIDAY);
    setTime(device, `${TUESDAY}T${time}:00Z`);
    saveDaysOff(device, changedHoliday, HOLIDAY);
    return changedHoliday;
  }

  it.each([
    ['07:00', [['Pills'], [], []]],
    ['18:00', [['Pills'], ['Pills'], []]]
  ])('removes only the instances after %s', (time, expected) => {
    skipPillsAt(time);
    expect([MONDAY, TUESDAY, WEDNESDAY].map(listTitles)).toEqual(expected);
  });

  it('has every instance after it is switched back', () => {
    saveDaysOff(device, HOLIDAY, skipPillsAt('18:00'));
    expect([MONDAY, TUESDAY, WEDNESDAY].flatMap(listTitles)).toEqual(['Pills', 'Pills', 'Pills']);
  });

  it('leaves the passed instances attached after Undo', () => {
    skipPillsAt('18:00');
    undoLastEdit(device);
    expect(getItem(device, 'Pills', MONDAY).detached).toBe(false);
  });
});

it('empties the past days that it is extended over', () => {
  const dayOff = { ...HOLIDAY, range: buildDayRange(WEDNESDAY) };
  saveDaysOff(device, dayOff);
  setTime(device, `${WEDNESDAY}T18:00:00Z`);
  saveDaysOff(device, HOLIDAY, dayOff);
  expect(listTitles(MONDAY)).toEqual(['Pills']);
});

describe('after removal', () => {
  beforeEach(() => {
    saveDaysOff(device, HOLIDAY);
    removeDaysOff(device, HOLIDAY.id);
  });

  it('refills the days', () => {
    expect(listTitles(MONDAY)).toEqual(['Pills', 'Work']);
  });

  it('returns on Undo', () => {
    undoLastEdit(device);
    expect(device.store.get(daysOffAtom)).toEqual([HOLIDAY]);
  });

  it('returns whole when a sheet that was still open saves a change', () => {
    const changedHoliday = { ...HOLIDAY, range: buildDayRange(MONDAY) };
    saveDaysOff(device, changedHoliday, HOLIDAY);
    expect(device.store.get(daysOffAtom)).toEqual([changedHoliday]);
  });
});

it.each([
  ['two days in reverse order', [WEDNESDAY, MONDAY], HOLIDAY.range],
  ['double taps', [MONDAY, MONDAY, WEDNESDAY, WEDNESDAY], HOLIDAY.range],
  ['a third day', [MONDAY, WEDNESDAY, THURSDAY], buildDayRange(THURSDAY)]
])('picks a range from %s', (_, dayKeys, expected) => {
  expect(buildDayRange(...dayKeys.reduce(addRangeEnd, []))).toEqual(expected);
});
