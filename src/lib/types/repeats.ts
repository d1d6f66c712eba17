import type { TDayKey, TWeekday } from '@/lib/types/calendar';

/** Counts a weekday within its month. -1 is the last one. */
export type TWeekOrdinal = 1 | 2 | 3 | 4 | -1;

interface IRepeatBase {
  /** The first day that the repeat can fall on. Its week, month or cycle is the first one. */
  anchorDayKey: TDayKey;
}

export interface IWeeklyRepeat extends IRepeatBase {
  type: 'weekly';
  /** In ascending order. */
  weekdays: TWeekday[];
  /** In weeks, 1–8. */
  interval: number;
  /** The day that this repeat's weeks start on, whatever the setting later becomes. */
  firstWeekday: TWeekday;
}

export interface IMonthlyDateRepeat extends IRepeatBase {
  type: 'monthlyDate';
  /** 1–31. A shorter month uses its last day. */
  dayOfMonth: number;
  /** In months, 1–12. */
  interval: number;
}

export interface IMonthlyWeekdayRepeat extends IRepeatBase {
  type: 'monthlyWeekday';
  weekday: TWeekday;
  ordinal: TWeekOrdinal;
  /** In months, 1–12. */
  interval: number;
}

export interface ICycleRepeat extends IRepeatBase {
  type: 'cycle';
  /** 2–56. */
  dayCount: number;
  /** In ascending order. Index 0 is the anchor day. */
  activeDayIndexes: number[];
}

export type TRepeat = IWeeklyRepeat | IMonthlyDateRepeat | IMonthlyWeekdayRepeat | ICycleRepeat;
