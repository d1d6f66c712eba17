import uuid from 'react-native-uuid';

import { localizerAtom } from '@/atoms/locale';
import { routineHistoriesAtom } from '@/atoms/routines';
import type { TTextKey } from '@/i18n/translator';
import { ROUTINE_HORIZON_DAYS } from '@/lib/constants/limits';
import type { EEditResult } from '@/lib/enums/EEditResult';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IRevisionFields, TRecordEdit } from '@/lib/types/records';
import type { IRoutineFields, TRoutineChange, TRoutineDeletion } from '@/lib/types/Routine';
import { commitEdit } from '@/services/edits/commitEdit';
import { addDays } from '@/utils/dayKeys';
import { pickChangedFields } from '@/utils/json';
import { getFinalState } from '@/utils/routines/histories';
import { buildRevisionFields, getFirstUpcomingDayKey } from '@/utils/routines/revisions';
import { readClock } from '@/utils/wallClock';

function buildRevision(
  { platform, store }: IRuntime,
  change: TRoutineChange
): IRevisionFields | undefined {
  const clock = readClock(platform.clock);
  const { routineId = uuid.v4() } = change;
  const history = store.get(routineHistoriesAtom).get(routineId);

  // Every edit also clears `deletion`, so that it wins over an older one from another device.
  if (change.type === 'create') {
    const changes = { ...change.fields, deletion: null };
    return buildRevisionFields({ routineId, history, changes, fromDayKey: clock.todayKey }, clock);
  }
  if (!history) return undefined;

  if (change.type === 'delete') {
    const changes = { deletion: change.deletion };
    const fromDayKey = getFirstUpcomingDayKey(history, changes, clock);
    return buildRevisionFields({ routineId, history, changes, fromDayKey }, clock);
  }

  const changedFields = pickChangedFields<IRoutineFields>(getFinalState(history), change.fields);
  if (Object.keys(changedFields).length === 0) return undefined;
  const changes = { ...changedFields, deletion: null };
  const fromDayKey =
    change.applyToUpcoming || 'active' in changes
      ? getFirstUpcomingDayKey(history, changes, clock)
      : addDays(clock.todayKey, ROUTINE_HORIZON_DAYS + 1);
  return buildRevisionFields({ routineId, history, changes, fromDayKey }, clock);
}

/** Converts `changes` to new revisions, for a commit together with other edits. */
export function buildRoutineEdits(runtime: IRuntime, changes: TRoutineChange[]): TRecordEdit[] {
  return changes
    .flatMap((change) => buildRevision(runtime, change) ?? [])
    .map((fields) => ({ type: 'routine', id: uuid.v4(), fields }));
}

/** Applies `changes` as one write with one Undo. */
export function applyRoutineChanges(
  runtime: IRuntime,
  changes: TRoutineChange[],
  noticeKey: TTextKey = 'notice.routineSaved'
): EEditResult {
  const noticeText = runtime.store.get(localizerAtom).getText(noticeKey);
  return commitEdit(runtime, buildRoutineEdits(runtime, changes), noticeText);
}

/** Removes the routine's upcoming instances. Past and ticked ones stay. */
export function deleteRoutine(
  runtime: IRuntime,
  routineId: string,
  deletion: TRoutineDeletion = 'removeDetached'
): EEditResult {
  return applyRoutineChanges(
    runtime,
    [{ type: 'delete', routineId, deletion }],
    'notice.routineDeleted'
  );
}
