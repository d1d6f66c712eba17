import type { IItemContent, IItemFields } from '@/lib/types/Item';
import type { TRecordEdit } from '@/lib/types/records';
import type { IRoutineFields } from '@/lib/types/Routine';
import { buildItemId } from '@/utils/items/itemIds';

export function buildSampleItem(
  localId: string,
  fields: IItemContent & Partial<IItemFields>
): TRecordEdit {
  return { type: 'item', id: buildItemId(fields.when.dayKey, localId), fields };
}

/** Creates a routine as if on the anchor day of its repeat, which can be in the past. */
export function buildSampleRoutine(routineId: string, fields: IRoutineFields): TRecordEdit {
  const { anchorDayKey } = fields.repeat;
  return {
    type: 'routine',
    id: routineId,
    fields: {
      routineId,
      createdAt: Date.parse(anchorDayKey),
      dates: { createdDayKey: anchorDayKey, fromDayKey: anchorDayKey },
      changes: { ...fields, deletion: null }
    }
  };
}
