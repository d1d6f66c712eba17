import type { IDatabase } from '@/lib/types/IDatabase';
import type { IStoredEntry } from '@/lib/types/records';
import {
  getBucketKey,
  listPartitionBucketKeys,
  readAllEntries,
  readBucket
} from '@/storage/buckets';
import {
  isPrunableTombstone,
  listPartitionKeys,
  updatePartitionIndex
} from '@/storage/partitionIndex';
import { groupValues } from '@/utils/collections';
import { getRecordKey } from '@/utils/records/recordKeys';

function writeBuckets(database: IDatabase, bucketsByKey: Map<string, IStoredEntry[]>): void {
  if (bucketsByKey.size === 0) return;
  const previousEntries = [...bucketsByKey.keys()].flatMap((bucketKey) =>
    readBucket(database, bucketKey)
  );

  database.runTransaction(() => {
    updatePartitionIndex(database, previousEntries, [...bucketsByKey.values()].flat());
    for (const [bucketKey, bucket] of bucketsByKey) {
      database.writeValue(bucketKey, bucket.length > 0 ? bucket : undefined);
    }
  });
}

/** Stores `entries` in one transaction. Each replaces the entry with the same record key. */
export function upsertEntries(database: IDatabase, entries: IStoredEntry[]): void {
  const bucketsByKey = groupValues(entries, (entry) => getBucketKey(entry.record));
  for (const [bucketKey, newEntries] of bucketsByKey) {
    const allEntries = [...readBucket(database, bucketKey), ...newEntries];
    const entriesByRecordKey = new Map(
      allEntries.map((entry) => [getRecordKey(entry.record), entry])
    );
    bucketsByKey.set(bucketKey, [...entriesByRecordKey.values()]);
  }
  writeBuckets(database, bucketsByKey);
}

export function markAllRecordsUnsent(database: IDatabase): void {
  const entries = readAllEntries(database);
  upsertEntries(
    database,
    entries.map((entry) => ({ ...entry, syncedAt: null }))
  );
}

/** Removes the one-off tombstones that the cloud confirmed at or before `cutoffMs`. */
export function pruneTombstones(database: IDatabase, cutoffMs: number): void {
  const bucketsByKey = new Map<string, IStoredEntry[]>();
  for (const bucketKey of listPartitionKeys(database, 'tombstoneCount').flatMap(
    listPartitionBucketKeys
  )) {
    const bucket = readBucket(database, bucketKey);
    const keptEntries = bucket.filter(
      (entry) => !isPrunableTombstone(entry) || entry.syncedAt > cutoffMs
    );
    if (keptEntries.length < bucket.length) bucketsByKey.set(bucketKey, keptEntries);
  }
  writeBuckets(database, bucketsByKey);
}
