/** The minimum size of anything that can be tapped, in points. */
export const TOUCH_TARGET_SIZE = 44;

/** The height of the row below the dial that holds the Add button. */
export const FOOTER_HEIGHT = 56;

/** Rounds a view's shorter sides completely. */
export const FULL_RADIUS = 9999;

export const FADE_DURATION_MS = 160;
export const SETTLE_DURATION_MS = 200;

export const MAX_FONT_SCALE = 2;

/** The space between a sheet's edge and its content, in points. */
export const SHEET_PADDING = 16;
