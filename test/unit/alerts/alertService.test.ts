import {
  alertStatusAtom,
  dismissedAlertProblemAtom,
  reportedAlertProblemAtom
} from '@/atoms/alerts';
import { isAppActiveAtom } from '@/atoms/clock';
import { formatTime24 } from '@/i18n/localizer';
import {
  fixAlertProblem,
  setDeviceAlerts,
  startAlertService
} from '@/services/alerts/alertService';
import { applyTimeChange } from '@/services/clock';
import { updateSettings } from '@/services/edits/settingEdits';

import { createMemoryCloud } from '../../fakes/memoryCloud';
import { listAlerts } from '../../support/alertHelpers';
import {
  addItem,
  createTestDevice,
  restartDevice,
  setTime,
  syncDevices,
  TODAY
} from '../../support/testDevice';

const finishRefills = () => jest.advanceTimersByTimeAsync(60_000);

let cloud;
let device;
let notifier;
beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createMemoryCloud();
  device = createTestDevice({ cloud });
  notifier = device.platform.notifier;
  notifier.currentPermission = 'undetermined';
  startAlertService(device);
  await finishRefills();
  notifier.calls = [];
});
afterEach(() => jest.useRealTimers());

it('keeps the nearest 60 of 200 alerts through edits made during refills', async () => {
  const { schedule } = notifier;
  notifier.schedule = (...alert) =>
    new Promise((resolve) => setTimeout(resolve, 5)).then(() => schedule(...alert));
  const titles = Array.from({ length: 200 }, (_, index) => `Reminder ${index}`);

  for (let index = titles.length - 1; index >= 0; index--) {
    addItem(device, titles[index], formatTime24(660 + index));
    await jest.advanceTimersByTimeAsync(20);
  }
  await finishRefills();

  expect((await notifier.pending()).map(({ title }) => title)).toEqual([
    ...titles.slice(0, 60),
    'Keep your alerts coming'
  ]);
  expect(notifier.peakPendingCount).toBeLessThanOrEqual(64);
});

it('makes no call for an edit that changes no alert', async () => {
  addItem(device, 'Pills', '12:00');
  await finishRefills();
  notifier.calls = [];
  addItem(device, 'Past', '08:00');
  await finishRefills();
  expect(notifier.calls).toEqual([]);
});

it('does not ask for permission before an alerting save', async () => {
  addItem(device, 'Silent', '12:00', undefined, { alerts: false });
  await finishRefills();
  expect(notifier.calls).toEqual([]);
});

it('does not ask for permission when the app is backgrounded and resumed', async () => {
  device.store.set(isAppActiveAtom, false);
  device.store.set(isAppActiveAtom, true);
  await finishRefills();
  expect(notifier.calls).toEqual([]);
});

it('refills without a timer when the app is backgrounded directly after an edit', async () => {
  notifier.currentPermission = 'granted';
  addItem(device, 'Pills', '12:00');
  device.store.set(isAppActiveAtom, false);
  await jest.advanceTimersByTimeAsync(0);
  expect((await notifier.pending())[0].title).toBe('Pills');
});

it('asks for permission once, and reports a denial', async () => {
  notifier.promptAnswer = 'denied';
  addItem(device, 'First', '12:00');
  await finishRefills();
  addItem(device, 'Second', '13:00');
  await finishRefills();
  expect([notifier.calls, device.store.get(alertStatusAtom).permission]).toEqual([
    ['requestPermission'],
    'denied'
  ]);
});

it('reports a failure to schedule', async () => {
  notifier.schedule = () => Promise.reject(new Error('Scheduling failed'));
  addItem(device, 'Pills', '12:00');
  await finishRefills();
  expect(device.store.get(alertStatusAtom).hasFailed).toBe(true);
});

it('schedules what a failed refill left out', async () => {
  notifier.currentPermission = 'granted';
  jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));
  addItem(device, 'Pills', '12:00');
  await finishRefills();
  addItem(device, 'Past', '08:00');
  await finishRefills();
  expect((await notifier.pending())[0].title).toBe('Pills');
});

