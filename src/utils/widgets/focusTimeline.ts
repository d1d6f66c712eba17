import { findCurrentTask, type TFocusCandidate } from '@/utils/items/dayFocus';
import { getEndMin } from '@/utils/items/itemTimes';

export interface IFocusPoint<TItem> {
  minuteOfDay: number;
  currentTask: TItem | undefined;
  nextItem: TItem | undefined;
}

/** Lists, in order, `extraMinutes` and each minute at which an item starts or ends. */
export function listChangeMinutes(items: TFocusCandidate[], extraMinutes: number[] = []): number[] {
  const minutes = new Set(extraMinutes);
  for (const item of items) minutes.add(item.startMin).add(getEndMin(item));
  return [...minutes].sort((first, second) => first - second);
}

/** Finds the current task and the next item at each of the ascending `minutes`, in one pass over a day. */
export function listFocusPoints<TItem extends TFocusCandidate>(
  items: TItem[],
  minutes: number[]
): IFocusPoint<TItem>[] {
  const openItems = items.filter((item) => !item.done);
  let runningItems: TItem[] = [];
  let nextIndex = 0;

  return minutes.map((minuteOfDay) => {
    while (nextIndex < openItems.length && openItems[nextIndex].startMin <= minuteOfDay) {
      runningItems.push(openItems[nextIndex]);
      nextIndex += 1;
    }
    runningItems = runningItems.filter((item) => getEndMin(item) > minuteOfDay);
    return {
      minuteOfDay,
      currentTask: findCurrentTask(runningItems, { todayKey: items[0]?.dayKey, minuteOfDay }),
      nextItem: openItems[nextIndex]
    };
  });
}
