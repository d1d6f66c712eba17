import type { EEditResult } from '@/lib/enums/EEditResult';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { Item, TItemChange } from '@/lib/types/Item';
import { readDay } from '@/services/days';
import { applyItemChanges } from '@/services/items/itemEdits';
import { addDays } from '@/utils/dayKeys';
import { buildTimedWhen, isTask } from '@/utils/items/itemTimes';
import { type IReplan, replanDay, type TReplanAction } from '@/utils/replanning/replanDay';
import { readClock } from '@/utils/wallClock';

export function moveItemsToNextDay(runtime: IRuntime, items: Item[]): EEditResult {
  const changes = items.map((item): TItemChange => ({
    type: 'update',
    item,
    fields: { when: { ...item.when, dayKey: addDays(item.when.dayKey, 1) } }
  }));
  return applyItemChanges(runtime, changes, 'notice.movedToTomorrow');
}

/** Replans around the task's current record. A task that is gone, or no longer today's, moves nothing. */
export function planReplan(runtime: IRuntime, { id }: Item, action: TReplanAction): IReplan {
  const { todayKey, minuteOfDay } = readClock(runtime.platform.clock);
  const items = readDay(runtime, todayKey);
  const target = items.find((item) => item.id === id);
  if (!target || !isTask(target)) return { moves: [], unfitTasks: [] };
  return replanDay(items, target, action, minuteOfDay);
}

/** Saves all the moves as one write with one Undo. */
export function applyReplan(runtime: IRuntime, { moves }: IReplan): EEditResult {
  const changes = moves.map(({ task, slot }): TItemChange => ({
    type: 'update',
    item: task,
    fields: { when: buildTimedWhen(task.dayKey, slot) }
  }));
  return applyItemChanges(runtime, changes, 'notice.replanned');
}
