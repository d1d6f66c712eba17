import type { IPickedFile } from '@/lib/types/IFileExchange';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TRecord } from '@/lib/types/records';
import { createErrorHandler } from '@/services/errorReports';
import { upgradeVersion1Backup } from '@/services/migration/upgradeBackup';
import { processInSlices, type TProgressListener } from '@/utils/async';
import {
  MAX_BACKUP_BYTES,
  parseBackup,
  parseBackupRecord,
  type TBackupError
} from '@/utils/backup/backupFormat';
import { isNewerRecord } from '@/utils/records/parseRecord';
import { addVersion, belongsInBackup } from '@/utils/records/recordTypes';
import { findDamagedRevision } from '@/utils/routines/histories';

export interface IRestoreRefusal {
  error: TBackupError;
  /** The 1-based position of the first invalid record. */
  position?: number;
}

/** Returns each record of `file` once, in the current format, or the reason that it is refused. */
export async function readBackup(
  runtime: IRuntime,
  file: IPickedFile,
  onProgress: TProgressListener
): Promise<TRecord[] | IRestoreRefusal> {
  if (file.byteCount > MAX_BACKUP_BYTES) return { error: 'backup.tooLarge' };
  const bytes = await file.readBytes().catch(createErrorHandler(runtime, 'readBackup'));
  const backup = bytes ? await parseBackup(bytes) : 'backup.unreadable';
  if (typeof backup === 'string') return { error: backup };

  const recordsByKey = new Map<string, TRecord>();
  const revisions: TRecord[] = [];
  let refusal: IRestoreRefusal | undefined;

  function addRecord(value: unknown, index: number): boolean {
    const record = parseBackupRecord(value);
    if (!record)
      refusal = isNewerRecord(value)
        ? { error: 'backup.newer' }
        : { error: 'backup.invalidRecord', position: index + 1 };
    else if (belongsInBackup(record)) addVersion(recordsByKey, record);
    if (record?.type === 'routine') revisions.push(record);
    return !refusal;
  }

  await processInSlices(backup.records, addRecord, { onProgress });
  if (refusal) return refusal;

  const damagedRevision = findDamagedRevision(revisions);
  if (damagedRevision) {
    const index = (backup.records as TRecord[]).findIndex(({ id }) => id === damagedRevision.id);
    return { error: 'backup.invalidRecord', position: index + 1 };
  }

  if (backup.version === 1) await upgradeVersion1Backup(runtime, recordsByKey);
  return [...recordsByKey.values()];
}
