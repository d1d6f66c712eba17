import { MIN_TASK_DURATION_MIN } from '@/lib/constants/limits';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IItemTimes, Item, ITimedWhen, TWhen } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import { getDurationMin, isTimed } from '@/utils/items/itemTimes';
import {
  findGapStartMin,
  getSearchStartMin,
  isBlockingTask,
  type ITimeSlot
} from '@/utils/replanning/freeTime';

export interface IFitResult {
  placements: { item: Item; when: ITimedWhen }[];
  /** The items that no gap holds. */
  unfitItems: Item[];
}

/** A reminder keeps its time of day if that is still ahead. */
function findTimes(when: TWhen, slots: ITimeSlot[], fromMin: number): IItemTimes | null {
  if (isTimed(when) && when.endMin === null) {
    const startMin =
      when.startMin >= fromMin
        ? when.startMin
        : findGapStartMin(slots, fromMin, MIN_TASK_DURATION_MIN);
    return startMin === undefined ? null : { startMin, endMin: null };
  }
  const durationMin = isTimed(when) ? getDurationMin(when) : when.durationMin;
  const startMin = findGapStartMin(slots, fromMin, durationMin);
  return startMin === undefined ? null : { startMin, endMin: startMin + durationMin };
}

/** Places each of `items` in the next gap between `dayItems` that holds it. Nothing else moves. */
export function fitItems(
  items: Item[],
  dayItems: IOccurrence[],
  dayKey: TDayKey,
  clock: IClockReading
): IFitResult {
  const slots: ITimeSlot[] = dayItems.filter(isBlockingTask);
  const result: IFitResult = { placements: [], unfitItems: [] };

  for (const item of items) {
    const times = findTimes(item.when, slots, getSearchStartMin(dayKey, clock));
    if (!times) {
      result.unfitItems.push(item);
      continue;
    }
    result.placements.push({ item, when: { dayKey, ...times } });
    if (times.endMin !== null) slots.push({ startMin: times.startMin, endMin: times.endMin });
    slots.sort((first, second) => first.startMin - second.startMin);
  }
  return result;
}
