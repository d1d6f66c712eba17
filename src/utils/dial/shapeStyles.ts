import { DOT_RADIUS, RINGS } from '@/lib/constants/dial';
import type { TColorToken, TItemColor } from '@/lib/constants/palettes';
import type { IItemTimes, TItemState } from '@/lib/types/Item';
import { buildCirclePath, buildSegmentPath } from '@/utils/dial/paths';
import { getPoint } from '@/utils/dial/polar';

export interface IShape {
  path: string;
  fillOpacity: number;
  strokeWidth: number;
}

// State is shown by fill, never by hue alone: past is dimmed, current is solid, upcoming is outlined.
const TASK_STYLES: Record<TItemState, Omit<IShape, 'path'>> = {
  past: { fillOpacity: 0.26, strokeWidth: 0 },
  current: { fillOpacity: 1, strokeWidth: 0 },
  upcoming: { fillOpacity: 0.08, strokeWidth: 1.4 }
};

export function getLabelColor(color: TItemColor, state: TItemState): TColorToken {
  return ({ past: 'pastLabel', current: 'onFill', upcoming: color } as const)[state];
}

/** Returns an item's arc or dot, as the app, the share image and the Android widget draw it. */
export function buildShape(
  { startMin, endMin }: IItemTimes,
  ringIndex: number,
  state: TItemState
): IShape {
  const ring = RINGS[ringIndex];
  if (endMin !== null)
    return { path: buildSegmentPath(startMin, endMin, ring), ...TASK_STYLES[state] };
  return {
    path: buildCirclePath(getPoint(startMin, ring.radius), DOT_RADIUS),
    fillOpacity: state === 'past' ? 0.36 : 1,
    strokeWidth: 0
  };
}
