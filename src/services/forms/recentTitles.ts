import { todayKeyAtom } from '@/atoms/clock';
import { getOpenUntimedIdsAtom } from '@/atoms/days';
import { routinesAtom } from '@/atoms/routines';
import { DAYS_PER_WEEK } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { ITitleSuggestion } from '@/lib/types/drafts';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IItemContent } from '@/lib/types/Item';
import { findItem, readDay } from '@/services/days';
import { addDays, listDayKeys } from '@/utils/dayKeys';
import { getDurationMin, isSecondHalf, isTimed } from '@/utils/items/itemTimes';
import { summarizeTitles } from '@/utils/items/titleSuggestions';

const MAX_UNTIMED_ITEMS = 20;

/** Lists the week from `dayKey` and the `pastWeekCount` weeks before it, latest day first. */
function listNearbyDayKeys(dayKey: TDayKey, pastWeekCount: number): TDayKey[] {
  const firstDayKey = addDays(dayKey, -pastWeekCount * DAYS_PER_WEEK);
  return listDayKeys(firstDayKey, (pastWeekCount + 1) * DAYS_PER_WEEK).reverse();
}

function convertToSuggestion({ title, color, when }: IItemContent): ITitleSuggestion {
  return { title, color, durationMin: isTimed(when) ? getDurationMin(when) : when.durationMin };
}

/** Summarizes the user's own titles near today and `shownDayKey`. Calendar events are left out. */
export function readRecentTitles(
  runtime: IRuntime,
  shownDayKey: TDayKey
): Map<string, ITitleSuggestion> {
  const { store } = runtime;
  const todayKey = store.get(todayKeyAtom);
  const dayKeys = new Set([
    ...listNearbyDayKeys(todayKey, 3),
    ...listNearbyDayKeys(shownDayKey, 1)
  ]);

  const timedItems = [...dayKeys]
    .flatMap((dayKey) => readDay(runtime, dayKey))
    .filter((occurrence) => occurrence.source !== 'calendar' && !isSecondHalf(occurrence));
  const untimedItems = store
    .get(getOpenUntimedIdsAtom(addDays(todayKey, DAYS_PER_WEEK)))
    .slice(-MAX_UNTIMED_ITEMS)
    .flatMap((itemId) => findItem(runtime, itemId) ?? []);
  const routines = store
    .get(routinesAtom)
    .map((routine) => ({ ...routine, when: { dayKey: todayKey, ...routine.times } }));

  return summarizeTitles([...timedItems, ...untimedItems, ...routines].map(convertToSuggestion));
}
