import uuid from 'react-native-uuid';

import { todayKeyAtom } from '@/atoms/clock';
import { daysOffAtom } from '@/atoms/routines';
import type { EEditResult } from '@/lib/enums/EEditResult';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDraft } from '@/lib/types/drafts';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IItemFields, Item } from '@/lib/types/Item';
import type { TRecordEdit } from '@/lib/types/records';
import type { IRoutineFields } from '@/lib/types/Routine';
import { findItem } from '@/services/days';
import { commitEdit } from '@/services/edits/commitEdit';
import { buildNoticeText } from '@/services/forms/saveNotice';
import { buildItemEdits } from '@/services/items/itemEdits';
import { buildRoutineEdits } from '@/services/routines/routineEdits';
import {
  convertToItemFields,
  convertToRoutineFields,
  pickItemChanges
} from '@/utils/forms/draftFields';
import { pickItemDetails } from '@/utils/items/itemFields';
import { buildInstanceId, getLocalId } from '@/utils/items/itemIds';
import { isRoutineDay, isSkippedOnDay } from '@/utils/routines/instances';
import { readClock } from '@/utils/wallClock';

/** Tells whether a routine that is created now has an instance on `dayKey`. */
function willFillDay(
  { store }: IRuntime,
  routine: IRoutineFields & { id: string },
  dayKey: TDayKey
): boolean {
  const isSkipped = store
    .get(daysOffAtom)
    .some((daysOff) => isSkippedOnDay(daysOff, routine, dayKey));
  const hasStarted = dayKey >= store.get(todayKeyAtom);
  return hasStarted && !isSkipped && isRoutineDay({ ...routine, deletion: null }, dayKey);
}

/** A new routine fills today, but a reminder whose time has already passed must not become due. */
function buildNewRoutineEdits(
  runtime: IRuntime,
  fields: IRoutineFields,
  routineId: string = uuid.v4()
): TRecordEdit[] {
  const { todayKey, minuteOfDay } = readClock(runtime.platform.clock);
  const edits = buildRoutineEdits(runtime, [{ type: 'create', fields, routineId }]);
  const isPassedReminder = fields.times.endMin === null && fields.times.startMin < minuteOfDay;
  if (!isPassedReminder || !willFillDay(runtime, { ...fields, id: routineId }, todayKey))
    return edits;
  const id = buildInstanceId(routineId, todayKey);
  return [...edits, { type: 'item', id, fields: { dismissed: true } }];
}

function buildCreateEdits(runtime: IRuntime, draft: IDraft): TRecordEdit[] {
  const fields = convertToRoutineFields(draft);
  return fields
    ? buildNewRoutineEdits(runtime, fields)
    : buildItemEdits(runtime, [{ type: 'create', fields: convertToItemFields(draft) }]);
}

/** The routine's instance replaces the item. On a day that the routine skips, the item stays. */
function buildItemSaveEdits(
  runtime: IRuntime,
  item: Item,
  changes: Partial<IItemFields>,
  draft: IDraft
): TRecordEdit[] {
  const updateEdits = buildItemEdits(runtime, [{ type: 'update', item, fields: changes }]);
  const updatedItem = { ...(findItem(runtime, item.id) ?? item), ...changes };
  const fields = convertToRoutineFields({ ...draft, ...pickItemDetails(updatedItem) });
  if (!fields) return updateEdits;

  // Two devices that convert the same item derive the same routine.
  const routineId = getLocalId(item.id);
  if (!willFillDay(runtime, { ...fields, id: routineId }, draft.dayKey))
    return [...updateEdits, ...buildNewRoutineEdits(runtime, fields)];

  const instanceId = buildInstanceId(routineId, draft.dayKey);
  const tickEdit: TRecordEdit = { type: 'item', id: instanceId, fields: { done: true } };
  return [
    ...buildItemEdits(runtime, [{ type: 'delete', itemId: item.id }]),
    // The instance that replaces a due item stays due.
    ...buildNewRoutineEdits(runtime, fields, routineId).filter(({ id }) => id !== instanceId),
    ...(updatedItem.done ? [tickEdit] : [])
  ];
}

/** Creates an item or a routine for each of `drafts`, under one Undo. */
export function saveNewDrafts(runtime: IRuntime, drafts: IDraft[]): EEditResult {
  const edits = drafts.flatMap((draft) => buildCreateEdits(runtime, draft));
  return commitEdit(runtime, edits, buildNoticeText(runtime, drafts));
}

/** Saves the fields that differ from `initialDraft`. A repeat turns `item` into a routine. */
export function saveItemDraft(
  runtime: IRuntime,
  item: Item,
  initialDraft: IDraft,
  draft: IDraft
): EEditResult {
  const changes = pickItemChanges(initialDraft, draft, runtime.store.get(todayKeyAtom));
  const edits = buildItemSaveEdits(runtime, item, changes, draft);
  return commitEdit(runtime, edits, buildNoticeText(runtime, [draft]));
}
