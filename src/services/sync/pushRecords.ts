import { SyncError } from '@/lib/errors/SyncError';
import type { IDatabase } from '@/lib/types/IDatabase';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TRecord } from '@/lib/types/records';
import type { TSyncErrorCode } from '@/lib/types/SyncStore';
import { mergeInSlices, readCursor, SYNC_CALL_TIMEOUT_MS } from '@/services/sync/transfers';
import { listPartitionBucketKeys, listRecords, readBucket } from '@/storage/buckets';
import { listPartitionKeys } from '@/storage/partitionIndex';
import { updateSyncCheckpoint } from '@/storage/storedValues';
import { applyTimeout, createTimeSlicer, mapInSlices } from '@/utils/async';
import { splitIntoChunks } from '@/utils/collections';

const RECORDS_PER_PUSH = 400;

async function readUnsentRecords(
  database: IDatabase,
  partitionKey: string,
  yieldIfDue: () => Promise<void>
): Promise<TRecord[]> {
  // An edit that is only in memory can still be discarded, so it must not reach the cloud.
  const buckets = await mapInSlices(
    listPartitionBucketKeys(partitionKey),
    (bucketKey) => (database.hasFailedWrites() ? [] : readBucket(database, bucketKey)),
    yieldIfDue
  );
  return listRecords(buckets.flat().filter((entry) => entry.syncedAt === null));
}

async function pushBatch(
  runtime: IRuntime,
  records: TRecord[],
  yieldIfDue: () => Promise<void>
): Promise<TSyncErrorCode | null> {
  const { database, platform } = runtime;
  const cursor = readCursor(database);
  const result = await applyTimeout(platform.syncStore.push(records, cursor), SYNC_CALL_TIMEOUT_MS);

  await yieldIfDue();
  if (result.cursor && readCursor(database) === cursor)
    updateSyncCheckpoint(database, { cursor: result.cursor });
  await mergeInSlices(runtime, result.cloudRecords, yieldIfDue);
  return result.errorCode;
}

/** Reads one partition at a time, so memory does not grow with history. Returns the number of refused batches. */
async function pushMatchingRecords(
  runtime: IRuntime,
  isMatch: (record: TRecord) => boolean,
  yieldIfDue: () => Promise<void>
): Promise<number> {
  let refusalCount = 0;
  for (const partitionKey of listPartitionKeys(runtime.database, 'unsentCount')) {
    const unsentRecords = await readUnsentRecords(runtime.database, partitionKey, yieldIfDue);
    for (const records of splitIntoChunks(unsentRecords.filter(isMatch), RECORDS_PER_PUSH)) {
      const errorCode = await pushBatch(runtime, records, yieldIfDue);

      // A refusal can be specific to one record. Any other failure affects every batch.
      if (errorCode === 'refused') refusalCount += 1;
      else if (errorCode) throw new SyncError(errorCode, `push of recordCount=${records.length}`);
    }
  }
  return refusalCount;
}

/** Tombstones go last, so that no device sees an item deleted before it has what replaces it. */
export async function pushRecords(runtime: IRuntime): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  const refusalCount =
    (await pushMatchingRecords(runtime, (record) => !record.deleted, yieldIfDue)) +
    (await pushMatchingRecords(runtime, (record) => record.deleted, yieldIfDue));
  if (refusalCount > 0) throw new SyncError('refused', `refusalCount=${refusalCount}`);
}
