import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { TReadDay, TTask } from '@/lib/types/occurrences';
import { countDaysBetween, listDayKeys } from '@/utils/dayKeys';
import { getDurationMin, getWholeTimes, isSecondHalf } from '@/utils/items/itemTimes';
import { isBlockingTask, type ITimeSlot } from '@/utils/replanning/freeTime';

// A night that runs over can push the next day's night, and that one the morning after it.
const TIMELINE_DAY_COUNT = 3;

/** A whole task, with its times counted from the timeline's first midnight. */
export interface ITimelineEntry extends ITimeSlot {
  task: TTask;
}

/** Consecutive days on one axis of minutes, so that a split task is a single entry. */
export interface ITimeline {
  firstDayKey: TDayKey;
  nowMin: number;
  /** The tasks that occupy time, in chronological order. */
  entries: ITimelineEntry[];
  fixedEntries: ITimelineEntry[];
}

export interface IReplanTarget {
  timeline: ITimeline;
  entry: ITimelineEntry;
}

export function doSlotsOverlap(first: ITimeSlot, second: ITimeSlot): boolean {
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

/** Returns the midnight that ends the day on which `slot` starts. */
export function getDayEndMin({ startMin }: ITimeSlot): number {
  return (Math.floor(startMin / MINUTES_PER_DAY) + 1) * MINUTES_PER_DAY;
}

/** Builds the timeline that starts on `dayKey`, or today if that is earlier. */
function buildTimeline(readDay: TReadDay, dayKey: TDayKey, clock: IClockReading): ITimeline {
  const firstDayKey = dayKey < clock.todayKey ? dayKey : clock.todayKey;
  const entries = listDayKeys(firstDayKey, TIMELINE_DAY_COUNT).flatMap((key, dayIndex) =>
    readDay(key)
      .filter(isBlockingTask)
      .filter((task) => dayIndex === 0 || !isSecondHalf(task))
      .map((task) => {
        const startMin = getWholeTimes(task).startMin + dayIndex * MINUTES_PER_DAY;
        return { task, startMin, endMin: startMin + getDurationMin(task.when) };
      })
  );
  const nowMin =
    countDaysBetween(firstDayKey, clock.todayKey) * MINUTES_PER_DAY + clock.minuteOfDay;
  return { firstDayKey, nowMin, entries, fixedEntries: entries.filter(({ task }) => task.fixed) };
}

/** Locates the task `itemId`, which starts on `dayKey`. Returns null if it occupies no time. */
export function findReplanTarget(
  itemId: string,
  dayKey: TDayKey,
  readDay: TReadDay,
  clock: IClockReading
): IReplanTarget | null {
  const timeline = buildTimeline(readDay, dayKey, clock);
  const entry = timeline.entries.find(({ task }) => task.id === itemId);
  return entry ? { timeline, entry } : null;
}
