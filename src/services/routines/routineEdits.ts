import uuid from 'react-native-uuid';

import { localizerAtom } from '@/atoms/locale';
import { routineHistoriesAtom } from '@/atoms/routines';
import type { TTextKey } from '@/i18n/translator';
import type { EEditResult } from '@/lib/enums/EEditResult';
import type { IClockReading } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { Item } from '@/lib/types/Item';
import type { TRecordEdit } from '@/lib/types/records';
import type { TRoutineChange, TRoutineDeletion } from '@/lib/types/Routine';
import { findItem } from '@/services/days';
import { commitEdit } from '@/services/edits/commitEdit';
import { buildChangeoverEdits } from '@/services/routines/changeoverEdits';
import { listDayInstances } from '@/services/routines/upcomingInstances';
import { buildInstanceId } from '@/utils/items/itemIds';
import { appendRevisions, type TRevision } from '@/utils/routines/histories';
import type { IPendingChange } from '@/utils/routines/pendingChanges';
import { buildRevisionFields, wasNeverDue } from '@/utils/routines/revisions';
import { scheduleDeletion } from '@/utils/routines/scheduleDeletion';
import { type IScheduledChanges, scheduleUpdate } from '@/utils/routines/scheduleUpdate';
import { readClock } from '@/utils/wallClock';

/** A dismissed `instance` that takes a new time from `updates` becomes due at that time. */
function buildUndismissEdits(
  instance: Item | undefined,
  updates: IScheduledChanges[]
): TRecordEdit[] {
  if (!instance || !wasNeverDue(instance)) return [];
  const isMoved = updates.some(
    ({ changes, fromDayKey }) => changes.times && fromDayKey === instance.when.dayKey
  );
  return isMoved ? [{ type: 'item', id: instance.id, fields: { dismissed: false } }] : [];
}

function buildChangeEdits(
  runtime: IRuntime,
  change: TRoutineChange,
  clock: IClockReading
): TRecordEdit[] {
  const { routineId = uuid.v4() } = change;
  const history = runtime.store.get(routineHistoriesAtom).get(routineId);

  function buildRevisionEdit({ changes, fromDayKey }: IScheduledChanges): TRevision {
    const fields = buildRevisionFields({ routineId, history, changes, fromDayKey }, clock);
    return { type: 'routine', id: uuid.v4(), fields };
  }

  if (change.type === 'create') {
    const changes = { ...change.fields, deletion: null };
    return [buildRevisionEdit({ changes, fromDayKey: clock.todayKey })];
  }
  if (!history) return [];
  const addChangeoverEdits = (revisions: TRevision[]): TRecordEdit[] => [
    ...revisions,
    ...buildChangeoverEdits(
      runtime,
      routineId,
      { histories: new Map([[routineId, appendRevisions(history, revisions)]]) },
      clock
    )
  ];
  if (change.type === 'update') {
    const instanceToday = findItem(runtime, buildInstanceId(routineId, clock.todayKey));
    const updates = scheduleUpdate(history, { ...change, instanceToday }, clock);
    return [
      ...addChangeoverEdits(updates.map(buildRevisionEdit)),
      ...buildUndismissEdits(instanceToday, updates)
    ];
  }

  const instancesToday = listDayInstances(runtime, routineId, clock.todayKey);
  const deletion = scheduleDeletion(history, { deletion: change.deletion, instancesToday }, clock);
  return [
    ...addChangeoverEdits([buildRevisionEdit(deletion)]),
    ...deletion.removedItemIds.map((id): TRecordEdit => ({ type: 'item', id, fields: null }))
  ];
}

/** Converts `changes` to new revisions, for a commit together with other edits. */
export function buildRoutineEdits(runtime: IRuntime, changes: TRoutineChange[]): TRecordEdit[] {
  const clock = readClock(runtime.platform.clock);
  return changes.flatMap((change) => buildChangeEdits(runtime, change, clock));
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

/** Applies `pendingChanges`, given in date order, to all of the routine's upcoming days. */
export function applyPendingChanges(
  runtime: IRuntime,
  routineId: string,
  pendingChanges: IPendingChange[]
): EEditResult {
  const fields = Object.assign({}, ...pendingChanges.map((change) => change.fields));
  return applyRoutineChanges(runtime, [
    { type: 'update', routineId, fields, applyToUpcoming: true }
  ]);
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
