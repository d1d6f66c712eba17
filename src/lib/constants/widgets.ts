/** A widget's dial, in a square of `size` units. It is a third of the app's, so its rings are thicker. */
export const WIDGET_DIAL = {
  size: 100,
  /** Outermost first. The track and the hand lie on the first. */
  ringRadii: [45, 36, 30],
  ringWidths: [10, 6, 4],
  /** The length of a reminder and of the hand. */
  markMin: 14,
  /** What an arc leaves free before the next one. */
  gapMin: 4,
  /** An arc is one stroke, so opacity alone shows its state. */
  opacities: { track: 0.1, past: 0.25, current: 1, upcoming: 0.6 }
};
