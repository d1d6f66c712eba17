import { PermissionsAndroid } from 'react-native';

import { createDeviceCalendar } from '../../modules/device-calendar';
import { script } from '../fakes/scriptedExpoCalendar';

jest.mock('expo-calendar', () => jest.requireActual('../fakes/scriptedExpoCalendar'));

const calendar = createDeviceCalendar({ getZone: () => script.zone });

async function listEvents(...events) {
  script.events = events;
  await calendar.listCalendars();
  return calendar.listEvents('work', Date.parse('2027-01-01'), Date.parse('2027-04-01'));
}

it('has access with the read permission alone', async () => {
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async (permission) => permission === 'android.permission.READ_CALENDAR');
  expect(await calendar.hasAccess()).toBe(true);
});

it('lists the calendars with their accounts', async () => {
  expect(await calendar.listCalendars()).toEqual([
    { id: 'work', title: 'Work', accountName: 'Office' }
  ]);
});

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (zone) => {
  beforeEach(() => {
    script.zone = zone;
  });

  it.each([
    ['2027-01-07', '2027-01-07'],
    ['2027-03-13', '2027-03-15']
  ])('reads an all-day event from %s to %s', async (firstDayKey, lastDayKey) => {
    const [{ span }] = await listEvents({ dayKeys: [firstDayKey, lastDayKey] });
    expect(span).toEqual({ firstDayKey, lastDayKey });
  });

  it('reads a timed event as instants', async () => {
    const [{ span }] = await listEvents({});
    expect(span).toEqual({
      startMs: Date.parse('2027-01-07T11:00Z'),
      endMs: Date.parse('2027-01-07T12:00Z')
    });
  });
});

it.each([
  [{ isCancelled: true }, 0],
  [{ declinedBy: 'user' }, 0],
  [{ declinedBy: 'guest' }, 1]
])('given %j, lists %i events', async (event, expected) => {
  expect(await listEvents(event)).toHaveLength(expected);
});

it('reads a free event with no title', async () => {
  expect(await listEvents({ availability: 'free', title: null })).toMatchObject([
    { isBusy: false, title: '' }
  ]);
});

it('runs concurrent reads one after the other', async () => {
  expect((await Promise.all([listEvents({}), listEvents({})])).flat()).toHaveLength(2);
});

it('opens the listed event', async () => {
  await (await listEvents({ id: 'review' }))[0].openInCalendar();
  expect(script.openedEventIds).toEqual(['review']);
});
