import { type Atom, atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { environmentAtom } from '@/atoms/environment';
import type { IDatabase } from '@/lib/types/IDatabase';
import type { TRecord } from '@/lib/types/records';
import { listRecords, readBucket } from '@/storage/buckets';
import { storedNewerRecords } from '@/storage/storedValues';
import { haveSameElements } from '@/utils/collections';

const databaseVersionAtom = atom(0);

export const invalidateQueriesAtom = atom(null, (get, set) => {
  set(databaseVersionAtom, get(databaseVersionAtom) + 1);
});

/** Runs `query` again after each transaction. Dependents update only if its result changes. */
export function createQueryAtom<TResult>(query: (database: IDatabase) => TResult): Atom<TResult> {
  return atom((get) => {
    get(databaseVersionAtom);
    return query(get(environmentAtom).database);
  });
}

/** The value keeps its identity when a sync only marks records as sent. */
export function createRecordsAtom(bucketKey: string): Atom<TRecord[]> {
  const bucketAtom = createQueryAtom((database) => readBucket(database, bucketKey));
  return selectAtom(bucketAtom, listRecords, haveSameElements);
}

export const hasFailedWritesAtom = createQueryAtom((database) => database.hasFailedWrites());

/** True while storage or the cloud holds data that only a later release can read. */
export const isUpdateNeededAtom = createQueryAtom(
  (database) => database.isFormatNewer || storedNewerRecords.read(database) !== undefined
);
