import { type Atom, atom, type Getter } from 'jotai';

import { clockAtom } from '@/atoms/clock';
import { getItemAtom } from '@/atoms/days';
import { createEditedDayKeysAtom, isDaySkippedAtom } from '@/atoms/nextInstance';
import { routineHistoriesAtom } from '@/atoms/routines';
import type { IRoutineFields } from '@/lib/types/Routine';
import { buildInstanceId } from '@/utils/items/itemIds';
import { pickChangedFields } from '@/utils/json';
import { getFinalState } from '@/utils/routines/histories';
import type { IRepeatExceptions } from '@/utils/routines/repeatValue';
import { willStartLaterToday } from '@/utils/routines/revisions';

type TGetExceptions = (
  fields: Pick<IRoutineFields, 'times' | 'repeat' | 'untilDayKey'>
) => IRepeatExceptions;

function readNewRoutineExceptions(get: Getter): TGetExceptions {
  const { todayKey, minuteOfDay } = get(clockAtom);
  const isDaySkipped = get(isDaySkippedAtom);
  return ({ times }) => ({
    isDaySkipped: (dayKey) =>
      (dayKey === todayKey && times.startMin <= minuteOfDay) || isDaySkipped({ times }, dayKey)
  });
}

/**
 * Its function gives the exceptions of a routine once `fields` apply to its upcoming days. A routine
 * that is not saved yet has no `id`.
 */
export function createRepeatExceptionsAtom(id?: string): Atom<TGetExceptions> {
  if (id === undefined) return atom(readNewRoutineExceptions);
  const editedDayKeysAtom = createEditedDayKeysAtom(id);

  return atom((get): TGetExceptions => {
    const history = get(routineHistoriesAtom).get(id);
    if (!history) return readNewRoutineExceptions(get);
    const clock = get(clockAtom);
    const { todayKey } = clock;
    const isDaySkipped = get(isDaySkippedAtom);
    const editedDayKeys = get(editedDayKeysAtom);
    const instanceToday = get(getItemAtom(buildInstanceId(id, todayKey)));

    return (fields) => {
      const routine = { id, times: fields.times };
      const changes = pickChangedFields(getFinalState(history), { ...fields, active: true });
      const hasToday =
        willStartLaterToday(history, changes, clock, instanceToday) &&
        !isDaySkipped(routine, todayKey);
      return {
        isDaySkipped: (dayKey) => dayKey === todayKey || isDaySkipped(routine, dayKey),
        addedDayKeys: hasToday ? [todayKey, ...editedDayKeys] : editedDayKeys
      };
    };
  });
}
