import { type Atom, atom } from 'jotai';

import { createRecordsAtom } from '@/atoms/database';
import { horizonDayKeyAtom, routineHistoriesAtom } from '@/atoms/routines';
import type { TDayKey } from '@/lib/types/calendar';
import type { Item } from '@/lib/types/Item';
import { getDayBucketKey } from '@/storage/buckets';
import { composeDayItems } from '@/utils/routines/instances';

export interface IDayPlan {
  /** In chronological order. */
  items: Item[];
  noteText: string;
}

/** Reads one day and no other. The caller owns the atom, so browsing days retains no memory. */
export function createDayPlanAtom(dayKey: TDayKey): Atom<IDayPlan> {
  const recordsAtom = createRecordsAtom(getDayBucketKey(dayKey));
  return atom((get) => {
    const records = get(recordsAtom);
    const isWithinHorizon = dayKey <= get(horizonDayKeyAtom);
    return {
      items: composeDayItems(dayKey, records, get(routineHistoriesAtom), isWithinHorizon),
      noteText: records.find((record) => record.type === 'note')?.text ?? ''
    };
  });
}
