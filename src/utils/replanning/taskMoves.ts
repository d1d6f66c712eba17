import { MAX_OVERRUN_MIN, MIN_TASK_DURATION_MIN } from '@/lib/constants/limits';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { TTask } from '@/lib/types/occurrences';
import { getDurationMin, isSplit } from '@/utils/items/itemTimes';
import type { ITimeSlot } from '@/utils/replanning/freeTime';
import {
  doSlotsOverlap,
  getDayEndMin,
  type ITimeline,
  type ITimelineEntry
} from '@/utils/replanning/timeline';

/** The new times of `entry`, on its timeline. */
export interface ITaskMove extends ITimeSlot {
  entry: ITimelineEntry;
  /** The fixed task that delayed the start. */
  precedingFixedTask?: TTask;
  /** The fixed task that limited the end. */
  followingFixedTask?: TTask;
}

function containsSlot(outer: ITimeSlot, inner: ITimeSlot): boolean {
  return outer.startMin <= inner.startMin && inner.endMin <= outer.endMin;
}

// Nesting, such as lunch within working hours, is intended. A partial overlap is a conflict, except
// for a split task, because a night must not move to after a fixed task of its own morning.
function isOverlapAllowed(entry: ITimelineEntry, fixedEntry: ITimelineEntry): boolean {
  if (isSplit(entry.task.when)) return doSlotsOverlap(entry, fixedEntry);
  return containsSlot(entry, fixedEntry) || containsSlot(fixedEntry, entry);
}

function listObstacles({ fixedEntries }: ITimeline, entry: ITimelineEntry): ITimelineEntry[] {
  return fixedEntries.filter((fixedEntry) => !isOverlapAllowed(entry, fixedEntry));
}

/**
 * Moves `entry` to `startMin`, or to after the fixed tasks that it would overlap there. A split
 * task ends at a later fixed one instead, because a night must not move into the next day.
 */
export function slideTask(timeline: ITimeline, entry: ITimelineEntry, startMin: number): ITaskMove {
  const durationMin = getDurationMin(entry);
  let move: ITaskMove = { entry, startMin, endMin: startMin + durationMin };

  for (const obstacle of listObstacles(timeline, entry)) {
    if (isSplit(entry.task.when) && obstacle.startMin >= entry.endMin)
      return endAtObstacle(move, obstacle);
    if (!doSlotsOverlap(move, obstacle)) continue;
    const { endMin, task } = obstacle;
    move = { entry, startMin: endMin, endMin: endMin + durationMin, precedingFixedTask: task };
  }
  return move;
}

// A task that already reaches into `obstacle` keeps its end.
function endAtObstacle(move: ITaskMove, obstacle: ITimelineEntry | undefined): ITaskMove {
  if (!obstacle || move.endMin <= obstacle.startMin) return move;
  const endMin = Math.max(obstacle.startMin, move.entry.endMin);
  return { ...move, endMin, followingFixedTask: obstacle.task };
}

/** Moves `entry` to now. A running task that already reaches into a later fixed one keeps its end. */
export function startTaskNow(timeline: ITimeline, entry: ITimelineEntry): ITaskMove {
  const { nowMin } = timeline;
  const obstacle = listObstacles(timeline, entry).find(({ endMin }) => endMin > nowMin);
  const isOverlapAhead =
    obstacle !== undefined &&
    nowMin + MIN_TASK_DURATION_MIN <= obstacle.startMin &&
    obstacle.startMin < entry.endMin;
  if (entry.startMin > nowMin || !isOverlapAhead) return slideTask(timeline, entry, nowMin);
  return endAtObstacle(
    { entry, startMin: nowMin, endMin: nowMin + getDurationMin(entry) },
    obstacle
  );
}

/** Adds `extraMin` to the end of `entry`, or to now if it has ended, up to the next fixed task. */
export function stretchTask(
  timeline: ITimeline,
  entry: ITimelineEntry,
  extraMin: number
): ITaskMove {
  const { startMin } = entry;
  const endMin = Math.min(
    Math.max(entry.endMin, timeline.nowMin) + extraMin,
    startMin + MINUTES_PER_DAY
  );
  const obstacle = listObstacles(timeline, entry).find((other) => other.endMin > entry.endMin);
  return endAtObstacle({ entry, startMin, endMin }, obstacle);
}

/** Tells whether `move` keeps running a task that runs or has just ended. It may then cross midnight. */
export function isOverrun({ entry, startMin }: ITaskMove, nowMin: number): boolean {
  const isInProgress = entry.startMin <= nowMin && nowMin - entry.endMin <= MAX_OVERRUN_MIN;
  return isInProgress && startMin <= nowMin;
}

/** Overruns aside, only a task that is already split may cross midnight or move to the next day. */
export function isValidMove(move: ITaskMove): boolean {
  if (isSplit(move.entry.task.when)) return getDurationMin(move) >= MIN_TASK_DURATION_MIN;
  return move.endMin <= Math.min(getDayEndMin(move), getDayEndMin(move.entry));
}
