import uuid from 'react-native-uuid';

import { localizerAtom } from '@/atoms/locale';
import type { TTextKey } from '@/i18n/translator';
import type { EEditResult } from '@/lib/enums/EEditResult';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IItemFields, TItemChange } from '@/lib/types/Item';
import type { IItemRecord, TDraft } from '@/lib/types/records';
import { findItem } from '@/services/days';
import { commitEdit } from '@/services/edits/commitEdit';
import { pickChangedFields } from '@/utils/json';
import { buildOneOffItem, buildTombstone } from '@/utils/records/itemDrafts';

interface IReversibleWrite {
  draft: TDraft;
  undoDraft: TDraft;
}

function planCreate(id: string, dayKey: TDayKey, fields: IItemFields): IReversibleWrite[] {
  const draft = buildOneOffItem(id, dayKey, fields);
  return [{ draft, undoDraft: buildTombstone(draft) }];
}

function planUpdate(item: IItemRecord, fields: Partial<IItemFields>): IReversibleWrite[] {
  if (Object.keys(pickChangedFields<IItemFields>(item, fields)).length === 0) return [];
  return [{ draft: { ...item, ...fields, detached: item.routineId !== null }, undoDraft: item }];
}

function planDelete(item: IItemRecord): IReversibleWrite[] {
  return [{ draft: buildTombstone(item), undoDraft: item }];
}

// The id is derived from the source, so two devices that make the same move create one item.
function getMovedItemId(runtime: IRuntime, item: IItemRecord, targetDayKey: TDayKey): string {
  const id = item.routineId === null ? item.id : `${item.id}_moved`;
  return findItem(runtime, { dayKey: targetDayKey, id }) ? uuid.v4() : id;
}

function planChange(runtime: IRuntime, change: TItemChange): IReversibleWrite[] {
  if (change.type === 'create') return planCreate(uuid.v4(), change.dayKey, change.fields);

  const item = findItem(runtime, change.item);
  if (change.type === 'delete') return item ? planDelete(item) : [];

  const { fields, targetDayKey = change.item.dayKey } = change;
  const isMoved = targetDayKey !== change.item.dayKey;
  if (!item) {
    // Another device deleted the item while it was open here. An edit is newer, so it is kept.
    const isEdited = isMoved || Object.keys(fields).length > 0;
    return isEdited ? planCreate(uuid.v4(), targetDayKey, { ...change.item, ...fields }) : [];
  }
  if (!isMoved) return planUpdate(item, fields);

  const movedItemId = getMovedItemId(runtime, item, targetDayKey);
  return [...planCreate(movedItemId, targetDayKey, { ...item, ...fields }), ...planDelete(item)];
}

/** Applies `changes` to the current records as one write, with one Undo. */
export function applyItemChanges(
  runtime: IRuntime,
  changes: TItemChange[],
  noticeKey: TTextKey = 'notice.saved',
  noticeParameters?: Record<string, string>
): EEditResult {
  const writes = changes.flatMap((change) => planChange(runtime, change));
  return commitEdit(
    runtime,
    writes.map((write) => write.draft),
    {
      text: runtime.store.get(localizerAtom).getText(noticeKey, noticeParameters),
      undoDrafts: writes.map((write) => write.undoDraft)
    }
  );
}
