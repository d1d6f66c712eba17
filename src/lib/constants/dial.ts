// Lengths are in dial units. The dial is a square of DIAL_SIZE units with its origin at the center.

export interface IRing {
  /** The radius of the ring's center line. */
  radius: number;
  width: number;
}

export const DIAL_SIZE = 390;
export const DIAL_VIEW_BOX = `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`;

export const TRACK: IRing = { radius: 165, width: 16 };

/** Outermost first. Overlapping items take the inner rings. */
export const RINGS: readonly IRing[] = [
  TRACK,
  { radius: 147, width: 16 },
  { radius: 129, width: 16 }
];

export const DOT_RADIUS = 5;
export const HANDLE_RADIUS = 10;
export const CENTER_RADIUS = 70;
export const WEDGE_INNER_RADIUS = 72;
export const HOUR_LABEL_RADIUS = 185;
export const HAND = { innerRadius: 72, outerRadius: 176 };

export const TITLE_LINE_HEIGHT_EM = 1.15;

/** How long a touch rests on an item before it starts a drag. */
export const LONG_PRESS_MS = 300;
