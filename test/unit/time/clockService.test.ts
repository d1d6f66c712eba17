import { clockAtom, isAppActiveAtom } from '@/atoms/clock';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { startClockService } from '@/services/clock';

import { createTestDevice, TODAY, TOMORROW } from '../../support/testDevice';

let device;
beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice({ now: `${TOMORROW}T02:00:00Z` });
  device.store.get(clockAtom);
});
afterEach(() => jest.useRealTimers());

it('returns to the previous day at the first tick after a flight west', () => {
  startClockService(device);
  const emitTimeChange = jest.spyOn(device.events.timeChanged, 'emit');
  device.platform.clock.zone = 'America/Los_Angeles';
  jest.advanceTimersByTime(60_000);
  expect([device.store.get(selectedDayKeyAtom), emitTimeChange.mock.calls.length]).toEqual([
    TODAY,
    1
  ]);
});

it('reads the clock on resume', () => {
  startClockService(device);
  device.store.set(isAppActiveAtom, false);
  device.platform.clock.nowMs += 3_600_000;
  device.store.set(isAppActiveAtom, true);
  expect(device.store.get(clockAtom).minuteOfDay).toBe(180);
});

it('replaces a reading that was taken before the service started', () => {
  device.platform.clock.nowMs += 3_600_000;
  startClockService(device);
  expect(device.store.get(clockAtom).minuteOfDay).toBe(180);
});
