import { MS_PER_MINUTE } from '@/lib/constants/time';
import type { IClockReading, IFloatingTime } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { getItemState, getWholeTimes, isSecondHalf } from '@/utils/items/itemTimes';
import { getInstantMs } from '@/utils/wallClock';

export type TFocusCandidate = Pick<
  IOccurrence,
  'dayKey' | 'startMin' | 'endMin' | 'when' | 'source' | 'done'
>;
type TWallClock = Pick<IClockReading, 'todayKey' | 'minuteOfDay'>;

function compareFocusPriority(first: TFocusCandidate, second: TFocusCandidate): number {
  return (
    Number(second.source === 'routine') - Number(first.source === 'routine') ||
    getWholeTimes(first).startMin - getWholeTimes(second).startMin
  );
}

/** Of several running tasks, prefers one that is not a routine's, then the later start. */
export function findCurrentTask<TItem extends TFocusCandidate>(
  items: TItem[],
  clock: TWallClock
): TItem | undefined {
  return items
    .filter((item) => getItemState(item, clock) === 'current')
    .sort(compareFocusPriority)
    .at(-1);
}

/** Returns the first unticked item that has yet to start. `items` are in order, of one day or several. */
export function findNextItem<TItem extends TFocusCandidate>(
  items: TItem[],
  clock: TWallClock
): TItem | undefined {
  return items.find((item) => getItemState(item, clock) === 'upcoming' && !isSecondHalf(item));
}

/** Counts elapsed minutes, which differ from wall-clock minutes across a clock change. */
export function countMinutesUntil(time: IFloatingTime, clock: IClockReading): number {
  const instantMs = getInstantMs(time.dayKey, time.minuteOfDay, clock.zone, clock.nowMs);
  return Math.ceil((instantMs - clock.nowMs) / MS_PER_MINUTE);
}
