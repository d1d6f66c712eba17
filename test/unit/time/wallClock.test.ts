import fc from 'fast-check';

import { addDays, countDaysBetween, getWeekday, getWeekStart, isDayKey } from '@/utils/dayKeys';
import { getClockReading, getInstantMs } from '@/utils/wallClock';

import { parseTime } from '../../support/builders';

const dayKeyArbitrary = fc
  .integer({ min: -4000, max: 4000 })
  .map((offset) => addDays('2027-01-07', offset));

describe('day keys', () => {
  it.each(['2027-02-30', '2027-13-01', '2027-1-7', ''])('rejects "%s"', (value) => {
    expect(isDayKey(value)).toBe(false);
  });

  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('counts the days that were added', () => {
    fc.assert(
      fc.property(dayKeyArbitrary, fc.integer({ min: -400, max: 400 }), (dayKey, dayCount) => {
        expect(countDaysBetween(dayKey, addDays(dayKey, dayCount))).toBe(dayCount);
      }),
      { seed: 1 }
    );
  });

  it('starts a week on the first weekday, at most six days earlier', () => {
    fc.assert(
      fc.property(dayKeyArbitrary, fc.integer({ min: 1, max: 7 }), (dayKey, firstWeekday) => {
        const weekStart = getWeekStart(dayKey, firstWeekday);
        expect(getWeekday(weekStart)).toBe(firstWeekday);
        expect([0, 1, 2, 3, 4, 5, 6]).toContain(countDaysBetween(weekStart, dayKey));
      }),
      { seed: 2 }
    );
  });
});

describe('getInstantMs', () => {
  it.each([
    ['a time after a clock change', '2027-03-14', '08:00', '2027-03-14T12:00:00Z'],
    ['a skipped time', '2027-03-14', '02:30', '2027-03-14T07:00:00Z'],
    ['a repeated time', '2027-11-07', '01:30', '2027-11-07T05:30:00Z'],
    ['24:00', '2027-01-07', '24:00', '2027-01-08T05:00:00Z']
  ])('resolves %s in New York', (_, dayKey, time, expected) => {
    expect(getInstantMs(dayKey, parseTime(time), 'America/New_York')).toBe(Date.parse(expected));
  });

  it('is the inverse of getClockReading for daytime minutes', () => {
    const zoneArbitrary = fc.constantFrom('Europe/Berlin', 'Asia/Kathmandu', 'Pacific/Kiritimati');
    fc.assert(
      fc.property(
        dayKeyArbitrary,
        fc.integer({ min: 240, max: 1439 }),
        zoneArbitrary,
        (dayKey, minuteOfDay, zone) => {
          expect(getClockReading(getInstantMs(dayKey, minuteOfDay, zone), zone)).toMatchObject({
            todayKey: dayKey,
            minuteOfDay
          });
        }
      ),
      { seed: 3 }
    );
  });
});

it.each(['GMT+03:00', 'GMT+0300', 'GMT+3'])('reads the clock in the zone %s', (zone) => {
  expect(getClockReading(Date.parse('2027-01-07T22:30:00Z'), zone)).toMatchObject({
    todayKey: '2027-01-08',
    minuteOfDay: 90
  });
});

it("reads the clock in the engine's zone when a zone id is unknown", () => {
  const now = new Date('2027-01-07T22:30:00Z');
  expect(getClockReading(now.getTime(), 'Nowhere/Unknown').minuteOfDay).toBe(
    now.getHours() * 60 + now.getMinutes()
  );
});

it('maps a repeated time to its second occurrence once the first has passed', () => {
  const nowMs = Date.parse('2027-10-31T01:10:00Z');
  expect(getInstantMs('2027-10-31', parseTime('01:30'), 'Europe/London', nowMs)).toBe(
    Date.parse('2027-10-31T01:30:00Z')
  );
});
