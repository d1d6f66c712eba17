import { localizerAtom } from '@/atoms/locale';
import { createNextInstanceDayAtom } from '@/atoms/nextInstance';
import { createRepeatExceptionsAtom } from '@/atoms/repeatExceptions';
import { routinesAtom } from '@/atoms/routines';
import { WEEKDAYS } from '@/lib/constants/time';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { saveDaysOff } from '@/services/routines/daysOffEdits';
import { buildDayRange } from '@/utils/month/dayRanges';
import { describeNextDates } from '@/utils/routines/describeRepeat';

import { buildRepeat, buildTimes } from '../../support/builders';
import {
  addRoutine,
  createTestDevice,
  deleteItem,
  getItem,
  moveItem,
  setTime,
  TODAY,
  TOMORROW,
  updateItem,
  updateRoutine
} from '../../support/testDevice';

const DAILY = { repeat: buildRepeat(WEEKDAYS), untilDayKey: null };
const TASK_TIMES = buildTimes('18:00', '19:00');

let device;
beforeEach(() => {
  device = createTestDevice();
});

function addDaysOff(lastDayKey, isKeptByRoutineId = {}) {
  saveDaysOff(device, {
    id: 'holiday',
    range: buildDayRange(TOMORROW, lastDayKey),
    isKeptByRoutineId
  });
}

function describeDates({ id, times }, value = DAILY) {
  const exceptions = device.store.get(createRepeatExceptionsAtom(id))({ ...value, times });
  return describeNextDates(value, TODAY, device.store.get(localizerAtom), exceptions);
}

it('leaves out the days off of a new task', () => {
  addDaysOff('2027-01-10');
  expect(describeDates({ times: TASK_TIMES })).toContain('7, 11 and 12 January');
});

it('keeps the days off of a new reminder', () => {
  addDaysOff('2027-01-10');
  expect(describeDates({ times: buildTimes('18:00') })).toContain('7, 8 and 9 January');
});

it('keeps the days off of a task that was switched to kept', () => {
  const id = addRoutine(device, { ...DAILY, title: 'Gym', times: TASK_TIMES });
  addDaysOff('2027-01-10', { [id]: true });
  expect(describeDates({ id, times: TASK_TIMES })).toContain('7, 8 and 9 January');
});

it('leaves out a day whose instance was deleted', () => {
  const id = addRoutine(device, { ...DAILY, title: 'Gym', times: TASK_TIMES });
  deleteItem(device, getItem(device, 'Gym', TOMORROW));
  expect(describeDates({ id, times: TASK_TIMES })).toContain('7, 9 and 10 January');
});

it('leaves out today for a new routine whose start has passed', () => {
  expect(describeDates({ times: buildTimes('08:00') })).toContain('8, 9 and 10 January');
});

describe("with today's instance at 18:00", () => {
  let id;
  beforeEach(() => {
    id = addRoutine(device, { ...DAILY, title: 'Pills', times: buildTimes('18:00') });
  });

  it('names today when it stays because the new start has passed', () => {
    expect(describeDates({ id, times: buildTimes('08:00') })).toContain('7, 8 and 9 January');
  });

  it('leaves out today once it has started, although the new start is ahead', () => {
    setTime(device, `${TODAY}T19:00:00Z`);
    expect(describeDates({ id, times: buildTimes('20:00') })).toContain('8, 9 and 10 January');
  });

  it('names today when it was never due and takes the new start', () => {
    setTime(device, `${TODAY}T19:00:00Z`);
    updateItem(device, getItem(device, 'Pills'), { dismissed: true });
    expect(describeDates({ id, times: buildTimes('20:00') })).toContain('7, 8 and 9 January');
  });

  it('leaves out today when it was resumed after its time', () => {
    updateRoutine(device, id, { active: false });
    setTime(device, `${TODAY}T19:00:00Z`);
    updateRoutine(device, id, { active: true });
    expect(describeDates({ id, times: buildTimes('20:00') })).toContain('8, 9 and 10 January');
  });

  it('leaves out today once it is ticked', () => {
    updateItem(device, getItem(device, 'Pills'), { done: true });
    expect(describeDates({ id, times: buildTimes('18:00') })).toContain('8, 9 and 10 January');
  });
});

describe('with a night shift on Fridays', () => {
  const FRIDAYS = { repeat: buildRepeat([5]), untilDayKey: null };
  const times = buildTimes('19:00', '07:00');

  let id;
  beforeEach(() => {
    id = addRoutine(device, { ...FRIDAYS, title: 'Shift', times });
  });

  const moveShift = (dayKey) => moveItem(device, getItem(device, 'Shift', TOMORROW), dayKey);

  it('names the day that an instance was moved to', () => {
    moveShift('2027-01-10');
    expect(describeDates({ id, times }, FRIDAYS)).toContain('Next: 10, 15 and 22 January');
  });

  it('names its own day after the move is undone', () => {
    moveShift('2027-01-10');
    undoLastEdit(device);
    expect(describeDates({ id, times }, FRIDAYS)).toContain('Next: 8, 15 and 22 January');
  });

  it('names an instance that was moved past Until and the horizon', () => {
    moveShift('2027-03-01');
    const value = { ...FRIDAYS, untilDayKey: '2027-01-15' };
    expect(describeDates({ id, times }, value)).toContain('Next: 15 January and 1 March.');
  });

  it('names an edited day that the new repeat leaves out', () => {
    updateItem(device, getItem(device, 'Shift', TOMORROW), { title: 'Cover' });
    const value = { ...FRIDAYS, repeat: buildRepeat([1], '2027-01-11') };
    expect(describeDates({ id, times }, value)).toContain('Next: 8, 11 and 18 January');
  });
});

it('finds the next instance after more than a year off', () => {
  addRoutine(device, DAILY);
  addDaysOff('2028-06-30');
  const [routine] = device.store.get(routinesAtom);
  expect(device.store.get(createNextInstanceDayAtom(routine))).toBe('2028-07-01');
});
