import type { IClockReading } from '@/lib/types/calendar';
import type { TRecord } from '@/lib/types/records';
import { addDays } from '@/utils/dayKeys';
import { getLocalId } from '@/utils/items/itemIds';
import { areValuesEqual } from '@/utils/json';
import { composeNote } from '@/utils/notes/noteVersions';
import { isLiveRecord, mergeDuplicates, mergeRecords } from '@/utils/records/recordTypes';
import { applyRecordEdit, buildRecord } from '@/utils/records/stampedFields';
import {
  buildRoutineHistories,
  findStateOnDay,
  getFinalState,
  isRoutineDeleted,
  type TRoutineHistories
} from '@/utils/routines/histories';
import { buildRevisionFields, getFirstUpcomingDayKey } from '@/utils/routines/revisions';

// A backup merges like another device, except that it removes nothing.

/** Merges a live record of a backup. What it adds or brings back is stamped as not deleted now. */
export function restoreRecord(
  record: TRecord,
  localRecord: TRecord | undefined,
  nowMs: number
): TRecord {
  const { type, id } = record;
  if (!localRecord || localRecord.deleted)
    return applyRecordEdit(localRecord, { type, id, fields: {}, lastKnown: record }, nowMs);

  const mergedRecord = mergeRecords(localRecord, record);
  const isClearedNote = isLiveRecord(record, 'note') && composeNote(mergedRecord).text === '';
  return isClearedNote
    ? applyRecordEdit(mergedRecord, { type: 'note', id, fields: record.fields }, nowMs)
    : mergedRecord;
}

/** Tells whether `record` is a one-off item that this device has turned into a routine it still has. */
export function hasBecomeRoutine(
  record: TRecord,
  localRecord: TRecord | undefined,
  histories: TRoutineHistories,
  { todayKey }: IClockReading
): boolean {
  if (record.type !== 'item' || isLiveRecord(localRecord, 'item')) return false;
  const history = histories.get(getLocalId(record.id));
  return history !== undefined && !isRoutineDeleted(history, todayKey);
}

// A routine counts if no deletion covers any day after today.
function listLiveRoutineIds(revisions: TRecord[], { todayKey }: IClockReading): string[] {
  return [...buildRoutineHistories(revisions)]
    .filter(
      ([, history]) =>
        !findStateOnDay(history, addDays(todayKey, 1))?.deletion && !getFinalState(history).deletion
    )
    .map(([routineId]) => routineId);
}

/** Returns the revisions to write. A routine that is live on either side is live afterwards. */
export function restoreRevisions(
  backupRevisions: TRecord[],
  localRevisions: TRecord[],
  clock: IClockReading
): TRecord[] {
  const localRoutineIds = listLiveRoutineIds(localRevisions, clock);
  const keptRevisions = backupRevisions
    .filter((record) => isLiveRecord(record, 'routine'))
    .filter(
      ({ fields }) => !fields.changes.deletion || !localRoutineIds.includes(fields.routineId)
    );
  const mergedRevisions = [...mergeDuplicates([...localRevisions, ...keptRevisions]).values()];
  const addedRoutineIds = listLiveRoutineIds(backupRevisions, clock).filter(
    (id) => !localRoutineIds.includes(id)
  );

  const revivals = [...buildRoutineHistories(mergedRevisions)]
    .filter(([routineId]) => addedRoutineIds.includes(routineId))
    .map(([routineId, history]) => {
      const changes = { deletion: null };
      const fromDayKey = getFirstUpcomingDayKey(history, changes, clock);
      const fields = buildRevisionFields({ routineId, history, changes, fromDayKey }, clock);
      return buildRecord(
        { type: 'routine', id: `${routineId}-${fields.createdAt}` },
        fields,
        clock.nowMs
      );
    });

  const localRevisionsById = new Map(localRevisions.map((record) => [record.id, record]));
  return [
    ...mergedRevisions.filter(
      (record) => !areValuesEqual(record, localRevisionsById.get(record.id))
    ),
    ...revivals
  ];
}
