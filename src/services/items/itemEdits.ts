import uuid from 'react-native-uuid';

import { localizerAtom } from '@/atoms/locale';
import type { TTextKey } from '@/i18n/translator';
import type { EEditResult } from '@/lib/enums/EEditResult';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IItemContent, Item, TItemChange } from '@/lib/types/Item';
import type { TRecordEdit } from '@/lib/types/records';
import { findItem } from '@/services/days';
import { commitEdit } from '@/services/edits/commitEdit';
import { pickFields } from '@/utils/collections';
import { buildRevivalEdit, buildUpdateEdit } from '@/utils/items/itemChanges';
import { ITEM_FIELD_NAMES, pickItemContent } from '@/utils/items/itemFields';
import { buildItemId } from '@/utils/items/itemIds';
import { isTimed } from '@/utils/items/itemTimes';
import { readClock } from '@/utils/wallClock';

function buildCreateEdit(
  fields: IItemContent,
  id = buildItemId(fields.when.dayKey, uuid.v4())
): TRecordEdit {
  return { type: 'item', id, fields };
}

function buildItemEdit(runtime: IRuntime, change: TItemChange): TRecordEdit | undefined {
  if (change.type === 'create') return buildCreateEdit(pickItemContent(change.fields), change.id);
  if (change.type === 'delete')
    return findItem(runtime, change.itemId) && { type: 'item', id: change.itemId, fields: null };

  const { item, fields } = change;
  const currentItem = findItem(runtime, item.id);
  if (currentItem) return buildUpdateEdit(currentItem, fields);

  // Another device removed the item while it was open here. The edit is newer, so it is kept.
  if (Object.keys(fields).length === 0) return undefined;
  if (item.routineId === null) return buildRevivalEdit(item, fields);
  return buildCreateEdit({ ...pickFields(item, ITEM_FIELD_NAMES), ...fields });
}

/** Converts `changes` to edits of the current records, for a commit together with others. */
export function buildItemEdits(runtime: IRuntime, changes: TItemChange[]): TRecordEdit[] {
  return changes.flatMap((change) => buildItemEdit(runtime, change) ?? []);
}

/** Applies `changes` to the current records as one write, with one Undo. */
export function applyItemChanges(
  runtime: IRuntime,
  changes: TItemChange[],
  noticeKey: TTextKey = 'notice.saved',
  noticeParameters?: Record<string, string | number>
): EEditResult {
  const noticeText = runtime.store.get(localizerAtom).getText(noticeKey, noticeParameters);
  return commitEdit(runtime, buildItemEdits(runtime, changes), noticeText);
}

/** An untimed item stays listed on the day that it was ticked. */
export function buildDoneChange({ platform }: IRuntime, item: Item, done: boolean): TItemChange {
  const doneDayKey = done && !isTimed(item.when) ? readClock(platform.clock).todayKey : null;
  return { type: 'update', item, fields: { done, doneDayKey } };
}

export function setItemDone(runtime: IRuntime, item: Item, done: boolean): EEditResult {
  return applyItemChanges(
    runtime,
    [buildDoneChange(runtime, item, done)],
    done ? 'notice.markedDone' : 'notice.saved'
  );
}
