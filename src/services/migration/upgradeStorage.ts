import { FORMAT_VERSION } from '@/lib/constants/format';
import type { IRuntime } from '@/lib/types/IRuntime';
import { joinQueuedDays, queueDaysToJoin } from '@/services/migration/joinHalves';
import { mergeCloudRecords } from '@/services/sync/mergeCloudRecords';
import { listStoredDayKeys } from '@/storage/buckets';
import {
  storedFormatVersion,
  storedNewerRecords,
  storedRejectedRecords,
  updateSyncCheckpoint
} from '@/storage/storedValues';
import { createTimeSlicer } from '@/utils/async';

// An earlier release moved its cursor past the records that it could not read.
function rereadSkippedRecords(runtime: IRuntime): void {
  const { database } = runtime;
  if (storedRejectedRecords.read(database)) {
    storedRejectedRecords.write(database, undefined);
    updateSyncCheckpoint(database, { cursor: undefined });
  }

  const newerRecords = storedNewerRecords.read(database);
  if (newerRecords) {
    storedNewerRecords.write(database, undefined);
    mergeCloudRecords(runtime, Object.values(newerRecords));
  }
}

/** Brings storage to the current format. Records upgrade as they are read, so no history blocks the start. */
export function upgradeStorage(runtime: IRuntime): void {
  const { database, platform } = runtime;
  if (database.isFormatNewer) return;

  // Listing years of days fills the first time slice.
  const yieldIfDue = createTimeSlicer();
  if (storedFormatVersion.read(database) !== FORMAT_VERSION) {
    database.runTransaction(() => {
      storedFormatVersion.write(database, FORMAT_VERSION);
      rereadSkippedRecords(runtime);
      queueDaysToJoin(database, listStoredDayKeys(database));
    });
  }
  joinQueuedDays(runtime, yieldIfDue).catch((error: unknown) =>
    platform.logger.logError('joinQueuedDays', error)
  );
}
