import { getCalendars } from 'expo-localization';

import { deviceClock, getDeviceLocale } from '../../modules/device-services/deviceLocale';

jest.mock('expo-localization', () => ({ getLocales: () => [], getCalendars: jest.fn() }));

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00Z') }));
beforeEach(() => {
  jest.advanceTimersByTime(60_000 - (Date.now() % 60_000) + 59_000);
  getCalendars.mockClear().mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
});
afterAll(() => jest.useRealTimers());

it('makes one native call for the reads of one second', () => {
  deviceClock.getZone();
  getDeviceLocale();
  jest.advanceTimersByTime(999);
  deviceClock.getZone();

  expect(getCalendars).toHaveBeenCalledTimes(1);
});

it('reads a new zone at the minute boundary, however recent the last read', () => {
  jest.advanceTimersByTime(999);
  deviceClock.getZone();
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  jest.advanceTimersByTime(1);

  expect(deviceClock.getZone()).toBe('Asia/Tokyo');
});
