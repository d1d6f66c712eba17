import type { IDraft } from '@/lib/types/drafts';
import type { IItemTimes } from '@/lib/types/Item';
import type { IRoutineFields } from '@/lib/types/Routine';
import { getDraftTimes } from '@/utils/forms/draftFields';
import { pickItemDetails } from '@/utils/items/itemFields';
import { pickChangedFields } from '@/utils/json';
import { getTimesError } from '@/utils/validation';

// An instance can have times of its own. An edge that was not changed stays the routine's, if it fits.
function mergeTimes(
  routineTimes: IItemTimes,
  initialTimes: IItemTimes,
  times: IItemTimes
): IItemTimes {
  const mergedTimes = { ...routineTimes, ...pickChangedFields(initialTimes, times) };
  return getTimesError(mergedTimes) ? times : mergedTimes;
}

/** Returns the changes to an instance that also apply to its routine. */
export function pickRoutineChanges(
  initialDraft: IDraft,
  draft: IDraft,
  routineTimes: IItemTimes
): Partial<IRoutineFields> {
  const initialTimes = getDraftTimes(initialDraft);
  const changes = pickChangedFields(
    { ...pickItemDetails(initialDraft), times: initialTimes },
    { ...pickItemDetails(draft), times: getDraftTimes(draft) }
  );
  if (!changes.times) return changes;
  return { ...changes, times: mergeTimes(routineTimes, initialTimes, changes.times) };
}
