import type { EEditResult } from '@/lib/enums/EEditResult';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { Item, TItemChange, TItemReference } from '@/lib/types/Item';
import { createDayItemsReader, readDayItems } from '@/services/days';
import { applyItemChanges } from '@/services/items/itemEdits';
import { showNotice } from '@/services/notices';
import { addDays } from '@/utils/dayKeys';
import { isTask } from '@/utils/items/itemTimes';
import { planDayCopy } from '@/utils/month/dayCopy';
import { type IReplan, replanDay, type TReplanAction } from '@/utils/replanning/replanDay';
import { findSecondHalf } from '@/utils/splitTasks';
import { readClock } from '@/utils/wallClock';

function listWithSecondHalves(runtime: IRuntime, items: Item[]): Item[] {
  const readItems = createDayItemsReader(runtime);
  return [...items, ...items.flatMap((item) => findSecondHalf(item, readItems) ?? [])];
}

export function setItemDone(runtime: IRuntime, item: Item, done: boolean): EEditResult {
  const changes = listWithSecondHalves(runtime, [item]).map((half): TItemChange => ({
    type: 'update',
    item: half,
    fields: { done }
  }));
  return applyItemChanges(runtime, changes, done ? 'notice.markedDone' : 'notice.saved');
}

export function moveItemsToNextDay(runtime: IRuntime, items: Item[]): EEditResult {
  const changes = listWithSecondHalves(runtime, items).map((item): TItemChange => ({
    type: 'update',
    item,
    fields: {},
    targetDayKey: addDays(item.dayKey, 1)
  }));
  return applyItemChanges(runtime, changes, 'notice.movedToTomorrow');
}

/** Replans around the task's current record. A task that is gone, or no longer today's, moves nothing. */
export function planReplan(
  runtime: IRuntime,
  { dayKey, id }: TItemReference,
  action: TReplanAction
): IReplan {
  const { todayKey, minuteOfDay } = readClock(runtime.platform.clock);
  const items = readDayItems(runtime, dayKey);
  const target = items.find((item) => item.id === id);
  if (!target || !isTask(target) || dayKey !== todayKey) return { moves: [], unfitTasks: [] };
  return replanDay(items, target, action, minuteOfDay);
}

/** Saves all the moves as one write with one Undo. */
export function applyReplan(runtime: IRuntime, { moves }: IReplan): EEditResult {
  const changes = moves.map(({ task, slot }): TItemChange => ({
    type: 'update',
    item: task,
    fields: slot
  }));
  return applyItemChanges(runtime, changes, 'notice.replanned');
}

export function copyDay(
  runtime: IRuntime,
  sourceDayKey: TDayKey,
  targetDayKeys: TDayKey[]
): EEditResult {
  const changes = planDayCopy(sourceDayKey, targetDayKeys, createDayItemsReader(runtime));
  if (changes.length === 0) showNotice(runtime, 'notice.nothingToCopy');
  return applyItemChanges(runtime, changes, 'notice.dayCopied');
}
