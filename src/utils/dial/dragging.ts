import { CENTER_RADIUS, DIAL_SIZE } from '@/lib/constants/dial';
import { MIN_TASK_DURATION_MIN, SNAP_STEP_MIN } from '@/lib/constants/limits';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { TEdge } from '@/lib/types/dial';
import type { IItemTimes } from '@/lib/types/Item';
import type { IDragSubject } from '@/utils/dial/dragSubjects';
import { getDistance, getMinuteAt, getSignedDistanceMin, type IPoint } from '@/utils/dial/polar';
import { getEndMin, shiftTimes } from '@/utils/items/itemTimes';
import { clampNumber, roundToStep } from '@/utils/numbers';

/** A touch that stays within this many points of its origin changes nothing. */
export const DRAG_SLOP = 6;

// Nearer to the center than this, a small movement would swing the angle by hours.
const MIN_POINTER_RADIUS = 30;

/** An edge resizes the task at that edge. */
export type TDragMode = 'move' | TEdge;

export interface IDrag {
  subject: IDragSubject;
  mode: TDragMode;
  /** The last position that counted. */
  pointer: IPoint;
  /** The pointer's total travel, or null while it is within the slop. It does not wrap. */
  travelMin: number | null;
}

export function beginDrag(subject: IDragSubject, mode: TDragMode, pointer: IPoint): IDrag {
  'worklet';
  return { subject, mode, pointer, travelMin: null };
}

/** `scale` is the number of points per dial unit. */
export function advanceDrag(drag: IDrag, pointer: IPoint, scale: number): IDrag {
  'worklet';
  const isInSlop =
    drag.travelMin === null && getDistance(drag.pointer, pointer) * scale < DRAG_SLOP;
  if (isInSlop || Math.hypot(pointer.x, pointer.y) < MIN_POINTER_RADIUS) return drag;
  const stepMin = getSignedDistanceMin(getMinuteAt(drag.pointer), getMinuteAt(pointer));
  return { ...drag, pointer, travelMin: (drag.travelMin ?? 0) + stepMin };
}

// Without bounds, one edge can pass the other, so either can be dragged first. The span runs clockwise.
function buildRingTimes(startMin: number, endMin: number): IItemTimes {
  'worklet';
  const dayCount = Math.floor((endMin - startMin - 1) / MINUTES_PER_DAY);
  return { startMin, endMin: endMin - dayCount * MINUTES_PER_DAY };
}

/** Returns the dragged times, snapped to 5 minutes and kept within the subject's bounds. */
export function getDraggedTimes({
  subject: { times, bounds },
  mode,
  travelMin
}: IDrag): IItemTimes {
  'worklet';

  // An item that has not moved must not snap to the grid.
  if (travelMin === null || Math.abs(travelMin) < SNAP_STEP_MIN / 2) return times;

  const { startMin } = times;
  const endMin = getEndMin(times);
  const dragMinute = (minute: number, min: number, max: number): number =>
    clampNumber(roundToStep(minute + travelMin, SNAP_STEP_MIN), min, max);

  if (mode !== 'move' && bounds.toMin === Infinity) {
    const edgeMin = dragMinute(mode === 'start' ? startMin : endMin, -Infinity, Infinity);
    return mode === 'start' ? buildRingTimes(edgeMin, endMin) : buildRingTimes(startMin, edgeMin);
  }
  if (mode === 'start') {
    const earliestMin = Math.max(bounds.fromMin, endMin - MINUTES_PER_DAY);
    return { startMin: dragMinute(startMin, earliestMin, endMin - MIN_TASK_DURATION_MIN), endMin };
  }
  if (mode === 'end') {
    const latestMin = Math.min(bounds.toMin, startMin + MINUTES_PER_DAY);
    return { startMin, endMin: dragMinute(endMin, startMin + MIN_TASK_DURATION_MIN, latestMin) };
  }
  const latestStartMin = bounds.toMin - (endMin - startMin || SNAP_STEP_MIN);
  return shiftTimes(times, dragMinute(startMin, bounds.fromMin, latestStartMin) - startMin);
}

/** Returns the times of a task that is dropped at `point`, or null in the center and off the dial. */
export function getDropTimes(point: IPoint, durationMin: number): IItemTimes | null {
  'worklet';
  const radius = Math.hypot(point.x, point.y);
  if (radius < CENTER_RADIUS || radius > DIAL_SIZE / 2) return null;
  const pointerMin = roundToStep(getMinuteAt(point), SNAP_STEP_MIN);
  const startMin = Math.min(pointerMin, MINUTES_PER_DAY - durationMin);
  return { startMin, endMin: startMin + durationMin };
}

export function areTimesEqual(first: IItemTimes | null, second: IItemTimes | null): boolean {
  'worklet';
  return first?.startMin === second?.startMin && first?.endMin === second?.endMin;
}
