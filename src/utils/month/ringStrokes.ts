import type { TColorToken } from '@/lib/constants/palettes';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IOccurrence, TTask } from '@/lib/types/occurrences';
import { buildCirclePath } from '@/utils/dial/paths';
import { getPoint, type IPoint } from '@/utils/dial/polar';
import { isTask } from '@/utils/items/itemTimes';

const TRACK_OPACITY = 0.3;
const PREVIEW_OPACITY = 0.35;
const DIMMED_OPACITY = 0.5;

// A shorter arc is too small to see on a calendar cell's ring.
const MIN_ARC_DURATION_MIN = 20;

export interface IStroke {
  /** SVG path data that starts with an absolute move, so that strokes can be concatenated. */
  path: string;
  color: TColorToken;
  width: number;
  opacity?: number;
  lineCap?: 'round';
}

interface IMiniatureRing {
  occurrences: IOccurrence[];
  center: IPoint;
  radius: number;
  width: number;
  isDimmed?: boolean;
}

function buildTaskPath({ startMin, endMin }: TTask, { center, radius }: IMiniatureRing): string {
  const durationMin = Math.max(endMin - startMin, MIN_ARC_DURATION_MIN);
  if (durationMin === MINUTES_PER_DAY) return buildCirclePath(center, radius);

  const [start, end] = [startMin, startMin + durationMin].map((minuteOfDay) => {
    const { x, y } = getPoint(minuteOfDay, radius);
    return `${(center.x + x).toFixed(2)} ${(center.y + y).toFixed(2)}`;
  });
  const largeArcFlag = Number(durationMin > MINUTES_PER_DAY / 2);
  return `M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}

/** Builds a dial in miniature: the track, and an arc for each task. */
export function buildRingStrokes(ring: IMiniatureRing): IStroke[] {
  const { occurrences, center, radius, width, isDimmed } = ring;
  const arcOpacity = isDimmed ? DIMMED_OPACITY : 1;
  return [
    { path: buildCirclePath(center, radius), color: 'separator', width, opacity: TRACK_OPACITY },
    ...occurrences.filter(isTask).map((task) => ({
      path: buildTaskPath(task, ring),
      color: task.color,
      width,
      opacity: task.isPreview ? PREVIEW_OPACITY : arcOpacity
    }))
  ];
}
