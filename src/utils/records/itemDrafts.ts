import type { TDayKey } from '@/lib/types/calendar';
import type { IItemFields, Item } from '@/lib/types/Item';
import type { IItemRecord, ITombstone, TDraft } from '@/lib/types/records';

export function buildOneOffItem(
  id: string,
  dayKey: TDayKey,
  fields: IItemFields
): TDraft<IItemRecord> {
  return { ...fields, type: 'item', id, dayKey, routineId: null, detached: false, deleted: false };
}

export function buildTombstone({
  id,
  dayKey,
  routineId
}: Pick<Item, 'id' | 'dayKey' | 'routineId'>): TDraft<ITombstone> {
  return { type: 'item', id, dayKey, routineId, deleted: true };
}

export function pickItemFields(item: IItemFields): IItemFields {
  const { title, kind, startMin, endMin, alerts, color, fixed, done } = item;
  return { title, kind, startMin, endMin, alerts, color, fixed, done };
}
