import type { TDayKey } from '@/lib/types/calendar';
import type { TReadDay } from '@/lib/types/occurrences';
import { addDays, listDayKeys } from '@/utils/dayKeys';
import { isSplit } from '@/utils/items/itemTimes';

const SHOWN_DAY_COUNT = 3;
const LOOKBACK_DAYS = 30;

/** Returns the last three days with more than a night, oldest first. The latest others fill any gap. */
export function listRecentDayKeys(todayKey: TDayKey, readDay: TReadDay): TDayKey[] {
  const dayKeys = listDayKeys(addDays(todayKey, 1 - LOOKBACK_DAYS), LOOKBACK_DAYS).reverse();
  const plannedDayKeys = dayKeys.filter((dayKey) =>
    readDay(dayKey).some(({ when }) => !isSplit(when))
  );
  return [...new Set([...plannedDayKeys, ...dayKeys])].slice(0, SHOWN_DAY_COUNT).sort();
}
