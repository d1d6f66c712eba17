import fc from 'fast-check';

import { formatTime24 } from '@/i18n/localizer';
import { applyItemChanges, setItemDone } from '@/services/items/itemEdits';

import {
  createDeviceWithoutSummary,
  getAlerts,
  listAlerts,
  setCalendarEvent
} from '../../support/alertHelpers';
import { dayItemsArbitrary } from '../../support/arbitraries';
import { addItem, addRoutine, getItem, setTime, TODAY, TOMORROW } from '../../support/testDevice';

describe('in New York', () => {
  it.each([
    [
      'a task after the spring change',
      '2027-03-14',
      ['08:00', '09:00'],
      ['03-14T12:00 Run', '03-14T13:00 Run ended']
    ],
    ['a reminder in the skipped hour', '2027-03-14', ['02:30', undefined], ['03-14T07:00 Run']],
    ['a task inside the skipped hour', '2027-03-14', ['02:10', '02:40'], ['03-14T07:00 Run']],
    ['a reminder in the repeated hour', '2027-11-07', ['01:30', undefined], ['11-07T05:30 Run']]
  ])('schedules %s', async (_, dayKey, times, expected) => {
    const device = createDeviceWithoutSummary({ zone: 'America/New_York' });
    addItem(device, 'Run', ...times, { dayKey });
    expect(await listAlerts(device)).toEqual(expected);
  });

  it('rings in the second pass of a repeated hour only what was saved after the first', async () => {
    const device = createDeviceWithoutSummary({ zone: 'America/New_York' });
    addItem(device, 'Rung', '01:30', undefined, { dayKey: '2027-11-07' });
    setTime(device, '2027-11-07T06:10:00Z');
    addItem(device, 'New', '01:30', undefined, { dayKey: '2027-11-07' });
    expect(await listAlerts(device)).toEqual(['11-07T06:30 New']);
  });

  it('keeps a reminder at 22:00 after a flight to Los Angeles', async () => {
    const device = createDeviceWithoutSummary({ zone: 'America/New_York' });
    addItem(device, 'Pills', '22:00');
    await getAlerts(device);
    device.platform.clock.zone = 'America/Los_Angeles';
    expect(await listAlerts(device)).toEqual(['01-08T06:00 Pills']);
  });
});

it('merges the task alerts of one minute', async () => {
  const device = createDeviceWithoutSummary();
  addItem(device, 'Run', '10:00', '11:00');
  addItem(device, 'Shower', '11:00', '11:15');
  expect(await listAlerts(device)).toEqual([
    '01-07T11:00 Run ended. Next: Shower',
    '01-07T11:15 Shower ended'
  ]);
});

describe('a task split at midnight', () => {
  let device;
  beforeEach(() => {
    device = createDeviceWithoutSummary();
    addItem(device, 'Sleep', '23:00', '07:00');
  });

  it('alerts at its real start and end only', async () => {
    expect(await listAlerts(device)).toEqual(['01-07T23:00 Sleep', '01-08T07:00 Sleep ended']);
  });

  it('has no alerts once it is done', async () => {
    setItemDone(device, getItem(device, 'Sleep'), true);
    expect(await listAlerts(device)).toEqual([]);
  });
});

it('gives a reminder its own alert when a task ends in the same minute', async () => {
  const device = createDeviceWithoutSummary();
  addItem(device, 'Design review', '10:00', '11:00');
  addItem(device, 'Meds', '11:00');
  expect(await listAlerts(device)).toEqual(['01-07T11:00 Design review ended', '01-07T11:00 Meds']);
});

it('adds no alert for a calendar event', async () => {
  const device = createDeviceWithoutSummary();
  setCalendarEvent(device, 'Board meeting', '14:00', '15:00');
  expect(await listAlerts(device)).toEqual([]);
});

describe('an early alert', () => {
  let device;
  beforeEach(() => {
    device = createDeviceWithoutSummary();
  });

  it("precedes a routine's instance", async () => {
    addRoutine(device, { earlyAlertMin: 15 });
    expect((await listAlerts(device)).slice(0, 2)).toEqual([
      '01-08T07:45 Coffee in 15 min',
      '01-08T08:00 Coffee'
    ]);
  });

  it("can fall on the day before, and opens its item's day", async () => {
    addItem(device, 'Flight', '00:20', undefined, { dayKey: TOMORROW, earlyAlertMin: 60 });
    expect((await getAlerts(device))[0].payload).toMatchObject({
      wallTime: `${TODAY}T23:20`,
      dayKey: TOMORROW
    });
  });

  it('rings once for a split task', async () => {
    addItem(device, 'Sleep', '23:00', '07:00', { earlyAlertMin: 30 });
    expect(await listAlerts(device)).toEqual([
      '01-07T22:30 Sleep in 30 min',
      '01-07T23:00 Sleep',
      '01-08T07:00 Sleep ended'
    ]);
  });

  it('is among the nearest 60 when today alone has more', async () => {
    for (let index = 0; index < 62; index++) addItem(device, 'Sip', formatTime24(1370 + index));
    addItem(device, 'Flight', '00:20', undefined, { dayKey: TOMORROW, earlyAlertMin: 60 });
    expect(await listAlerts(device)).toContain('01-07T23:20 Flight in 1 h');
  });
});

describe('actions', () => {
  const listActions = async (device) =>
    (await getAlerts(device)).map(({ title, payload }) => [title, payload.actions]);

  it("include more minutes at a task's end and on a reminder", async () => {
    const device = createDeviceWithoutSummary();
    addItem(device, 'Run', '11:00', '12:00');
    addItem(device, 'Meds', '13:00');
    expect(await listActions(device)).toEqual([
      ['Run', ['done']],
      ['Run ended', ['done', 'extend']],
      ['Meds', ['done', 'extend']]
    ]);
  });

  it('are left off an alert that fires after the trial', async () => {
    const device = createDeviceWithoutSummary({ isPaid: false });
    addItem(device, 'Meds', '13:00', undefined, { dayKey: '2027-01-10' });
    expect(await listActions(device)).toEqual([['Meds', undefined]]);
  });
});

it('schedules one alert for each future task boundary and each future reminder', async () => {
  await fc.assert(
    fc.asyncProperty(dayItemsArbitrary, async (items) => {
      const device = createDeviceWithoutSummary();
      applyItemChanges(
        device,
        items.map((fields) => ({ type: 'create', fields }))
      );
      const boundaries = items.flatMap(({ startMin, endMin }) =>
        endMin === null ? [] : [startMin, endMin]
      );
      const reminderMinutes = items.flatMap(({ startMin, endMin }) =>
        endMin === null ? [startMin] : []
      );
      const alertMinutes = (await getAlerts(device)).map(
        ({ fireAt }) => (fireAt - Date.parse(TODAY)) / 60_000
      );
      expect(alertMinutes).toEqual(
        [...new Set(boundaries), ...reminderMinutes]
          .filter((minute) => minute > 630)
          .sort((first, second) => first - second)
      );
    }),
    { seed: 1, numRuns: 40 }
  );
});
