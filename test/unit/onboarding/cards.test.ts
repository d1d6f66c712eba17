import {
  activeCardAtom,
  dismissCardAtom,
  isSleepArcShownAtom,
  markHintShownAtom,
  sleepTimesAtom
} from '@/atoms/onboarding';
import { selectDayAtom } from '@/atoms/selectedDay';
import { hideCalendars, showCalendars } from '@/services/deviceCalendar/calendarService';
import { undoLastEdit } from '@/services/edits/commitEdit';
import { createSleepRoutine } from '@/services/onboarding/sleepRoutine';
import { deleteRoutine } from '@/services/routines/routineEdits';

import { createMemoryCloud } from '../../fakes/memoryCloud';
import { buildTimes } from '../../support/builders';
import {
  addItem,
  addRoutine,
  advanceDays,
  createTestDevice,
  getItem,
  listDay,
  restartDevice,
  setTime,
  syncDevices,
  TODAY,
  TOMORROW
} from '../../support/testDevice';

let cloud;
let device;
beforeEach(() => {
  cloud = createMemoryCloud();
  device = createTestDevice({ now: `${TODAY}T10:30:00Z`, cloud, isPaid: false });
});

const getActiveCard = () => device.store.get(activeCardAtom);
const dismissCard = (name) => device.store.set(dismissCardAtom, name);

describe('the sleep card', () => {
  it('comes first, with its arc', () => {
    expect([getActiveCard(), device.store.get(isSleepArcShownAtom)]).toEqual(['sleep', true]);
  });

  it('puts both ends of the night on today', () => {
    createSleepRoutine(device);
    expect(listDay(device)).toEqual(['Sleep 00:00-07:00', 'Sleep 23:00-24:00']);
  });

  it('adds nothing to yesterday for someone who sleeps after midnight', () => {
    device.store.set(sleepTimesAtom, buildTimes('01:00', '09:00'));
    createSleepRoutine(device);
    expect([listDay(device, '2027-01-06'), listDay(device)]).toEqual([[], ['Sleep 01:00-09:00']]);
  });

  it('is undone as a whole', () => {
    createSleepRoutine(device);
    undoLastEdit(device);
    expect(listDay(device)).toEqual([]);
  });

  it('returns on Undo', () => {
    createSleepRoutine(device);
    undoLastEdit(device);
    expect(getActiveCard()).toBe('sleep');
  });

  it('does not return when its routine is deleted', () => {
    createSleepRoutine(device);
    deleteRoutine(device, getItem(device, 'Sleep').routineId);
    advanceDays(device, 1);
    expect(getActiveCard()).toBe('calendars');
  });

  it("stays without its arc once the user's own item is on the dial", async () => {
    addItem(device, 'Run', '07:00', '07:45');
    await syncDevices(device, device);
    expect([getActiveCard(), device.store.get(isSleepArcShownAtom)]).toEqual(['sleep', false]);
  });

  it('is skipped when a routine already fills the night', () => {
    addRoutine(device, { times: buildTimes('22:00', '06:00') });
    expect(getActiveCard()).not.toBe('sleep');
  });

  it('is skipped on a device that receives plans by sync', async () => {
    const otherDevice = createTestDevice({ cloud });
    addItem(otherDevice, 'Run', '07:00', '07:45', { dayKey: TOMORROW });
    await syncDevices(otherDevice, device);
    expect(getActiveCard()).not.toBe('sleep');
  });

  it('stays dismissed after a restart', () => {
    dismissCard('sleep');
    restartDevice(device);
    expect(getActiveCard()).not.toBe('sleep');
  });
});

it('shows no card on another day', () => {
  device.store.set(selectDayAtom, TOMORROW);
  expect(getActiveCard()).toBeUndefined();
});

it('shows no card while the app is read-only', () => {
  advanceDays(device, 4);
  expect(getActiveCard()).toBeUndefined();
});

describe('the hints', () => {
  beforeEach(() => ['sleep', 'calendars'].forEach(dismissCard));

  it('explains the center during the first running task and no later one', () => {
    addItem(device, 'Write', '10:00', '11:00');
    addItem(device, 'Call', '11:00', '12:00');
    expect(getActiveCard()).toBe('lateHint');
    device.store.set(markHintShownAtom, 'lateHint');
    setTime(device, `${TODAY}T11:30:00Z`);
    expect(getActiveCard()).toBeUndefined();
  });

  it('does not spend that hint on the night', () => {
    createSleepRoutine(device);
    setTime(device, `${TODAY}T23:30:00Z`);
    expect(getActiveCard()).toBeUndefined();
  });

  it('explains dragging once there are three tasks', () => {
    addItem(device, 'Lunch', '12:00', '13:00');
    addItem(device, 'Walk', '14:00', '15:00');
    addItem(device, 'Meds', '16:00');
    expect(getActiveCard()).toBeUndefined();
    addItem(device, 'Read', '20:00', '21:00');
    expect(getActiveCard()).toBe('dragHint');
  });
});

it('does not offer calendars to someone who switched them off in Settings', async () => {
  dismissCard('sleep');
  await showCalendars(device);
  hideCalendars(device);
  expect(getActiveCard()).toBeUndefined();
});
