import type { TDayKey } from '@/lib/types/calendar';
import type { TItemChange } from '@/lib/types/Item';
import type { IOccurrence, TReadDay } from '@/lib/types/occurrences';
import { isSecondHalf } from '@/utils/items/itemTimes';

function areEquivalent(first: IOccurrence, second: IOccurrence): boolean {
  if (first.routineId !== null && first.routineId === second.routineId) return true;
  return (
    first.title === second.title &&
    first.startMin === second.startMin &&
    first.endMin === second.endMin
  );
}

/** Copies the items that start on a day to `targetDayKeys`, except those that a target already has. */
export function planDayCopy(
  sourceDayKey: TDayKey,
  targetDayKeys: TDayKey[],
  readDay: TReadDay
): TItemChange[] {
  const sourceItems = readDay(sourceDayKey).filter(
    (item) => item.isEditable && !isSecondHalf(item)
  );
  return targetDayKeys.flatMap((dayKey) =>
    sourceItems
      .filter(
        (item) =>
          !readDay(dayKey).some(
            (existing) => !isSecondHalf(existing) && areEquivalent(item, existing)
          )
      )
      .map((item) => ({ type: 'create', fields: { ...item, when: { ...item.when, dayKey } } }))
  );
}
