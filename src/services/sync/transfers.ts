import type { IDatabase } from '@/lib/types/IDatabase';
import type { IRuntime } from '@/lib/types/IRuntime';
import { mergeCloudRecords } from '@/services/sync/mergeCloudRecords';
import { listRecords, readBucket } from '@/storage/buckets';
import { storeUnsentRecords } from '@/storage/recordWrites';
import { storedSyncCheckpoint } from '@/storage/storedValues';
import { mapInSlices } from '@/utils/async';
import { splitIntoChunks } from '@/utils/collections';

const RECORDS_PER_MERGE = 10;

export const SYNC_CALL_TIMEOUT_MS = 120_000;

export function readCursor(database: IDatabase): string | null {
  return storedSyncCheckpoint.read(database)?.cursor ?? null;
}

/** Makes the next push upload every record in the buckets of `bucketKeys`. */
export async function markBucketsUnsent(database: IDatabase, bucketKeys: string[]): Promise<void> {
  await mapInSlices(bucketKeys, (bucketKey) =>
    storeUnsentRecords(database, listRecords(readBucket(database, bucketKey)))
  );
}

/** Tells whether all of `values` are merged for good. While an edit is unsaved, a discard can drop them. */
export async function mergeInSlices(
  runtime: IRuntime,
  values: unknown[],
  yieldIfDue: () => Promise<void>
): Promise<boolean> {
  let hasChanges = false;
  let canBeDiscarded = false;
  for (const chunk of splitIntoChunks(values, RECORDS_PER_MERGE)) {
    await yieldIfDue();
    if (mergeCloudRecords(runtime, chunk)) hasChanges = true;
    if (runtime.database.hasFailedWrites()) canBeDiscarded = true;
  }
  await yieldIfDue();
  if (hasChanges) runtime.events.dataChanged.emit();
  return !canBeDiscarded;
}
