import { DateTime } from 'luxon';

import { DAYS_PER_WEEK, MS_PER_DAY, WEEKDAYS } from '@/lib/constants/time';
import { memoizeByKey } from '@/lib/memoize';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';

// UTC has no clock changes. A fixed locale skips luxon's system locale lookup.
const DAY_KEY_OPTIONS = { zone: 'utc', locale: 'en-US' };

const MAX_CACHED_DAYS = 1024;

export const parseDayKey = memoizeByKey(MAX_CACHED_DAYS, (dayKey: TDayKey): DateTime =>
  DateTime.fromMillis(Date.parse(dayKey), DAY_KEY_OPTIONS)
);

const formatEpochDay = memoizeByKey(MAX_CACHED_DAYS, (epochDay: number) =>
  formatDayKey(DateTime.fromMillis(epochDay * MS_PER_DAY, DAY_KEY_OPTIONS))
);

/** Returns the `YYYY-MM-DD` date of `dateTime` in its own zone. */
export function formatDayKey(dateTime: DateTime): TDayKey {
  const dayKey = dateTime.toISODate();
  if (dayKey === null) throw new RangeError(`dateTime is invalid: ${dateTime.invalidReason}`);
  return dayKey;
}

/** Tells whether `value` is a `YYYY-MM-DD` date that exists. */
export function isDayKey(value: string): boolean {
  const epochMs = Date.parse(value);
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(value) && !Number.isNaN(epochMs) && getUtcDayKey(epochMs) === value
  );
}

export function getUtcDayKey(epochMs: number): TDayKey {
  return formatEpochDay(Math.floor(epochMs / MS_PER_DAY));
}

export function addDays(dayKey: TDayKey, dayCount: number): TDayKey {
  return getUtcDayKey(Date.parse(dayKey) + dayCount * MS_PER_DAY);
}

/** Returns a negative count when `toDayKey` is before `fromDayKey`. */
export function countDaysBetween(fromDayKey: TDayKey, toDayKey: TDayKey): number {
  return (Date.parse(toDayKey) - Date.parse(fromDayKey)) / MS_PER_DAY;
}

export function compareDayKeys(first: TDayKey, second: TDayKey): number {
  return Number(first > second) - Number(first < second);
}

export function isSameYear(first: TDayKey, second: TDayKey): boolean {
  return parseDayKey(first).year === parseDayKey(second).year;
}

export function getLaterDayKey(first: TDayKey, second: TDayKey): TDayKey {
  return first > second ? first : second;
}

export function listDayKeys(firstDayKey: TDayKey, dayCount: number): TDayKey[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(firstDayKey, dayIndex));
}

export function getDayOfMonth(dayKey: TDayKey): number {
  return parseDayKey(dayKey).day;
}

export function getWeekday(dayKey: TDayKey): TWeekday {
  return parseDayKey(dayKey).weekday as TWeekday;
}

/** Returns the seven weekdays in display order. */
export function orderWeekdays(firstWeekday: TWeekday): TWeekday[] {
  return [...WEEKDAYS.slice(firstWeekday - 1), ...WEEKDAYS.slice(0, firstWeekday - 1)];
}

export function getWeekStart(dayKey: TDayKey, firstWeekday: TWeekday): TDayKey {
  return addDays(dayKey, -((getWeekday(dayKey) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}
