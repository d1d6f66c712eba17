import type { TDayKey } from '@/lib/types/calendar';

// An item's id is `<home day>.<local id>`. The home day is the one that it was created on.

const DAY_KEY_LENGTH = 'YYYY-MM-DD'.length;

export function buildItemId(homeDayKey: TDayKey, localId: string): string {
  return `${homeDayKey}.${localId}`;
}

/** Every device derives the same id, so a routine cannot have two instances for one day. */
export function buildInstanceId(routineId: string, dayKey: TDayKey): string {
  return buildItemId(dayKey, `${routineId}_${dayKey}`);
}

export function getHomeDayKey(itemId: string): TDayKey {
  return itemId.slice(0, DAY_KEY_LENGTH);
}

export function getLocalId(itemId: string): string {
  return itemId.slice(DAY_KEY_LENGTH + 1);
}

/** Returns null for a one-off item. */
export function getRoutineId(itemId: string): string | null {
  const suffix = `_${getHomeDayKey(itemId)}`;
  return itemId.endsWith(suffix) ? getLocalId(itemId).slice(0, -suffix.length) : null;
}
