import { syncAccountNameAtom, syncPhaseAtom } from '@/atoms/sync';
import { SyncError } from '@/lib/errors/SyncError';
import type { IRuntime } from '@/lib/types/IRuntime';
import { createErrorHandler } from '@/services/errorReports';
import { runSyncCycle } from '@/services/sync/syncCycle';
import { listAllBucketKeys, listRecords, readBucket } from '@/storage/buckets';
import { storeUnsentRecords } from '@/storage/recordWrites';
import { storedSyncCheckpoint } from '@/storage/storedValues';
import { mapInSlices } from '@/utils/async';

/** Uploads this device's plans to a different account or an erased cloud, once the user agrees. */
export async function resumePausedSync(runtime: IRuntime): Promise<void> {
  const { database, store } = runtime;
  store.set(syncPhaseAtom, 'syncing');
  await mapInSlices(listAllBucketKeys(database), (bucketKey) =>
    storeUnsentRecords(database, listRecords(readBucket(database, bucketKey)))
  );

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
