import { MS_PER_DAY } from '@/lib/constants/time';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { IDatabase } from '@/lib/types/IDatabase';
import type { IStoredEntry, TRecord } from '@/lib/types/records';
import { findStoredEntry, listRecords, readAllEntries, readBucket } from '@/storage/buckets';
import { isPrunableTombstone, updatePartitionIndex } from '@/storage/partitionIndex';
import { updatePointers } from '@/storage/pointers';
import { storedPartitionIndex } from '@/storage/storedValues';
import { groupValues } from '@/utils/collections';
import { getBucketKey, getRecordKey } from '@/utils/records/recordTypes';

function writeBucket(database: IDatabase, bucketKey: string, bucket: IStoredEntry[]): void {
  database.writeValue(bucketKey, bucket.length > 0 ? bucket : undefined);
}

function updateIndexes(
  database: IDatabase,
  removedEntries: IStoredEntry[],
  addedEntries: IStoredEntry[]
): void {
  updatePartitionIndex(database, removedEntries, addedEntries);
  updatePointers(database, listRecords(removedEntries), listRecords(addedEntries));
}

/** Stores `entries`, whose record keys are distinct, in one transaction with their indexes. */
export function upsertEntries(database: IDatabase, entries: IStoredEntry[]): void {
  if (entries.length === 0) return;
  const replacedEntries = entries.flatMap(({ record }) => findStoredEntry(database, record) ?? []);

  database.runTransaction(() => {
    updateIndexes(database, replacedEntries, entries);
    for (const [bucketKey, newEntries] of groupValues(entries, ({ record }) =>
      getBucketKey(record)
    )) {
      const allEntries = [...readBucket(database, bucketKey), ...newEntries];
      const entriesByRecordKey = new Map(
        allEntries.map((entry) => [getRecordKey(entry.record), entry])
      );
      writeBucket(database, bucketKey, [...entriesByRecordKey.values()]);
    }
  });
}

export function storeUnsentRecords(database: IDatabase, records: TRecord[]): void {
  upsertEntries(
    database,
    records.map((record) => ({ record, syncedAt: null }))
  );
}

/** Derives the partition index and the pointers again from every bucket. */
export function rebuildIndexes(database: IDatabase): void {
  const entries = readAllEntries(database);
  database.runTransaction(() => {
    storedPartitionIndex.write(database, {});
    database.writeValue(EDatabaseKey.UNTIMED, undefined);
    updateIndexes(database, [], entries);
  });
}

// A tombstone that a wrong clock stamped in the future stays, so that a restore can exceed its stamp.
function isExpiredTombstone(entry: IStoredEntry, cutoffMs: number): boolean {
  return (
    isPrunableTombstone(entry) &&
    entry.syncedAt <= cutoffMs &&
    entry.record.updatedAt <= cutoffMs + MS_PER_DAY
  );
}

/** Removes the one-off tombstones that the cloud confirmed at or before `cutoffMs`. */
export function pruneBucketTombstones(
  database: IDatabase,
  bucketKey: string,
  cutoffMs: number
): void {
  const bucket = readBucket(database, bucketKey);
  const expiredEntries = bucket.filter((entry) => isExpiredTombstone(entry, cutoffMs));
  if (expiredEntries.length === 0) return;
  database.runTransaction(() => {
    updateIndexes(database, expiredEntries, []);
    writeBucket(
      database,
      bucketKey,
      bucket.filter((entry) => !isExpiredTombstone(entry, cutoffMs))
    );
  });
}
