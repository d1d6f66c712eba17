import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IItemTimes, ITimedWhen, TItemKind, TItemState, TWhen } from '@/lib/types/Item';
import type { IOccurrence, TTask } from '@/lib/types/occurrences';
import { addDays } from '@/utils/dayKeys';

// Midnight does not end a reminder that has been due for less than this.
const MIN_DUE_DURATION_MIN = 180;

export function isTimed(when: TWhen): when is ITimedWhen {
  return when.startMin !== null;
}

export function getItemKind(when: TWhen): TItemKind {
  if (!isTimed(when)) return 'anytime';
  return when.endMin === null ? 'reminder' : 'task';
}

export function isTask(occurrence: IOccurrence): occurrence is TTask {
  return occurrence.endMin !== null;
}

/** A reminder ends at its start. */
export function getEndMin({ startMin, endMin }: IItemTimes): number {
  'worklet';
  return endMin ?? startMin;
}

export function getDurationMin(times: IItemTimes): number {
  'worklet';
  return getEndMin(times) - times.startMin;
}

export function isSplit(times: IItemTimes): boolean {
  return getEndMin(times) > MINUTES_PER_DAY;
}

/** Tells whether `occurrence` is the part of a split task after midnight. */
export function isSecondHalf({ dayKey, when }: Pick<IOccurrence, 'dayKey' | 'when'>): boolean {
  return dayKey !== when.dayKey;
}

/** Tells whether `occurrence` is the part of a split task before midnight. */
export function isFirstHalf(occurrence: Pick<IOccurrence, 'dayKey' | 'when'>): boolean {
  return isSplit(occurrence.when) && !isSecondHalf(occurrence);
}

export function shiftTimes({ startMin, endMin }: IItemTimes, offsetMin: number): IItemTimes {
  'worklet';
  return { startMin: startMin + offsetMin, endMin: endMin === null ? null : endMin + offsetMin };
}

/** Returns the whole times, counted from this day's midnight. A second half starts below 0. */
export function getWholeTimes(occurrence: Pick<IOccurrence, 'dayKey' | 'when'>): IItemTimes {
  return shiftTimes(occurrence.when, isSecondHalf(occurrence) ? -MINUTES_PER_DAY : 0);
}

/** The inverse of `getWholeTimes`: `times` count from the midnight of `dayKey`, and can start on another day. */
export function buildTimedWhen(dayKey: TDayKey, times: IItemTimes): ITimedWhen {
  const dayOffset = Math.floor(times.startMin / MINUTES_PER_DAY);
  return { dayKey: addDays(dayKey, dayOffset), ...shiftTimes(times, -dayOffset * MINUTES_PER_DAY) };
}

/** Chronological order, with the id as a tie-breaker so that every device agrees. */
export function compareOccurrences(first: IOccurrence, second: IOccurrence): number {
  return (
    first.startMin - second.startMin ||
    getEndMin(first) - getEndMin(second) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** An item marked done is past, whatever its time. */
export function getItemState(
  item: Pick<IOccurrence, 'dayKey' | 'startMin' | 'endMin' | 'done'>,
  { todayKey, minuteOfDay }: Pick<IClockReading, 'todayKey' | 'minuteOfDay'>
): TItemState {
  if (item.done || item.dayKey < todayKey) return 'past';
  if (item.dayKey > todayKey) return 'upcoming';
  if (getEndMin(item) <= minuteOfDay) return 'past';
  return item.startMin <= minuteOfDay ? 'current' : 'upcoming';
}

/** A reminder that is not dismissed is due from its time until it is ticked or its day ends. */
export function isDueReminder(
  { dayKey, startMin, endMin, done, dismissed, isEditable }: IOccurrence,
  { todayKey, minuteOfDay }: Pick<IClockReading, 'todayKey' | 'minuteOfDay'>
): boolean {
  const isOpen = isEditable && !done && !dismissed;
  if (endMin !== null || !isOpen) return false;
  if (dayKey === todayKey) return startMin <= minuteOfDay;
  const isYesterday = dayKey === addDays(todayKey, -1);
  return isYesterday && MINUTES_PER_DAY + minuteOfDay - startMin < MIN_DUE_DURATION_MIN;
}
