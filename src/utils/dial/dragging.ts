import { RINGS } from '@/lib/constants/dial';
import { MIN_TASK_DURATION_MIN, SNAP_STEP_MIN } from '@/lib/constants/limits';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IItemTimes } from '@/lib/types/Item';
import { convertLengthToMinutes, getSignedDistanceMin } from '@/utils/dial/polar';
import type { IRingPlacement } from '@/utils/dial/ringPacking';
import { getDurationMin, getEndMin } from '@/utils/items/itemTimes';
import { clampNumber, roundToStep } from '@/utils/numbers';

// A resize handle covers this many dial units, and at most this share, of an arc's end.
const HANDLE_LENGTH = 18;
const MAX_HANDLE_FRACTION = 0.2;
const MIN_RESIZABLE_DURATION_MIN = 45;

export type TDragMode = 'move' | 'resizeStart' | 'resizeEnd';

export interface IDrag {
  mode: TDragMode;
  originalTimes: IItemTimes;
  pointerMin: number;
  /** The pointer's total travel. It does not wrap, so an item stops at midnight. */
  travelMin: number;
}

function getDragMode(
  { item, ringIndex }: IRingPlacement<IItemTimes>,
  pointerMin: number
): TDragMode {
  const durationMin = getDurationMin(item);
  if (durationMin < MIN_RESIZABLE_DURATION_MIN) return 'move';

  const handleMin = Math.min(
    convertLengthToMinutes(HANDLE_LENGTH, RINGS[ringIndex].radius),
    durationMin * MAX_HANDLE_FRACTION
  );
  const offsetMin = getSignedDistanceMin(item.startMin + durationMin / 2, pointerMin);
  if (Math.abs(offsetMin) < durationMin / 2 - handleMin) return 'move';
  return offsetMin > 0 ? 'resizeEnd' : 'resizeStart';
}

export function beginDrag(placement: IRingPlacement<IItemTimes>, pointerMin: number): IDrag {
  const { startMin, endMin } = placement.item;
  return {
    mode: getDragMode(placement, pointerMin),
    originalTimes: { startMin, endMin },
    pointerMin,
    travelMin: 0
  };
}

export function advanceDrag(drag: IDrag, pointerMin: number): IDrag {
  return {
    ...drag,
    pointerMin,
    travelMin: drag.travelMin + getSignedDistanceMin(drag.pointerMin, pointerMin)
  };
}

/** Returns the dragged times, snapped to 5 minutes and kept within the day. */
export function getDraggedTimes({ mode, originalTimes, travelMin }: IDrag): IItemTimes {
  // Holding an item without moving it must not snap it to the grid.
  if (Math.abs(travelMin) < SNAP_STEP_MIN / 2) return originalTimes;

  const { startMin } = originalTimes;
  const endMin = getEndMin(originalTimes);
  const dragMinute = (minute: number, min: number, max: number): number =>
    clampNumber(roundToStep(minute + travelMin, SNAP_STEP_MIN), min, max);

  if (mode === 'resizeStart')
    return { startMin: dragMinute(startMin, 0, endMin - MIN_TASK_DURATION_MIN), endMin };
  if (mode === 'resizeEnd')
    return {
      startMin,
      endMin: dragMinute(endMin, startMin + MIN_TASK_DURATION_MIN, MINUTES_PER_DAY)
    };
  if (originalTimes.endMin === null)
    return { startMin: dragMinute(startMin, 0, MINUTES_PER_DAY - SNAP_STEP_MIN), endMin: null };

  const durationMin = endMin - startMin;
  const movedStartMin = dragMinute(startMin, 0, MINUTES_PER_DAY - durationMin);
  return { startMin: movedStartMin, endMin: movedStartMin + durationMin };
}
