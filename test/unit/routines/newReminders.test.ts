import { clockAtom } from '@/atoms/clock';
import { leftoversAtom } from '@/atoms/replanning';
import { WEEKDAYS } from '@/lib/constants/time';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { getRoutineSource } from '@/services/forms/editorSources';
import { saveNewDrafts } from '@/services/forms/saveDrafts';
import { isDueReminder } from '@/utils/items/itemTimes';

import { createMemoryCloud } from '../../fakes/memoryCloud';
import { buildRepeat, buildTimes, buildWhen } from '../../support/builders';
import { convertToRoutine } from '../../support/convertToRoutine';
import {
  addItem,
  createTestDevice,
  getItem,
  listDay,
  setTime,
  syncDevices,
  TODAY,
  TOMORROW,
  updateItem,
  updateRoutine
} from '../../support/testDevice';

const NOW = `${TODAY}T15:00:00Z`;

let cloud;
let device;
beforeEach(() => {
  cloud = createMemoryCloud();
  device = createTestDevice({ now: NOW, cloud });
});

function addDailyReminder(time) {
  const fields = { title: 'Meds', times: buildTimes(time), repeat: buildRepeat(WEEKDAYS) };
  saveNewDrafts(device, [getRoutineSource(device, undefined, fields).defaults]);
}

function isDue(dayKey = TODAY, readingDevice = device) {
  return isDueReminder(getItem(readingDevice, 'Meds', dayKey), readingDevice.store.get(clockAtom));
}

function moveRoutine(time, otherFields = {}, applyToUpcoming = true) {
  const fields = { ...otherFields, times: buildTimes(time) };
  updateRoutine(device, getItem(device, 'Meds').routineId, fields, applyToUpcoming);
}

describe('a daily reminder that is created after its time', () => {
  beforeEach(() => addDailyReminder('08:00'));

  it('fills today, attached to its routine', () => {
    expect(getItem(device, 'Meds')).toMatchObject({ detached: false, done: false });
  });

  it('is not due today', () => {
    expect(isDue()).toBe(false);
  });

  it('is not due on a device in another zone', async () => {
    const tablet = createTestDevice({
      now: `${TODAY}T18:00:00Z`,
      zone: 'America/Los_Angeles',
      cloud
    });
    await syncDevices(device, tablet);
    expect(isDue(TODAY, tablet)).toBe(false);
  });

  it('is due tomorrow', () => {
    setTime(device, `${TOMORROW}T08:00:00Z`);
    expect(isDue(TOMORROW)).toBe(true);
  });

  it('is no leftover tomorrow', () => {
    setTime(device, `${TOMORROW}T08:00:00Z`);
    expect(device.store.get(leftoversAtom)).toEqual([]);
  });

  it('is due at a time that it is moved to', () => {
    updateItem(device, getItem(device, 'Meds'), { when: buildWhen('16:00') });
    setTime(device, `${TODAY}T16:00:00Z`);
    expect(isDue()).toBe(true);
  });

  it('is removed by Undo', () => {
    undoLastEdit(device);
    expect(listDay(device)).toEqual([]);
  });

  it("takes its routine's later time and title today", () => {
    moveRoutine('20:00', { title: 'Pills' });
    expect(listDay(device)).toEqual(['Pills 20:00']);
  });

  it("is due at its routine's later time", () => {
    moveRoutine('20:00');
    setTime(device, `${TODAY}T20:00:00Z`);
    expect(isDue()).toBe(true);
  });

  it('is not due after that change is undone', () => {
    moveRoutine('20:00');
    undoLastEdit(device);
    expect([listDay(device), isDue()]).toEqual([['Meds 08:00'], false]);
  });

  it.each([
    ['has passed too', () => moveRoutine('09:00')],
    ['is held back', () => moveRoutine('20:00', {}, false)],
    ['is on other weekdays', () => moveRoutine('20:00', { repeat: buildRepeat([1]) })]
  ])("stays as it is when its routine's new time %s", (_, changeRoutine) => {
    changeRoutine();
    expect([listDay(device), isDue()]).toEqual([['Meds 08:00'], false]);
  });

  it('keeps its time once it is ticked', () => {
    updateItem(device, getItem(device, 'Meds'), { done: true });
    moveRoutine('20:00');
    expect(getItem(device, 'Meds')).toMatchObject(buildTimes('08:00'));
  });
});

it('keeps the time of a reminder that has been due', () => {
  addDailyReminder('16:00');
  setTime(device, `${TODAY}T17:00:00Z`);
  moveRoutine('20:00');
  expect(listDay(device)).toEqual(['Meds 16:00']);
});

it.each(['15:00', '16:00'])('makes a new daily reminder for %s due at its time', (time) => {
  addDailyReminder(time);
  setTime(device, `${TODAY}T${time}:00Z`);
  expect(isDue()).toBe(true);
});

it('keeps a due reminder due when it becomes a routine', () => {
  addItem(device, 'Meds', '08:00');
  convertToRoutine(device, getItem(device, 'Meds'));
  expect(isDue()).toBe(true);
});

it("makes nothing due when yesterday's reminder becomes a routine", () => {
  addItem(device, 'Meds', '08:00', undefined, { dayKey: '2027-01-06' });
  convertToRoutine(device, getItem(device, 'Meds', '2027-01-06'));
  expect(isDue()).toBe(false);
});
