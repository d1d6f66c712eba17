import { routinesAtom } from '@/atoms/routines';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { setItemDone } from '@/services/items/itemEdits';
import { deleteRoutine } from '@/services/routines/routineEdits';
import { countEditedDays } from '@/services/routines/upcomingInstances';

import { buildTimes, buildWhen } from '../../support/builders';
import {
  addRoutine,
  createTestDevice,
  getItem,
  listDay,
  moveItem,
  setTime,
  TODAY,
  TOMORROW,
  updateItem
} from '../../support/testDevice';

const MONDAY = '2027-01-11';

let device;
let routineId;
beforeEach(() => {
  device = createTestDevice();
  routineId = addRoutine(device, { title: 'Gym', times: buildTimes('18:00', '19:00') });
  updateItem(device, getItem(device, 'Gym', MONDAY), { title: 'Physio' });
});

it('counts the upcoming edited days, however far an instance has moved', () => {
  moveItem(device, getItem(device, 'Gym', TOMORROW), '2027-06-01');
  expect(countEditedDays(device, routineId)).toBe(2);
});

it('counts no edited day that has passed', () => {
  setTime(device, `${MONDAY}T18:30:00Z`);
  expect(countEditedDays(device, routineId)).toBe(0);
});

it.each([
  ['keepDetached', ['Physio 18:00-19:00']],
  ['removeDetached', []]
])('deletes with %s', (deletion, expected) => {
  deleteRoutine(device, routineId, deletion);
  expect([listDay(device, TOMORROW), listDay(device, MONDAY)]).toEqual([[], expected]);
});

it('restores the routine and its edited days on Undo', () => {
  deleteRoutine(device, routineId);
  undoLastEdit(device);
  expect(device.store.get(routinesAtom)).toHaveLength(1);
  expect(listDay(device, MONDAY)).toEqual(['Physio 18:00-19:00']);
});

it('keeps a day that was ticked', () => {
  setItemDone(device, getItem(device, 'Gym'), true);
  deleteRoutine(device, routineId);
  expect(listDay(device)).toEqual(['Gym 18:00-19:00']);
});

it('keeps today’s instance when it was moved to a time that has passed', () => {
  updateItem(device, getItem(device, 'Gym'), { when: buildWhen('07:00', '08:00') });
  deleteRoutine(device, routineId);
  expect(listDay(device)).toEqual(['Gym 07:00-08:00']);
});

it('removes today’s instance when it was postponed past the current time', () => {
  updateItem(device, getItem(device, 'Gym'), { when: buildWhen('21:00', '22:00') });
  setTime(device, `${TODAY}T20:00:00Z`);
  deleteRoutine(device, routineId);
  expect(listDay(device)).toEqual([]);
});
