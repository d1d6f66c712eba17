import type { TDayKey } from '@/lib/types/calendar';
import type { IDaysOffFields } from '@/lib/types/Routine';

/** Inclusive at both ends. */
export type TDayRange = IDaysOffFields['range'];

export function isInRange({ firstDayKey, lastDayKey }: TDayRange, dayKey: TDayKey): boolean {
  return firstDayKey <= dayKey && dayKey <= lastDayKey;
}

/** Builds the range between two days, given in either order. */
export function buildDayRange(dayKey: TDayKey, otherDayKey = dayKey): TDayRange {
  const [firstDayKey, lastDayKey] = [dayKey, otherDayKey].sort();
  return { firstDayKey, lastDayKey };
}

/** The days tapped to pick a range, in the order of the taps. */
export type TRangeEnds = [] | [TDayKey] | [TDayKey, TDayKey];

/** A second day completes the range and a third starts a new one. A repeated tap changes nothing. */
export function addRangeEnd(ends: TRangeEnds, dayKey: TDayKey): TRangeEnds {
  if (ends.at(-1) === dayKey) return ends;
  return ends.length === 1 ? [ends[0], dayKey] : [dayKey];
}
