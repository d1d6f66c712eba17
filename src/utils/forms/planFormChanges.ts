import type { IPlanFormValues } from '@/lib/types/forms';
import type { Item, TItemChange } from '@/lib/types/Item';
import type { IRoutineFields, Routine, TRoutineChange } from '@/lib/types/Routine';
import { addDays } from '@/utils/dayKeys';
import {
  convertToItemFields,
  convertToRoutineFields,
  getFormTimes
} from '@/utils/forms/planFormValues';
import { pickChangedFields } from '@/utils/json';
import { pickItemFields } from '@/utils/records/itemDrafts';
import { getFollowingWeekdays, splitAtMidnight } from '@/utils/splitTasks';

// An editor saves only the fields that it changed. An end before the start gives two halves.

export function buildItemChanges(values: IPlanFormValues, item: Item | undefined): TItemChange[] {
  const [firstHalf, secondHalf] = splitAtMidnight(getFormTimes(values)) ?? [];
  const fields = { ...convertToItemFields(values), ...firstHalf };
  const change: TItemChange = item
    ? {
        type: 'update',
        item,
        fields: pickChangedFields(pickItemFields(item), fields),
        targetDayKey: values.dayKey
      }
    : { type: 'create', dayKey: values.dayKey, fields };

  if (!secondHalf) return [change];
  return [
    change,
    { type: 'create', dayKey: addDays(values.dayKey, 1), fields: { ...fields, ...secondHalf } }
  ];
}

export function buildRoutineChanges(
  values: IPlanFormValues,
  routine: Routine | undefined,
  applyToUpcoming: boolean
): TRoutineChange[] {
  const [firstHalf, secondHalf] = splitAtMidnight(getFormTimes(values)) ?? [];
  const fields = convertToRoutineFields(values, firstHalf);
  const change: TRoutineChange = routine
    ? {
        type: 'update',
        routineId: routine.id,
        fields: pickChangedFields<IRoutineFields>(routine, fields),
        applyToUpcoming
      }
    : { type: 'create', fields };

  if (!secondHalf) return [change];
  const weekdays = getFollowingWeekdays(values.weekdays);
  return [
    change,
    { type: 'create', fields: { ...convertToRoutineFields(values, secondHalf), weekdays } }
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
