import { DAYS_PER_WEEK } from '@/lib/constants/time';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import { splitIntoChunks } from '@/utils/collections';
import { formatDayKey, getWeekStart, listDayKeys, parseDayKey } from '@/utils/dayKeys';

export const MAX_DAY_OF_MONTH = 31;
export const MAX_WEEKS_PER_MONTH = 6;

export function getMonthStart(dayKey: TDayKey): TDayKey {
  return `${dayKey.slice(0, 'YYYY-MM'.length)}-01`;
}

export function addMonths(monthStartKey: TDayKey, monthCount: number): TDayKey {
  return formatDayKey(parseDayKey(monthStartKey).plus({ months: monthCount }));
}

/**
 * Lists the days of a month's weeks, with null for those outside it. With `includesNextMonth`, the
 * first days of the next month fill six weeks.
 */
export function listGridDayKeys(
  monthStartKey: TDayKey,
  firstWeekday: TWeekday,
  includesNextMonth = false
): (TDayKey | null)[] {
  const cells = listDayKeys(
    getWeekStart(monthStartKey, firstWeekday),
    MAX_WEEKS_PER_MONTH * DAYS_PER_WEEK
  ).map((dayKey) => {
    const isShown = includesNextMonth
      ? dayKey >= monthStartKey
      : getMonthStart(dayKey) === monthStartKey;
    return isShown ? dayKey : null;
  });
  return splitIntoChunks(cells, DAYS_PER_WEEK)
    .filter((week) => week.some(Boolean))
    .flat();
}
