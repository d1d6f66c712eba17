import type { IDatabase } from '@/lib/types/IDatabase';
import type { IStoredEntry } from '@/lib/types/records';
import { storedPartitionIndex } from '@/storage/storedValues';
import { getRoutineId } from '@/utils/items/itemIds';
import { sumNumbers } from '@/utils/numbers';
import { getPartitionKey } from '@/utils/records/recordTypes';

// Counts unsent records and prunable tombstones by partition, so sync reads no other history.

/** The tombstone of a routine's skipped day is permanent: without it the instance would return. */
export function isPrunableTombstone(
  entry: IStoredEntry
): entry is IStoredEntry & { syncedAt: number } {
  const { record, syncedAt } = entry;
  return (
    record.type === 'item' &&
    record.deleted &&
    getRoutineId(record.id) === null &&
    syncedAt !== null
  );
}

export function updatePartitionIndex(
  database: IDatabase,
  removedEntries: IStoredEntry[],
  addedEntries: IStoredEntry[]
): void {
  const index = { ...storedPartitionIndex.read(database) };

  function adjustCounts(entry: IStoredEntry, delta: number): void {
    const partitionKey = getPartitionKey(entry.record);
    const counts = index[partitionKey] ?? { unsentCount: 0, tombstoneCount: 0 };
    const unsentCount = counts.unsentCount + (entry.syncedAt === null ? delta : 0);
    const tombstoneCount = counts.tombstoneCount + (isPrunableTombstone(entry) ? delta : 0);
    if (unsentCount === 0 && tombstoneCount === 0) delete index[partitionKey];
    else index[partitionKey] = { unsentCount, tombstoneCount };
  }

  addedEntries.forEach((entry) => adjustCounts(entry, 1));
  removedEntries.forEach((entry) => adjustCounts(entry, -1));
  storedPartitionIndex.write(database, index);
}

/** Lists the undated types, then months from the newest, so the most relevant data syncs first. */
export function listPartitionKeys(
  database: IDatabase,
  counter: 'unsentCount' | 'tombstoneCount'
): string[] {
  const index = storedPartitionIndex.read(database) ?? {};
  return Object.keys(index)
    .filter((partitionKey) => index[partitionKey][counter] > 0)
    .sort()
    .reverse();
}

export function countUnsentRecords(database: IDatabase): number {
  return sumNumbers(
    Object.values(storedPartitionIndex.read(database) ?? {}).map((counts) => counts.unsentCount)
  );
}
