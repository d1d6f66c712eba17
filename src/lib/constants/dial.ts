// Lengths are in dial units. The dial is a square of DIAL_SIZE units with its origin at the center.

export interface IRing {
  /** The radius of the ring's center line. */
  radius: number;
  width: number;
}

export const DIAL_SIZE = 380;
export const DIAL_VIEW_BOX = `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`;

export const TRACK: IRing = { radius: 145, width: 34 };

/** Outermost first. Overlapping items take the inner rings. */
export const RINGS: readonly IRing[] = [
  { radius: 145, width: 29 },
  { radius: 117, width: 17 },
  { radius: 98, width: 14 }
];

export const DOT_RADIUS = 5;
export const CENTER_RADIUS = 86;
export const HOUR_LABEL_RADIUS = 177;
export const HAND = { innerRadius: 90, outerRadius: 164 };
