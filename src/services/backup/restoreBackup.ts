import { dismissCardAtom } from '@/atoms/onboarding';
import { routineScheduleAtom } from '@/atoms/routines';
import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { IPickedFile } from '@/lib/types/IFileExchange';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TRecord, TRecordType } from '@/lib/types/records';
import { type IRestoreRefusal, readBackup } from '@/services/backup/readBackup';
import { commitRecords, isEditAccepted } from '@/services/edits/commitEdit';
import { findRecord, listRecords, mergeWithStored, readBucket } from '@/storage/buckets';
import { processInSlices, type TProgressListener, waitForDelay } from '@/utils/async';
import { countChangedRoutines, isVisibleChange } from '@/utils/backup/restoreCounts';
import { hasBecomeRoutine, restoreRecord, restoreRevisions } from '@/utils/backup/restoreRules';
import { splitIntoChunks } from '@/utils/collections';
import { resolveItem } from '@/utils/items/resolveItem';
import { areValuesEqual } from '@/utils/json';
import { mergeDuplicates } from '@/utils/records/recordTypes';
import { buildRoutineHistories } from '@/utils/routines/histories';
import { readClock } from '@/utils/wallClock';

const RECORDS_PER_WRITE = 20;

export interface IRestorePreview {
  records: TRecord[];
  /** How many things of each type will look different afterwards. */
  counts: Record<TRecordType, number>;
}

/** Validates `file` and works out what restoring it would change. It writes nothing. */
export async function previewRestore(
  runtime: IRuntime,
  file: IPickedFile,
  onProgress?: TProgressListener
): Promise<IRestorePreview | IRestoreRefusal> {
  const backupRecords = await readBackup(runtime, file, (fraction) => onProgress?.(fraction / 2));
  if (!Array.isArray(backupRecords)) return backupRecords;

  // With years of records, this pass fills a time slice.
  const backupRevisions = backupRecords.filter(({ type }) => type === 'routine');
  await waitForDelay(0);

  const { database, platform, store } = runtime;
  const clock = readClock(platform.clock);
  const localRevisions = listRecords(readBucket(database, EDatabaseKey.ROUTINES));
  const revisions = restoreRevisions(backupRevisions, localRevisions, clock);

  const before = store.get(routineScheduleAtom);
  const after = {
    ...before,
    histories: buildRoutineHistories([
      ...mergeDuplicates([...localRevisions, ...revisions]).values()
    ])
  };
  const routineCount = countChangedRoutines(before.histories, after.histories, clock.todayKey);
  const counts = { item: 0, routine: routineCount, daysOff: 0, note: 0, setting: 0 };
  const records: TRecord[] = [];

  function previewRecord(backupRecord: TRecord): void {
    if (backupRecord.type === 'routine') return;
    const localRecord = findRecord(database, backupRecord);

    // A skipped day is restored only where it removes nothing that this device shows.
    if (backupRecord.deleted) {
      if (!localRecord && !resolveItem(backupRecord.id, undefined, before))
        records.push(backupRecord);
      return;
    }
    if (hasBecomeRoutine(backupRecord, localRecord, before.histories, clock)) return;

    const record = restoreRecord(backupRecord, localRecord, clock.nowMs);
    if (localRecord && areValuesEqual(record, localRecord)) return;
    records.push(record);
    if (isVisibleChange({ before: localRecord, after: record }, { before, after }))
      counts[record.type] += 1;
  }

  await processInSlices(backupRecords, previewRecord, {
    onProgress: (fraction) => onProgress?.((1 + fraction) / 2)
  });
  // Revisions go last: once a routine is stored, a repeated restore would leave out its skipped days.
  return { records: [...records, ...revisions], counts };
}

/** Writes a preview's records. If it is interrupted, restoring again finishes it. */
export function applyRestore(
  runtime: IRuntime,
  preview: IRestorePreview,
  onProgress?: TProgressListener
): Promise<boolean> {
  if (preview.counts.item + preview.counts.routine > 0) runtime.store.set(dismissCardAtom, 'sleep');

  // A sync may have brought newer versions since the preview.
  return processInSlices(
    splitIntoChunks(preview.records, RECORDS_PER_WRITE),
    (records) => isEditAccepted(commitRecords(runtime, mergeWithStored(runtime.database, records))),
    { onProgress }
  );
}
