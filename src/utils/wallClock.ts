import { DateTime, Info } from 'luxon';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_DAY, MS_PER_MINUTE } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IClock } from '@/lib/types/IClock';
import { addDays, formatDayKey } from '@/utils/dayKeys';

function getMinuteOfDay(dateTime: DateTime): number {
  return dateTime.hour * MINUTES_PER_HOUR + dateTime.minute;
}

function resolveNearClockChange(dayKey: TDayKey, minuteOfDay: number, zone: string): number {
  if (minuteOfDay >= MINUTES_PER_DAY)
    return resolveNearClockChange(addDays(dayKey, 1), minuteOfDay - MINUTES_PER_DAY, zone);

  const [year, month, day] = dayKey.split('-').map(Number);
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  const minute = minuteOfDay % MINUTES_PER_HOUR;
  const dateTime = DateTime.fromObject(
    { year, month, day, hour, minute },
    { zone, locale: 'en-US' }
  );
  if (!dateTime.isValid) {
    throw new RangeError(
      `Invalid time: dayKey=${dayKey}, minuteOfDay=${minuteOfDay}, zone=${zone}`
    );
  }

  const isSkipped = getMinuteOfDay(dateTime) !== minuteOfDay;
  if (isSkipped) return resolveNearClockChange(dayKey, minuteOfDay + 1, zone);
  return Math.min(...dateTime.getPossibleOffsets().map((occurrence) => occurrence.toMillis()));
}

export function getClockReading(nowMs: number, zone: string): IClockReading {
  const now = DateTime.fromMillis(nowMs, { zone, locale: 'en-US' });
  return { nowMs, zone, todayKey: formatDayKey(now), minuteOfDay: getMinuteOfDay(now) };
}

export function readClock(clock: IClock): IClockReading {
  return getClockReading(clock.getNowMs(), clock.getZone());
}

/** Returns `getInstantMs` for one day. Zone lookups are slow, and this does them once. */
export function createInstantResolver(
  dayKey: TDayKey,
  zone: string
): (minuteOfDay: number) => number {
  const utcMidnightMs = Date.parse(dayKey);
  const [offsetBefore, offsetAfter] = [-1, 2].map((dayOffset) =>
    Info.normalizeZone(zone).offset(utcMidnightMs + dayOffset * MS_PER_DAY)
  );
  if (offsetBefore !== offsetAfter)
    return (minuteOfDay) => resolveNearClockChange(dayKey, minuteOfDay, zone);
  return (minuteOfDay) => utcMidnightMs + (minuteOfDay - offsetBefore) * MS_PER_MINUTE;
}

/**
 * Converts a floating time to epoch milliseconds in `zone`. Minute 1440 is 00:00 of the next day.
 * A time skipped by a clock change maps to the first valid instant, and a repeated time to its
 * first occurrence.
 */
export function getInstantMs(dayKey: TDayKey, minuteOfDay: number, zone: string): number {
  return createInstantResolver(dayKey, zone)(minuteOfDay);
}
