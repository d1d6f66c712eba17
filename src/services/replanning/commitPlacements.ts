import { noticeAtom } from '@/atoms/notice';
import { EEditResult } from '@/lib/enums/EEditResult';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { Item, TItemChange, TWhen } from '@/lib/types/Item';
import { commitEdit } from '@/services/edits/commitEdit';
import { buildItemEdits } from '@/services/items/itemEdits';

/** Moves items in one write. `noticeText` also shows when nothing moves, since it then says why. */
export function commitPlacements(
  runtime: IRuntime,
  placements: { item: Item; when: TWhen }[],
  noticeText: string
): EEditResult {
  const changes = placements.map(({ item, when }): TItemChange => ({
    type: 'update',
    item,
    fields: { when }
  }));
  const result = commitEdit(runtime, buildItemEdits(runtime, changes), noticeText);
  if (result === EEditResult.UNCHANGED && noticeText)
    runtime.store.set(noticeAtom, { text: noticeText });
  return result;
}
