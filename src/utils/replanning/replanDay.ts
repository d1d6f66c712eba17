import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IOccurrence, TTask } from '@/lib/types/occurrences';
import { getDurationMin, isTask } from '@/utils/items/itemTimes';
import type { ITimeSlot } from '@/utils/replanning/freeTime';

export type TReplanAction = { type: 'delay'; delayMin: number } | { type: 'startNow' };

export interface ITaskMove {
  task: TTask;
  slot: ITimeSlot;
}

export interface IReplan {
  moves: ITaskMove[];
  /** Tasks that would end after midnight. They keep their times. */
  unfitTasks: TTask[];
}

function doSlotsOverlap(first: ITimeSlot, second: ITimeSlot): boolean {
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

function moveSlot(slot: ITimeSlot, startMin: number): ITimeSlot {
  return { startMin, endMin: startMin + getDurationMin(slot) };
}

function getTargetSlot(target: TTask, action: TReplanAction, nowMin: number): ITimeSlot {
  if (action.type === 'startNow') return moveSlot(target, nowMin);
  if (target.startMin > nowMin) return moveSlot(target, target.startMin + action.delayMin);
  return { startMin: target.startMin, endMin: target.endMin + action.delayMin };
}

// A task that followed a moved task still follows it. One that overlapped it only keeps its order.
function getEarliestStartMin(task: TTask, earlierMoves: ITaskMove[]): number {
  const limits = earlierMoves.map((move) =>
    move.task.endMin <= task.startMin ? move.slot.endMin : move.slot.startMin
  );
  return Math.max(task.startMin, ...limits);
}

function avoidFixedTasks(task: TTask, earliestStartMin: number, fixedTasks: TTask[]): ITimeSlot {
  let slot = moveSlot(task, earliestStartMin);
  for (const fixedTask of fixedTasks) {
    const isNewOverlap = doSlotsOverlap(slot, fixedTask) && !doSlotsOverlap(task, fixedTask);
    if (isNewOverlap) slot = moveSlot(task, fixedTask.endMin);
  }
  return slot;
}

/** A fixed task never moves, but it can run over once it has started. */
export function canReplan(target: TTask, action: TReplanAction, nowMin: number): boolean {
  return !target.fixed || (action.type === 'delay' && target.startMin <= nowMin);
}

/**
 * Stretches or slides `target`, then moves each later task only as far as it must. Fixed tasks,
 * done tasks and reminders stay. `items` must be in order.
 */
export function replanDay(
  items: IOccurrence[],
  target: TTask,
  action: TReplanAction,
  nowMin: number
): IReplan {
  if (!canReplan(target, action, nowMin)) return { moves: [], unfitTasks: [] };
  const targetSlot = getTargetSlot(target, action, nowMin);
  if (targetSlot.endMin > MINUTES_PER_DAY) return { moves: [], unfitTasks: [target] };

  const tasks = items.filter(isTask).filter((task) => !task.done);
  const fixedTasks = tasks.filter((task) => task.fixed && task.id !== target.id);
  const laterTasks = tasks.slice(tasks.findIndex((task) => task.id === target.id) + 1);
  const replan: IReplan = { moves: [{ task: target, slot: targetSlot }], unfitTasks: [] };

  for (const task of laterTasks) {
    const earliestStartMin = getEarliestStartMin(task, replan.moves);
    if (task.fixed || earliestStartMin === task.startMin) continue;

    const slot = avoidFixedTasks(task, earliestStartMin, fixedTasks);
    if (slot.endMin > MINUTES_PER_DAY) replan.unfitTasks.push(task);
    else replan.moves.push({ task, slot });
  }
  return replan;
}
