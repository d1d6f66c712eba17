import {
  DEFAULT_TASK_DURATION_MIN,
  MIN_TASK_DURATION_MIN,
  SNAP_STEP_MIN
} from '@/lib/constants/limits';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { getDurationMin, isTask } from '@/utils/items/itemTimes';
import { clampNumber, roundToStep, roundUpToStep, sumNumbers } from '@/utils/numbers';

const DEFAULT_DAY_START_MIN = 9 * MINUTES_PER_HOUR;
const TAP_SNAP_STEP_MIN = 15;
const TAPPED_SLOT_DURATION_MIN = MINUTES_PER_HOUR;
const MAX_FILLED_GAP_MIN = 2 * MINUTES_PER_HOUR;

export interface ITimeSlot {
  startMin: number;
  endMin: number;
}

/** Lists the intervals from `fromMin` to midnight that no task covers. `items` must be in order. */
function listGaps(items: IOccurrence[], fromMin: number): ITimeSlot[] {
  const gaps: ITimeSlot[] = [];
  let gapStartMin = fromMin;
  for (const task of items.filter(isTask)) {
    if (task.startMin > gapStartMin) gaps.push({ startMin: gapStartMin, endMin: task.startMin });
    gapStartMin = Math.max(gapStartMin, task.endMin);
  }
  if (gapStartMin < MINUTES_PER_DAY) gaps.push({ startMin: gapStartMin, endMin: MINUTES_PER_DAY });
  return gaps;
}

/** A task marked done no longer occupies its time. */
export function countFreeMinutes(items: IOccurrence[], fromMin: number): number {
  return sumNumbers(
    listGaps(
      items.filter((item) => !item.done),
      fromMin
    ).map(getDurationMin)
  );
}

/** Returns the times for a new task: the next free slot from now, or from 09:00 on other days. */
export function findNextFreeSlot(
  items: IOccurrence[],
  dayKey: TDayKey,
  clock: IClockReading
): ITimeSlot {
  const earliestMin =
    dayKey === clock.todayKey
      ? roundUpToStep(clock.minuteOfDay, SNAP_STEP_MIN)
      : DEFAULT_DAY_START_MIN;
  const gap = listGaps(items, earliestMin).find(
    (candidate) => getDurationMin(candidate) >= DEFAULT_TASK_DURATION_MIN
  );
  const startMin = gap?.startMin ?? Math.min(earliestMin, MINUTES_PER_DAY - MIN_TASK_DURATION_MIN);
  return { startMin, endMin: Math.min(startMin + DEFAULT_TASK_DURATION_MIN, MINUTES_PER_DAY) };
}

/** Fits a new task to the gap at `minuteOfDay`: all of a short gap, or one hour of a long one. */
export function fitSlotToGap(items: IOccurrence[], minuteOfDay: number): ITimeSlot | null {
  const gap = listGaps(items, 0).find(
    ({ startMin, endMin }) => startMin <= minuteOfDay && minuteOfDay < endMin
  );
  if (!gap || getDurationMin(gap) < MIN_TASK_DURATION_MIN) return null;
  if (getDurationMin(gap) <= MAX_FILLED_GAP_MIN) return gap;

  const startMin = clampNumber(
    roundToStep(minuteOfDay, TAP_SNAP_STEP_MIN),
    gap.startMin,
    gap.endMin - TAPPED_SLOT_DURATION_MIN
  );
  return { startMin, endMin: startMin + TAPPED_SLOT_DURATION_MIN };
}
