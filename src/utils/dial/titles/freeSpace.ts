import type { IItemTimes } from '@/lib/types/Item';
import { doSpansOverlap, getSpan, type IRingPlacement, type ISpan } from '@/utils/dial/ringPacking';
import { getShapeInnerRadius } from '@/utils/dial/shapeGeometry';

// About the angle of one line of text at the ring.
const MIN_FREE_SPAN_MIN = 25;

type TPlacement = IRingPlacement<IItemTimes>;

export function getSpanLengthMin({ fromMin, toMin }: ISpan): number {
  return toMin - fromMin;
}

/** Returns the longest part of an item with no shape inside it, or the whole item if there is none. */
export function findFreeSpan({ item, ringIndex }: TPlacement, placements: TPlacement[]): ISpan {
  const span = getSpan(item);
  const innerSpans = placements
    .filter((other) => other.ringIndex > ringIndex)
    .map((other) => getSpan(other.item))
    .sort((first, second) => first.fromMin - second.fromMin);

  let { fromMin } = span;
  let longestSpan = { fromMin, toMin: fromMin };
  for (const innerSpan of [...innerSpans, { fromMin: span.toMin, toMin: span.toMin }]) {
    const freeSpan = { fromMin, toMin: Math.min(innerSpan.fromMin, span.toMin) };
    if (getSpanLengthMin(freeSpan) > getSpanLengthMin(longestSpan)) longestSpan = freeSpan;
    fromMin = Math.max(fromMin, innerSpan.toMin);
  }
  return getSpanLengthMin(longestSpan) >= MIN_FREE_SPAN_MIN ? longestSpan : span;
}

/** Returns the radius inside which `span` is clear of every shape. */
export function findFreeRadius(placements: TPlacement[], span: ISpan): number {
  const shapes = placements.filter(({ item }) => doSpansOverlap(getSpan(item), span));
  return Math.min(...shapes.map(getShapeInnerRadius));
}
