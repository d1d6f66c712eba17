import { pulledCountAtom } from '@/atoms/sync';
import { SyncError } from '@/lib/errors/SyncError';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TRecord } from '@/lib/types/records';
import { joinQueuedDays } from '@/services/migration/joinHalves';
import { mergeCloudRecords } from '@/services/sync/mergeCloudRecords';
import { listPartitionBucketKeys, listRecords, readBucket } from '@/storage/buckets';
import { listPartitionKeys } from '@/storage/partitionIndex';
import { storedSyncCheckpoint, updateSyncCheckpoint } from '@/storage/storedValues';
import { applyTimeout, createTimeSlicer } from '@/utils/async';
import { splitIntoChunks } from '@/utils/collections';

const RECORDS_PER_PUSH = 400;

export const SYNC_CALL_TIMEOUT_MS = 120_000;

/** Stores each page together with its cursor, so an interrupted pull resumes where it stopped. */
export async function pullRecords(runtime: IRuntime, accountId: string): Promise<void> {
  const { database, platform, store } = runtime;
  const yieldIfDue = createTimeSlicer();
  const readCursor = (): string | null => storedSyncCheckpoint.read(database)?.cursor ?? null;

  let hasMore = true;
  while (hasMore) {
    const cursor = readCursor();
    const page = await applyTimeout(platform.syncStore.pull(cursor), SYNC_CALL_TIMEOUT_MS);

    // A discard or a quarantine during the call rewinds the cursor, and this page would skip ahead.
    if (readCursor() !== cursor) continue;

    let hasChanges = false;
    database.runTransaction(() => {
      hasChanges = mergeCloudRecords(runtime, page.records);
      updateSyncCheckpoint(database, { accountId, cursor: page.cursor });
    });
    if (hasChanges) runtime.events.dataChanged.emit();
    store.set(pulledCountAtom, (count) => count + page.records.length);
    hasMore = page.hasMore;
    await yieldIfDue();
  }
  await joinQueuedDays(runtime);
}

// Reads one partition at a time, so memory does not grow with history.
function* iterateUnsentBatches({ database }: IRuntime): Generator<TRecord[]> {
  for (const partitionKey of listPartitionKeys(database, 'unsentCount')) {
    const entries = listPartitionBucketKeys(partitionKey).flatMap((bucketKey) =>
      readBucket(database, bucketKey)
    );

    // An edit that is only in memory can still be discarded, so it must not reach the cloud.
    if (database.hasFailedWrites()) return;
    yield* splitIntoChunks(
      listRecords(entries.filter((entry) => entry.syncedAt === null)),
      RECORDS_PER_PUSH
    );
  }
}

export async function pushRecords(runtime: IRuntime): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  let partialFailure: SyncError | null = null;

  for (const records of iterateUnsentBatches(runtime)) {
    const result = await applyTimeout(
      runtime.platform.syncStore.push(records),
      SYNC_CALL_TIMEOUT_MS
    );
    if (mergeCloudRecords(runtime, result.cloudRecords)) runtime.events.dataChanged.emit();
    if (result.errorCode)
      partialFailure = new SyncError(result.errorCode, `recordCount=${records.length}`);

    // A refusal can be specific to one record. Any other failure affects every batch.
    if (partialFailure && partialFailure.code !== 'refused') break;
    await yieldIfDue();
  }
  if (partialFailure) throw partialFailure;
}
