export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = MINUTES_PER_HOUR * MS_PER_MINUTE;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** A day before the first release. A clock that shows an earlier one is wrong. */
export const MIN_VALID_DAY_KEY = '2026-01-01';

/** ISO weekdays: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export const HALF_DAY_MIN = MINUTES_PER_DAY / 2;

/** The night starts at dusk and ends at dawn. */
export const DUSK_MIN = 18 * MINUTES_PER_HOUR;
export const DAWN_MIN = 6 * MINUTES_PER_HOUR;
