import type { IRing } from '@/lib/constants/dial';
import {
  convertLengthToMinutes,
  convertMinutesToLength,
  getPoint,
  type IPoint
} from '@/utils/dial/polar';

const CORNER_RADIUS = 2.5;
const ARC_INSET = 1;
const MIN_ARC_LENGTH = 2.5;

function formatPoint(minuteOfDay: number, radius: number): string {
  'worklet';
  const { x, y } = getPoint(minuteOfDay, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

// Two half arcs, because a single SVG arc command cannot draw a full circle.
function buildArcCommands(fromMin: number, toMin: number, radius: number): string {
  'worklet';
  const command = `A${radius} ${radius} 0 0 ${toMin > fromMin ? 1 : 0}`;
  return `${command} ${formatPoint((fromMin + toMin) / 2, radius)}${command} ${formatPoint(toMin, radius)}`;
}

/** Builds an open arc. It runs counterclockwise when `toMin` is less than `fromMin`. */
export function buildArcPath(fromMin: number, toMin: number, radius: number): string {
  'worklet';
  return `M${formatPoint(fromMin, radius)}${buildArcCommands(fromMin, toMin, radius)}`;
}

export function buildRadialPath(minuteOfDay: number, fromRadius: number, toRadius: number): string {
  return `M${formatPoint(minuteOfDay, fromRadius)}L${formatPoint(minuteOfDay, toRadius)}`;
}

export function buildCirclePath({ x, y }: IPoint, radius: number): string {
  'worklet';
  const halfCircle = `a${radius} ${radius} 0 0 1`;
  return `M${(x - radius).toFixed(2)} ${y.toFixed(2)}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0Z`;
}

/** Builds a task's outline: a ring segment with rounded corners, inset from its neighbors. */
export function buildSegmentPath(startMin: number, endMin: number, ring: IRing): string {
  'worklet';
  const outer = ring.radius + ring.width / 2;
  const inner = ring.radius - ring.width / 2;
  const length = Math.max(
    convertMinutesToLength(endMin - startMin, ring.radius) - 2 * ARC_INSET,
    MIN_ARC_LENGTH
  );
  const halfSpanMin = convertLengthToMinutes(length / 2, ring.radius);
  const fromMin = (startMin + endMin) / 2 - halfSpanMin;
  const toMin = (startMin + endMin) / 2 + halfSpanMin;

  const corner = Math.min(CORNER_RADIUS, length * 0.4);
  const outerCornerMin = convertLengthToMinutes(corner, outer);
  const innerCornerMin = convertLengthToMinutes(corner, inner);

  return [
    buildArcPath(fromMin + outerCornerMin, toMin - outerCornerMin, outer),
    `Q${formatPoint(toMin, outer)} ${formatPoint(toMin, outer - corner)}`,
    `L${formatPoint(toMin, inner + corner)}`,
    `Q${formatPoint(toMin, inner)} ${formatPoint(toMin - innerCornerMin, inner)}`,
    buildArcCommands(toMin - innerCornerMin, fromMin + innerCornerMin, inner),
    `Q${formatPoint(fromMin, inner)} ${formatPoint(fromMin, inner + corner)}`,
    `L${formatPoint(fromMin, outer - corner)}`,
    `Q${formatPoint(fromMin, outer)} ${formatPoint(fromMin + outerCornerMin, outer)}Z`
  ].join('');
}

/** Builds the sector between a task's ring and the center. */
export function buildWedgePath(startMin: number, endMin: number, ring: IRing): string {
  'worklet';
  const insetMin = convertLengthToMinutes(ARC_INSET, ring.radius);
  return `${buildArcPath(startMin + insetMin, endMin - insetMin, ring.radius - ring.width / 2)}L0 0Z`;
}

export function buildTickPath({ x, y }: IPoint): string {
  return `M${(x - 3.2).toFixed(2)} ${y.toFixed(2)}l2.2 2.4l4.2 -4.8`;
}
