import { DEFAULT_TASK_DURATION_MIN } from '@/lib/constants/limits';
import type { TDayKey } from '@/lib/types/calendar';
import type { Item, IUntimedWhen, TWhen } from '@/lib/types/Item';
import type { TReadDay } from '@/lib/types/occurrences';
import { addDays, getLaterDayKey } from '@/utils/dayKeys';
import { getDurationMin, isTimed } from '@/utils/items/itemTimes';

/** A timed item moves by one day, so the part that today shows is on tomorrow afterwards. */
export function getPostponedWhen(when: TWhen, todayKey: TDayKey): TWhen {
  return { ...when, dayKey: addDays(isTimed(when) ? when.dayKey : todayKey, 1) };
}

/** False for a later day's item, and for an instance whose routine fills the next day anyway. */
export function canPostpone(
  { when, routineId }: Item,
  readDay: TReadDay,
  todayKey: TDayKey
): boolean {
  if (when.dayKey > todayKey) return false;
  if (routineId === null || !isTimed(when)) return true;
  const { dayKey } = getPostponedWhen(when, todayKey);
  return !readDay(dayKey).some(
    (other) => other.routineId === routineId && other.when.dayKey === dayKey
  );
}

/** Removes the time but keeps the length, for when the item is fitted in again. */
export function getAnytimeWhen(when: TWhen, todayKey: TDayKey): IUntimedWhen {
  if (!isTimed(when)) return when;
  return {
    dayKey: getLaterDayKey(when.dayKey, todayKey),
    startMin: null,
    durationMin: getDurationMin(when) || DEFAULT_TASK_DURATION_MIN
  };
}