async function resumeApp() {
  applyTimeChange(device);
  await finishRefills();
}

async function syncWithTimers(...devices) {
  await Promise.all([syncDevices(...devices), finishRefills()]);
  await finishRefills();
}

describe('with an alert scheduled', () => {
  beforeEach(async () => {
    addItem(device, 'Pills', '12:00');
    await finishRefills();
    notifier.calls = [];
  });

  it('writes nothing on a resume, labels included', async () => {
    await resumeApp();
    expect(notifier.calls).toEqual([]);
  });

  it("does not read the system's list for an edit", async () => {
    jest.spyOn(notifier, 'pending');
    addItem(device, 'Lunch', '13:00');
    await finishRefills();
    expect(notifier.pending).not.toHaveBeenCalled();
  });

  it('renames the channel and the actions in a new language', async () => {
    updateSettings(device, { language: 'de' });
    await finishRefills();
    expect(notifier.calls).toContain('setLabels');
  });

  it.each([
    ['rings if the app is started', true, ['Pills']],
    ['stays silent unless the app is started', false, []]
  ])('after a force-stop, %s', async (_, isStarted, expected) => {
    notifier.disarmAlerts();
    restartDevice(device);
    if (isStarted) await listAlerts(device);
    device.platform.clock.nowMs = Date.parse(`${TODAY}T12:00:00Z`);
    expect((await notifier.listDelivered()).map(({ title }) => title)).toEqual(expected);
  });

  it('does not cancel an alert that the system is about to deliver', async () => {
    const alerts = await notifier.pending();
    notifier.pending = async () => alerts;
    setTime(device, `${TODAY}T12:00:01Z`);
    await finishRefills();
    expect(notifier.calls).not.toContain(`cancel ${alerts[0].id}`);
  });

  describe('and exact alarms refused', () => {
    beforeEach(async () => {
      notifier.areExactAlarmsAllowed = false;
      await resumeApp();
      notifier.calls = [];
    });

    it('reports the problem', () => {
      expect(device.store.get(reportedAlertProblemAtom)).toBe('inexact');
    });

    it('leads to their page in the system settings', async () => {
      await fixAlertProblem(device);
      expect(notifier.calls).toEqual(['openExactAlarmSettings']);
    });

    it('arms the alerts again on the grant', async () => {
      notifier.areExactAlarmsAllowed = true;
      await resumeApp();
      expect(notifier.calls).toEqual(['armPending']);
    });
  });
});

describe('a device that has only received an item', () => {
  const getProblem = () => device.store.get(reportedAlertProblemAtom);
  let phone;
  beforeEach(async () => {
    phone = createTestDevice({ cloud });
    addItem(phone, 'Pills', '12:00');
    await syncWithTimers(phone, device);
  });

  it('reports the missing permission', () => {
    expect(getProblem()).toBe('noPermission');
  });

  it('stops reporting once the item has passed', async () => {
    setTime(device, `${TODAY}T12:01:00Z`);
    await finishRefills();
    expect(getProblem()).toBeNull();
  });

  it('reports a dismissed problem again if it returns after a fix', async () => {
    device.store.set(dismissedAlertProblemAtom, 'noPermission');
    await fixAlertProblem(device);
    notifier.currentPermission = 'denied';
    await resumeApp();
    expect(getProblem()).toBe('noPermission');
  });

  it('silences itself without silencing the phone', async () => {
    await fixAlertProblem(device);
    await setDeviceAlerts(device, false);
    await syncWithTimers(device, phone);
    expect([await notifier.pending(), (await listAlerts(phone))[0]]).toEqual([
      [],
      '01-07T12:00 Pills'
    ]);
  });

  it('neither reports nor asks while its alerts are off', async () => {
    await setDeviceAlerts(device, false);
    addItem(device, 'Lunch', '13:00');
    await finishRefills();
    expect([getProblem(), notifier.calls]).toEqual([null, []]);
  });
});
