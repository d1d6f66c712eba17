import { routineHistoriesAtom } from '@/atoms/routines';
import { DAYS_PER_WEEK } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { Item, TItemReference, TReadDayItems } from '@/lib/types/Item';
import type { IItemRecord } from '@/lib/types/records';
import { getDayBucketKey, listRecords, readBucket } from '@/storage/buckets';
import { addDays, listDayKeys } from '@/utils/dayKeys';
import { type ITitleSuggestion, summarizeTitles } from '@/utils/items/titleSuggestions';
import { composeDayItems } from '@/utils/routines/instances';

/** Returns the items that `dayKey` will have when it comes, so routines apply past the horizon. */
export function readDayItems({ database, store }: IRuntime, dayKey: TDayKey): IItemRecord[] {
  const records = listRecords(readBucket(database, getDayBucketKey(dayKey)));
  return composeDayItems(dayKey, records, store.get(routineHistoriesAtom), true);
}

/** Returns a reader that composes each day once. It does not see later edits. */
export function createDayItemsReader(runtime: IRuntime): TReadDayItems {
  const itemsByDay = new Map<TDayKey, Item[]>();
  return (dayKey) => {
    const items = itemsByDay.get(dayKey) ?? readDayItems(runtime, dayKey);
    itemsByDay.set(dayKey, items);
    return items;
  };
}

/** Summarizes the titles of the coming week and the three weeks before it. */
export function listRecentTitles(runtime: IRuntime, todayKey: TDayKey): ITitleSuggestion[] {
  const dayKeys = listDayKeys(addDays(todayKey, -3 * DAYS_PER_WEEK), 4 * DAYS_PER_WEEK).reverse();
  return summarizeTitles(dayKeys.flatMap((dayKey) => readDayItems(runtime, dayKey)));
}

export function findItem(
  runtime: IRuntime,
  { dayKey, id }: TItemReference
): IItemRecord | undefined {
  return readDayItems(runtime, dayKey).find((item) => item.id === id);
}
