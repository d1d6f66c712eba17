import { routineHistoriesAtom } from '@/atoms/routines';
import type { IPickedFile } from '@/lib/types/IFileExchange';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TRecord } from '@/lib/types/records';
import { processInSlices, type TProgressListener } from '@/services/backup/progress';
import { commitEdit, isEditAccepted } from '@/services/edits/commitEdit';
import { findStoredEntry } from '@/storage/buckets';
import {
  belongsInBackup,
  MAX_BACKUP_BYTES,
  parseBackup,
  type TBackupError
} from '@/utils/backup/backupFormat';
import {
  planReplacements,
  reassignInstance,
  shouldRestoreRecord
} from '@/utils/backup/restoreRules';
import { splitIntoChunks } from '@/utils/collections';
import { isRecord } from '@/utils/records/recordSchema';
import { buildRoutineHistories, listRoutines } from '@/utils/routines/histories';
import { readClock } from '@/utils/wallClock';

const RECORDS_PER_WRITE = 200;

export interface IRestorePlan {
  records: TRecord[];
  counts: { items: number; routines: number; notes: number; settings: number };
}

export interface IRestoreRefusal {
  error: TBackupError;
  /** The 1-based position of the first invalid record. */
  position?: number;
}

function isRestorable({ database }: IRuntime, record: TRecord): boolean {
  return shouldRestoreRecord(record, findStoredEntry(database, record)?.record);
}

function countRecords(records: TRecord[]): IRestorePlan['counts'] {
  return {
    items: records.filter((record) => record.type === 'item' && !record.deleted).length,
    routines: listRoutines(
      buildRoutineHistories(records.filter((record) => record.type === 'routine'))
    ).length,
    notes: records.filter((record) => record.type === 'note').length,
    settings: records.filter((record) => record.type === 'setting').length
  };
}

/** Validates `file` and works out what restoring it would change. It writes nothing. */
export async function planRestore(
  runtime: IRuntime,
  file: IPickedFile,
  onProgress?: TProgressListener
): Promise<IRestorePlan | IRestoreRefusal> {
  if (file.byteCount > MAX_BACKUP_BYTES) return { error: 'backup.tooLarge' };
  const values = await file.readText().then(parseBackup, () => 'backup.unreadable' as const);
  if (!Array.isArray(values)) return { error: values };

  const backupRecords: TRecord[] = [];
  const isValid = await processInSlices(
    values,
    (fraction) => onProgress?.(fraction / 2),
    (value) => {
      if (!isRecord(value)) return false;
      backupRecords.push(value);
      return true;
    }
  );
  if (!isValid) return { error: 'backup.invalidRecord', position: backupRecords.length + 1 };

  const replacements = planReplacements(
    backupRecords.filter((record) => record.type === 'routine'),
    runtime.store.get(routineHistoriesAtom),
    readClock(runtime.platform.clock).todayKey
  );
  const candidates = [...replacements.values(), ...backupRecords.filter(belongsInBackup)];

  const records: TRecord[] = [];
  await processInSlices(
    candidates,
    (fraction) => onProgress?.((1 + fraction) / 2),
    (candidate) => {
      const record =
        candidate.type === 'item' ? reassignInstance(candidate, replacements) : candidate;
      if (isRestorable(runtime, record)) records.push(record);
    }
  );
  return { records, counts: countRecords(records) };
}

/** Merges a plan as a series of ordinary edits. If it is interrupted, restoring again finishes it. */
export async function applyRestore(
  runtime: IRuntime,
  plan: IRestorePlan,
  onProgress?: TProgressListener
): Promise<boolean> {
  return processInSlices(
    splitIntoChunks(plan.records, RECORDS_PER_WRITE),
    onProgress,
    (records) => {
      // A sync may have brought newer versions since the preview.
      const restorableRecords = records.filter((record) => isRestorable(runtime, record));
      return isEditAccepted(commitEdit(runtime, restorableRecords));
    }
  );
}
