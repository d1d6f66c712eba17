import type { IClockReading } from '@/lib/types/calendar';
import type { Item, TItemState, TItemTimes, TTask } from '@/lib/types/Item';
import type { IRoutineFields } from '@/lib/types/Routine';

export function isTask(item: Item): item is TTask {
  return item.endMin !== null;
}

/** A reminder ends at its start. */
export function getEndMin({ startMin, endMin }: TItemTimes): number {
  return endMin ?? startMin;
}

export function getDurationMin(times: TItemTimes): number {
  return getEndMin(times) - times.startMin;
}

export function getRoutineTimes({
  startMin,
  durationMin
}: Pick<IRoutineFields, 'startMin' | 'durationMin'>): TItemTimes {
  return { startMin, endMin: durationMin === null ? null : startMin + durationMin };
}

/** Chronological order, with the id as a tie-breaker so that every device agrees. */
export function compareItems(first: Item, second: Item): number {
  return (
    first.startMin - second.startMin ||
    getEndMin(first) - getEndMin(second) ||
    (first.id < second.id ? -1 : 1)
  );
}

/** An item marked done is past, whatever its time. */
export function getItemState(
  item: Pick<Item, 'dayKey' | 'startMin' | 'endMin' | 'done'>,
  { todayKey, minuteOfDay }: Pick<IClockReading, 'todayKey' | 'minuteOfDay'>
): TItemState {
  if (item.done || item.dayKey < todayKey) return 'past';
  if (item.dayKey > todayKey) return 'upcoming';
  if (getEndMin(item) <= minuteOfDay) return 'past';
  return item.startMin <= minuteOfDay ? 'current' : 'upcoming';
}
