import type { WEEKDAYS } from '@/lib/constants/time';

/** A calendar date with no time zone: `YYYY-MM-DD`. Keys sort chronologically as strings. */
export type TDayKey = string;

export type TWeekday = (typeof WEEKDAYS)[number];

/** A wall-clock time with no zone. `minuteOfDay` can exceed 1440, which is the next day. */
export interface IFloatingTime {
  dayKey: TDayKey;
  minuteOfDay: number;
}

/** One instant, and what the wall clock shows at that instant in `zone`. */
export interface IClockReading {
  nowMs: number;
  zone: string;
  todayKey: TDayKey;
  minuteOfDay: number;
}
