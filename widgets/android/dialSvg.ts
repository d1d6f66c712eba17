import { DIAL_VIEW_BOX, HAND, TRACK } from '@/lib/constants/dial';
import type { TPalette } from '@/lib/constants/palettes';
import { buildRadialPath } from '@/utils/dial/paths';
import { buildShape } from '@/utils/dial/shapeStyles';
import type { IWidgetFrame } from '@/utils/widgets/frames';

// The widget is less than half the size of the app's dial.
const STROKE_SCALE = 2.4;

/** Draws the ring. The markup holds no user text, so a title cannot break it. */
export function buildDialSvg({ arcs, handMin }: IWidgetFrame, palette: TPalette): string {
  const elements = [
    `<circle r="${TRACK.radius}" fill="none" stroke="${palette.track}" stroke-width="${TRACK.width}"/>`
  ];

  for (const arc of arcs) {
    const { path, fillOpacity, strokeWidth } = buildShape(arc, arc.ringIndex, arc.state);
    const color = palette[arc.color];
    elements.push(
      `<path d="${path}" fill="${color}" fill-opacity="${fillOpacity}" stroke="${color}" stroke-width="${strokeWidth * STROKE_SCALE}"/>`
    );
  }
  if (handMin !== null) {
    const path = buildRadialPath(handMin, TRACK.radius - TRACK.width, HAND.outerRadius);
    elements.push(
      `<path d="${path}" stroke="${palette.text}" stroke-width="6" stroke-linecap="round"/>`
    );
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${DIAL_VIEW_BOX}">${elements.join('')}</svg>`;
}
