import { DOT_RADIUS, RINGS } from '@/lib/constants/dial';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IItemTimes } from '@/lib/types/Item';
import { convertLengthToMinutes } from '@/utils/dial/polar';
import { getEndMin } from '@/utils/items/itemTimes';

interface ISpan {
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

// A reminder occupies the width of its dot.
function getSpan({ startMin, endMin }: IItemTimes, ringIndex: number): ISpan {
  if (endMin !== null) return { fromMin: startMin, toMin: endMin };
  const dotRadiusMin = convertLengthToMinutes(DOT_RADIUS, RINGS[ringIndex].radius);
  return { fromMin: startMin - dotRadiusMin, toMin: startMin + dotRadiusMin };
}

// A dot near midnight extends across the top of the dial, hence the offsets.
function doSpansOverlap(first: ISpan, second: ISpan): boolean {
  return [0, MINUTES_PER_DAY, -MINUTES_PER_DAY].some(
    (offset) => first.fromMin + offset < second.toMin && second.fromMin < first.toMin + offset
  );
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
    const ringIndex = spansByRing.findIndex((spans, candidateIndex) => {
      const itemSpan = getSpan(item, candidateIndex);
      return !spans.some((span) => doSpansOverlap(span, itemSpan));
    });
    if (ringIndex === -1) continue;
    spansByRing[ringIndex].push(getSpan(item, ringIndex));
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
