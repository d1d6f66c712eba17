import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { clampNumber } from '@/utils/numbers';

export const WEEK_STRIP_HEIGHT = 54;
export const FOOTER_HEIGHT = 64;

// The weekday, the date and the line of chips. The last two grow with the text.
const HEADER_HEIGHT = { fixed: 70, text: 28 };
const ROW_TEXT_HEIGHT = 24;
const CARD_HEIGHT = 60;
const MIN_DIAL_SIZE = 120;
const SIDE_PANEL_WIDTH = { fraction: 0.45, min: 320, max: 400 };
const DIAL_FRACTION_WITH_LIST = { stacked: 0.52, sideBySide: 0.42 };

// In order of preference. The first that leaves the dial `minDialSize` or the full width is used.
const PORTRAIT_VARIANTS = [
  { hasWeekStrip: true, rowCount: 2, extraHeight: TOUCH_TARGET_SIZE, minDialSize: 340 },
  { hasWeekStrip: true, rowCount: 1, extraHeight: CARD_HEIGHT, minDialSize: 310 }
];
const COMPACT_VARIANT = { hasWeekStrip: false, rowCount: 1, extraHeight: CARD_HEIGHT };
const SHORT_VARIANT = { ...COMPACT_VARIANT, extraHeight: CARD_HEIGHT - TOUCH_TARGET_SIZE };

/** `width` and `height` are those of the safe area. */
interface IHomeWindow {
  width: number;
  height: number;
  fontScale: number;
  isLandscape: boolean;
  isShort: boolean;
  isListOpen: boolean;
}

export interface IHomeLayout {
  dialSize: number;
  /** The width of the column that the dial is centered in. */
  dialColumnWidth: number;
  /** The width of the header, the week strip and the footer. */
  panelWidth: number;
  hasWeekStrip: boolean;
  /** The most rows below the dial. It is 0 while the list shows. */
  rowCount: number;
}

function computeLandscapeLayout({ width, height, isShort }: IHomeWindow): IHomeLayout {
  const { fraction, min, max } = SIDE_PANEL_WIDTH;
  const panelWidth = Math.round(clampNumber(width * fraction, min, max));
  const dialColumnWidth = width - panelWidth;
  const dialSize = Math.min(dialColumnWidth, height);
  return { dialSize, dialColumnWidth, panelWidth, hasWeekStrip: !isShort, rowCount: 0 };
}

function computePortraitLayout(homeWindow: IHomeWindow): IHomeLayout {
  const { width, height, fontScale, isShort, isListOpen } = homeWindow;
  const rowHeight = Math.max(TOUCH_TARGET_SIZE, ROW_TEXT_HEIGHT * fontScale);
  const headerHeight = HEADER_HEIGHT.fixed + HEADER_HEIGHT.text * fontScale;

  function getBodyHeight({ hasWeekStrip }: typeof COMPACT_VARIANT): number {
    return height - headerHeight - FOOTER_HEIGHT - (hasWeekStrip ? WEEK_STRIP_HEIGHT : 0);
  }

  function getDialHeight(variant: typeof COMPACT_VARIANT): number {
    return getBodyHeight(variant) - variant.rowCount * rowHeight - variant.extraHeight;
  }

  const variant = isShort
    ? SHORT_VARIANT
    : (PORTRAIT_VARIANTS.find(
        (candidate) => getDialHeight(candidate) >= Math.min(width, candidate.minDialSize)
      ) ?? COMPACT_VARIANT);
  const { stacked, sideBySide } = DIAL_FRACTION_WITH_LIST;
  const dialColumnWidth = isListOpen && isShort ? Math.round(width * sideBySide) : width;
  const dialHeight = isListOpen
    ? getBodyHeight(variant) * (isShort ? 1 : stacked)
    : getDialHeight(variant);

  return {
    dialSize: Math.floor(clampNumber(dialHeight, MIN_DIAL_SIZE, dialColumnWidth)),
    dialColumnWidth,
    panelWidth: width,
    hasWeekStrip: variant.hasWeekStrip,
    rowCount: isListOpen ? 0 : variant.rowCount
  };
}

/** Depends on the window and never on a day's content, so the dial keeps its size and position. */
export function computeHomeLayout(homeWindow: IHomeWindow): IHomeLayout {
  return homeWindow.isLandscape
    ? computeLandscapeLayout(homeWindow)
    : computePortraitLayout(homeWindow);
}
