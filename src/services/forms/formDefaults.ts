import { routinesAtom } from '@/atoms/routines';
import { MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { ERoute } from '@/lib/enums/ERoute';
import type { IPlanFormValues } from '@/lib/types/forms';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TRouteParams } from '@/lib/types/routes';
import { readDayItems } from '@/services/days';
import {
  completeFormUpdate,
  createFormValues,
  getDefaultColor
} from '@/utils/forms/planFormValues';
import { getRoutineTimes } from '@/utils/items/itemTimes';
import { findNextFreeSlot } from '@/utils/replanning/freeTime';
import { readClock } from '@/utils/wallClock';

const NEW_ROUTINE_START_MIN = 8 * MINUTES_PER_HOUR;

export function getItemFormDefaults(
  runtime: IRuntime,
  { dayKey, item, slot }: TRouteParams[ERoute.ITEM_EDITOR]
): IPlanFormValues {
  if (item) return createFormValues(item);
  const dayItems = readDayItems(runtime, dayKey);
  const times = slot ?? findNextFreeSlot(dayItems, dayKey, readClock(runtime.platform.clock));
  return createFormValues({ ...times, dayKey, color: getDefaultColor(dayItems.length) });
}

export function getRoutineFormDefaults(
  { platform, store }: IRuntime,
  { routine, draft = {} }: TRouteParams[ERoute.ROUTINE_EDITOR]
): IPlanFormValues {
  const source = routine
    ? { ...routine, ...getRoutineTimes(routine) }
    : {
        startMin: NEW_ROUTINE_START_MIN,
        endMin: null,
        color: getDefaultColor(store.get(routinesAtom).length)
      };
  const values = createFormValues({ ...source, dayKey: readClock(platform.clock).todayKey });
  return { ...values, ...completeFormUpdate(values, draft) };
}
