import {
  isSyncFailureVisibleAtom,
  pulledCountAtom,
  syncPhaseAtom,
  syncStateAtom
} from '@/atoms/sync';
import { MS_PER_DAY } from '@/lib/constants/time';
import { SyncError } from '@/lib/errors/SyncError';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TSyncPhase } from '@/lib/types/SyncState';
import { defineExclusiveTask } from '@/services/exclusiveTask';
import { showNotice } from '@/services/notices';
import { pullRecords, pushRecords, SYNC_CALL_TIMEOUT_MS } from '@/services/sync/transfers';
import { countUnsentRecords } from '@/storage/partitionIndex';
import { markAllRecordsUnsent, pruneTombstones } from '@/storage/recordWrites';
import { storedSyncCheckpoint, updateSyncCheckpoint } from '@/storage/storedValues';
import { applyTimeout } from '@/utils/async';

const TOMBSTONE_RETENTION_MS = 30 * MS_PER_DAY;

async function exchangeRecords(runtime: IRuntime): Promise<TSyncPhase> {
  const { database, platform } = runtime;
  const status = await applyTimeout(platform.syncStore.status(), SYNC_CALL_TIMEOUT_MS);
  if (status.state !== 'available') return status.state;

  const previousAccountId = storedSyncCheckpoint.read(database)?.accountId ?? status.accountId;
  if (previousAccountId !== status.accountId) return 'accountChanged';

  await pullRecords(runtime, status.accountId);
  if (countUnsentRecords(database) > 0) {
    await pushRecords(runtime);

    // A store detects an erased cloud by its cursor, so the cursor must cover these uploads.
    await pullRecords(runtime, status.accountId);
  }

  const nowMs = platform.clock.getNowMs();
  pruneTombstones(database, nowMs - TOMBSTONE_RETENTION_MS);
  updateSyncCheckpoint(database, { lastSyncAt: nowMs, lastError: undefined });
  return 'idle';
}

/** Pulls, merges and pushes. It never rejects: `syncPhaseAtom` reports the outcome. */
export const runSyncCycle = defineExclusiveTask(async (runtime) => {
  const { database, store } = runtime;
  if (database.hasFailedWrites() || database.isFormatNewer) return;

  store.set(syncPhaseAtom, 'syncing');
  store.set(pulledCountAtom, 0);
  const phase = await exchangeRecords(runtime).catch((error: unknown) =>
    error instanceof SyncError ? error.code : 'refused'
  );

  const isFailure = phase === 'refused' || phase === 'quotaExceeded';
  if (isFailure) updateSyncCheckpoint(database, { lastError: phase });
  store.set(isSyncFailureVisibleAtom, isFailure && store.get(syncStateAtom).pendingCount > 0);
  store.set(syncPhaseAtom, phase);
});

/** Uploads this device's plans to a different account or an erased cloud, once the user agrees. */
export function resumePausedSync(runtime: IRuntime): Promise<void> {
  runtime.database.runTransaction(() => {
    markAllRecordsUnsent(runtime.database);
    storedSyncCheckpoint.write(runtime.database, undefined);
  });
  return runSyncCycle(runtime);
}

export async function requestSyncConsent(runtime: IRuntime): Promise<void> {
  try {
    await runtime.platform.syncStore.requestConsent?.();
  } catch {
    showNotice(runtime, 'sync.consentFailed');
  }
  await runSyncCycle(runtime);
}
