import { noticeAtom } from '@/atoms/notice';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { copyDay } from '@/services/month/copyDay';
import { deleteRoutine } from '@/services/routines/routineEdits';
import { listDayKeys } from '@/utils/dayKeys';

import { buildRepeat, buildTimes, buildWhen } from '../../support/builders';
import {
  addRoutine,
  createTestDevice,
  getItem,
  listDay,
  moveItem,
  setTime,
  updateItem,
  updateRoutine
} from '../../support/testDevice';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = listDayKeys('2027-01-11', 4);
const GYM = ['Gym 18:00-19:00'];

let device;
let routineId;
beforeEach(() => {
  device = createTestDevice();
  routineId = addRoutine(device, {
    title: 'Gym',
    times: buildTimes('18:00', '19:00'),
    repeat: buildRepeat([1, 3])
  });
});

function moveMondayToNoon() {
  updateItem(device, getItem(device, 'Gym', MONDAY), { when: buildWhen('12:00', '13:00', MONDAY) });
}

it('leaves an equal instance attached to its routine', () => {
  copyDay(device, MONDAY, [WEDNESDAY]);
  expect(listDay(device, WEDNESDAY)).toEqual(GYM);
  expect(getItem(device, 'Gym', WEDNESDAY).detached).toBe(false);
});

it('moves the target’s instance to the source’s time', () => {
  moveMondayToNoon();
  copyDay(device, MONDAY, [WEDNESDAY]);
  expect(listDay(device, WEDNESDAY)).toEqual(['Gym 12:00-13:00']);
  expect(device.store.get(noticeAtom).text).toBe('Day copied: 1 updated');
});

it('keeps the title that the target’s instance was given', () => {
  moveMondayToNoon();
  updateItem(device, getItem(device, 'Gym', WEDNESDAY), { title: 'Leg day' });
  copyDay(device, MONDAY, [WEDNESDAY]);
  expect(listDay(device, WEDNESDAY)).toEqual(['Leg day 12:00-13:00']);
});

it('has one instance after the target’s weekday is added to the routine', () => {
  copyDay(device, MONDAY, [TUESDAY]);
  updateRoutine(device, routineId, { repeat: buildRepeat([1, 2, 3]) });
  expect(listDay(device, TUESDAY)).toEqual(GYM);
});

it('replaces a preview beyond the horizon, and counts it as added', () => {
  copyDay(device, MONDAY, ['2027-03-01']);
  expect(listDay(device, '2027-03-01')).toEqual(GYM);
  expect(device.store.get(noticeAtom).text).toBe('Day copied: 1 added');
});

it('leaves the target’s instance on the day that it has moved to', () => {
  moveItem(device, getItem(device, 'Gym', WEDNESDAY), THURSDAY);
  copyDay(device, MONDAY, [WEDNESDAY]);
  expect([listDay(device, WEDNESDAY), listDay(device, THURSDAY)]).toEqual([GYM, GYM]);
});

it('moves an instance that came to the target from another day', () => {
  moveMondayToNoon();
  moveItem(device, getItem(device, 'Gym', WEDNESDAY), THURSDAY);
  copyDay(device, MONDAY, [THURSDAY]);
  expect(listDay(device, THURSDAY)).toEqual(['Gym 12:00-13:00']);
});

it('copies both instances of a day that has two', () => {
  moveMondayToNoon();
  moveItem(device, getItem(device, 'Gym', WEDNESDAY), MONDAY);
  copyDay(device, MONDAY, ['2027-01-18']);
  expect(listDay(device, '2027-01-18')).toEqual(['Gym 12:00-13:00', ...GYM]);
});

it('copies a past instance of a deleted routine', () => {
  setTime(device, `${TUESDAY}T10:00:00Z`);
  deleteRoutine(device, routineId);
  copyDay(device, MONDAY, [WEDNESDAY]);
  expect(listDay(device, WEDNESDAY)).toEqual(GYM);
});

it('returns every target to its routine on Undo', () => {
  moveMondayToNoon();
  copyDay(device, MONDAY, [TUESDAY, WEDNESDAY]);
  undoLastEdit(device);
  expect([listDay(device, TUESDAY), listDay(device, WEDNESDAY)]).toEqual([[], GYM]);
});
