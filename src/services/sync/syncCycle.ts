import {
  isSyncFailureVisibleAtom,
  pulledCountAtom,
  syncAccountNameAtom,
  syncPhaseAtom,
  syncStateAtom
} from '@/atoms/sync';
import { SYNC_FAILURES } from '@/lib/constants/syncFailures';
import { MS_PER_DAY } from '@/lib/constants/time';
import { SyncError } from '@/lib/errors/SyncError';
import { TimeoutError } from '@/lib/errors/TimeoutError';
import type { IDatabase } from '@/lib/types/IDatabase';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TSyncPhase } from '@/lib/types/SyncState';
import { createErrorHandler } from '@/services/errorReports';
import { defineExclusiveTask } from '@/services/exclusiveTask';
import { pullRecords } from '@/services/sync/pullRecords';
import { pushRecords } from '@/services/sync/pushRecords';
import { SYNC_CALL_TIMEOUT_MS } from '@/services/sync/transfers';
import { listPartitionBucketKeys } from '@/storage/buckets';
import { listPartitionKeys } from '@/storage/partitionIndex';
import { pruneBucketTombstones } from '@/storage/recordWrites';
import { storedSyncCheckpoint, updateSyncCheckpoint } from '@/storage/storedValues';
import { applyTimeout, mapInSlices } from '@/utils/async';

const TOMBSTONE_RETENTION_MS = 30 * MS_PER_DAY;

// These recur in every cycle while they last, and would push real errors out of the log.
const UNLOGGED_PHASES: TSyncPhase[] = ['offline', 'signedOut', 'needsConsent', 'cloudErased'];

// It reads every month that has a tombstone, so only the first cycle of a day does it.
async function pruneTombstones(database: IDatabase, nowMs: number): Promise<void> {
  const lastSyncAt = storedSyncCheckpoint.read(database)?.lastSyncAt ?? nowMs;
  if (Math.floor(lastSyncAt / MS_PER_DAY) === Math.floor(nowMs / MS_PER_DAY)) return;

  await mapInSlices(
    listPartitionKeys(database, 'tombstoneCount').flatMap(listPartitionBucketKeys),
    (bucketKey) => pruneBucketTombstones(database, bucketKey, nowMs - TOMBSTONE_RETENTION_MS)
  );
}

async function exchangeRecords(runtime: IRuntime): Promise<TSyncPhase> {
  const { database, platform, store } = runtime;
  const status = await applyTimeout(platform.syncStore.status(), SYNC_CALL_TIMEOUT_MS);
  store.set(syncAccountNameAtom, platform.syncStore.getAccountName?.() ?? null);
  if (status.state !== 'available') return status.state;

  const previousAccountId = storedSyncCheckpoint.read(database)?.accountId ?? status.accountId;
  if (previousAccountId !== status.accountId) return 'accountChanged';

  const pullErrorCode = await pullRecords(runtime, status.accountId);
  await pushRecords(runtime);
  if (pullErrorCode) throw new SyncError(pullErrorCode, 'part of a pulled page is unread');

  const nowMs = platform.clock.getNowMs();
  await pruneTombstones(database, nowMs);
  updateSyncCheckpoint(database, { lastSyncAt: nowMs, lastError: undefined });
  return 'idle';
}

function getErrorPhase(error: unknown): TSyncPhase {
  if (error instanceof SyncError) return error.code;
  return error instanceof TimeoutError ? 'timedOut' : 'internalError';
}

const runExclusiveCycle = defineExclusiveTask(async (runtime) => {
  const { database, platform, store } = runtime;
  if (database.isFormatNewer) return store.set(syncPhaseAtom, 'updateNeeded');
  if (database.hasFailedWrites()) return;

  store.set(syncPhaseAtom, 'syncing');
  store.set(pulledCountAtom, 0);
  const phase = await exchangeRecords(runtime).catch((error: unknown) => {
    const errorPhase = getErrorPhase(error);
    if (!UNLOGGED_PHASES.includes(errorPhase)) platform.logger.logError('runSyncCycle', error);
    return errorPhase;
  });

  const lastError = SYNC_FAILURES.find((failure) => failure === phase);
  if (lastError) updateSyncCheckpoint(database, { lastError });
  store.set(
    isSyncFailureVisibleAtom,
    lastError !== undefined && store.get(syncStateAtom).pendingCount > 0
  );
  store.set(syncPhaseAtom, phase);
});

/** Pulls, merges and pushes. It never rejects: `syncPhaseAtom` reports the outcome. */
export async function runSyncCycle(runtime: IRuntime): Promise<void> {
  // Time is held while the cycle is queued too, or iOS could suspend the app between two cycles.
  const runCycle = (): Promise<void> => runExclusiveCycle(runtime);
  const cycle = runtime.platform.syncStore.holdBackgroundTime?.(runCycle) ?? runCycle();
  await cycle.catch(createErrorHandler(runtime, 'runSyncCycle'));
}
