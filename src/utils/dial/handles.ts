import { HANDLE_RADIUS, RINGS } from '@/lib/constants/dial';
import type { TEdge } from '@/lib/types/dial';
import type { TDragMode } from '@/utils/dial/dragging';
import type { IDragSubject } from '@/utils/dial/dragSubjects';
import { buildCirclePath } from '@/utils/dial/paths';
import {
  convertLengthToMinutes,
  getDistance,
  getMinuteAt,
  getPoint,
  getSignedDistanceMin,
  type IPoint
} from '@/utils/dial/polar';
import { getMiddleMin } from '@/utils/dial/shapeGeometry';
import { getDurationMin } from '@/utils/items/itemTimes';

// A short task's handles lie beyond its ends, this many dial units from its middle.
const MIN_HANDLE_OFFSET = 20;

// The middle of a task always moves it: half of its length, and at least this many minutes.
const MIN_MOVE_ZONE_MIN = 20;

// Without handles, a long press this near an end of a long enough arc resizes it.
const END_ZONE = { minDurationMin: 45, maxMin: 25, maxFraction: 0.2, maxRadialOffset: 12 };

export type THandleOwner = Pick<IDragSubject, 'times' | 'ringIndex' | 'edges'>;

export function getHandleCenter({ times, ringIndex }: THandleOwner, edge: TEdge): IPoint {
  'worklet';
  const { radius } = RINGS[ringIndex];
  const offsetMin = Math.max(
    getDurationMin(times) / 2,
    convertLengthToMinutes(MIN_HANDLE_OFFSET, radius)
  );
  return getPoint(getMiddleMin(times) + (edge === 'start' ? -offsetMin : offsetMin), radius);
}

export function buildHandlesPath(owner: THandleOwner): string {
  'worklet';
  return owner.edges
    .map((edge) => buildCirclePath(getHandleCenter(owner, edge), HANDLE_RADIUS))
    .join('');
}

// Returns the edge on the side of `point`, and how far `point` is from the middle.
function locatePoint(
  times: THandleOwner['times'],
  point: IPoint
): { edge: TEdge; offsetMin: number } {
  'worklet';
  const offsetMin = getSignedDistanceMin(getMiddleMin(times), getMinuteAt(point));
  return { edge: offsetMin < 0 ? 'start' : 'end', offsetMin: Math.abs(offsetMin) };
}

/** Returns what a touch does to a task whose handles are showing, or null if it misses them. */
export function findHandleMode(
  owner: THandleOwner,
  point: IPoint,
  targetSize: number
): TDragMode | null {
  'worklet';
  const { edge, offsetMin } = locatePoint(owner.times, point);
  const isOnHandle = getDistance(point, getHandleCenter(owner, edge)) <= targetSize / 2;
  if (!isOnHandle || !owner.edges.includes(edge)) return null;
  const moveZoneMin = Math.max(getDurationMin(owner.times) / 2, MIN_MOVE_ZONE_MIN);
  return offsetMin < moveZoneMin / 2 ? 'move' : edge;
}

/** Returns what a long press does to an item whose handles are hidden. */
export function getLongPressMode(
  { times, ringIndex, edges }: THandleOwner,
  point: IPoint
): TDragMode {
  'worklet';
  const durationMin = getDurationMin(times);
  const { edge, offsetMin } = locatePoint(times, point);
  const zoneMin = Math.min(END_ZONE.maxMin, durationMin * END_ZONE.maxFraction);
  const isOnEnd =
    durationMin >= END_ZONE.minDurationMin &&
    offsetMin >= durationMin / 2 - zoneMin &&
    Math.hypot(point.x, point.y) >= RINGS[ringIndex].radius - END_ZONE.maxRadialOffset;
  return isOnEnd && edges.includes(edge) ? edge : 'move';
}
