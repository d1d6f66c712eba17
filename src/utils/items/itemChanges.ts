import type { IItemFields, Item } from '@/lib/types/Item';
import type { TRecordEdit } from '@/lib/types/records';
import { pickFields } from '@/utils/collections';
import { CONTENT_FIELD_NAMES, ITEM_FIELD_NAMES, pickItemContent } from '@/utils/items/itemFields';
import { pickChangedFields } from '@/utils/json';

/** Edits the fields that differ from `item`. An instance is detached when its content changes. */
export function buildUpdateEdit(item: Item, fields: Partial<IItemFields>): TRecordEdit | undefined {
  const changedFields = pickChangedFields<IItemFields>(item, fields);
  if (Object.keys(changedFields).length === 0) return undefined;

  // An item with a new time can be missed again.
  if (changedFields.when && item.dismissed) changedFields.dismissed = false;

  const isDetaching =
    item.routineId !== null &&
    !item.detached &&
    CONTENT_FIELD_NAMES.some((name) => name in changedFields);
  return {
    type: 'item',
    id: item.id,
    fields: isDetaching ? { ...changedFields, detachedFrom: pickItemContent(item) } : changedFields
  };
}

/**
 * Detaches a past instance without changing it. Any content field detaches, and `earlyAlertMin` no
 * longer has an effect, so the edit overwrites nothing of use from another device.
 */
export function buildDetachEdit(item: Item): TRecordEdit {
  const fields = { earlyAlertMin: item.earlyAlertMin, detachedFrom: pickItemContent(item) };
  return { type: 'item', id: item.id, fields };
}

/** Brings back a one-off `item` that was deleted after it was read. Its other fields keep their age. */
export function buildRevivalEdit(item: Item, fields: Partial<IItemFields>): TRecordEdit {
  const lastKnown = {
    fields: pickFields(item, ITEM_FIELD_NAMES),
    stamps: {},
    updatedAt: item.updatedAt
  };
  return { type: 'item', id: item.id, fields, lastKnown };
}
