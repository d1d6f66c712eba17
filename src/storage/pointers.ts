import * as v from 'valibot';

import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDatabase } from '@/lib/types/IDatabase';
import type { TRecord } from '@/lib/types/records';
import { createValueFormat } from '@/storage/storedValue';
import { groupValues } from '@/utils/collections';
import { getHomeDayKey } from '@/utils/items/itemIds';
import { isTimed } from '@/utils/items/itemTimes';
import { getListedDayKey } from '@/utils/items/occurrences';
import { areValuesEqual } from '@/utils/json';
import { isLiveRecord } from '@/utils/records/recordTypes';

// An item stays in the bucket of its home day. Pointers let other days find it without a scan.

/** For each item id, the first day that lists it. */
export type TPointers = Record<string, TDayKey>;

interface IPointer {
  key: string;
  itemId: string;
  dayKey: TDayKey;
}

const NO_POINTERS: TPointers = {};
const POINTERS_FORMAT = createValueFormat(v.record(v.string(), v.string()));

function getMovedKey(dayKey: TDayKey): string {
  return `${EDatabaseKey.MOVED_PREFIX}${dayKey}`;
}

function readPointers(database: IDatabase, key: string): TPointers {
  return database.readValue(key, POINTERS_FORMAT) ?? NO_POINTERS;
}

function listPointers(record: TRecord): IPointer[] {
  if (!isLiveRecord(record, 'item') || !record.fields.when) return [];
  const { when, done, doneDayKey } = record.fields;
  if (!isTimed(when) && !done)
    return [{ key: EDatabaseKey.UNTIMED, itemId: record.id, dayKey: when.dayKey }];

  const dayKey = getListedDayKey(when, doneDayKey);
  return dayKey === getHomeDayKey(record.id)
    ? []
    : [{ key: getMovedKey(dayKey), itemId: record.id, dayKey }];
}

/** Returns the items that `dayKey` lists although another day's bucket holds them. */
export function readMovedPointers(database: IDatabase, dayKey: TDayKey): TPointers {
  return readPointers(database, getMovedKey(dayKey));
}

/** Returns the untimed items that are not ticked, in the order that this device received them. */
export function readUntimedPointers(database: IDatabase): TPointers {
  return readPointers(database, EDatabaseKey.UNTIMED);
}

export function updatePointers(
  database: IDatabase,
  removedRecords: TRecord[],
  addedRecords: TRecord[]
): void {
  const removedByKey = groupValues(removedRecords.flatMap(listPointers), ({ key }) => key);
  const addedByKey = groupValues(addedRecords.flatMap(listPointers), ({ key }) => key);

  for (const key of new Set([...removedByKey.keys(), ...addedByKey.keys()])) {
    if (areValuesEqual(removedByKey.get(key), addedByKey.get(key))) continue;
    const pointers = { ...readPointers(database, key) };
    for (const { itemId } of removedByKey.get(key) ?? []) delete pointers[itemId];
    for (const { itemId, dayKey } of addedByKey.get(key) ?? []) pointers[itemId] = dayKey;
    database.writeValue(key, Object.keys(pointers).length > 0 ? pointers : undefined);
  }
}
