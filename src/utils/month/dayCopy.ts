import type { TDayKey } from '@/lib/types/calendar';
import type { Item, TItemChange, TReadDayItems } from '@/lib/types/Item';
import { addDays } from '@/utils/dayKeys';
import { pickItemFields } from '@/utils/records/itemDrafts';
import { findSecondHalf } from '@/utils/splitTasks';

function areEquivalent(first: Item, second: Item): boolean {
  if (first.routineId !== null && first.routineId === second.routineId) return true;
  return (
    first.title === second.title &&
    first.startMin === second.startMin &&
    first.endMin === second.endMin
  );
}

/**
 * Copies a day's items to `targetDayKeys`, except those that a target already has. A task that
 * continues past midnight brings its second half to the day after each target.
 */
export function planDayCopy(
  sourceDayKey: TDayKey,
  targetDayKeys: TDayKey[],
  readDayItems: TReadDayItems
): TItemChange[] {
  const sourceItems = readDayItems(sourceDayKey);
  const secondHalves = sourceItems.flatMap((item) => findSecondHalf(item, readDayItems) ?? []);
  const itemsByDay = new Map<TDayKey, Item[]>();

  function planCopies(items: Item[], dayKey: TDayKey): TItemChange[] {
    const existingItems = itemsByDay.get(dayKey) ?? readDayItems(dayKey);
    const newItems = items.filter(
      (item) => !existingItems.some((existing) => areEquivalent(item, existing))
    );
    itemsByDay.set(dayKey, [...existingItems, ...newItems]);
    return newItems.map((item) => ({
      type: 'create',
      dayKey,
      fields: { ...pickItemFields(item), done: false }
    }));
  }

  return targetDayKeys.flatMap((dayKey) => [
    ...planCopies(sourceItems, dayKey),
    ...planCopies(secondHalves, addDays(dayKey, 1))
  ]);
}
