import { type Atom, atom } from 'jotai';

import { clockAtom } from '@/atoms/clock';
import { getDayAtom } from '@/atoms/days';
import { horizonDayKeyAtom } from '@/atoms/routines';
import type { TDayKey } from '@/lib/types/calendar';
import type { Routine } from '@/lib/types/Routine';
import { addDays } from '@/utils/dayKeys';
import { findNextItem } from '@/utils/items/dayFocus';
import { listNextRanges } from '@/utils/routines/repeatValue';

/** The day of a routine's next instance. Up to the horizon it follows skipped and moved days. */
export function createNextInstanceDayAtom(routine: Routine): Atom<TDayKey | undefined> {
  return atom((get) => {
    const clock = get(clockAtom);
    const horizonDayKey = get(horizonDayKeyAtom);
    for (let dayKey = clock.todayKey; dayKey <= horizonDayKey; dayKey = addDays(dayKey, 1)) {
      const instances = get(getDayAtom(dayKey)).filter(({ routineId }) => routineId === routine.id);
      if (findNextItem(instances, clock)) return dayKey;
    }
    return listNextRanges(routine, addDays(horizonDayKey, 1), 1).at(0)?.firstDayKey;
  });
}
