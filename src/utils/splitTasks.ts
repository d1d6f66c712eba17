import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '@/lib/constants/time';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import type { Item, TItemTimes, TReadDayItems } from '@/lib/types/Item';
import { addDays } from '@/utils/dayKeys';
import { getEndMin, isTask } from '@/utils/items/itemTimes';
import { getTimesError } from '@/utils/validation';

// Two tasks are the halves of one when they share a title and meet at midnight. The link is
// derived, so it also holds for routine instances and for halves that were entered separately.

export interface IFloatingTime {
  dayKey: TDayKey;
  minuteOfDay: number;
}

function canBeFirstHalf(item: Item): boolean {
  return item.endMin === MINUTES_PER_DAY;
}

function canBeSecondHalf(item: Item): boolean {
  return isTask(item) && item.startMin === 0;
}

export function findFirstHalf(item: Item, readDayItems: TReadDayItems): Item | undefined {
  if (!canBeSecondHalf(item)) return undefined;
  return readDayItems(addDays(item.dayKey, -1)).find(
    (other) => canBeFirstHalf(other) && other.title === item.title
  );
}

export function findSecondHalf(item: Item, readDayItems: TReadDayItems): Item | undefined {
  if (!canBeFirstHalf(item)) return undefined;
  return readDayItems(addDays(item.dayKey, 1)).find(
    (other) => canBeSecondHalf(other) && other.title === item.title
  );
}

/** Returns when `item` ends, which for a first half is the end of its second half. */
export function getRealEnd(item: Item, readDayItems: TReadDayItems): IFloatingTime {
  const lastHalf = findSecondHalf(item, readDayItems) ?? item;
  return { dayKey: lastHalf.dayKey, minuteOfDay: getEndMin(lastHalf) };
}

/** Returns the times to show for `item`. For a split task the end can be before the start. */
export function getRealTimes(item: Item, readDayItems: TReadDayItems): TItemTimes {
  return {
    startMin: (findFirstHalf(item, readDayItems) ?? item).startMin,
    endMin: (findSecondHalf(item, readDayItems) ?? item).endMin
  };
}

/** Splits times whose end is before their start. Returns null unless both halves are valid. */
export function splitAtMidnight({ startMin, endMin }: TItemTimes): [TItemTimes, TItemTimes] | null {
  if (endMin === null || endMin >= startMin) return null;
  const halves: [TItemTimes, TItemTimes] = [
    { startMin, endMin: MINUTES_PER_DAY },
    { startMin: 0, endMin }
  ];
  return halves.every((half) => getTimesError(half) === null) ? halves : null;
}

export function getFollowingWeekdays(weekdays: TWeekday[]): TWeekday[] {
  return weekdays.map((weekday) => ((weekday % DAYS_PER_WEEK) + 1) as TWeekday).sort();
}
