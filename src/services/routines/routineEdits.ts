import uuid from 'react-native-uuid';

import { localizerAtom } from '@/atoms/locale';
import { routineHistoriesAtom } from '@/atoms/routines';
import { ROUTINE_HORIZON_DAYS } from '@/lib/constants/limits';
import { EEditResult } from '@/lib/enums/EEditResult';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IRoutineRevision, TDraft } from '@/lib/types/records';
import type { IRoutineFields, TRoutineChange } from '@/lib/types/Routine';
import { findItem } from '@/services/days';
import { commitEdit } from '@/services/edits/commitEdit';
import { addDays, getLaterDayKey } from '@/utils/dayKeys';
import { getItemState } from '@/utils/items/itemTimes';
import { pickChangedFields } from '@/utils/json';
import { findNewestRevision } from '@/utils/routines/histories';
import { getInstanceId } from '@/utils/routines/instances';
import { readClock } from '@/utils/wallClock';

type TRevisionDraft = TDraft<IRoutineRevision>;

interface IReversibleWrite {
  draft: TRevisionDraft;
  undoDrafts: TRevisionDraft[];
}

export function buildRevision(
  routineId: string,
  fields: IRoutineFields,
  fromDayKey: TDayKey
): TRevisionDraft {
  return {
    ...fields,
    type: 'routine',
    id: uuid.v4(),
    routineId,
    fromDayKey,
    deleted: false,
    updatedAt: undefined
  };
}

// An instance that has started is history, so a change then takes effect tomorrow.
function getFirstUpcomingDayKey(runtime: IRuntime, routineId: string): TDayKey {
  const clock = readClock(runtime.platform.clock);
  const instance = findItem(runtime, {
    dayKey: clock.todayKey,
    id: getInstanceId(routineId, clock.todayKey)
  });
  const hasStarted = instance !== undefined && getItemState(instance, clock) !== 'upcoming';
  return addDays(clock.todayKey, hasStarted ? 1 : 0);
}

// Copies, oldest first, each of `revisions` that can decide a day from `fromDayKey` on.
function reissueRevisions(revisions: IRoutineRevision[], fromDayKey: TDayKey): TRevisionDraft[] {
  const indexInEffect = revisions.findIndex((revision) => revision.fromDayKey <= fromDayKey);
  return revisions
    .slice(0, indexInEffect === -1 ? undefined : indexInEffect + 1)
    .reverse()
    .map((revision) =>
      buildRevision(revision.routineId, revision, getLaterDayKey(revision.fromDayKey, fromDayKey))
    );
}

function planCreate(fields: IRoutineFields, fromDayKey: TDayKey): IReversibleWrite[] {
  const draft = buildRevision(uuid.v4(), fields, fromDayKey);
  return [{ draft, undoDrafts: [{ ...draft, id: uuid.v4(), deleted: true }] }];
}

function planUpdate(
  runtime: IRuntime,
  change: Extract<TRoutineChange, { type: 'update' }>,
  todayKey: TDayKey
): IReversibleWrite[] {
  const history = runtime.store.get(routineHistoriesAtom).get(change.routineId);
  const newestRevision = history?.revisions[0];
  if (!newestRevision) return [];
  const changedFields = pickChangedFields<IRoutineFields>(newestRevision, change.fields);
  if (Object.keys(changedFields).length === 0) return [];
  const fields = { ...newestRevision, ...changedFields };

  // A deletion from another device is final, so an edit saved after it becomes a new routine.
  if (history.deletedFromDayKey)
    return planCreate(fields, getLaterDayKey(todayKey, history.deletedFromDayKey));

  const fromDayKey =
    change.applyToUpcoming || 'active' in changedFields
      ? getFirstUpcomingDayKey(runtime, change.routineId)
      : addDays(todayKey, ROUTINE_HORIZON_DAYS + 1);
  return [
    {
      draft: buildRevision(change.routineId, fields, fromDayKey),
      undoDrafts: reissueRevisions(history.revisions, fromDayKey)
    }
  ];
}

/** Adds one revision for each of `changes`, as one write with one Undo. */
export function applyRoutineChanges(runtime: IRuntime, changes: TRoutineChange[]): EEditResult {
  const { todayKey } = readClock(runtime.platform.clock);
  const updates = changes
    .filter((change) => change.type === 'update')
    .flatMap((change) => planUpdate(runtime, change, todayKey));

  // The second half of a routine that is being split starts the morning after its first half changes.
  const firstDayKey = updates.length > 0 ? addDays(updates[0].draft.fromDayKey, 1) : todayKey;
  const creations = changes
    .filter((change) => change.type === 'create')
    .flatMap((change) => planCreate(change.fields, firstDayKey));

  const writes = [...updates, ...creations];
  return commitEdit(
    runtime,
    writes.map((write) => write.draft),
    {
      text: runtime.store.get(localizerAtom).getText('notice.routineSaved'),
      undoDrafts: writes.flatMap((write) => write.undoDrafts)
    }
  );
}

/** Removes the routine's upcoming instances and keeps its past ones. There is no Undo. */
export function deleteRoutine(runtime: IRuntime, routineId: string): EEditResult {
  const newestRevision = findNewestRevision(runtime.store.get(routineHistoriesAtom).get(routineId));
  if (!newestRevision) return EEditResult.UNCHANGED;

  const revision = buildRevision(
    routineId,
    newestRevision,
    getFirstUpcomingDayKey(runtime, routineId)
  );
  return commitEdit(runtime, [{ ...revision, deleted: true }], {
    text: runtime.store.get(localizerAtom).getText('notice.routineDeleted')
  });
}
