import { routinesAtom } from '@/atoms/routines';
import { MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { IItemEditorParams, IPlanFormValues, IRoutineEditorParams } from '@/lib/types/forms';
import type { IRuntime } from '@/lib/types/IRuntime';
import { findItem, readDay } from '@/services/days';
import { createFormValues, getDefaultColor } from '@/utils/forms/planFormValues';
import { pickItemDetails } from '@/utils/items/itemFields';
import { isTimed } from '@/utils/items/itemTimes';
import { findNextFreeSlot } from '@/utils/replanning/freeTime';
import { readClock } from '@/utils/wallClock';

const NEW_ROUTINE_TIMES = { startMin: 8 * MINUTES_PER_HOUR, endMin: 8.5 * MINUTES_PER_HOUR };

export function getItemFormDefaults(
  runtime: IRuntime,
  { dayKey, itemId, slot }: IItemEditorParams
): IPlanFormValues {
  const item = itemId && findItem(runtime, itemId);
  if (item && isTimed(item.when))
    return createFormValues({ ...pickItemDetails(item), ...item.when, done: item.done });
  const dayItems = readDay(runtime, dayKey);
  const times = slot ?? findNextFreeSlot(dayItems, dayKey, readClock(runtime.platform.clock));
  return createFormValues({ ...times, dayKey, color: getDefaultColor(dayItems.length) });
}

export function getRoutineFormDefaults(
  { platform, store }: IRuntime,
  { routineId, draft }: IRoutineEditorParams
): IPlanFormValues {
  const routines = store.get(routinesAtom);
  const {
    times = NEW_ROUTINE_TIMES,
    repeat,
    ...fields
  } = { ...routines.find(({ id }) => id === routineId), ...draft };
  return createFormValues({
    color: getDefaultColor(routines.length),
    ...fields,
    ...times,
    weekdays: repeat?.type === 'weekly' ? repeat.weekdays : [],
    dayKey: readClock(platform.clock).todayKey
  });
}
