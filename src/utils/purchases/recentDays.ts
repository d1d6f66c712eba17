import type { TDayKey } from '@/lib/types/calendar';
import type { TReadDay } from '@/lib/types/occurrences';
import { addDays, listDayKeys } from '@/utils/dayKeys';

const SHOWN_DAY_COUNT = 3;
const LOOKBACK_DAYS = 30;

/** Returns the last three days that have plans, oldest first. The latest empty days fill any gap. */
export function listRecentDayKeys(todayKey: TDayKey, readDay: TReadDay): TDayKey[] {
  const dayKeys = listDayKeys(addDays(todayKey, 1 - LOOKBACK_DAYS), LOOKBACK_DAYS).reverse();
  const plannedDayKeys = dayKeys.filter((dayKey) => readDay(dayKey).length > 0);
  return [...new Set([...plannedDayKeys, ...dayKeys])].slice(0, SHOWN_DAY_COUNT).sort();
}
