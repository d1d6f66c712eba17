import type { Item } from '@/lib/types/Item';
import { getLocalId } from '@/utils/items/itemIds';

/**
 * A one-off item that becomes a routine is deleted, and its local id is the routine's id. If another
 * device's edit revives it, it replaces that routine's unedited instance among one day's `items`.
 */
export function omitReplacedInstances(items: Item[]): Item[] {
  const oneOffIds = new Set(
    items.filter(({ routineId }) => routineId === null).map(({ id }) => getLocalId(id))
  );
  return items.filter(
    ({ routineId, detached, done }) =>
      routineId === null || detached || done || !oneOffIds.has(routineId)
  );
}
