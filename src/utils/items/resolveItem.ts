import { ITEM_COLORS, type TItemColor } from '@/lib/constants/palettes';
import type { IItemFields, Item } from '@/lib/types/Item';
import type { TRecord, TStoredItemFields } from '@/lib/types/records';
import { CONTENT_FIELD_NAMES, ITEM_FIELD_NAMES, NO_PROGRESS } from '@/utils/items/itemFields';
import { getHomeDayKey, getRoutineId } from '@/utils/items/itemIds';
import { isLiveRecord } from '@/utils/records/recordTypes';
import {
  getInstanceContent,
  type IRoutineSchedule,
  isInstanceVisible
} from '@/utils/routines/instances';

// Stands in for a color that only a later release knows.
const FALLBACK_COLOR: TItemColor = 'cyan';
const KNOWN_COLORS = new Set<string>(ITEM_COLORS);

// A one-off item depends on its record alone, and records are immutable.
const oneOffItemsByRecord = new WeakMap<TRecord, Item>();

function pickSetFields(storedFields: TStoredItemFields): Partial<IItemFields> {
  const fields: Record<string, unknown> = {};
  for (const name of ITEM_FIELD_NAMES) {
    const value = storedFields[name];
    if (value !== null && value !== undefined) fields[name] = value;
  }
  return fields;
}

/** Tells whether `fields` detach an instance. Undo leaves a field null. */
export function hasOwnContent(fields: TStoredItemFields): boolean {
  return CONTENT_FIELD_NAMES.some((name) => fields[name] !== null && fields[name] !== undefined);
}

function isComplete(item: Partial<Item>): item is Item {
  return CONTENT_FIELD_NAMES.every((name) => name in item);
}

/**
 * Combines the `record` of an item, if it has one, with what its routine gives it. Returns
 * undefined when the item is deleted or its routine has no instance for that day.
 */
export function resolveItem(
  id: string,
  record: TRecord | undefined,
  schedule: IRoutineSchedule
): Item | undefined {
  if (record && !isLiveRecord(record, 'item')) return undefined;
  const cachedItem = record && oneOffItemsByRecord.get(record);
  if (cachedItem) return cachedItem;

  const routineId = getRoutineId(id);
  const ownFields = record ? pickSetFields(record.fields) : {};
  const detached = routineId !== null && hasOwnContent(ownFields);

  const item: Partial<Item> = {
    id,
    routineId,
    detached,
    updatedAt: record?.updatedAt ?? 0,
    ...NO_PROGRESS,
    ...(routineId !== null && getInstanceContent(schedule, routineId, getHomeDayKey(id))),
    ...(detached && record?.fields.detachedFrom),
    ...ownFields
  };
  if (!isComplete(item)) return undefined;
  if (!KNOWN_COLORS.has(item.color)) item.color = FALLBACK_COLOR;

  if (routineId !== null) return isInstanceVisible(schedule, routineId, item) ? item : undefined;
  if (record) oneOffItemsByRecord.set(record, item);
  return item;
}
