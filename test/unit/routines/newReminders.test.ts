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
  updateItem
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
