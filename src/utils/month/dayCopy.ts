import type { TDayKey } from '@/lib/types/calendar';
import type { TItemChange } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import { pickItemContent } from '@/utils/items/itemFields';
import { isSecondHalf } from '@/utils/items/itemTimes';
import {
  copyAsInstance,
  copyAsOneOff,
  findInstance,
  type ICopyContext
} from '@/utils/month/itemCopy';

/** Lists the items that start on a day. Calendar events and previews are not copied. */
export function listCopyableItems(occurrences: IOccurrence[]): IOccurrence[] {
  return occurrences.filter((item) => item.isEditable && !isSecondHalf(item));
}

/** Returns a change for each source item on each target day, or null where the day has the item. */
export function buildCopyChanges(
  sourceDayKey: TDayKey,
  targetDayKeys: TDayKey[],
  context: ICopyContext
): (TItemChange | null)[] {
  const sourceItems = listCopyableItems(context.readDay(sourceDayKey));
  return targetDayKeys.flatMap((dayKey) => {
    const targetItems = context
      .readDay(dayKey)
      .filter((item) => item.source !== 'calendar' && !isSecondHalf(item));

    return sourceItems.map((item) => {
      const { id: sourceId, routineId } = item;
      const content = { ...pickItemContent(item), when: { ...item.when, dayKey } };
      const copy = { sourceId, content, targetItems };
      if (routineId === null) return copyAsOneOff(copy, context);
      if (item === findInstance(sourceItems, routineId))
        return copyAsInstance(copy, routineId, context);

      // A second instance of one routine. The target's instance already stands for the first.
      const matchedItem = findInstance(targetItems, routineId);
      const otherItems = targetItems.filter((other) => other !== matchedItem);
      return copyAsOneOff({ ...copy, targetItems: otherItems }, context);
    });
  });
}
