import type { TDayKey } from '@/lib/types/calendar';
import type { IRoutineRevision } from '@/lib/types/records';
import type { Routine } from '@/lib/types/Routine';
import { groupValues } from '@/utils/collections';

export interface IRoutineHistory {
  /** The revisions other than deletions, newest first. */
  revisions: IRoutineRevision[];
  /** The first day without the routine. A deletion is final, whatever revision follows it. */
  deletedFromDayKey: TDayKey | null;
}

/** Histories by routine id. */
export type TRoutineHistories = ReadonlyMap<string, IRoutineHistory>;

function compareNewestFirst(first: IRoutineRevision, second: IRoutineRevision): number {
  return second.updatedAt - first.updatedAt || (first.id < second.id ? 1 : -1);
}

export function buildRoutineHistories(revisions: IRoutineRevision[]): TRoutineHistories {
  const histories = new Map<string, IRoutineHistory>();
  for (const [routineId, group] of groupValues(revisions, (revision) => revision.routineId)) {
    const deletionDayKeys = group
      .filter(({ deleted }) => deleted)
      .map(({ fromDayKey }) => fromDayKey);
    histories.set(routineId, {
      revisions: group.filter(({ deleted }) => !deleted).sort(compareNewestFirst),
      deletedFromDayKey: deletionDayKeys.sort()[0] ?? null
    });
  }
  return histories;
}

export function isDeletedOn(history: IRoutineHistory | undefined, dayKey: TDayKey): boolean {
  return !!history?.deletedFromDayKey && history.deletedFromDayKey <= dayKey;
}

export function findRevisionInEffect(
  history: IRoutineHistory,
  dayKey: TDayKey
): IRoutineRevision | undefined {
  if (isDeletedOn(history, dayKey)) return undefined;
  return history.revisions.find((revision) => revision.fromDayKey <= dayKey);
}

/** Returns undefined for a deleted or unknown routine. */
export function findNewestRevision(
  history: IRoutineHistory | undefined
): IRoutineRevision | undefined {
  return history?.deletedFromDayKey === null ? history.revisions[0] : undefined;
}

/** Lists the routines that are not deleted, by start time. */
export function listRoutines(histories: TRoutineHistories): Routine[] {
  return [...histories.values()]
    .flatMap((history) => findNewestRevision(history) ?? [])
    .map((revision) => ({ ...revision, id: revision.routineId }))
    .sort((first, second) => first.startMin - second.startMin || (first.id < second.id ? -1 : 1));
}
