import { localizerAtom } from '@/atoms/locale';
import { createNextInstanceDayAtom } from '@/atoms/nextInstance';
import { routineOverviewsAtom } from '@/atoms/routines';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { setItemDone } from '@/services/items/itemEdits';
import { applyPendingChanges } from '@/services/routines/routineEdits';
import { describePendingChange } from '@/utils/routines/describeRoutine';

import { buildRepeat, buildTimes } from '../../support/builders';
import {
  addRoutine,
  advanceDays,
  createTestDevice,
  deleteItem,
  getItem,
  listDay,
  setTime,
  TODAY,
  TOMORROW,
  updateRoutine
} from '../../support/testDevice';

const EVENING = buildTimes('18:00', '19:00');
const MORNING = buildTimes('08:00', '09:00');
const EVENING_GYM = ['Gym 18:00-19:00'];
const MORNING_GYM = ['Gym 08:00-09:00'];

let device;
let routineId;
beforeEach(() => {
  device = createTestDevice();
  routineId = addRoutine(device, {
    title: 'Gym',
    times: EVENING,
    repeat: buildRepeat([1, 2, 3, 4, 5, 6, 7])
  });
});

const listTodayAndTomorrow = () => [listDay(device), listDay(device, TOMORROW)];
const getPendingChanges = () => device.store.get(routineOverviewsAtom)[0].pendingChanges;

it('does not give a skipped day as the next one', () => {
  deleteItem(device, getItem(device, 'Gym'));
  const [routine] = device.store.get(routineOverviewsAtom);
  expect(device.store.get(createNextInstanceDayAtom(routine))).toBe(TOMORROW);
});

it('resumes from the next instance when today’s time has passed', () => {
  updateRoutine(device, routineId, { active: false });
  setTime(device, `${TODAY}T20:00:00Z`);
  updateRoutine(device, routineId, { active: true });
  expect(listTodayAndTomorrow()).toEqual([[], EVENING_GYM]);
});

it('adds nothing today when a resume also moves the time into the past', () => {
  updateRoutine(device, routineId, { active: false });
  updateRoutine(device, routineId, { active: true, times: MORNING });
  expect(listTodayAndTomorrow()).toEqual([[], MORNING_GYM]);
});

it('keeps tonight’s instance when the new time has passed', () => {
  updateRoutine(device, routineId, { times: MORNING });
  expect(listTodayAndTomorrow()).toEqual([EVENING_GYM, MORNING_GYM]);
});

it('applies the other fields to tonight’s instance when the new time has passed', () => {
  updateRoutine(device, routineId, { times: MORNING, title: 'Swim' });
  expect(listTodayAndTomorrow()).toEqual([['Swim 18:00-19:00'], ['Swim 08:00-09:00']]);
});

it('has one instance each night when the start moves past midnight', () => {
  updateRoutine(device, routineId, { title: 'Sleep', times: buildTimes('23:00', '07:00') });
  updateRoutine(device, routineId, { times: buildTimes('00:30', '07:00') });
  expect([...listTodayAndTomorrow(), listDay(device, '2027-01-09')]).toEqual([
    ['Sleep 23:00-24:00'],
    ['Sleep 00:00-07:00'],
    ['Sleep 00:30-07:00']
  ]);
});

it('undoes an update that starts on two days as one edit', () => {
  updateRoutine(device, routineId, { times: MORNING, title: 'Swim' });
  undoLastEdit(device);
  expect(listTodayAndTomorrow()).toEqual([EVENING_GYM, EVENING_GYM]);
});

it.each([
  ['a pause', { active: false }, []],
  ['a new time', { times: MORNING }, MORNING_GYM]
])('applies %s to a day that was ticked and unticked', (_, fields, expected) => {
  for (const done of [true, false]) setItemDone(device, getItem(device, 'Gym', TOMORROW), done);
  updateRoutine(device, routineId, fields);
  expect(listDay(device, TOMORROW)).toEqual(expected);
});

describe('with a new time held back', () => {
  beforeEach(() => {
    updateRoutine(device, routineId, { times: MORNING }, false);
  });

  it('applies a later change of color alone', () => {
    updateRoutine(device, routineId, { color: 'red' });
    expect(getItem(device, 'Gym', TOMORROW)).toMatchObject({ color: 'red', ...EVENING });
  });

  it('says when the new time starts', () => {
    updateRoutine(device, routineId, { color: 'red' });
    const localizer = device.store.get(localizerAtom);
    expect(
      getPendingChanges().map((change) => describePendingChange(change, TODAY, localizer))
    ).toEqual(['From 7 February: 08:00–09:00']);
  });

  it('applies the new time on request', () => {
    applyPendingChanges(device, routineId, getPendingChanges());
    expect(listTodayAndTomorrow()).toEqual([EVENING_GYM, MORNING_GYM]);
    expect(getPendingChanges()).toEqual([]);
  });

  it.each([true, false])(
    'cancels it when the time is changed back (applied: %s)',
    (shouldApply) => {
      advanceDays(device, 5);
      updateRoutine(device, routineId, { times: EVENING }, shouldApply);
      expect(listDay(device, '2027-02-08')).toEqual(EVENING_GYM);
      expect(getPendingChanges()).toEqual([]);
    }
  );

  it('keeps its start when another field is held back later', () => {
    advanceDays(device, 5);
    updateRoutine(device, routineId, { title: 'Swim' }, false);
    expect(getPendingChanges()).toEqual([
      { fromDayKey: '2027-02-07', fields: { times: MORNING } },
      { fromDayKey: '2027-02-12', fields: { title: 'Swim' } }
    ]);
  });
});
