import type { IRecordChange, TRecord, TRecordEdit } from '@/lib/types/records';
import { getRoutineId } from '@/utils/items/itemIds';
import { areValuesEqual } from '@/utils/json';
import { getStampedValues, type TStampedValues } from '@/utils/records/stampedFields';

// A note and a routine's instance exist before they have a record, so the first write creates nothing.
function isCreation({ before, after }: IRecordChange): boolean {
  if (before) return before.deleted;
  return after.type !== 'note' && (after.type !== 'item' || getRoutineId(after.id) === null);
}

/** Returns the edit that reverses `change` on `current`, except in the fields edited since. */
export function buildReverseEdit(change: IRecordChange, current: TRecord): TRecordEdit | undefined {
  const { before, after } = change;
  const reference = { type: after.type, id: after.id };
  if (after.deleted)
    return current.deleted ? { ...reference, fields: {}, lastKnown: before } : undefined;
  if (current.deleted) return undefined;
  if (isCreation(change)) return { ...reference, fields: null };

  const previousValues: TStampedValues = before ? getStampedValues(before) : new Map();
  const currentValues = getStampedValues(current);
  const revertedEntries = [...getStampedValues(after)]
    .filter(
      ([name, written]) =>
        written.stamp === after.updatedAt && areValuesEqual(written, currentValues.get(name))
    )
    .map(([name]) => [name, previousValues.get(name)?.value ?? null]);
  return revertedEntries.length > 0
    ? { ...reference, fields: Object.fromEntries(revertedEntries) }
    : undefined;
}
