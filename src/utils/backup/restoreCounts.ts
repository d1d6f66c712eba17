import type { TDayKey } from '@/lib/types/calendar';
import type { IRecordChange, TRecord } from '@/lib/types/records';
import { pickFields } from '@/utils/collections';
import { ITEM_FIELD_NAMES } from '@/utils/items/itemFields';
import { resolveItem } from '@/utils/items/resolveItem';
import { areValuesEqual } from '@/utils/json';
import { composeNote } from '@/utils/notes/noteVersions';
import { isRoutineDeleted, type TRoutineHistories } from '@/utils/routines/histories';
import type { IRoutineSchedule } from '@/utils/routines/instances';

function getVisibleValue(
  id: string,
  record: TRecord | undefined,
  schedule: IRoutineSchedule
): unknown {
  if (record?.type === 'note') return composeNote(record).text;
  if (record && record.type !== 'item') return record.fields;
  const item = resolveItem(id, record, schedule);
  return item && pickFields(item, ITEM_FIELD_NAMES);
}

/** Tells whether the user can see the difference, which is not so when only stamps change. */
export function isVisibleChange(
  { before, after }: IRecordChange,
  schedules: Record<keyof IRecordChange, IRoutineSchedule>
): boolean {
  return !areValuesEqual(
    getVisibleValue(after.id, before, schedules.before),
    getVisibleValue(after.id, after, schedules.after)
  );
}

/** Counts rows of the routines list. Deleted routines, which add only past days, count when alone. */
export function countChangedRoutines(
  before: TRoutineHistories,
  after: TRoutineHistories,
  todayKey: TDayKey
): number {
  const changedEntries = [...after].filter(
    ([id, { periods }]) => !areValuesEqual(periods, before.get(id)?.periods)
  );
  return (
    changedEntries.filter(([, history]) => !isRoutineDeleted(history, todayKey)).length ||
    changedEntries.length
  );
}
