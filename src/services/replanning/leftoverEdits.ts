import { localizerAtom } from '@/atoms/locale';
import type { EEditResult } from '@/lib/enums/EEditResult';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { Item } from '@/lib/types/Item';
import { applyItemChanges, buildDoneChange } from '@/services/items/itemEdits';
import { formatFirstTitles } from '@/utils/replanning/moveDescriptions';

export function markItemsDone(runtime: IRuntime, items: Item[]): EEditResult {
  const changes = items.map((item) => buildDoneChange(runtime, item, true));
  return applyItemChanges(runtime, changes, 'notice.markedDone');
}

/** The items stay on their day, unticked, but are no longer leftovers. */
export function dismissItems(runtime: IRuntime, items: Item[]): EEditResult {
  return applyItemChanges(
    runtime,
    items.map((item) => ({ type: 'update', item, fields: { dismissed: true } })),
    'leftovers.dismissed',
    { titles: formatFirstTitles(items, runtime.store.get(localizerAtom)) }
  );
}
