import { type Atom, atom } from 'jotai';

import { createQueryAtom } from '@/atoms/database';
import { getDayAtom, getDoneUntimedItemsAtom, getNoteAtom } from '@/atoms/days';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { readUntimedPointers } from '@/storage/pointers';
import { groupValues } from '@/utils/collections';
import { memoizeByKey } from '@/utils/memoize';

const MAX_CACHED_ATOMS = 200;

interface IDaySummary {
  occurrences: IOccurrence[];
  /** An untimed item counts on its first day, or on the day of its tick. */
  untimedCount: number;
  hasNote: boolean;
}

const untimedPointersAtom = createQueryAtom(readUntimedPointers);

const untimedPointersByDayAtom = atom((get) =>
  groupValues(Object.values(get(untimedPointersAtom)), (dayKey) => dayKey)
);

/** Everything that a calendar cell shows, so that a cell has one subscription. */
export const getDaySummaryAtom = memoizeByKey(
  MAX_CACHED_ATOMS,
  (dayKey: TDayKey): Atom<IDaySummary> =>
    atom((get) => {
      const openCount = get(untimedPointersByDayAtom).get(dayKey)?.length ?? 0;
      return {
        occurrences: get(getDayAtom(dayKey)),
        untimedCount: openCount + get(getDoneUntimedItemsAtom(dayKey)).length,
        hasNote: get(getNoteAtom(dayKey)).text !== ''
      };
    })
);
