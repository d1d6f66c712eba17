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
