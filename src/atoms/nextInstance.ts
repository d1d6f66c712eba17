import { type Atom, atom } from 'jotai';

import { clockAtom } from '@/atoms/clock';
import { createQueryAtom } from '@/atoms/database';
import { getDayAtom } from '@/atoms/days';
import { daysOffAtom, horizonDayKeyAtom } from '@/atoms/routines';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { TDayKey } from '@/lib/types/calendar';
import type { Routine } from '@/lib/types/Routine';
import { findRecord, listStoredDayKeys } from '@/storage/buckets';
import { addDays } from '@/utils/dayKeys';
import { findNextItem } from '@/utils/items/dayFocus';
import { buildInstanceId } from '@/utils/items/itemIds';
import { hasOwnContent } from '@/utils/items/resolveItem';
import { isLiveRecord } from '@/utils/records/recordTypes';
import { type IRoutineReference, isSkippedOnDay } from '@/utils/routines/instances';
import { listNextRanges } from '@/utils/routines/repeatValue';

const isInstanceOverriddenAtom = createQueryAtom((database) => (id: string) => {
  const record = findRecord(database, { type: 'item', id });
  if (!record) return false;
  return (
    !isLiveRecord(record, 'item') || record.fields.done === true || hasOwnContent(record.fields)
  );
});

/**
 * Its function tells whether a routine's repeat gives a day no open instance: it is a day off, or
 * its instance was deleted, ticked or detached.
 */
export const isDaySkippedAtom = atom((get) => {
  const allDaysOff = get(daysOffAtom);
  const isInstanceOverridden = get(isInstanceOverriddenAtom);
  return (routine: IRoutineReference, dayKey: TDayKey): boolean =>
    allDaysOff.some((daysOff) => isSkippedOnDay(daysOff, routine, dayKey)) ||
    (routine.id !== undefined && isInstanceOverridden(buildInstanceId(routine.id, dayKey)));
});

const storedDayKeysAtom = createQueryAtom((database) => {
  const dayKeys = [EDatabaseKey.DAY_PREFIX, EDatabaseKey.MOVED_PREFIX].flatMap((prefix) =>
    listStoredDayKeys(database, prefix)
  );
  return [...new Set(dayKeys)];
});

/** The days that hold an upcoming, detached instance of a routine. It scans every stored key. */
export function createEditedDayKeysAtom(routineId: string): Atom<TDayKey[]> {
  return atom((get) => {
    const clock = get(clockAtom);
    return get(storedDayKeysAtom).filter((dayKey) => {
      if (dayKey < clock.todayKey) return false;
      const instances = get(getDayAtom(dayKey)).filter(
        (item) => item.routineId === routineId && item.detached
      );
      return findNextItem(instances, clock) !== undefined;
    });
  });
}

/** The day of a routine's next instance. It follows skipped and moved days. */
export function createNextInstanceDayAtom(routine: Routine): Atom<TDayKey | undefined> {
  const editedDayKeysAtom = createEditedDayKeysAtom(routine.id);
  return atom((get) => {
    const clock = get(clockAtom);
    const horizonDayKey = get(horizonDayKeyAtom);
    for (let dayKey = clock.todayKey; dayKey <= horizonDayKey; dayKey = addDays(dayKey, 1)) {
      const instances = get(getDayAtom(dayKey)).filter(({ routineId }) => routineId === routine.id);
      if (findNextItem(instances, clock)) return dayKey;
    }
    const isDaySkipped = get(isDaySkippedAtom);
    const ranges = listNextRanges(routine, addDays(horizonDayKey, 1), 1, {
      isDaySkipped: (dayKey) => isDaySkipped(routine, dayKey),
      addedDayKeys: get(editedDayKeysAtom)
    });
    return ranges.at(0)?.firstDayKey;
  });
}
