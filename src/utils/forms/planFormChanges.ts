import type { IPlanFormValues } from '@/lib/types/forms';
import type { IItemFields, Item, TItemChange } from '@/lib/types/Item';
import type { IRoutineFields, Routine, TRoutineChange } from '@/lib/types/Routine';
import { convertToItemFields, convertToRoutineFields } from '@/utils/forms/planFormValues';
import { pickChangedFields } from '@/utils/json';

// An editor saves only the fields that it changed.

export function buildItemChanges(values: IPlanFormValues, item: Item | undefined): TItemChange[] {
  const fields = convertToItemFields(values);
  return [
    item
      ? { type: 'update', item, fields: pickChangedFields<IItemFields>(item, fields) }
      : { type: 'create', fields }
  ];
}

export function buildRoutineChanges(
  values: IPlanFormValues,
  routine: Routine | undefined,
  applyToUpcoming: boolean
): TRoutineChange[] {
  const fields = convertToRoutineFields({
    ...values,
    dayKey: routine?.repeat.anchorDayKey ?? values.dayKey
  });
  if (!routine) return [{ type: 'create', fields }];
  return [
    {
      type: 'update',
      routineId: routine.id,
      fields: pickChangedFields<IRoutineFields>(routine, fields),
      applyToUpcoming
    }
  ];
}

/** Pausing and resuming always apply to upcoming days, so only other changes need the question. */
export function needsApplyQuestion(values: IPlanFormValues, routine: Routine | undefined): boolean {
  const [change] = buildRoutineChanges(values, routine, true);
  return (
    change.type === 'update' &&
    Object.keys(change.fields).length > 0 &&
    !('active' in change.fields)
  );
}
