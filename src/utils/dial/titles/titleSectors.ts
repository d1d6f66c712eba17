import { CENTER_RADIUS } from '@/lib/constants/dial';
import type { IFontSizeRange } from '@/utils/dial/fontSizes';
import {
  getMinuteAt,
  getPoint,
  getSignedDistanceMin,
  RADIANS_PER_MINUTE
} from '@/utils/dial/polar';
import type { ISector } from '@/utils/dial/titles/spreading';
import { fitText, type IFittedText } from '@/utils/dial/titles/textFitting';

const INNER_RADIUS = CENTER_RADIUS + 1;
const RING_GAP = { preferred: 5, min: 2.5 };
const LEVEL_FONT_RATIO = 1.1;
const MIN_LEVEL_SPAN_MIN = 120;

// A wedge at the top or bottom of the dial holds a longer level line than one at the side.
const LEVEL_WIDTHS = [140, 104, 78, 60];

/** From the most space to the least. `small` has the minimum font size. */
export type TTitleFormat = 'level' | 'radial' | 'small' | 'singleLine';

export interface ITitleConstraints {
  /** The index of the title's item. */
  index: number;
  title: string;
  fontSizes: IFontSizeRange;
  /** The middle and the length of the part of the item that the title should lie in. */
  anchorMin: number;
  spanMin: number;
  /** The title stays inside this radius. */
  freeRadius: number;
  format: TTitleFormat;
}

/** A fitted title and the sector that contains it. Titles in disjoint sectors cannot touch. */
export interface ITitleSector extends ITitleConstraints, ISector {
  fittedText: IFittedText;
  /** The distance from the dial's center to the title's. */
  radius: number;
}

function buildRadialSector(constraints: ITitleConstraints): ITitleSector {
  const { title, fontSizes, freeRadius, format } = constraints;
  const fittedText = fitText(
    title,
    freeRadius - RING_GAP.min - INNER_RADIUS,
    format === 'radial' ? fontSizes : { ...fontSizes, max: fontSizes.min },
    format !== 'singleLine'
  );
  const innerRadius = Math.max(freeRadius - RING_GAP.preferred - fittedText.width, INNER_RADIUS);
  return {
    ...constraints,
    fittedText,
    radius: innerRadius + fittedText.width / 2,

    // The margin of one unit absorbs a small error in the estimated width.
    widthMin: (2 * Math.atan2(fittedText.height / 2, innerRadius - 1)) / RADIANS_PER_MINUTE
  };
}

function buildLevelSector(constraints: ITitleConstraints, maxWidth: number): ITitleSector | null {
  const { title, fontSizes, anchorMin, spanMin, freeRadius } = constraints;
  const levelFontSizes = { ...fontSizes, max: fontSizes.max * LEVEL_FONT_RATIO };
  const fittedText = fitText(title, maxWidth, levelFontSizes, true);
  const radius = (INNER_RADIUS + freeRadius) / 2;
  const { x, y } = getPoint(anchorMin, radius);
  const [halfWidth, halfHeight] = [fittedText.width / 2 + 1, fittedText.height / 2];

  const corners = [-halfWidth, halfWidth].flatMap((offsetX) =>
    [-halfHeight, halfHeight].map((offsetY) => ({ x: x + offsetX, y: y + offsetY }))
  );
  const cornerOffsets = corners.map((corner) =>
    getSignedDistanceMin(anchorMin, getMinuteAt(corner))
  );
  const widthMin = 2 * Math.max(...cornerOffsets.map(Math.abs));
  const outerRadius = Math.hypot(Math.abs(x) + halfWidth, Math.abs(y) + halfHeight);
  const innerRadius = Math.hypot(
    Math.max(Math.abs(x) - halfWidth, 0),
    Math.max(Math.abs(y) - halfHeight, 0)
  );

  const isInWedge = widthMin <= spanMin && innerRadius >= INNER_RADIUS && outerRadius < freeRadius;
  const isIntact = fittedText.text === title && fittedText.letterSpacing === 0;
  return isInWedge && isIntact ? { ...constraints, fittedText, radius, widthMin } : null;
}

/** A title that cannot lie level inside its wedge becomes radial. */
export function buildTitleSector(constraints: ITitleConstraints): ITitleSector {
  if (constraints.format !== 'level') return buildRadialSector(constraints);
  for (const maxWidth of constraints.spanMin >= MIN_LEVEL_SPAN_MIN ? LEVEL_WIDTHS : []) {
    const sector = buildLevelSector(constraints, maxWidth);
    if (sector) return sector;
  }
  return buildRadialSector({ ...constraints, format: 'radial' });
}
