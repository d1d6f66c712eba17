import { syncAccountNameAtom, syncPhaseAtom } from '@/atoms/sync';
import { SyncError } from '@/lib/errors/SyncError';
import type { IRuntime } from '@/lib/types/IRuntime';
import { createErrorHandler } from '@/services/errorReports';
import { runSyncCycle } from '@/services/sync/syncCycle';
import { markBucketsUnsent } from '@/services/sync/transfers';
import { listAllBucketKeys } from '@/storage/buckets';
import { storedSyncCheckpoint } from '@/storage/storedValues';

/** Uploads this device's plans to a different account or an erased cloud, once the user agrees. */
export async function resumePausedSync(runtime: IRuntime): Promise<void> {
  const { database, store } = runtime;
  store.set(syncPhaseAtom, 'syncing');
  await markBucketsUnsent(database, listAllBucketKeys(database));

  // The checkpoint goes last, so that sync stays paused if the app is killed before this.
  storedSyncCheckpoint.write(database, undefined);
  await runSyncCycle(runtime);
}

export async function turnSyncOn(runtime: IRuntime): Promise<void> {
  await runtime.platform.syncStore.requestConsent?.().catch((error: unknown) => {
    const wasDeclined = error instanceof SyncError && error.code === 'needsConsent';
    if (!wasDeclined) createErrorHandler(runtime, 'requestConsent', 'sync.consentFailed')(error);
  });
  await runSyncCycle(runtime);
}

export async function turnSyncOff(runtime: IRuntime): Promise<void> {
  runtime.store.set(syncAccountNameAtom, null);
  await runtime.platform.syncStore
    .withdrawConsent?.()
    .catch(createErrorHandler(runtime, 'withdrawConsent', 'sync.turnOffFailed'));
  await runSyncCycle(runtime);
}
