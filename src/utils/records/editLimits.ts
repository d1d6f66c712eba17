import { ITEM_COLORS } from '@/lib/constants/palettes';
import type { IItemTimes } from '@/lib/types/Item';
import type { TRecordEdit, TStoredItemFields } from '@/lib/types/records';
import { isTimed } from '@/utils/items/itemTimes';
import { getTimesError, getTitleError } from '@/utils/validation';

function areDetailsValid({ title, color }: Pick<TStoredItemFields, 'title' | 'color'>): boolean {
  if (typeof title === 'string' && getTitleError(title) !== null) return false;
  return !color || ITEM_COLORS.some((knownColor) => knownColor === color);
}

function areTimesValid(times: IItemTimes | undefined): boolean {
  return !times || getTimesError(times) === null;
}

/** Checks the editor's limits, on the fields that `edit` changes and no others. */
export function isWithinEditLimits(edit: TRecordEdit): boolean {
  if (edit.fields === null) return true;
  if (edit.type === 'item') {
    const { when } = edit.fields;
    return areDetailsValid(edit.fields) && areTimesValid(when && isTimed(when) ? when : undefined);
  }
  if (edit.type === 'routine') {
    const { changes = {} } = edit.fields;
    return areDetailsValid(changes) && areTimesValid(changes.times);
  }
  return true;
}
