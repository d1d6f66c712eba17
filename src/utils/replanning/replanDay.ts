import type { TTask } from '@/lib/types/occurrences';
import { isSplit } from '@/utils/items/itemTimes';
import { isValidMove, type ITaskMove, slideTask, stretchTask } from '@/utils/replanning/taskMoves';
import {
  doSlotsOverlap,
  getDayEndMin,
  type IReplanTarget,
  type ITimeline,
  type ITimelineEntry
} from '@/utils/replanning/timeline';

// A gap of this length ends a sequence of tasks, such as a morning.
const SEQUENCE_BREAK_MIN = 30;

export type TReplanAction = { type: 'delay'; delayMin: number } | { type: 'startNow' };

export interface IReplan {
  /** The target's move, then those of the tasks that make way for it. */
  moves: ITaskMove[];
  /** Tasks that would end after midnight. They keep their times. */
  unfitTasks: TTask[];
}

function moveTarget({ timeline, entry }: IReplanTarget, action: TReplanAction): ITaskMove {
  if (action.type === 'startNow') return slideTask(timeline, entry, timeline.nowMin);
  if (entry.startMin <= timeline.nowMin) return stretchTask(timeline, entry, action.delayMin);
  return slideTask(timeline, entry, entry.startMin + action.delayMin);
}

/** Lists the movable tasks after the target, and the upcoming ones that it now starts ahead of. */
function listFollowers({ entries, nowMin }: ITimeline, targetMove: ITaskMove): ITimelineEntry[] {
  const targetIndex = entries.indexOf(targetMove.entry);
  return entries.filter((entry, index) => {
    if (entry.task.fixed || index === targetIndex) return false;
    return index > targetIndex || (entry.startMin >= nowMin && entry.endMin > targetMove.startMin);
  });
}

// Many tasks are done but never ticked, so an ended one moves only with the sequence it belongs to.
function isLeftInPast(entry: ITimelineEntry, moves: ITaskMove[], nowMin: number): boolean {
  return (
    entry.endMin <= nowMin &&
    moves.every((move) => entry.startMin - move.entry.endMin >= SEQUENCE_BREAK_MIN)
  );
}

// A task that followed a moved task still follows it. One that overlapped it only keeps its order.
function getEarliestStartMin(entry: ITimelineEntry, moves: ITaskMove[]): number {
  return Math.max(
    ...moves.map((move) => (doSlotsOverlap(move.entry, entry) ? move.startMin : move.endMin))
  );
}

export function canReplan(
  target: IReplanTarget,
  action: TReplanAction
): boolean {
  const { entry } = target;
  const { nowMin, firstDayKey } = target.timeline;
  const { fixed, routineId, when } = entry.task;

  // A fixed task never moves, but it can run over once it has started.
  if (action.type === 'delay') return !fixed || entry.startMin <= nowMin;

  // Restarting a night in the morning would repeat all of it.
  if (fixed || getDayEndMin(entry) <= nowMin) return false;

  // A later day's routine or night would be today's second one.
  const isOnLaterDay = when.dayKey > firstDayKey;
  if (!isOnLaterDay) return true;
  return routineId === null && !isSplit(when) && isValidMove(moveTarget(target, action));
}

/**
 * Stretches or slides `target`, then moves each following task only as far as it must. Fixed
 * tasks, ticked tasks and reminders stay.
 */
export function replanDay(
  target: IReplanTarget,
  action: TReplanAction
): IReplan {
  if (!canReplan(target, action)) return { moves: [], unfitTasks: [] };
  const targetMove = moveTarget(target, action);
  if (!isValidMove(targetMove)) return { moves: [], unfitTasks: [target.entry.task] };

  const { timeline } = target;
  const moves = [targetMove];
  const unfitTasks: TTask[] = [];
  for (const entry of listFollowers(timeline, targetMove)) {
    const startMin = getEarliestStartMin(entry, moves);
    if (startMin <= entry.startMin || isLeftInPast(entry, moves, timeline.nowMin)) continue;

    const move = slideTask(timeline, entry, startMin);
    if (isValidMove(move)) moves.push(move);
    else unfitTasks.push(entry.task);
  }
  return { moves, unfitTasks };
}
