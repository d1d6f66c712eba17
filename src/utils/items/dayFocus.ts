import { MS_PER_MINUTE } from '@/lib/constants/time';
import type { IClockReading } from '@/lib/types/calendar';
import type { Item } from '@/lib/types/Item';
import { getItemState } from '@/utils/items/itemTimes';
import type { IFloatingTime } from '@/utils/splitTasks';
import { getInstantMs } from '@/utils/wallClock';

type TTimedItem = Pick<Item, 'dayKey' | 'startMin' | 'endMin' | 'done'>;
type TWallClock = Pick<IClockReading, 'todayKey' | 'minuteOfDay'>;

/** Of several running tasks, the one that started last is current. `items` must be in order. */
export function findCurrentTask<TItem extends TTimedItem>(
  items: TItem[],
  clock: TWallClock
): TItem | undefined {
  return items.findLast((item) => getItemState(item, clock) === 'current');
}

export function findNextItem<TItem extends TTimedItem>(
  items: TItem[],
  clock: TWallClock
): TItem | undefined {
  return items.find((item) => getItemState(item, clock) === 'upcoming');
}

/** Counts elapsed minutes, which differ from wall-clock minutes across a clock change. */
export function countMinutesUntil(time: IFloatingTime, clock: IClockReading): number {
  const remainingMs = getInstantMs(time.dayKey, time.minuteOfDay, clock.zone) - clock.nowMs;

  // In the second pass of a repeated hour, the first occurrence of `time` has already passed.
  return remainingMs > 0
    ? Math.ceil(remainingMs / MS_PER_MINUTE)
    : time.minuteOfDay - clock.minuteOfDay;
}
