import { undoLastEdit } from '@/services/edits/commitEdit';
import { updateSettings } from '@/services/edits/settingEdits';
import { deleteRoutine } from '@/services/routines/routineEdits';
import { listDayKeys } from '@/utils/dayKeys';

import { buildRepeat, buildTimes, buildWhen } from '../../support/builders';
import {
  addRoutine,
  advanceDays,
  createTestDevice,
  deleteItem,
  getItem,
  listDay,
  restartDevice,
  setTime,
  TODAY,
  TOMORROW,
  updateItem,
  updateRoutine
} from '../../support/testDevice';

const COFFEE = ['Coffee 08:00-08:30'];
const LATER_COFFEE = ['Coffee 09:00-09:30'];
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const WEDNESDAY = '2027-01-13';

let device;
let routineId;
beforeEach(() => {
  device = createTestDevice();
  routineId = addRoutine(device);
});

const countInstances = (firstDayKey, dayCount) =>
  listDayKeys(firstDayKey, dayCount).map((dayKey) => listDay(device, dayKey).length);

it('keeps a deleted day empty through a restart and an applied edit', () => {
  deleteItem(device, getItem(device, 'Coffee', WEDNESDAY));
  restartDevice(device);
  updateRoutine(device, routineId, { times: buildTimes('09:00', '09:30') });
  expect(listDay(device, WEDNESDAY)).toEqual([]);
});

it('has one instance each Friday after Friday is removed and added back', () => {
  updateRoutine(device, routineId, { repeat: buildRepeat([1, 2, 3, 4]) });
  updateRoutine(device, routineId, { repeat: buildRepeat([1, 2, 3, 4, 5]) });
  for (const friday of [TOMORROW, '2027-01-15', '2027-02-05'])
    expect(listDay(device, friday)).toEqual(COFFEE);
});

it('moves only later days when the instance is running', () => {
  setTime(device, `${TODAY}T08:10:00Z`);
  updateRoutine(device, routineId, { times: buildTimes('09:00', '09:30') });
  expect([listDay(device), listDay(device, TOMORROW)]).toEqual([COFFEE, LATER_COFFEE]);
});

it('moves today as well when the instance has not started', () => {
  setTime(device, `${TODAY}T07:59:00Z`);
  updateRoutine(device, routineId, { times: buildTimes('09:00', '09:30') });
  expect(listDay(device)).toEqual(LATER_COFFEE);
});

it('leaves only the paused days empty after a resume', () => {
  updateRoutine(device, routineId, { repeat: buildRepeat(EVERY_DAY), active: false }, false);
  advanceDays(device, 3);
  updateRoutine(device, routineId, { active: true }, false);
  expect(countInstances(TODAY, 5)).toEqual([1, 0, 0, 0, 1]);
});

it('fills today and the next 30 days after 45 days closed', () => {
  updateRoutine(device, routineId, { repeat: buildRepeat(EVERY_DAY) });
  device.platform.clock.nowMs = Date.parse('2027-02-21T10:30:00Z');
  restartDevice(device);
  expect(countInstances('2027-02-21', 32)).toEqual([...Array(31).fill(1), 0]);
});

it('moves no instance when the first weekday changes', () => {
  updateSettings(device, { firstWeekday: 7 });
  expect(countInstances(TODAY, 7)).toEqual([1, 1, 0, 0, 1, 1, 1]);
});

it('starts an unapplied change after the days already filled', () => {
  updateRoutine(device, routineId, { times: buildTimes('09:00', '09:30') }, false);
  advanceDays(device, 5);
  expect([listDay(device, '2027-02-05'), listDay(device, '2027-02-08')]).toEqual([
    COFFEE,
    LATER_COFFEE
  ]);
});

it('keeps past instances and removes future ones, detached too, on delete', () => {
  updateItem(device, getItem(device, 'Coffee', TOMORROW), { color: 'red' });
  deleteRoutine(device, routineId);
  expect(countInstances(TODAY, 5)).toEqual([1, 0, 0, 0, 0]);
});

it('follows the routine again after a detach is undone', () => {
  updateItem(device, getItem(device, 'Coffee', TOMORROW), {
    when: buildWhen('10:00', '10:30', TOMORROW)
  });
  undoLastEdit(device);
  updateRoutine(device, routineId, { times: buildTimes('09:00', '09:30') });
  expect(listDay(device, TOMORROW)).toEqual(LATER_COFFEE);
});

it('keeps an earlier unapplied change when a later one is undone', () => {
  updateRoutine(device, routineId, { times: buildTimes('09:00', '09:30') }, false);
  updateRoutine(device, routineId, { times: buildTimes('11:40', '12:10') });
  undoLastEdit(device);
  advanceDays(device, 5);
  expect([listDay(device, '2027-02-05'), listDay(device, '2027-02-08')]).toEqual([
    COFFEE,
    LATER_COFFEE
  ]);
});
