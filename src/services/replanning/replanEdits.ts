import { localizerAtom } from '@/atoms/locale';
import { type INotice, noticeAtom } from '@/atoms/notice';
import { EEditResult } from '@/lib/enums/EEditResult';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TTask } from '@/lib/types/occurrences';
import { createDayReader, findItem } from '@/services/days';
import { commitPlacements } from '@/services/replanning/commitPlacements';
import { moveItemsToTomorrow } from '@/services/replanning/rescheduleEdits';
import { buildTimedWhen } from '@/utils/items/itemTimes';
import { describeMoves } from '@/utils/replanning/moveDescriptions';
import { replanDay, type TReplanAction } from '@/utils/replanning/replanDay';
import { findReplanTarget } from '@/utils/replanning/timeline';
import { readClock } from '@/utils/wallClock';

export interface IReplanOutcome {
  result: EEditResult;
  unfitTasks: TTask[];
  /** The toast of the replan, if it moved anything. */
  notice: INotice | null;
}

function getEditNotice({ store }: IRuntime, result: EEditResult): INotice | null {
  return result === EEditResult.SAVED || result === EEditResult.QUEUED
    ? store.get(noticeAtom)
    : null;
}

/** Replans around a task, as one write with one Undo. A deleted or ticked task moves nothing. */
export function replanTask(
  runtime: IRuntime,
  itemId: string,
  action: TReplanAction
): IReplanOutcome {
  const item = findItem(runtime, itemId);
  const clock = readClock(runtime.platform.clock);
  const target =
    item && findReplanTarget(itemId, item.when.dayKey, createDayReader(runtime), clock);
  if (!target) return { result: EEditResult.UNCHANGED, unfitTasks: [], notice: null };

  const { moves, unfitTasks } = replanDay(target, action);
  const placements = moves.map((move) => ({
    item: move.entry.task,
    when: buildTimedWhen(target.timeline.firstDayKey, move)
  }));
  const noticeText = describeMoves(moves, runtime.store.get(localizerAtom));
  const result = commitPlacements(runtime, placements, noticeText);
  return { result, unfitTasks, notice: getEditNotice(runtime, result) };
}

/** Moves the tasks that a replan could not fit to tomorrow. Undo then reverses the replan too. */
export function postponeUnfitTasks(
  runtime: IRuntime,
  { unfitTasks, notice }: IReplanOutcome
): void {
  const moveNotice = getEditNotice(runtime, moveItemsToTomorrow(runtime, unfitTasks));
  if (!notice?.changes || !moveNotice?.changes) return;
  runtime.store.set(noticeAtom, {
    text: `${notice.text}\n${moveNotice.text}`,
    changes: [...moveNotice.changes, ...notice.changes]
  });
}

/**
 * Lets a task that has started run `extraMin` past its end, or past now if it has ended. The
 * result is UNCHANGED when a fixed task leaves no room, or a task that ended long ago would
 * pass midnight.
 */
export function extendTask(runtime: IRuntime, itemId: string, extraMin: number): EEditResult {
  return replanTask(runtime, itemId, { type: 'delay', delayMin: extraMin }).result;
}
