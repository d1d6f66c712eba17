import { DOT_RADIUS, type IRing, RINGS } from '@/lib/constants/dial';
import type { IItemTimes } from '@/lib/types/Item';
import { buildCirclePath, buildSegmentPath } from '@/utils/dial/paths';
import { convertMinutesToLength, getPoint, type IPoint } from '@/utils/dial/polar';
import type { IRingPlacement } from '@/utils/dial/ringPacking';
import { getDurationMin, getEndMin } from '@/utils/items/itemTimes';

// A shape is a task's arc or a reminder's dot.

export function getMiddleMin(times: IItemTimes): number {
  'worklet';
  return (times.startMin + getEndMin(times)) / 2;
}

export function getShapeCenter({ item, ringIndex }: IRingPlacement<IItemTimes>): IPoint {
  'worklet';
  return getPoint(getMiddleMin(item), RINGS[ringIndex].radius);
}

/** Returns a shape's size along its ring and across it. */
export function getShapeSize({ item, ringIndex }: IRingPlacement<IItemTimes>): {
  length: number;
  width: number;
} {
  'worklet';
  if (item.endMin === null) return { length: 2 * DOT_RADIUS, width: 2 * DOT_RADIUS };
  const { radius, width } = RINGS[ringIndex];
  return { length: convertMinutesToLength(getDurationMin(item), radius), width };
}

export function getShapeInnerRadius(placement: IRingPlacement<IItemTimes>): number {
  return RINGS[placement.ringIndex].radius - getShapeSize(placement).width / 2;
}

export function buildShapePath({ startMin, endMin }: IItemTimes, ring: IRing): string {
  'worklet';
  if (endMin !== null) return buildSegmentPath(startMin, endMin, ring);
  return buildCirclePath(getPoint(startMin, ring.radius), DOT_RADIUS);
}
