import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { clampNumber } from '@/utils/numbers';

export const WEEK_STRIP_HEIGHT = 54;
export const FOOTER_HEIGHT = 64;

// The weekday, the date and the line of chips. The last two grow with the text.
const HEADER_HEIGHT = { fixed: 70, text: 28 };
const ROW_TEXT_HEIGHT = 24;
const CARD_HEIGHT = 60;
const MAX_HEADER_MARGIN = 12;
const MIN_DIAL_SIZE = 120;
const READABLE_DIAL_SIZE = 320;
const SIDE_PANEL_WIDTH = { fraction: 0.45, min: 320, max: 400 };
const DIAL_FRACTION_WITH_LIST = { stacked: 0.52, sideBySide: 0.42 };

// `extraHeight` is the room for Anytime or a card, beyond that of the rows.
const VARIANTS = {
  tablet: { hasWeekStrip: true, rowCount: 2, extraHeight: CARD_HEIGHT },
  tall: { hasWeekStrip: true, rowCount: 2, extraHeight: TOUCH_TARGET_SIZE },
  medium: { hasWeekStrip: true, rowCount: 1, extraHeight: CARD_HEIGHT },
  compact: { hasWeekStrip: false, rowCount: 1, extraHeight: CARD_HEIGHT },
  short: { hasWeekStrip: false, rowCount: 1, extraHeight: CARD_HEIGHT - TOUCH_TARGET_SIZE }
};

type TVariant = typeof VARIANTS.tall;

/** `width` and `height` are those of the safe area. */
interface IHomeWindow {
  width: number;
  height: number;
  fontScale: number;
  isLandscape: boolean;
  isShort: boolean;
  isTablet: boolean;
  isListOpen: boolean;
}

export interface IHomeLayout {
  dialSize: number;
  /** The width of the column that the dial is centered in. */
  dialColumnWidth: number;
  /** The width of the header, the week strip and the footer. */
  panelWidth: number;
  /** The gap below the header, where the window has height to spare. */
  headerMargin: number;
  hasWeekStrip: boolean;
  /** The most rows below the dial. It is 0 while the list shows. */
  rowCount: number;
  /** The rows, the Anytime chips and a first-launch card all fit below the dial. */
  hasRoomForAll: boolean;
}

function computeLandscapeLayout({ width, height, isShort }: IHomeWindow): IHomeLayout {
  const { fraction, min, max } = SIDE_PANEL_WIDTH;
  const panelWidth = Math.round(clampNumber(width * fraction, min, max));
  const dialColumnWidth = width - panelWidth;
  const dialSize = Math.min(dialColumnWidth, height);
  return {
    dialSize,
    dialColumnWidth,
    panelWidth,
    headerMargin: 0,
    hasWeekStrip: !isShort,
    rowCount: 0,
    hasRoomForAll: false
  };
}

function getBodyHeight({ height, fontScale }: IHomeWindow, { hasWeekStrip }: TVariant): number {
  const headerHeight = HEADER_HEIGHT.fixed + HEADER_HEIGHT.text * fontScale;
  return height - headerHeight - FOOTER_HEIGHT - (hasWeekStrip ? WEEK_STRIP_HEIGHT : 0);
}

function getDialHeight(homeWindow: IHomeWindow, variant: TVariant): number {
  const rowHeight = Math.max(TOUCH_TARGET_SIZE, ROW_TEXT_HEIGHT * homeWindow.fontScale);
  return getBodyHeight(homeWindow, variant) - variant.rowCount * rowHeight - variant.extraHeight;
}

function selectVariant(homeWindow: IHomeWindow): TVariant {
  if (homeWindow.isShort) return VARIANTS.short;
  const minDialSize = Math.min(homeWindow.width, READABLE_DIAL_SIZE);
  return (
    [homeWindow.isTablet ? VARIANTS.tablet : VARIANTS.tall, VARIANTS.medium].find(
      (variant) => getDialHeight(homeWindow, variant) >= minDialSize
    ) ?? VARIANTS.compact
  );
}

function computePortraitLayout(homeWindow: IHomeWindow): IHomeLayout {
  const { width, isShort, isListOpen } = homeWindow;
  const variant = selectVariant(homeWindow);
  const { stacked, sideBySide } = DIAL_FRACTION_WITH_LIST;
  const dialColumnWidth = isListOpen && isShort ? Math.round(width * sideBySide) : width;
  const dialHeight = isListOpen
    ? getBodyHeight(homeWindow, variant) * (isShort ? 1 : stacked)
    : getDialHeight(homeWindow, variant);
  const dialSize = Math.floor(clampNumber(dialHeight, MIN_DIAL_SIZE, dialColumnWidth));
  const headerMargin = clampNumber(Math.floor((dialHeight - width) / 3), 0, MAX_HEADER_MARGIN);
  const extraHeight = variant.extraHeight + dialHeight - dialSize - headerMargin;

  return {
    dialSize,
    dialColumnWidth,
    panelWidth: width,
    headerMargin,
    hasWeekStrip: variant.hasWeekStrip,
    rowCount: isListOpen ? 0 : variant.rowCount,
    // A tablet's two rows lie side by side.
    hasRoomForAll: variant === VARIANTS.tablet || extraHeight >= TOUCH_TARGET_SIZE + CARD_HEIGHT
  };
}

/** Depends on the window and never on a day's content, so the dial keeps its size and position. */
export function computeHomeLayout(homeWindow: IHomeWindow): IHomeLayout {
  return homeWindow.isLandscape
    ? computeLandscapeLayout(homeWindow)
    : computePortraitLayout(homeWindow);
}
