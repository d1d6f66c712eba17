import { type Atom, atom } from 'jotai';

import { allDayEventsAtom } from '@/atoms/allDayEvents';
import { createQueryAtom } from '@/atoms/database';
import { getDayAtom, getDoneUntimedItemsAtom, getNoteAtom } from '@/atoms/days';
import type { TDayKey } from '@/lib/types/calendar';
import { readUntimedPointers } from '@/storage/pointers';
import { groupValues } from '@/utils/collections';
import { isInRange } from '@/utils/month/dayRanges';
import type { IDaySummary } from '@/utils/month/monthCells';

const untimedPointersAtom = createQueryAtom(readUntimedPointers);

const untimedPointersByDayAtom = atom((get) =>
  groupValues(Object.values(get(untimedPointersAtom)), (dayKey) => dayKey)
);

/** Reads all that a month grid shows through one subscription. A null day key gives null. */
export function createDaySummariesAtom(dayKeys: (TDayKey | null)[]): Atom<(IDaySummary | null)[]> {
  return atom((get) =>
    dayKeys.map((dayKey) => {
      if (dayKey === null) return null;
      const openCount = get(untimedPointersByDayAtom).get(dayKey)?.length ?? 0;
      const eventCount = get(allDayEventsAtom).filter((event) => isInRange(event, dayKey)).length;
      return {
        dayKey,
        occurrences: get(getDayAtom(dayKey)),
        untimedCount: openCount + eventCount + get(getDoneUntimedItemsAtom(dayKey)).length,
        hasNote: get(getNoteAtom(dayKey)).text !== ''
      };
    })
  );
}
