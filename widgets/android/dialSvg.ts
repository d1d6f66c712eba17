import type { TPalette } from '@/lib/constants/palettes';
import { WIDGET_DIAL } from '@/lib/constants/widgets';
import { buildRadialPath } from '@/utils/dial/paths';
import { buildShape } from '@/utils/dial/shapeStyles';
import { getItemState } from '@/utils/items/itemTimes';
import type { IWidgetFrame } from '@/utils/widgets/frames';

const RINGS = WIDGET_DIAL.ringRadii.map((radius, index) => ({
  radius,
  width: WIDGET_DIAL.ringWidths[index]
}));
const [TRACK] = RINGS;
const MARGIN = 22;
const VIEW_SIZE = WIDGET_DIAL.size + 2 * MARGIN;
const VIEW_BOX = [-VIEW_SIZE / 2, -VIEW_SIZE / 2, VIEW_SIZE, VIEW_SIZE].join(' ');

// The widget is less than half the size of the app's dial.
const STROKE_SCALE = 2;

function listDayPaths({ arcs, handMin }: IWidgetFrame, palette: TPalette): string[] {
  if (handMin === null) return [];
  const arcPaths = arcs.map((arc) => {
    const state = getItemState(arc, { todayKey: arc.dayKey, minuteOfDay: handMin });
    const { path, fillOpacity, strokeWidth } = buildShape(arc, arc.ringIndex, state, RINGS);
    const color = palette[arc.color];
    return `<path d="${path}" fill="${color}" fill-opacity="${fillOpacity}" stroke="${color}" stroke-width="${strokeWidth * STROKE_SCALE}"/>`;
  });
  const handPath = buildRadialPath(
    handMin,
    TRACK.radius - TRACK.width,
    (WIDGET_DIAL.size + MARGIN) / 2
  );
  return [
    ...arcPaths,
    `<path d="${handPath}" stroke="${palette.text}" stroke-width="6" stroke-linecap="round"/>`
  ];
}

/** Draws the ring. The markup holds no user text, so a title cannot break it. */
export function buildDialSvg(frame: IWidgetFrame, palette: TPalette): string {
  const track = `<circle r="${TRACK.radius}" fill="none" stroke="${palette.track}" stroke-width="${TRACK.width}"/>`;
  const elements = [track, ...listDayPaths(frame, palette)].join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${VIEW_BOX}">${elements}</svg>`;
}
