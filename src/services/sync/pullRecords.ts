import { pulledCountAtom } from '@/atoms/sync';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TSyncErrorCode } from '@/lib/types/SyncStore';
import { joinQueuedDays } from '@/services/migration/joinHalves';
import {
  markBucketsUnsent,
  mergeInSlices,
  readCursor,
  SYNC_CALL_TIMEOUT_MS
} from '@/services/sync/transfers';
import { listPartitionBucketKeys } from '@/storage/buckets';
import { updateSyncCheckpoint } from '@/storage/storedValues';
import { applyTimeout, createTimeSlicer } from '@/utils/async';

/**
 * Stores each cursor once its page is merged, so an interrupted pull resumes where it stopped.
 * Returns the reason if part of the cloud could not be read.
 */
export async function pullRecords(
  runtime: IRuntime,
  accountId: string
): Promise<TSyncErrorCode | undefined> {
  const { database, platform, store } = runtime;
  const yieldIfDue = createTimeSlicer();
  let errorCode: TSyncErrorCode | undefined;

  let hasMore = true;
  while (hasMore) {
    const cursor = readCursor(database);
    const page = await applyTimeout(platform.syncStore.pull(cursor), SYNC_CALL_TIMEOUT_MS);
    if (!(await mergeInSlices(runtime, page.records, yieldIfDue))) return errorCode;
    if (page.damagedPartitionKey)
      await markBucketsUnsent(database, listPartitionBucketKeys(page.damagedPartitionKey));

    // A discard or a quarantine meanwhile rewinds the cursor, and this page's would skip ahead.
    if (readCursor(database) !== cursor) continue;

    if (page.cursor !== cursor) updateSyncCheckpoint(database, { accountId, cursor: page.cursor });
    store.set(pulledCountAtom, (count) => count + page.records.length);
    errorCode ??= page.errorCode;
    hasMore = page.hasMore;
  }
  await joinQueuedDays(runtime);
  return errorCode;
}
