import { DAYS_PER_WEEK, WEEKDAYS } from '@/lib/constants/time';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import type {
  ICycleRepeat,
  IMonthlyDateRepeat,
  IMonthlyWeekdayRepeat,
  TRepeat,
  TWeekOrdinal
} from '@/lib/types/repeats';
import { getDayOfMonth, getWeekday } from '@/utils/dayKeys';
import { areValuesEqual } from '@/utils/json';
import { buildWeeklyRepeat } from '@/utils/routines/repeats';

export const REPEAT_PRESETS = ['never', 'daily', 'weekdays', 'weekly', 'monthly', 'cycle'] as const;
export const WEEK_ORDINALS: TWeekOrdinal[] = [1, 2, 3, 4, -1];

/** 4 on and 4 off, every second day, every third day, and the 2-2-3 rota. */
export const COMMON_CYCLES = [
  { dayCount: 8, activeDayIndexes: [0, 1, 2, 3] },
  { dayCount: 2, activeDayIndexes: [0] },
  { dayCount: 3, activeDayIndexes: [0] },
  { dayCount: 14, activeDayIndexes: [0, 1, 4, 5, 6, 9, 10] }
];

const WORKING_WEEKDAYS: TWeekday[] = [1, 2, 3, 4, 5];

export type TRepeatPreset = (typeof REPEAT_PRESETS)[number];
export type TMonthlyRepeat = IMonthlyDateRepeat | IMonthlyWeekdayRepeat;

export function getRepeatPreset(repeat: TRepeat | null): TRepeatPreset {
  if (repeat === null) return 'never';
  if (repeat.type === 'cycle') return 'cycle';
  if (repeat.type !== 'weekly') return 'monthly';
  if (repeat.interval > 1) return 'weekly';
  if (repeat.weekdays.length === DAYS_PER_WEEK) return 'daily';
  return areValuesEqual(repeat.weekdays, WORKING_WEEKDAYS) ? 'weekdays' : 'weekly';
}

/** Builds a monthly repeat that falls on `anchorDayKey`. */
export function buildMonthlyRepeat(
  type: TMonthlyRepeat['type'],
  anchorDayKey: TDayKey,
  interval = 1
): TMonthlyRepeat {
  const dayOfMonth = getDayOfMonth(anchorDayKey);
  if (type === 'monthlyDate') return { type, anchorDayKey, interval, dayOfMonth };
  const ordinal = WEEK_ORDINALS[Math.floor((dayOfMonth - 1) / DAYS_PER_WEEK)];
  return { type, anchorDayKey, interval, ordinal, weekday: getWeekday(anchorDayKey) };
}

interface IPresetContext {
  /** The anchor of a repeat of a new type, unless the current one has yet to start. */
  startDayKey: TDayKey;
  todayKey: TDayKey;
  firstWeekday: TWeekday;
}

/** Converts `repeat` to `preset`. Between weekly presets, the anchor and the week start stay. */
export function applyRepeatPreset(
  repeat: TRepeat | null,
  preset: TRepeatPreset,
  { startDayKey, todayKey, firstWeekday }: IPresetContext
): TRepeat | null {
  if (preset === getRepeatPreset(repeat)) return repeat;
  if (preset === 'never') return null;

  const anchorDayKey = repeat && repeat.anchorDayKey > todayKey ? repeat.anchorDayKey : startDayKey;
  if (preset === 'monthly') return buildMonthlyRepeat('monthlyDate', anchorDayKey);
  if (preset === 'cycle') return { type: 'cycle', anchorDayKey, ...COMMON_CYCLES[0] };

  const weekdays = {
    daily: WEEKDAYS,
    weekdays: WORKING_WEEKDAYS,
    weekly: [getWeekday(anchorDayKey)]
  }[preset];
  return repeat?.type === 'weekly'
    ? buildWeeklyRepeat(weekdays, repeat.anchorDayKey, repeat.firstWeekday)
    : buildWeeklyRepeat(weekdays, anchorDayKey, firstWeekday);
}

export function resizeCycle(repeat: ICycleRepeat, dayCount: number): ICycleRepeat {
  const activeDayIndexes = repeat.activeDayIndexes.filter((dayIndex) => dayIndex < dayCount);
  return { ...repeat, dayCount, activeDayIndexes };
}
