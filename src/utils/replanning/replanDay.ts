import type { TTask } from '@/lib/types/occurrences';
import { isSplit } from '@/utils/items/itemTimes';
import {
  isOverrun,
  isValidMove,
  type ITaskMove,
  slideTask,
  startTaskNow,
  stretchTask
} from '@/utils/replanning/taskMoves';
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
  if (action.type === 'startNow') return startTaskNow(timeline, entry);
  if (entry.startMin <= timeline.nowMin) return stretchTask(timeline, entry, action.delayMin);
  return slideTask(timeline, entry, entry.startMin + action.delayMin);
}

/** Lists the movable tasks after the target, and the upcoming ones that it now starts ahead of. */
function listFollowers({ entries, nowMin }: ITimeline, targetMove: ITaskMove): ITimelineEntry[] {
  const target = targetMove.entry;
  const isOvertaken = (entry: ITimelineEntry): boolean =>
    entry.startMin >= nowMin && doSlotsOverlap(entry, targetMove) && !doSlotsOverlap(entry, target);

  const movableEntries = entries.filter((entry) => entry === target || !entry.task.fixed);
  const firstIndex = movableEntries.findIndex((entry) => entry === target || isOvertaken(entry));
  return movableEntries.slice(firstIndex).filter((entry) => entry !== target);
}

// Many tasks are done but never ticked, so an ended one moves only with the sequence it belongs to.
function isLeftInPast(entry: ITimelineEntry, sequenceEndMin: number, nowMin: number): boolean {
  return entry.endMin <= nowMin && entry.startMin - sequenceEndMin >= SEQUENCE_BREAK_MIN;
}

// A task that followed a moved task still follows it. One that overlapped it only keeps its order.
function getEarliestStartMin(entry: ITimelineEntry, moves: ITaskMove[]): number {
  return Math.max(
    ...moves.map((move) => (doSlotsOverlap(move.entry, entry) ? move.startMin : move.endMin))
  );
}

// Followers come in order, so of the tasks that ended before `entry`, only the one that now ends
// last can still delay any of them.
function dropSupersededMoves(entry: ITimelineEntry, moves: ITaskMove[]): ITaskMove[] {
  const precedingMoves = moves
    .filter((move) => move.entry.endMin <= entry.startMin)
    .sort((first, second) => first.endMin - second.endMin);
  return moves
    .filter((move) => move.entry.endMin > entry.startMin)
    .concat(precedingMoves.slice(-1));
}

function moveFollowers(timeline: ITimeline, targetMove: ITaskMove): IReplan {
  const replan: IReplan = { moves: [targetMove], unfitTasks: [] };
  let delayingMoves = [targetMove];
  let sequenceEndMin = targetMove.entry.endMin;

  for (const entry of listFollowers(timeline, targetMove)) {
    delayingMoves = dropSupersededMoves(entry, delayingMoves);
    const startMin = getEarliestStartMin(entry, delayingMoves);
    if (startMin <= entry.startMin || isLeftInPast(entry, sequenceEndMin, timeline.nowMin))
      continue;

    const move = slideTask(timeline, entry, startMin);
    if (!isValidMove(move)) {
      replan.unfitTasks.push(entry.task);
      continue;
    }
    replan.moves.push(move);
    delayingMoves.push(move);
    sequenceEndMin = Math.max(sequenceEndMin, entry.endMin);
  }
  return replan;
}

function canStartNow(target: IReplanTarget): boolean {
  const { nowMin, firstDayKey } = target.timeline;
  const { fixed, routineId, when } = target.entry.task;

  // Restarting a night in the morning would repeat all of it.
  if (fixed || getDayEndMin(target.entry) <= nowMin) return false;
  if (when.dayKey === firstDayKey) return true;

  // A later day's routine or night would become today's second one.
  if (routineId !== null || isSplit(when)) return false;
  return isValidMove(moveTarget(target, { type: 'startNow' }));
}

/** A fixed task can run over but not move. An ended task cannot run on past a fixed one. */
export function canDelay({ timeline, entry }: IReplanTarget): boolean {
  if (entry.startMin > timeline.nowMin) return !entry.task.fixed;
  return stretchTask(timeline, entry, 1).endMin > timeline.nowMin;
}

export function canReplan(target: IReplanTarget, action: TReplanAction): boolean {
  return action.type === 'delay' ? canDelay(target) : canStartNow(target);
}

/**
 * Stretches or slides `target`, then moves each following task only as far as it must. Fixed
 * tasks, ticked tasks and reminders stay.
 */
export function replanDay(target: IReplanTarget, action: TReplanAction): IReplan {
  if (!canReplan(target, action)) return { moves: [], unfitTasks: [] };
  const targetMove = moveTarget(target, action);
  if (!isValidMove(targetMove) && !isOverrun(targetMove, target.timeline.nowMin))
    return { moves: [], unfitTasks: [target.entry.task] };
  return moveFollowers(target.timeline, targetMove);
}
