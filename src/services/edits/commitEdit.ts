import { noticeAtom } from '@/atoms/notice';
import { EEditResult } from '@/lib/enums/EEditResult';
import { AppError } from '@/lib/errors/AppError';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IRecordChange, TRecord, TRecordEdit } from '@/lib/types/records';
import { trackRevisionDates } from '@/services/clockCorrection';
import { notifyLocalChange } from '@/services/edits/changeEvents';
import { showNotice } from '@/services/notices';
import { hasEditAccess, requestPaywall } from '@/services/purchases/editAccess';
import { findRecord } from '@/storage/buckets';
import { storeUnsentRecords } from '@/storage/recordWrites';
import { isWithinEditLimits } from '@/utils/records/editLimits';
import { isRecord } from '@/utils/records/parseRecord';
import { getRecordKey, isLiveRecord } from '@/utils/records/recordTypes';
import { applyRecordEdit } from '@/utils/records/stampedFields';
import { buildReverseEdit } from '@/utils/records/undo';

function applyEdits({ database, platform }: IRuntime, edits: TRecordEdit[]): IRecordChange[] {
  const nowMs = platform.clock.getNowMs();
  const changesByKey = new Map<string, IRecordChange>();
  for (const edit of edits) {
    const before = findRecord(database, edit);
    const current = changesByKey.get(getRecordKey(edit))?.after ?? before;
    changesByKey.set(getRecordKey(edit), { before, after: applyRecordEdit(current, edit, nowMs) });
  }
  return [...changesByKey.values()];
}

function hasAlerts(record: TRecord): boolean {
  if (isLiveRecord(record, 'routine')) return record.fields.changes.alerts === true;
  return (
    isLiveRecord(record, 'item') &&
    record.fields.alerts === true &&
    record.fields.when?.startMin !== null
  );
}

function rejectEdit({ platform }: IRuntime, reason: string): EEditResult {
  platform.logger.logError('commitEdit', new AppError(reason));
  return EEditResult.INVALID;
}

/** Checks access, validates `records`, writes them atomically and notifies the services. */
export function commitRecords(runtime: IRuntime, records: TRecord[]): EEditResult {
  const { database, events } = runtime;
  if (records.length === 0) return EEditResult.UNCHANGED;
  if (database.isFormatNewer) {
    showNotice(runtime, 'notice.updateToEdit');
    return EEditResult.READ_ONLY;
  }
  if (records.some(({ type }) => type !== 'setting') && !hasEditAccess(runtime)) {
    requestPaywall(runtime);
    return EEditResult.READ_ONLY;
  }
  if (!records.every(isRecord)) return rejectEdit(runtime, 'A record does not match its schema');

  database.runUserTransaction(() => storeUnsentRecords(database, records));
  notifyLocalChange(runtime);
  if (records.some(hasAlerts)) events.alertingItemSaved.emit();
  return database.hasFailedWrites() ? EEditResult.QUEUED : EEditResult.SAVED;
}

/** The path of every user edit: one write and, if there is a `noticeText`, one toast with Undo. */
export function commitEdit(
  runtime: IRuntime,
  edits: TRecordEdit[],
  noticeText?: string
): EEditResult {
  if (!edits.every(isWithinEditLimits)) return rejectEdit(runtime, 'A field exceeds its limit');

  const changes = applyEdits(runtime, edits);
  const result = commitRecords(
    runtime,
    changes.map(({ after }) => after)
  );
  if (result !== EEditResult.SAVED && result !== EEditResult.QUEUED) return result;

  trackRevisionDates(
    runtime,
    edits.filter(({ type }) => type === 'routine').map(({ id }) => id)
  );
  if (noticeText) runtime.store.set(noticeAtom, { text: noticeText, changes });
  return result;
}

/** Reverses the edit that the current notice reports. The reversal is a new edit, so it syncs. */
export function undoLastEdit(runtime: IRuntime): EEditResult {
  const edits = (runtime.store.get(noticeAtom)?.changes ?? []).flatMap(
    (change) =>
      buildReverseEdit(change, findRecord(runtime.database, change.after) ?? change.after) ?? []
  );
  runtime.store.get(noticeAtom)?.onUndo?.();
  runtime.store.set(noticeAtom, null);
  return commitRecords(
    runtime,
    applyEdits(runtime, edits).map(({ after }) => after)
  );
}

/** Tells whether an editor can close after `result` without losing the user's input. */
export function isEditAccepted(result: EEditResult): boolean {
  return result !== EEditResult.READ_ONLY && result !== EEditResult.INVALID;
}
