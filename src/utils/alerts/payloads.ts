import type { IAlertPayload, TAlertAction } from '@/lib/types/Notifier';
import { isDayKey } from '@/utils/dayKeys';
import { buildItemId, getHomeDayKey } from '@/utils/items/itemIds';

/** Returns the id of the item that an alert's actions apply to. Version 1 stored its local id. */
export function getActionItemId({ itemId, dayKey }: IAlertPayload): string | undefined {
  if (itemId === undefined || isDayKey(getHomeDayKey(itemId))) return itemId;
  return buildItemId(dayKey, itemId);
}

export function listAlertItemIds(payload: IAlertPayload): string[] {
  return payload.itemIds ?? [getActionItemId(payload)].filter((itemId) => itemId !== undefined);
}

/** Identifies one action on one alert, however often the system reports it. */
export function getResponseKey(action: TAlertAction, { itemId, fireAtMs }: IAlertPayload): string {
  return `${action}/${fireAtMs}/${itemId}`;
}
