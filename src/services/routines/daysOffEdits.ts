import { todayKeyAtom } from '@/atoms/clock';
import { localizerAtom } from '@/atoms/locale';
import { routineScheduleAtom } from '@/atoms/routines';
import type { EEditResult } from '@/lib/enums/EEditResult';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TRecordEdit } from '@/lib/types/records';
import type { IDaysOff, IDaysOffFields } from '@/lib/types/Routine';
import { findItem } from '@/services/days';
import { commitEdit } from '@/services/edits/commitEdit';
import { buildChangeoverEdits } from '@/services/routines/changeoverEdits';
import { findRecord } from '@/storage/buckets';
import { addDays } from '@/utils/dayKeys';
import { buildDetachEdit } from '@/utils/items/itemChanges';
import { pickChangedFields } from '@/utils/json';
import { computeDaysOffChange, type IDaysOffChange } from '@/utils/routines/daysOffChange';
import { getClockReading, readClock } from '@/utils/wallClock';

/** Returns the oldest stamp of range `id`, or undefined if it is not stored. */
function findSavedAtMs({ database }: IRuntime, id: string): number | undefined {
  const record = findRecord(database, { type: 'daysOff', id });
  return record && Math.min(record.updatedAt, ...Object.values(record.stamps));
}

/** Computes the effect of saving `daysOff` as range `id`, or without it, of removing that range. */
export function readDaysOffChange(
  runtime: IRuntime,
  id: string,
  daysOff?: IDaysOff
): IDaysOffChange {
  const schedule = runtime.store.get(routineScheduleAtom);
  const clock = readClock(runtime.platform.clock);
  const savedClock = getClockReading(findSavedAtMs(runtime, id) ?? clock.nowMs, clock.zone);
  return computeDaysOffChange(schedule, { id, daysOff, savedClock }, clock);
}

/** Returns the item edits that go with saving `daysOff` as range `id`, or without it, removing that range. */
function buildRelatedEdits(runtime: IRuntime, id: string, daysOff?: IDaysOff): TRecordEdit[] {
  const clock = readClock(runtime.platform.clock);
  const { newSchedule, skippedPastIds, keptPastIds } = readDaysOffChange(runtime, id, daysOff);

  // A ticked or edited instance was never skipped.
  const skipEdits = skippedPastIds
    .map((itemId): TRecordEdit => ({ type: 'item', id: itemId, fields: null }))
    .filter((edit) => !findItem(runtime, edit.id) && !findRecord(runtime.database, edit)?.deleted);

  // Days off skip no detached instance.
  const keepEdits = keptPastIds
    .flatMap((itemId) => findItem(runtime, itemId) ?? [])
    .filter(({ detached }) => !detached)
    .map(buildDetachEdit);

  // A changeover item stands for an instance, so days off skip it too.
  const changeoverEdits = [...newSchedule.histories.keys()].flatMap((routineId) =>
    buildChangeoverEdits(runtime, routineId, newSchedule, clock)
  );
  return [...skipEdits, ...keepEdits, ...changeoverEdits];
}

/** Writes the fields of `daysOff` that differ from `original`, which is absent for a new range. */
export function saveDaysOff(
  runtime: IRuntime,
  { id, ...fields }: IDaysOff,
  original?: IDaysOffFields
): EEditResult {
  const changedFields = original ? pickChangedFields(original, fields) : fields;
  const edit: TRecordEdit = {
    type: 'daysOff',
    id,
    fields: changedFields,
    lastKnown: { fields, stamps: {}, updatedAt: 0 }
  };
  const noticeText = runtime.store.get(localizerAtom).getText('daysOff.saved');
  const edits = [edit, ...buildRelatedEdits(runtime, id, { ...fields, id })];
  return commitEdit(runtime, Object.keys(changedFields).length > 0 ? edits : [], noticeText);
}

/** Ends `daysOff`, which started before today, with yesterday. */
export function endDaysOff(runtime: IRuntime, daysOff: IDaysOff): EEditResult {
  const range = { ...daysOff.range, lastDayKey: addDays(runtime.store.get(todayKeyAtom), -1) };
  return saveDaysOff(runtime, { ...daysOff, range }, daysOff);
}

export function removeDaysOff(runtime: IRuntime, id: string): EEditResult {
  const noticeText = runtime.store.get(localizerAtom).getText('daysOff.removed');
  return commitEdit(
    runtime,
    [{ type: 'daysOff', id, fields: null }, ...buildRelatedEdits(runtime, id)],
    noticeText
  );
}
