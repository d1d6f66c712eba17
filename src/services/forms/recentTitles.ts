import { DAYS_PER_WEEK } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import { readDay } from '@/services/days';
import { addDays, listDayKeys } from '@/utils/dayKeys';
import { isSecondHalf } from '@/utils/items/itemTimes';
import { type ITitleSuggestion, summarizeTitles } from '@/utils/items/titleSuggestions';

/** Summarizes the user's own titles in the coming week and the three weeks before it. */
export function listRecentTitles(runtime: IRuntime, todayKey: TDayKey): ITitleSuggestion[] {
  const dayKeys = listDayKeys(addDays(todayKey, -3 * DAYS_PER_WEEK), 4 * DAYS_PER_WEEK).reverse();
  return summarizeTitles(
    dayKeys
      .flatMap((dayKey) => readDay(runtime, dayKey))
      .filter((occurrence) => occurrence.source !== 'calendar' && !isSecondHalf(occurrence))
  );
}
