import type { TDayKey } from '@/lib/types/calendar';
import type { IItemRecord, IRoutineRevision, TRecord } from '@/lib/types/records';
import { getWeekday } from '@/utils/dayKeys';
import { compareItems, getRoutineTimes } from '@/utils/items/itemTimes';
import {
  findRevisionInEffect,
  isDeletedOn,
  type TRoutineHistories
} from '@/utils/routines/histories';

/** Every device derives the same id, so a routine cannot have two instances on one day. */
export function getInstanceId(routineId: string, dayKey: TDayKey): string {
  return `${routineId}_${dayKey}`;
}

function buildInstance(revision: IRoutineRevision, dayKey: TDayKey): IItemRecord {
  return {
    type: 'item',
    id: getInstanceId(revision.routineId, dayKey),
    dayKey,
    title: revision.title,
    kind: revision.kind,
    startMin: revision.startMin,
    endMin: getRoutineTimes(revision).endMin,
    alerts: revision.alerts,
    color: revision.color,
    fixed: revision.fixed,
    done: false,
    routineId: revision.routineId,
    detached: false,
    updatedAt: revision.updatedAt,
    deleted: false
  };
}

function deriveInstances(dayKey: TDayKey, histories: TRoutineHistories): IItemRecord[] {
  const weekday = getWeekday(dayKey);
  return [...histories.values()].flatMap((history) => {
    const revision = findRevisionInEffect(history, dayKey);
    return revision?.active && revision.weekdays.includes(weekday)
      ? [buildInstance(revision, dayKey)]
      : [];
  });
}

/**
 * Returns a day's items in order. Routine instances are derived from the revisions; a stored
 * record with an instance's id replaces it if detached and removes it if deleted.
 */
export function composeDayItems(
  dayKey: TDayKey,
  storedRecords: TRecord[],
  histories: TRoutineHistories,
  isWithinHorizon: boolean
): IItemRecord[] {
  const instances = isWithinHorizon ? deriveInstances(dayKey, histories) : [];
  const itemsById = new Map(instances.map((instance) => [instance.id, instance]));

  for (const record of storedRecords) {
    if (record.type !== 'item') continue;
    if (record.deleted) {
      itemsById.delete(record.id);
    } else if (record.routineId === null) {
      itemsById.set(record.id, record);
    } else if (record.detached && !isDeletedOn(histories.get(record.routineId), dayKey)) {
      itemsById.set(record.id, record);
    }
  }
  return [...itemsById.values()].sort(compareItems);
}
