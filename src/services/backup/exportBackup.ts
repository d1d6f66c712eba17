import type { IRuntime } from '@/lib/types/IRuntime';
import { showNotice } from '@/services/notices';
import { listAllBucketKeys, listRecords, readBucket } from '@/storage/buckets';
import { processInSlices, type TProgressListener } from '@/utils/async';
import { formatBackup } from '@/utils/backup/backupFormat';
import { belongsInBackup } from '@/utils/records/recordTypes';
import { readClock } from '@/utils/wallClock';

/** Writes every plan and changed setting to one JSON file and opens the share sheet. */
export async function exportBackup(
  runtime: IRuntime,
  onProgress?: TProgressListener
): Promise<void> {
  const { database, platform } = runtime;

  // The file would lack every record that this release cannot read.
  if (database.isFormatNewer) return showNotice(runtime, 'notice.updateNeeded');

  const recordTexts: string[] = [];
  function addBucket(bucketKey: string): void {
    for (const record of listRecords(readBucket(database, bucketKey)).filter(belongsInBackup)) {
      recordTexts.push(JSON.stringify(record));
    }
  }
  await processInSlices(listAllBucketKeys(database), addBucket, { onProgress });

  const { nowMs, todayKey } = readClock(platform.clock);
  await platform.files.shareJson(
    `halora-backup-${todayKey}.json`,
    await formatBackup(recordTexts, nowMs)
  );
}
