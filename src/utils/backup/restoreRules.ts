import type { TDayKey } from '@/lib/types/calendar';
import type { IItemRecord, IRoutineRevision, ITombstone, TRecord } from '@/lib/types/records';
import { getLaterDayKey } from '@/utils/dayKeys';
import { areValuesEqual } from '@/utils/json';
import {
  buildRoutineHistories,
  findNewestRevision,
  type TRoutineHistories
} from '@/utils/routines/histories';
import { getInstanceId } from '@/utils/routines/instances';

/** For each deleted routine's id, the first revision of the routine that replaces it. */
export type TReplacements = Map<string, IRoutineRevision>;

function isEmptyRecord(record: TRecord): boolean {
  if (record.type === 'note') return record.text === '';
  return record.type === 'item' && record.deleted;
}

// The id is derived, so restoring twice, or on two devices, adds the routine once.
function buildReplacement(
  revision: IRoutineRevision,
  localHistories: TRoutineHistories,
  todayKey: TDayKey
): IRoutineRevision {
  let routineId = revision.routineId;
  let fromDayKey = todayKey;
  for (let generation = 1; ; generation++) {
    const deletedFromDayKey = localHistories.get(routineId)?.deletedFromDayKey;
    if (!deletedFromDayKey) return { ...revision, id: routineId, routineId, fromDayKey };
    routineId = `${revision.routineId}-restored${generation}`;
    fromDayKey = getLaterDayKey(fromDayKey, deletedFromDayKey);
  }
}

/** A deletion is final, so a routine that is live in the backup returns as a new one. */
export function planReplacements(
  backupRevisions: IRoutineRevision[],
  localHistories: TRoutineHistories,
  todayKey: TDayKey
): TReplacements {
  const replacements: TReplacements = new Map();
  for (const [routineId, backupHistory] of buildRoutineHistories(backupRevisions)) {
    const revision = findNewestRevision(backupHistory);
    if (revision && localHistories.get(routineId)?.deletedFromDayKey) {
      replacements.set(routineId, buildReplacement(revision, localHistories, todayKey));
    }
  }
  return replacements;
}

/** Moves an edited or skipped day of a deleted routine to the routine that replaces it. */
export function reassignInstance(
  record: IItemRecord | ITombstone,
  replacements: TReplacements
): TRecord {
  const replacement = record.routineId === null ? undefined : replacements.get(record.routineId);
  if (!replacement || record.dayKey < replacement.fromDayKey) return record;
  return {
    ...record,
    routineId: replacement.routineId,
    id: getInstanceId(replacement.routineId, record.dayKey)
  };
}

/** A restore adds what is missing or deleted and updates what is older. It removes no stored item. */
export function shouldRestoreRecord(record: TRecord, localRecord: TRecord | undefined): boolean {
  if (!localRecord) return true;
  if (record.type === 'routine' || isEmptyRecord(record)) return false;
  if (isEmptyRecord(localRecord)) return true;
  return (
    record.updatedAt > localRecord.updatedAt &&
    !areValuesEqual(record, { ...localRecord, updatedAt: record.updatedAt })
  );
}
