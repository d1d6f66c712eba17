import { routineScheduleAtom } from '@/atoms/routines';
import type { IClockReading } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IItemContent, Item, TItemChange } from '@/lib/types/Item';
import type { TRecordEdit } from '@/lib/types/records';
import { findItem } from '@/services/days';
import { buildItemEdits } from '@/services/items/itemEdits';
import { getItemState, isTimed } from '@/utils/items/itemTimes';
import { pickChangedFields } from '@/utils/json';
import { listChangeovers } from '@/utils/routines/changeovers';
import type { IRoutineSchedule } from '@/utils/routines/instances';

function isUpcoming({ when, done }: Item, clock: IClockReading): boolean {
  return isTimed(when) && getItemState({ ...when, done }, clock) === 'upcoming';
}

/** Creates, updates and deletes a routine's upcoming changeover items after `scheduleChanges`. */
export function buildChangeoverEdits(
  runtime: IRuntime,
  routineId: string,
  scheduleChanges: Partial<IRoutineSchedule>,
  clock: IClockReading
): TRecordEdit[] {
  const schedule = runtime.store.get(routineScheduleAtom);
  const oldContents = listChangeovers(schedule, routineId, clock);
  const newContents = listChangeovers({ ...schedule, ...scheduleChanges }, routineId, clock);

  function listChanges(id: string): TItemChange[] {
    const [oldContent, content] = [oldContents.get(id), newContents.get(id)];
    const item = findItem(runtime, id);
    if (!item) return content && !oldContent ? [{ type: 'create', id, fields: content }] : [];
    if (!isUpcoming(item, clock)) return [];
    if (!content) return [{ type: 'delete', itemId: id }];
    const fields = pickChangedFields<IItemContent>(oldContent ?? item, content);
    return [{ type: 'update', item, fields }];
  }

  const itemIds = new Set([...oldContents.keys(), ...newContents.keys()]);
  return buildItemEdits(runtime, [...itemIds].flatMap(listChanges));
}
