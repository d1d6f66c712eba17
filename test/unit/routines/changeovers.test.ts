import { WEEKDAYS } from '@/lib/constants/time';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { removeDaysOff, saveDaysOff } from '@/services/routines/daysOffEdits';
import { deleteRoutine } from '@/services/routines/routineEdits';
import { listDayKeys } from '@/utils/dayKeys';

import { createMemoryCloud } from '../../fakes/memoryCloud';
import { buildRepeat, buildTimes } from '../../support/builders';
import {
  addRoutine,
  createTestDevice,
  listDay,
  setTime,
  syncDevices,
  TODAY,
  updateRoutine
} from '../../support/testDevice';

const AFTER_MIDNIGHT = buildTimes('00:30', '07:00');
const BEFORE_MIDNIGHT = buildTimes('23:00', '07:00');
const OLD_DAY = ['Sleep 00:30-07:00'];
const CHANGEOVER_DAY = ['Sleep 00:30-07:00', 'Sleep 23:00-24:00'];
const NEW_DAY = ['Sleep 00:00-07:00', 'Sleep 23:00-24:00'];
const DAY_OFF = {
  id: 'holiday',
  range: { firstDayKey: TODAY, lastDayKey: TODAY },
  isKeptByRoutineId: {}
};

let cloud, device, routineId;
beforeEach(() => {
  cloud = createMemoryCloud();
  device = createTestDevice({ cloud });
});

const addDailyRoutine = (title, times) =>
  addRoutine(device, { title, times, repeat: buildRepeat(WEEKDAYS) });
const listTwoDays = (dayKey = TODAY) => listDayKeys(dayKey, 2).map((key) => listDay(device, key));

describe('moving a nightly task back across midnight', () => {
  beforeEach(() => {
    routineId = addDailyRoutine('Sleep', AFTER_MIDNIGHT);
  });

  const moveBack = (shouldApply = true) =>
    updateRoutine(device, routineId, { times: BEFORE_MIDNIGHT }, shouldApply);

  it('gives tonight the new times', () => {
    moveBack();
    expect(listTwoDays()).toEqual([CHANGEOVER_DAY, NEW_DAY]);
  });

  it('keeps the old times tonight when the new start has passed', () => {
    setTime(device, `${TODAY}T23:30:00Z`);
    moveBack();
    expect(listTwoDays()).toEqual([OLD_DAY, CHANGEOVER_DAY]);
  });

  it('fills the night before a held-back change', () => {
    moveBack(false);
    expect(listDay(device, '2027-02-06')).toEqual(CHANGEOVER_DAY);
  });

  it.each([
    ['Undo', () => undoLastEdit(device), OLD_DAY],
    ['a move forward', () => updateRoutine(device, routineId, { times: AFTER_MIDNIGHT }), OLD_DAY],
    ['a pause', () => updateRoutine(device, routineId, { active: false }), []],
    ['a deletion', () => deleteRoutine(device, routineId), []]
  ])('leaves no extra night after %s', (_, applyEdit, expectedTomorrow) => {
    moveBack();
    applyEdit();
    expect(listTwoDays()).toEqual([OLD_DAY, expectedTomorrow]);
  });

  it('skips tonight when it becomes a day off', () => {
    moveBack();
    saveDaysOff(device, DAY_OFF);
    expect(listTwoDays()).toEqual([[], ['Sleep 23:00-24:00']]);
  });

  it('restores tonight when its day off is removed', () => {
    moveBack();
    saveDaysOff(device, DAY_OFF);
    removeDaysOff(device, DAY_OFF.id);
    expect(listTwoDays()).toEqual([CHANGEOVER_DAY, NEW_DAY]);
  });

  it('applies a later change to tonight too', () => {
    moveBack();
    updateRoutine(device, routineId, { title: 'Bed', times: buildTimes('22:00', '06:00') });
    expect(listDay(device)).toEqual([...OLD_DAY, 'Bed 22:00-24:00']);
  });

  it('gives one night when two devices make the change', async () => {
    const otherDevice = createTestDevice({ cloud });
    await syncDevices(device, otherDevice);
    moveBack();
    updateRoutine(otherDevice, routineId, { times: BEFORE_MIDNIGHT });
    await syncDevices(device, otherDevice, device);
    expect(listTwoDays()).toEqual([CHANGEOVER_DAY, NEW_DAY]);
  });
});

it.each([
  ['23:30', '00:30', [['Pills 23:30'], []]],
  ['00:30', '23:30', [['Pills 00:30', 'Pills 23:30'], ['Pills 23:30']]]
])('reminds once a night when a reminder moves from %s to %s', (oldTime, newTime, expected) => {
  routineId = addDailyRoutine('Pills', buildTimes(oldTime));
  updateRoutine(device, routineId, { times: buildTimes(newTime) });
  expect(listTwoDays()).toEqual(expected);
});
