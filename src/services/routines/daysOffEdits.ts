import { todayKeyAtom } from '@/atoms/clock';
import { getItemAtom } from '@/atoms/days';
import { localizerAtom } from '@/atoms/locale';
import { routineScheduleAtom } from '@/atoms/routines';
import type { EEditResult } from '@/lib/enums/EEditResult';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TRecordEdit } from '@/lib/types/records';
import type { IDaysOff, IDaysOffFields } from '@/lib/types/Routine';
import { commitEdit } from '@/services/edits/commitEdit';
import { buildChangeoverEdits } from '@/services/routines/changeoverEdits';
import { addDays } from '@/utils/dayKeys';
import { getEndMin, isTimed } from '@/utils/items/itemTimes';
import { resolveItem } from '@/utils/items/resolveItem';
import { pickChangedFields } from '@/utils/json';
import { listInstanceIds } from '@/utils/routines/instances';
import { readClock } from '@/utils/wallClock';

/** A changeover item stands for an instance, so days off skip it too. Without `daysOff`, range `id` is removed. */
function buildDaysOffChangeoverEdits(
  runtime: IRuntime,
  id: string,
  daysOff?: IDaysOff
): TRecordEdit[] {
  const schedule = runtime.store.get(routineScheduleAtom);
  const ranges = schedule.daysOff.filter((other) => other.id !== id).concat(daysOff ?? []);
  const clock = readClock(runtime.platform.clock);
  return [...schedule.histories.keys()].flatMap((routineId) =>
    buildChangeoverEdits(runtime, routineId, { daysOff: ranges }, clock)
  );
}

/** Writes the fields of `daysOff` that differ from `original`, which is absent for a new range. */
export function saveDaysOff(
  runtime: IRuntime,
  { id, ...fields }: IDaysOff,
  original?: IDaysOffFields,
  relatedEdits: TRecordEdit[] = []
): EEditResult {
  const changedFields = original ? pickChangedFields(original, fields) : fields;
  const edit: TRecordEdit = {
    type: 'daysOff',
    id,
    fields: changedFields,
    lastKnown: { fields, stamps: {}, updatedAt: 0 }
  };
  const noticeText = runtime.store.get(localizerAtom).getText('daysOff.saved');
  const edits = [
    edit,
    ...relatedEdits,
    ...buildDaysOffChangeoverEdits(runtime, id, { ...fields, id })
  ];
  return commitEdit(runtime, Object.keys(changedFields).length > 0 ? edits : [], noticeText);
}

/** Deletes the instances of today that `daysOff` skips and whose time has passed. */
function buildPassedInstanceEdits({ platform, store }: IRuntime, daysOff: IDaysOff): TRecordEdit[] {
  const clock = readClock(platform.clock);
  const schedule = store.get(routineScheduleAtom);
  const resumedSchedule = {
    ...schedule,
    daysOff: schedule.daysOff.filter(({ id }) => id !== daysOff.id)
  };
  return listInstanceIds(resumedSchedule, clock.todayKey)
    .filter((id) => !store.get(getItemAtom(id)))
    .flatMap((id) => resolveItem(id, undefined, resumedSchedule) ?? [])
    .filter(({ when }) => isTimed(when) && getEndMin(when) <= clock.minuteOfDay)
    .map(({ id }) => ({ type: 'item', id, fields: null }));
}

/** Ends `daysOff`, which started before today, with yesterday. The time already taken stays empty. */
export function endDaysOff(runtime: IRuntime, daysOff: IDaysOff): EEditResult {
  const range = { ...daysOff.range, lastDayKey: addDays(runtime.store.get(todayKeyAtom), -1) };
  return saveDaysOff(
    runtime,
    { ...daysOff, range },
    daysOff,
    buildPassedInstanceEdits(runtime, daysOff)
  );
}

export function removeDaysOff(runtime: IRuntime, id: string): EEditResult {
  const noticeText = runtime.store.get(localizerAtom).getText('daysOff.removed');
  return commitEdit(
    runtime,
    [{ type: 'daysOff', id, fields: null }, ...buildDaysOffChangeoverEdits(runtime, id)],
    noticeText
  );
}
