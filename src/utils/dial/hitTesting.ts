import { CENTER_RADIUS, RINGS, TRACK } from '@/lib/constants/dial';
import type { IItemTimes } from '@/lib/types/Item';
import {
  convertMinutesToLength,
  getDistance,
  getMinuteAt,
  getSignedDistanceMin,
  type IPoint
} from '@/utils/dial/polar';
import type { IRingPlacement } from '@/utils/dial/ringPacking';
import { getMiddleMin, getShapeCenter, getShapeSize } from '@/utils/dial/shapeGeometry';
import type { ITitleLayout } from '@/utils/dial/titles/titleLayout';

// A finger cannot choose between shapes whose centers are closer than this, in dial units.
const AMBIGUITY_DISTANCE = 8;

// A touch in a wedge counts as this far from its item, so a nearer title or shape wins.
const WEDGE_DISTANCE = 5;

export interface IHitTarget extends IRingPlacement<IItemTimes> {
  titleLayout: ITitleLayout | null;
}

export type TDialHit<TTarget> =
  { type: 'items'; targets: TTarget[] } | { type: 'track'; minuteOfDay: number } | { type: 'none' };

// Returns the distance to a box from `offset`, relative to its center, or Infinity outside its target.
function measureBoxDistance(offset: IPoint, size: IPoint, targetSize: number): number {
  'worklet';
  const [x, y] = [Math.abs(offset.x), Math.abs(offset.y)];
  const isInTarget = x <= Math.max(size.x, targetSize) / 2 && y <= Math.max(size.y, targetSize) / 2;
  if (!isInTarget) return Infinity;
  return Math.hypot(Math.max(x - size.x / 2, 0), Math.max(y - size.y / 2, 0));
}

function measureTitleDistance(layout: ITitleLayout, point: IPoint, targetSize: number): number {
  'worklet';
  const [x, y] = [point.x - layout.center.x, point.y - layout.center.y];
  const [cos, sin] = [Math.cos(layout.rotation), Math.sin(layout.rotation)];
  const offset = { x: x * cos + y * sin, y: y * cos - x * sin };
  return measureBoxDistance(offset, { x: layout.width, y: layout.height }, targetSize);
}

// Returns the distance to the nearest of an item's shape, wedge and title.
function measureDistance(target: IHitTarget, point: IPoint, targetSize: number): number {
  'worklet';
  const ring = RINGS[target.ringIndex];
  const radius = Math.hypot(point.x, point.y);
  const { length, width } = getShapeSize(target);
  const offsetMin = getSignedDistanceMin(getMiddleMin(target.item), getMinuteAt(point));
  const offset = { x: convertMinutesToLength(offsetMin, ring.radius), y: radius - ring.radius };
  const shapeDistance = measureBoxDistance(offset, { x: length, y: width }, targetSize);
  if (radius >= TRACK.radius - TRACK.width / 2) return shapeDistance;

  // An inner item's wedge lies on top of an outer one's.
  const isInWedge = offset.y < 0 && Math.abs(offset.x) <= length / 2;
  return Math.min(
    shapeDistance,
    isInWedge ? WEDGE_DISTANCE - target.ringIndex : Infinity,
    target.titleLayout ? measureTitleDistance(target.titleLayout, point, targetSize) : Infinity
  );
}

/** Finds the item nearest to `point`. Each shape and title has a target of at least `targetSize`. */
export function findTarget<TTarget extends IHitTarget>(
  targets: TTarget[],
  point: IPoint,
  targetSize: number
): TTarget | null {
  'worklet';
  if (Math.hypot(point.x, point.y) < CENTER_RADIUS) return null;
  const distances = targets.map((target) => measureDistance(target, point, targetSize));
  const minDistance = Math.min(...distances);
  return minDistance < Infinity ? targets[distances.indexOf(minDistance)] : null;
}

/** Finds what a tap means. Off a title, it includes the shapes too close to the nearest to tell apart. */
export function hitTestDial<TTarget extends IHitTarget>(
  targets: TTarget[],
  point: IPoint,
  targetSize: number
): TDialHit<TTarget> {
  const nearest = findTarget(targets, point, targetSize);
  if (!nearest) {
    const isOnTrack = Math.abs(Math.hypot(point.x, point.y) - TRACK.radius) <= targetSize / 2;
    return isOnTrack ? { type: 'track', minuteOfDay: getMinuteAt(point) } : { type: 'none' };
  }
  if (nearest.titleLayout && measureTitleDistance(nearest.titleLayout, point, 0) === 0)
    return { type: 'items', targets: [nearest] };

  const center = getShapeCenter(nearest);
  return {
    type: 'items',
    targets: targets.filter(
      (target) => getDistance(getShapeCenter(target), center) < AMBIGUITY_DISTANCE
    )
  };
}
