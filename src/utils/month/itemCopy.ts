import uuid from 'react-native-uuid';

import type { IItemContent, Item, TItemChange } from '@/lib/types/Item';
import type { IOccurrence, TReadDay } from '@/lib/types/occurrences';
import { buildInstanceId, buildItemId } from '@/utils/items/itemIds';
import { getEndMin } from '@/utils/items/itemTimes';
import { pickChangedFields } from '@/utils/json';
import { findStateOnDay, type TRoutineHistories } from '@/utils/routines/histories';

export interface ICopyContext {
  readDay: TReadDay;
  findItem: (itemId: string) => Item | undefined;
  histories: TRoutineHistories;
}

/** One source item on its way to one target day. */
interface IItemCopy {
  sourceId: string;
  /** The source's content, dated on the target day. */
  content: IItemContent & Pick<IOccurrence, 'when'>;
  targetItems: IOccurrence[];
}

function haveSameTitle(first: IItemContent, second: IItemContent): boolean {
  return first.title.toLowerCase() === second.title.toLowerCase();
}

function isOnTarget({ content, targetItems }: IItemCopy): boolean {
  const { startMin } = content.when;
  return targetItems
    .filter((item) => haveSameTitle(item, content))
    .some(
      ({ when }) =>
        when.startMin === startMin ||
        (when.startMin < getEndMin(content.when) && startMin < getEndMin(when))
    );
}

// Every device derives the same id, so a copy made twice is one record. An id is passed over if
// it belongs to an earlier copy that has since been moved away or renamed.
export function copyAsOneOff(copy: IItemCopy, { findItem }: ICopyContext): TItemChange | null {
  if (isOnTarget(copy)) return null;
  const { sourceId, content, targetItems } = copy;
  const { dayKey } = content.when;
  for (let attemptIndex = 0; ; attemptIndex++) {
    const localId = uuid.v5(`${sourceId}/${dayKey}/${attemptIndex}`, uuid.URL);
    const id = buildItemId(dayKey, String(localId));
    if (!findItem(id)) return { type: 'create', id, fields: content };
    if (targetItems.some((item) => item.id === id && haveSameTitle(item, content))) return null;
  }
}

export function copyAsInstance(
  copy: IItemCopy,
  routineId: string,
  context: ICopyContext
): TItemChange | null {
  const { content, targetItems } = copy;
  const id = buildInstanceId(routineId, content.when.dayKey);
  const item = findInstance(targetItems, routineId);
  if (item?.isPreview) return { type: 'create', id, fields: content };

  if (item) {
    // An instance that was edited alone is moved, and keeps its other edits.
    const fields = pickChangedFields(item, item.detached ? { when: content.when } : content);
    return item.done || Object.keys(fields).length === 0 ? null : { type: 'update', item, fields };
  }

  // The id is unusable if its instance has moved away, or if the routine's deletion would hide it.
  const state = findStateOnDay(context.histories.get(routineId), content.when.dayKey);
  if (context.findItem(id) || state?.deletion === 'removeDetached')
    return copyAsOneOff(copy, context);
  return isOnTarget(copy) ? null : { type: 'create', id, fields: content };
}

/** Finds a routine's instance among one day's `items`: the day's own, or else one moved there. */
export function findInstance(items: IOccurrence[], routineId: string): IOccurrence | undefined {
  const instances = items.filter((item) => item.routineId === routineId);
  return (
    instances.find(({ id, dayKey }) => id === buildInstanceId(routineId, dayKey)) ?? instances[0]
  );
}
