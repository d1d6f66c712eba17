import { type Atom, atom } from 'jotai';

import { clockAtom } from '@/atoms/clock';
import { createQueryAtom } from '@/atoms/database';
import { getDayAtom } from '@/atoms/days';
import { daysOffAtom, horizonDayKeyAtom } from '@/atoms/routines';
import type { TDayKey } from '@/lib/types/calendar';
import type { Routine } from '@/lib/types/Routine';
import { findRecord } from '@/storage/buckets';
import { addDays } from '@/utils/dayKeys';
import { findNextItem } from '@/utils/items/dayFocus';
import { buildInstanceId } from '@/utils/items/itemIds';
import { type IRoutineReference, isSkippedOnDay } from '@/utils/routines/instances';
import { listNextRanges } from '@/utils/routines/repeatValue';

const isItemDeletedAtom = createQueryAtom(
  (database) => (id: string) => findRecord(database, { type: 'item', id })?.deleted === true
);

/** Its function tells whether a routine skips a day, as a day off or because that instance was deleted. */
export const isDaySkippedAtom = atom((get) => {
  const allDaysOff = get(daysOffAtom);
  const isItemDeleted = get(isItemDeletedAtom);
  return (routine: IRoutineReference, dayKey: TDayKey): boolean =>
    allDaysOff.some((daysOff) => isSkippedOnDay(daysOff, routine, dayKey)) ||
    (routine.id !== undefined && isItemDeleted(buildInstanceId(routine.id, dayKey)));
});

/** The day of a routine's next instance. Up to the horizon it follows skipped and moved days. */
export function createNextInstanceDayAtom(routine: Routine): Atom<TDayKey | undefined> {
  return atom((get) => {
    const clock = get(clockAtom);
    const horizonDayKey = get(horizonDayKeyAtom);
    for (let dayKey = clock.todayKey; dayKey <= horizonDayKey; dayKey = addDays(dayKey, 1)) {
      const instances = get(getDayAtom(dayKey)).filter(({ routineId }) => routineId === routine.id);
      if (findNextItem(instances, clock)) return dayKey;
    }
    const isDaySkipped = get(isDaySkippedAtom);
    const ranges = listNextRanges(routine, addDays(horizonDayKey, 1), 1, (dayKey) =>
      isDaySkipped(routine, dayKey)
    );
    return ranges.at(0)?.firstDayKey;
  });
}
