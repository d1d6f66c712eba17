import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IOccurrence } from '@/lib/types/occurrences';
import { getEndMin, isSecondHalf } from '@/utils/items/itemTimes';

/** Tells whether one of yesterday's items was missed. `minuteOfDay` is the time today. */
export function isLeftover(item: IOccurrence, minuteOfDay: number): boolean {
  const isOpen = item.source === 'oneOff' && !item.fixed && !item.done && !item.dismissed;
  return isOpen && !isSecondHalf(item) && getEndMin(item.when) <= MINUTES_PER_DAY + minuteOfDay;
}
