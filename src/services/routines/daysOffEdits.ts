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
import { pickChangedFields } from '@/utils/json';
import { listRefilledPastIds } from '@/utils/routines/refilledInstances';
import { getClockReading, readClock } from '@/utils/wallClock';

/** Returns the oldest stamp of range `id`, or undefined if it is not stored. */
function findSavedAtMs({ database }: IRuntime, id: string): number | undefined {
  const record = findRecord(database, { type: 'daysOff', id });
  return record && Math.min(record.updatedAt, ...Object.values(record.stamps));
}

/** Returns the item edits that go with saving `daysOff` as range `id`, or without it, removing that range. */
function buildRelatedEdits(runtime: IRuntime, id: string, daysOff?: IDaysOff): TRecordEdit[] {
  const schedule = runtime.store.get(routineScheduleAtom);
  const clock = readClock(runtime.platform.clock);
  const newDaysOff = schedule.daysOff.filter((other) => other.id !== id).concat(daysOff ?? []);

  // The time already taken off stays empty, but days that were marked afterwards can be unmarked.
  // A ticked or edited instance was never skipped.
  const savedClock = getClockReading(findSavedAtMs(runtime, id) ?? clock.nowMs, clock.zone);
  const skipEdits = listRefilledPastIds(schedule, newDaysOff, savedClock, clock)
    .filter((itemId) => !findItem(runtime, itemId))
    .map((itemId): TRecordEdit => ({ type: 'item', id: itemId, fields: null }));

  // A changeover item stands for an instance, so days off skip it too.
  const changeoverEdits = [...schedule.histories.keys()].flatMap((routineId) =>
    buildChangeoverEdits(runtime, routineId, { daysOff: newDaysOff }, clock)
  );
  return [...skipEdits, ...changeoverEdits];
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
