import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '@/lib/constants/time';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import type {
  IMonthlyDateRepeat,
  IMonthlyWeekdayRepeat,
  IWeeklyRepeat,
  TRepeat
} from '@/lib/types/repeats';
import { countDaysBetween, getWeekday, getWeekStart, parseDayKey } from '@/utils/dayKeys';

function isWeeklyDay(
  { anchorDayKey, weekdays, interval, firstWeekday }: IWeeklyRepeat,
  dayKey: TDayKey
): boolean {
  if (!weekdays.includes(getWeekday(dayKey))) return false;
  if (interval === 1) return true;
  const dayCount = countDaysBetween(getWeekStart(anchorDayKey, firstWeekday), dayKey);
  return Math.floor(dayCount / DAYS_PER_WEEK) % interval === 0;
}

function isMonthlyDay(
  repeat: IMonthlyDateRepeat | IMonthlyWeekdayRepeat,
  dayKey: TDayKey
): boolean {
  const anchor = parseDayKey(repeat.anchorDayKey);
  const { year, month, day, weekday, daysInMonth = 0 } = parseDayKey(dayKey);
  const monthCount = (year - anchor.year) * MONTHS_PER_YEAR + month - anchor.month;
  if (monthCount % repeat.interval !== 0) return false;

  if (repeat.type === 'monthlyDate') return day === Math.min(repeat.dayOfMonth, daysInMonth);
  if (weekday !== repeat.weekday) return false;
  if (repeat.ordinal === -1) return day + DAYS_PER_WEEK > daysInMonth;
  return Math.ceil(day / DAYS_PER_WEEK) === repeat.ordinal;
}

/** Tells whether `repeat` falls on `dayKey`, in constant time. */
export function isRepeatDay(repeat: TRepeat, dayKey: TDayKey): boolean {
  if (dayKey < repeat.anchorDayKey) return false;
  if (repeat.type === 'weekly') return isWeeklyDay(repeat, dayKey);
  if (repeat.type !== 'cycle') return isMonthlyDay(repeat, dayKey);
  return repeat.activeDayIndexes.includes(
    countDaysBetween(repeat.anchorDayKey, dayKey) % repeat.dayCount
  );
}

export function buildWeeklyRepeat(
  weekdays: readonly TWeekday[],
  anchorDayKey: TDayKey,
  firstWeekday: TWeekday
): IWeeklyRepeat {
  return { type: 'weekly', anchorDayKey, weekdays: [...weekdays], interval: 1, firstWeekday };
}
