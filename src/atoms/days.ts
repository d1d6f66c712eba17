import { type Atom, atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { createQueryAtom, createRecordsAtom } from '@/atoms/database';
import { createDayEventsAtom } from '@/atoms/deviceCalendar';
import { horizonDayKeyAtom, routineScheduleAtom } from '@/atoms/routines';
import { memoizeByKey } from '@/lib/memoize';
import type { TDayKey } from '@/lib/types/calendar';
import type { DayNote } from '@/lib/types/DayNote';
import type { Item } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { TRecord } from '@/lib/types/records';
import { findRecord } from '@/storage/buckets';
import { readMovedPointers, readUntimedPointers } from '@/storage/pointers';
import { addDays, compareDayKeys } from '@/utils/dayKeys';
import { omitReplacedInstances } from '@/utils/items/convertedItems';
import { compareOccurrences, isSplit, isTimed } from '@/utils/items/itemTimes';
import { buildOccurrence, getListedDayKey } from '@/utils/items/occurrences';
import { resolveItem } from '@/utils/items/resolveItem';
import { areValuesEqual } from '@/utils/json';
import { composeNote } from '@/utils/notes/noteVersions';
import { getDayBucketKey } from '@/utils/records/recordTypes';
import { listInstanceIds } from '@/utils/routines/instances';

// Atoms are cached for a bounded number of keys, so browsing years of days retains little memory.
const MAX_CACHED_ATOMS = 400;

const untimedPointersAtom = createQueryAtom(readUntimedPointers);

const sortedUntimedPointersAtom = atom((get) =>
  Object.entries(get(untimedPointersAtom))
    .map(([id, fromDayKey]) => ({ id, fromDayKey }))
    .sort((first, second) => compareDayKeys(first.fromDayKey, second.fromDayKey))
);

/** One item, on whichever day it is now. Its value is undefined once the item is gone. */
export const getItemAtom = memoizeByKey(MAX_CACHED_ATOMS, (id: string): Atom<Item | undefined> => {
  const recordAtom = createQueryAtom((database) => findRecord(database, { type: 'item', id }));
  return atom((get) => resolveItem(id, get(recordAtom), get(routineScheduleAtom)));
});

// The items of a day's bucket and routines that have not moved away, and those that moved here.
const getListedItemsAtom = memoizeByKey(MAX_CACHED_ATOMS, (dayKey: TDayKey): Atom<Item[]> => {
  const recordsAtom = createRecordsAtom(getDayBucketKey(dayKey));
  const pointersAtom = createQueryAtom((database) => readMovedPointers(database, dayKey));

  return atom((get) => {
    const schedule = get(routineScheduleAtom);
    const recordsById = new Map<string, TRecord | undefined>();
    for (const id of listInstanceIds(schedule, dayKey)) recordsById.set(id, undefined);
    for (const record of get(recordsAtom)) recordsById.set(record.id, record);

    const items = [
      ...[...recordsById].map(([id, record]) => resolveItem(id, record, schedule)),
      ...Object.keys(get(pointersAtom)).map((id) => get(getItemAtom(id)))
    ]
      .filter((item) => item !== undefined)
      .filter((item) => getListedDayKey(item.when, item.doneDayKey) === dayKey);
    return omitReplacedInstances(items);
  });
});

/** The one definition of a day: its timed items and calendar events, in chronological order. */
export const getDayAtom = memoizeByKey(MAX_CACHED_ATOMS, (dayKey: TDayKey): Atom<IOccurrence[]> => {
  const itemsAtom = getListedItemsAtom(dayKey);
  const eventsAtom = createDayEventsAtom(dayKey);
  const overnightItemsAtom = selectAtom(
    getListedItemsAtom(addDays(dayKey, -1)),
    (items) => items.filter(({ when }) => isTimed(when) && isSplit(when)),
    areValuesEqual
  );

  return atom((get) => {
    const horizonDayKey = get(horizonDayKeyAtom);
    return [...get(overnightItemsAtom), ...get(itemsAtom)]
      .flatMap((item) => buildOccurrence(item, dayKey, horizonDayKey) ?? [])
      .concat(get(eventsAtom) ?? [])
      .sort(compareOccurrences);
  });
});

/** The ids of the untimed items that are open on a day, oldest day first. It reads none of the items. */
export const getOpenUntimedIdsAtom = memoizeByKey(
  MAX_CACHED_ATOMS,
  (dayKey: TDayKey): Atom<string[]> =>
    atom((get) =>
      get(sortedUntimedPointersAtom)
        .filter(({ fromDayKey }) => fromDayKey <= dayKey)
        .map(({ id }) => id)
    )
);

/** The untimed items that were ticked on a day. */
export const getDoneUntimedItemsAtom = memoizeByKey(
  MAX_CACHED_ATOMS,
  (dayKey: TDayKey): Atom<Item[]> =>
    atom((get) =>
      get(getListedItemsAtom(dayKey)).filter(({ when, done }) => done && !isTimed(when))
    )
);

export const getNoteAtom = memoizeByKey(MAX_CACHED_ATOMS, (dayKey: TDayKey): Atom<DayNote> => {
  const recordAtom = createQueryAtom((database) =>
    findRecord(database, { type: 'note', id: dayKey })
  );
  return atom((get) => composeNote(get(recordAtom)));
});
