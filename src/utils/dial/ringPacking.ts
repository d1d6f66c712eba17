import { RINGS } from '@/lib/constants/dial';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IItemTimes } from '@/lib/types/Item';
import { getEndMin } from '@/utils/items/itemTimes';

// A reminder occupies this many minutes on each side, which is most of its dot.
const REMINDER_MARGIN_MIN = 5;

export interface ISpan {
  fromMin: number;
  toMin: number;
}

export interface IRingPlacement<TItem> {
  item: TItem;
  ringIndex: number;
}

export interface IRingLayout<TItem> {
  placements: IRingPlacement<TItem>[];
  /** Items that overlap something on every ring. */
  overflow: TItem[];
}

export function getSpan({ startMin, endMin }: IItemTimes): ISpan {
  'worklet';
  if (endMin !== null) return { fromMin: startMin, toMin: endMin };
  return { fromMin: startMin - REMINDER_MARGIN_MIN, toMin: startMin + REMINDER_MARGIN_MIN };
}

/** Spans can cross midnight, so `first` is shifted by whole days to start just before `second` ends. */
export function doSpansOverlap(first: ISpan, second: ISpan): boolean {
  const offset = Math.ceil((second.toMin - first.fromMin) / MINUTES_PER_DAY - 1) * MINUTES_PER_DAY;
  return second.fromMin < first.toMin + offset;
}

// Tasks precede reminders, and the longer of two tasks with the same start precedes the shorter.
function comparePackingOrder(first: IItemTimes, second: IItemTimes): number {
  return (
    Number(first.endMin === null) - Number(second.endMin === null) ||
    first.startMin - second.startMin ||
    getEndMin(second) - getEndMin(first)
  );
}

/** Assigns each item to the outermost ring with room for it. Results keep the order of `items`. */
export function packRings<TItem extends IItemTimes>(items: readonly TItem[]): IRingLayout<TItem> {
  const spansByRing: ISpan[][] = RINGS.map(() => []);
  const ringIndexByItem = new Map<TItem, number>();

  for (const item of [...items].sort(comparePackingOrder)) {
    const itemSpan = getSpan(item);
    const ringIndex = spansByRing.findIndex(
      (spans) => !spans.some((span) => doSpansOverlap(span, itemSpan))
    );
    if (ringIndex === -1) continue;
    spansByRing[ringIndex].push(itemSpan);
    ringIndexByItem.set(item, ringIndex);
  }

  const layout: IRingLayout<TItem> = { placements: [], overflow: [] };
  for (const item of items) {
    const ringIndex = ringIndexByItem.get(item);
    if (ringIndex === undefined) layout.overflow.push(item);
    else layout.placements.push({ item, ringIndex });
  }
  return layout;
}
