import type { TPalette } from '@/lib/constants/palettes';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import { WIDGET_DIAL } from '@/lib/constants/widgets';
import type { IItemTimes } from '@/lib/types/Item';
import { getItemState } from '@/utils/items/itemTimes';
import type { IWidgetFrame } from '@/utils/widgets/frames';

const { size, ringRadii, ringWidths, markMin, gapMin, opacities } = WIDGET_DIAL;
const VIEW_SIZE = size * 1.14;
const VIEW_BOX = [-VIEW_SIZE / 2, -VIEW_SIZE / 2, VIEW_SIZE, VIEW_SIZE].map(Math.round).join(' ');

// An arc is a circle with one dash, as on iOS.
function buildStroke(
  { startMin, endMin }: IItemTimes,
  ringIndex: number,
  color: string,
  opacity: number
): string {
  const circumference = 2 * Math.PI * ringRadii[ringIndex];
  const fromMin = endMin === null ? startMin - markMin / 2 : startMin;
  const dash = (circumference * (endMin === null ? markMin : endMin - startMin)) / MINUTES_PER_DAY;
  const angle = (360 * fromMin) / MINUTES_PER_DAY - 90;
  return [
    `<circle r="${ringRadii[ringIndex]}" fill="none" transform="rotate(${angle})"`,
    `stroke="${color}" stroke-opacity="${opacity}" stroke-width="${ringWidths[ringIndex]}"`,
    `stroke-dasharray="${dash.toFixed(2)} ${circumference.toFixed(2)}"/>`
  ].join(' ');
}

function listDayStrokes({ arcs, handMin }: IWidgetFrame, palette: TPalette): string[] {
  if (handMin === null) return [];
  const arcStrokes = arcs.map((arc) => {
    const state = getItemState(arc, { todayKey: arc.dayKey, minuteOfDay: handMin });
    const endMin =
      arc.endMin === null ? null : Math.max(arc.endMin - gapMin, arc.startMin + gapMin);
    return buildStroke(
      { startMin: arc.startMin, endMin },
      arc.ringIndex,
      palette[arc.color],
      opacities[state]
    );
  });
  return [...arcStrokes, buildStroke({ startMin: handMin, endMin: null }, 0, palette.text, 1)];
}

/** Draws the ring. The markup holds no user text, so a title cannot break it. */
export function buildDialSvg(frame: IWidgetFrame, palette: TPalette): string {
  const track = buildStroke(
    { startMin: 0, endMin: MINUTES_PER_DAY },
    0,
    palette.text,
    opacities.track
  );
  const strokes = [track, ...listDayStrokes(frame, palette)].join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${VIEW_BOX}">${strokes}</svg>`;
}
