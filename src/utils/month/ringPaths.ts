import type { TItemColor } from '@/lib/constants/palettes';
import type { IOccurrence } from '@/lib/types/occurrences';
import { groupValues } from '@/utils/collections';
import { buildArcPath } from '@/utils/dial/paths';
import { isTask } from '@/utils/items/itemTimes';

// A shorter arc is under one point long on a calendar cell's ring.
const MIN_ARC_DURATION_MIN = 20;

interface IRingPath {
  key: string;
  color: TItemColor;
  isPreview: boolean;
  path: string;
}

/** Joins a day's arcs into one SVG path for each color, with previews in paths of their own. */
export function buildRingPaths(occurrences: IOccurrence[], radius: number): IRingPath[] {
  const groups = groupValues(occurrences.filter(isTask), (task) => task.color + task.isPreview);
  return [...groups].map(([key, tasks]) => ({
    key,
    color: tasks[0].color,
    isPreview: tasks[0].isPreview,
    path: tasks
      .map(({ startMin, endMin }) =>
        buildArcPath(startMin, Math.max(endMin, startMin + MIN_ARC_DURATION_MIN), radius)
      )
      .join('')
  }));
}
