import fc from 'fast-check';

import { refillAlerts } from '@/services/alerts/refillAlerts';
import { updateSettings } from '@/services/edits/settingEdits';
import { applyItemChanges, setItemDone } from '@/services/items/itemEdits';

import { dayItemsArbitrary } from '../../support/arbitraries';
import { addItem, createTestDevice, getItem, TODAY, TOMORROW } from '../../support/testDevice';

function createDeviceWithoutSummary(options?) {
  const device = createTestDevice(options);
  updateSettings(device, { summaryEnabled: false });
  return device;
}

async function getAlerts(device) {
  await refillAlerts(device);
  return device.platform.notifier.pending();
}

/** Returns the alerts as `MM-DDTHH:mm title`, in UTC. */
async function listAlerts(device) {
  return (await getAlerts(device)).map(
    ({ fireAt, title }) => `${fireAt.toISOString().slice(5, 16)} ${title}`
  );
}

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

  it('keeps a reminder at 22:00 after a flight to Los Angeles', async () => {
    const device = createDeviceWithoutSummary({ zone: 'America/New_York' });
    addItem(device, 'Pills', '22:00');
    await refillAlerts(device);
    device.platform.clock.zone = 'America/Los_Angeles';
    expect(await listAlerts(device)).toEqual(['01-08T06:00 Pills']);
  });
});

it('merges the alerts of one minute', async () => {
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

it('counts tasks in the summary as they will stand at its time', async () => {
  const device = createTestDevice();
  addItem(device, 'Ended', '14:00', '15:00', { alerts: false });
  addItem(device, 'Ticked', '22:00', '23:00', { done: true });
  addItem(device, 'Running', '20:30', '21:30', { alerts: false });
  addItem(device, 'Run', '07:00', '07:45', { dayKey: TOMORROW });
  expect((await getAlerts(device))[0]).toMatchObject({
    fireAt: new Date(`${TODAY}T21:00:00Z`),
    body: '2 done, 1 remaining. Tomorrow starts with Run at 07:00.'
  });
});

it('schedules exactly one alert for each future start or end minute', async () => {
  await fc.assert(
    fc.asyncProperty(dayItemsArbitrary, async (items) => {
      const device = createDeviceWithoutSummary();
      applyItemChanges(
        device,
        items.map((fields) => ({ type: 'create', dayKey: TODAY, fields }))
      );
      const futureMinutes = items
        .flatMap(({ startMin, endMin }) => [startMin, endMin])
        .filter((minute) => minute > 630);
      const alertMinutes = (await getAlerts(device)).map(
        ({ fireAt }) => (fireAt - Date.parse(TODAY)) / 60_000
      );
      expect(alertMinutes).toEqual(
        [...new Set(futureMinutes)].sort((first, second) => first - second)
      );
    }),
    { seed: 1, numRuns: 40 }
  );
});
