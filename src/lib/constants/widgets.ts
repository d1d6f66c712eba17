/** A widget's dial, `size` units across. It is drawn at a third of the app's, so its rings are thicker. */
export const WIDGET_DIAL = {
  size: 300,
  /** Outermost first. The track and the hand lie on the first. */
  ringRadii: [135, 108, 90],
  ringWidths: [30, 18, 12]
};
