import type { TDayKey } from '@/lib/types/calendar';
import type { ILiveRecord, TRecord } from '@/lib/types/records';
import type { IRoutineState, Routine } from '@/lib/types/Routine';
import { groupValues } from '@/utils/collections';
import { addDays } from '@/utils/dayKeys';
import { routineFieldsSchema } from '@/utils/records/fieldSchemas';
import { isLiveRecord } from '@/utils/records/recordTypes';

export type TRevision = Pick<ILiveRecord<'routine'>, 'type' | 'id' | 'fields'>;

/** A routine's fields from `fromDayKey` until the next period. */
export interface IRoutinePeriod {
  fromDayKey: TDayKey;
  state: IRoutineState;
}

export interface IRoutineHistory {
  /** Oldest first. */
  revisions: TRevision[];
  /** In order of `fromDayKey`, and never empty. */
  periods: IRoutinePeriod[];
}

/** Histories by routine id. */
export type TRoutineHistories = ReadonlyMap<string, IRoutineHistory>;

function compareOldestFirst(first: TRevision, second: TRevision): number {
  return first.fields.createdAt - second.fields.createdAt || (first.id < second.id ? -1 : 1);
}

function isComplete(state: Partial<IRoutineState>): state is IRoutineState {
  return Object.keys(routineFieldsSchema.entries).every((name) => name in state);
}

// On a day, each field comes from the newest revision in effect that has it.
function buildPeriods(revisions: TRevision[]): IRoutinePeriod[] {
  const revisionsByDay = groupValues(revisions, ({ fields }) => fields.dates.fromDayKey);
  const sourcesByFieldName = new Map<string, TRevision>();
  const state: Partial<IRoutineState> = { deletion: null, ...revisions[0].fields.changes };
  const periods: IRoutinePeriod[] = [];

  function applyRevision(revision: TRevision): void {
    for (const [name, value] of Object.entries(revision.fields.changes)) {
      const source = sourcesByFieldName.get(name);
      if (source && compareOldestFirst(source, revision) > 0) continue;
      sourcesByFieldName.set(name, revision);
      Object.assign(state, { [name]: value });
    }
  }

  for (const fromDayKey of [...revisionsByDay.keys()].sort()) {
    revisionsByDay.get(fromDayKey)?.forEach(applyRevision);
    if (isComplete(state)) periods.push({ fromDayKey, state: { ...state } });
  }
  return periods;
}

/** A routine whose first revision is missing has no history until that revision arrives. */
export function buildRoutineHistories(records: TRecord[]): TRoutineHistories {
  const allRevisions = records
    .filter((record) => isLiveRecord(record, 'routine'))
    .sort(compareOldestFirst);
  const histories = new Map<string, IRoutineHistory>();
  for (const [routineId, revisions] of groupValues(
    allRevisions,
    ({ fields }) => fields.routineId
  )) {
    const periods = buildPeriods(revisions);
    if (periods.length > 0) histories.set(routineId, { revisions, periods });
  }
  return histories;
}

/**
 * Finds a first revision that has lost a field, so that its routine has no history. An edit whose
 * first revision has yet to sync also has none, but it sets few fields.
 */
export function findDamagedRevision(records: TRecord[]): TRevision | undefined {
  const revisions = records.filter((record) => isLiveRecord(record, 'routine'));
  const histories = buildRoutineHistories(revisions);
  const fieldCount = Object.keys(routineFieldsSchema.entries).length;
  return revisions.find(
    ({ fields }) =>
      !histories.has(fields.routineId) && Object.keys(fields.changes).length > fieldCount / 2
  );
}

/** `newRevisions` must be newer than all of `history`. */
export function appendRevisions(
  history: IRoutineHistory,
  newRevisions: TRevision[]
): IRoutineHistory {
  const revisions = [...history.revisions, ...newRevisions];
  return { revisions, periods: buildPeriods(revisions) };
}

/** Returns undefined before the routine's first day. */
export function findPeriodOnDay(
  history: IRoutineHistory | undefined,
  dayKey: TDayKey
): IRoutinePeriod | undefined {
  return history?.periods.findLast((period) => period.fromDayKey <= dayKey);
}

export function findStateOnDay(
  history: IRoutineHistory | undefined,
  dayKey: TDayKey
): IRoutineState | undefined {
  return findPeriodOnDay(history, dayKey)?.state;
}

/** Returns the fields once every revision is in effect. */
export function getFinalState({ periods }: IRoutineHistory): IRoutineState {
  return periods[periods.length - 1].state;
}

/** A deletion starts today or tomorrow. One that a wrong clock dated later does not count yet. */
export function isRoutineDeleted(history: IRoutineHistory, todayKey: TDayKey): boolean {
  const stateTomorrow = findStateOnDay(history, addDays(todayKey, 1));
  return getFinalState(history).deletion !== null && stateTomorrow?.deletion !== null;
}

export function compareRoutines(first: Routine, second: Routine): number {
  return first.times.startMin - second.times.startMin || (first.id < second.id ? -1 : 1);
}

/** Lists the routines that are not deleted, by start time. */
export function listRoutines(histories: TRoutineHistories, todayKey: TDayKey): Routine[] {
  return [...histories]
    .filter(([, history]) => !isRoutineDeleted(history, todayKey))
    .map(([id, history]) => ({ ...getFinalState(history), id }))
    .sort(compareRoutines);
}
