import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { IItemTimes } from '@/lib/types/Item';
import { getEndMin, shiftTimes } from '@/utils/items/itemTimes';

const MAX_START_DISTANCE_MIN = 4 * MINUTES_PER_HOUR;

/**
 * Tells whether `eveningTimes` on one day and `morningTimes` on the next stand for one occasion:
 * they start close together, or the first covers most of the second.
 */
export function isSameNight(eveningTimes: IItemTimes, morningTimes: IItemTimes): boolean {
  const laterTimes = shiftTimes(morningTimes, MINUTES_PER_DAY);
  return (
    laterTimes.startMin - eveningTimes.startMin <= MAX_START_DISTANCE_MIN ||
    getEndMin(eveningTimes) > (laterTimes.startMin + getEndMin(laterTimes)) / 2
  );
}
