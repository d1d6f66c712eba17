import {
  DEFAULT_TASK_DURATION_MIN,
  MIN_TASK_DURATION_MIN,
  SNAP_STEP_MIN
} from '@/lib/constants/limits';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IOccurrence, TTask } from '@/lib/types/occurrences';
import { getDurationMin, isTask } from '@/utils/items/itemTimes';
import { clampNumber, roundToStep, roundUpToStep } from '@/utils/numbers';

const DEFAULT_DAY_START_MIN = 9 * MINUTES_PER_HOUR;
const TAP_SNAP_STEP_MIN = 15;
const TAPPED_SLOT_DURATION_MIN = MINUTES_PER_HOUR;
const MAX_FILLED_GAP_MIN = 2 * MINUTES_PER_HOUR;

export interface ITimeSlot {
  startMin: number;
  endMin: number;
}

/** Reminders, ticked tasks and calendar events that are marked as free occupy no time. */
export function isBlockingTask(item: IOccurrence): item is TTask {
  return isTask(item) && item.isBusy && !item.done;
}

/** Lists the intervals from `fromMin` to midnight that no slot covers. `slots` must be in order. */
function listGaps(slots: ITimeSlot[], fromMin: number): ITimeSlot[] {
  const gaps: ITimeSlot[] = [];
  let gapStartMin = fromMin;
  for (const slot of slots) {
    if (slot.startMin > gapStartMin) gaps.push({ startMin: gapStartMin, endMin: slot.startMin });
    gapStartMin = Math.max(gapStartMin, slot.endMin);
  }
  if (gapStartMin < MINUTES_PER_DAY) gaps.push({ startMin: gapStartMin, endMin: MINUTES_PER_DAY });
  return gaps;
}

/** Returns the start of the first gap that holds `durationMin`. `slots` must be in order. */
export function findGapStartMin(
  slots: ITimeSlot[],
  fromMin: number,
  durationMin: number
): number | undefined {
  return listGaps(slots, fromMin).find((gap) => getDurationMin(gap) >= durationMin)?.startMin;
}

/** The search for free time starts now, or at 09:00 on other days. */
export function getSearchStartMin(dayKey: TDayKey, clock: IClockReading): number {
  return dayKey === clock.todayKey
    ? roundUpToStep(clock.minuteOfDay, SNAP_STEP_MIN)
    : DEFAULT_DAY_START_MIN;
}

/** Returns the times for a new task. On a full day they overlap another task. */
export function findNextFreeSlot(
  items: IOccurrence[],
  dayKey: TDayKey,
  clock: IClockReading,
  durationMin = DEFAULT_TASK_DURATION_MIN
): ITimeSlot {
  const fromMin = getSearchStartMin(dayKey, clock);
  const startMin =
    findGapStartMin(items.filter(isBlockingTask), fromMin, durationMin) ??
    Math.min(fromMin, MINUTES_PER_DAY - MIN_TASK_DURATION_MIN);
  return { startMin, endMin: Math.min(startMin + durationMin, MINUTES_PER_DAY) };
}

/** Returns the next task's start while `nowMin` lies between two of the day's tasks, otherwise null. */
export function findFreeUntilMin(items: IOccurrence[], nowMin: number): number | null {
  const hasDayBegun = items.some((item) => isTask(item) && item.startMin <= nowMin);
  const nextTask = items.filter(isBlockingTask).find((task) => task.endMin > nowMin);
  return hasDayBegun && nextTask && nextTask.startMin > nowMin ? nextTask.startMin : null;
}

/** A ticked task keeps only the time that has already passed. */
function listOccupiedSlots(items: IOccurrence[], clock: IClockReading): ITimeSlot[] {
  return items.filter(isTask).flatMap(({ dayKey, startMin, endMin, isBusy, done }) => {
    if (!isBusy) return [];
    if (!done || dayKey < clock.todayKey) return { startMin, endMin };
    if (dayKey > clock.todayKey || startMin >= clock.minuteOfDay) return [];
    return { startMin, endMin: Math.min(endMin, getSearchStartMin(dayKey, clock)) };
  });
}

/** Fits a new task to the gap at `minuteOfDay`: all of a short gap, or one hour of a long one. */
export function fitSlotToGap(
  items: IOccurrence[],
  minuteOfDay: number,
  clock: IClockReading
): ITimeSlot | null {
  const gap = listGaps(listOccupiedSlots(items, clock), 0).find(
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
