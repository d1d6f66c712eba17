import { localizerAtom } from '@/atoms/locale';
import { createNextInstanceDayAtom, isDaySkippedAtom } from '@/atoms/nextInstance';
import { routinesAtom } from '@/atoms/routines';
import { WEEKDAYS } from '@/lib/constants/time';
import { saveDaysOff } from '@/services/routines/daysOffEdits';
import { buildDayRange } from '@/utils/month/dayRanges';
import { describeNextDates } from '@/utils/routines/describeRepeat';

import { buildRepeat, buildTimes } from '../../support/builders';
import {
  addRoutine,
  createTestDevice,
  deleteItem,
  getItem,
  TODAY,
  TOMORROW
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

function describeDates(routine) {
  const isDaySkipped = device.store.get(isDaySkippedAtom);
  return describeNextDates(DAILY, TODAY, device.store.get(localizerAtom), (dayKey) =>
    isDaySkipped(routine, dayKey)
  );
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
  addDaysOff('2027-01-10', { gym: true });
  expect(describeDates({ id: 'gym', times: TASK_TIMES })).toContain('7, 8 and 9 January');
});

it('leaves out a day whose instance was deleted', () => {
  const id = addRoutine(device, { ...DAILY, title: 'Gym', times: TASK_TIMES });
  deleteItem(device, getItem(device, 'Gym', TOMORROW));
  expect(describeDates({ id, times: TASK_TIMES })).toContain('7, 9 and 10 January');
});

it('finds the next instance after more than a year off', () => {
  addRoutine(device, DAILY);
  addDaysOff('2028-06-30');
  const [routine] = device.store.get(routinesAtom);
  expect(device.store.get(createNextInstanceDayAtom(routine))).toBe('2028-07-01');
});
