import { MS_PER_DAY, MS_PER_MINUTE } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IClock } from '@/lib/types/IClock';
import { getUtcDayKey } from '@/utils/dayKeys';
import { getOffsetMin } from '@/utils/zones';

export function getClockReading(nowMs: number, zone: string): IClockReading {
  const wallClockMs = nowMs + getOffsetMin(zone, nowMs) * MS_PER_MINUTE;
  const todayKey = getUtcDayKey(wallClockMs);
  const minuteOfDay = Math.floor((wallClockMs - Date.parse(todayKey)) / MS_PER_MINUTE);
  return { nowMs, zone, todayKey, minuteOfDay };
}

export function readClock(clock: IClock): IClockReading {
  return getClockReading(clock.getNowMs(), clock.getZone());
}

/** Returns `getInstantMs` for one day. It looks the zone up once. */
export function createInstantResolver(
  dayKey: TDayKey,
  zone: string,
  nowMs = -Infinity
): (minuteOfDay: number) => number {
  const utcMidnightMs = Date.parse(dayKey);
  const offsets = [-1, 3].map((dayOffset) =>
    getOffsetMin(zone, utcMidnightMs + dayOffset * MS_PER_DAY)
  );
  const applyOffset = (minuteOfDay: number, offsetMin: number): number =>
    utcMidnightMs + (minuteOfDay - offsetMin) * MS_PER_MINUTE;

  function resolveNearClockChange(minuteOfDay: number): number {
    const instants = offsets
      .filter((offsetMin) => getOffsetMin(zone, applyOffset(minuteOfDay, offsetMin)) === offsetMin)
      .map((offsetMin) => applyOffset(minuteOfDay, offsetMin));
    if (instants.length === 0) return resolveNearClockChange(minuteOfDay + 1);
    return instants.find((instantMs) => instantMs > nowMs) ?? instants[0];
  }

  return offsets[0] === offsets[1]
    ? (minuteOfDay) => applyOffset(minuteOfDay, offsets[0])
    : resolveNearClockChange;
}

/**
 * Converts a floating time to epoch milliseconds in `zone`. Minute 1440 is 00:00 of the next day.
 * A time skipped by a clock change maps to the first valid instant. A repeated time maps to its
 * first occurrence, or with `nowMs` to the first that is still ahead.
 */
export function getInstantMs(
  dayKey: TDayKey,
  minuteOfDay: number,
  zone: string,
  nowMs?: number
): number {
  return createInstantResolver(dayKey, zone, nowMs)(minuteOfDay);
}
