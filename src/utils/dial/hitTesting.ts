import { CENTER_RADIUS, DOT_RADIUS, RINGS, TRACK } from '@/lib/constants/dial';
import type { IItemTimes } from '@/lib/types/Item';
import {
  convertMinutesToLength,
  getMinuteAt,
  getPoint,
  getSignedDistanceMin,
  type IPoint
} from '@/utils/dial/polar';
import type { IRingPlacement } from '@/utils/dial/ringPacking';
import { getDurationMin, getEndMin } from '@/utils/items/itemTimes';

// A finger cannot choose between shapes whose centers are closer than this, in dial units.
const AMBIGUITY_DISTANCE = 12;

export type TDialHit<TItem> =
  | { type: 'items'; placements: IRingPlacement<TItem>[] }
  | { type: 'track'; minuteOfDay: number }
  | { type: 'none' };

function getDistance(first: IPoint, second: IPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getShapeCenter({ item, ringIndex }: IRingPlacement<IItemTimes>): IPoint {
  return getPoint((item.startMin + getEndMin(item)) / 2, RINGS[ringIndex].radius);
}

/** Returns a shape's size along its ring and across it. */
export function getShapeSize({ item, ringIndex }: IRingPlacement<IItemTimes>): {
  length: number;
  width: number;
} {
  if (item.endMin === null) return { length: 2 * DOT_RADIUS, width: 2 * DOT_RADIUS };
  const { radius, width } = RINGS[ringIndex];
  return { length: convertMinutesToLength(getDurationMin(item), radius), width };
}

// Returns the distance from `point` to the shape, or Infinity outside the shape's touch target.
function measureDistance(
  placement: IRingPlacement<IItemTimes>,
  point: IPoint,
  targetSize: number
): number {
  const { item, ringIndex } = placement;
  const { radius } = RINGS[ringIndex];
  const { length, width } = getShapeSize(placement);
  const offsetMin = getSignedDistanceMin((item.startMin + getEndMin(item)) / 2, getMinuteAt(point));
  const along = convertMinutesToLength(Math.abs(offsetMin), radius);
  const across = Math.abs(Math.hypot(point.x, point.y) - radius);

  if (along > Math.max(length, targetSize) / 2 || across > Math.max(width, targetSize) / 2)
    return Infinity;
  return Math.hypot(Math.max(along - length / 2, 0), Math.max(across - width / 2, 0));
}

/**
 * Finds what a touch at `point` means. Each shape's target is at least `targetSize` square, and the
 * nearest shape comes first. Shapes too close to it to tell apart follow it.
 */
export function hitTestDial<TItem extends IItemTimes>(
  placements: IRingPlacement<TItem>[],
  point: IPoint,
  targetSize: number
): TDialHit<TItem> {
  const radius = Math.hypot(point.x, point.y);
  if (radius < CENTER_RADIUS) return { type: 'none' };

  const distances = placements.map((placement) => measureDistance(placement, point, targetSize));
  const nearestDistance = Math.min(...distances);
  if (nearestDistance !== Infinity) {
    const nearest = placements[distances.indexOf(nearestDistance)];
    const neighbors = placements.filter(
      (other) =>
        other !== nearest &&
        getDistance(getShapeCenter(other), getShapeCenter(nearest)) < AMBIGUITY_DISTANCE
    );
    return { type: 'items', placements: [nearest, ...neighbors] };
  }

  const isOnTrack = Math.abs(radius - TRACK.radius) <= Math.max(TRACK.width, targetSize) / 2;
  return isOnTrack ? { type: 'track', minuteOfDay: getMinuteAt(point) } : { type: 'none' };
}
