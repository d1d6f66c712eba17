import type { ILocalizer } from '@/i18n/localizer';
import type { IOccurrence } from '@/lib/types/occurrences';
import { splitIntoChunks } from '@/utils/collections';
import { sumNumbers } from '@/utils/numbers';
import { estimateTextWidthEm, wrapText } from '@/utils/textWidth';

// Lengths are pixels of the finished image, unless their name says em.

export const SHARE_IMAGE = { width: 1080, height: 1350, padding: 48, footerHeight: 56 };
export const SHARE_ROW_EM = { lineHeight: 1.25, padding: 0.16, gap: 0.45, timeFontSize: 0.86 };

const MAX_DIAL_SIZE = 984;
const DIAL_GAP = 24;
const COLUMN_GAP = 44;
const BODY_WIDTH = SHARE_IMAGE.width - 2 * SHARE_IMAGE.padding;
const BODY_HEIGHT = SHARE_IMAGE.height - 2 * SHARE_IMAGE.padding - SHARE_IMAGE.footerHeight;

// More rows than this fit in no format.
const MAX_ROW_COUNT = 32;

// The first format that leaves the dial its `minDialSize` applies.
const LIST_FORMATS = [
  { columnCount: 1, fontSize: 34, minDialSize: 860 },
  { columnCount: 1, fontSize: 28, minDialSize: 840 },
  { columnCount: 2, fontSize: 28, minDialSize: 820 },
  { columnCount: 2, fontSize: 24, minDialSize: 760 },
  { columnCount: 2, fontSize: 21, minDialSize: 640 }
];

export interface IShareLayout {
  dialSize: number;
  columns: IOccurrence[][];
  columnWidth: number;
  fontSize: number;
  /** The number of items at the end of the day that the list has no room for. */
  omittedCount: number;
}

/** Returns a day as others can see it: calendar events lose their titles. */
export function maskEvents(items: IOccurrence[], { getText }: ILocalizer): IOccurrence[] {
  return items.map((item) =>
    item.source === 'calendar' ? { ...item, title: getText('share.busy') } : item
  );
}

// A row is a dot as wide as a gap, the title and the times, with a gap between each.
function measureRowHeightEm(title: string, times: string, widthEm: number): number {
  const { lineHeight, padding, gap, timeFontSize } = SHARE_ROW_EM;
  const titleWidthEm = widthEm - 3 * gap - estimateTextWidthEm(times) * timeFontSize;
  return wrapText(title, titleWidthEm).length * lineHeight + 2 * padding;
}

function fitList(
  items: IOccurrence[],
  { formatTimes }: ILocalizer
): Omit<IShareLayout, 'omittedCount'> | null {
  for (const { columnCount, fontSize, minDialSize } of LIST_FORMATS) {
    const columnWidth = (BODY_WIDTH - (columnCount - 1) * COLUMN_GAP) / columnCount;
    const columns = splitIntoChunks(items, Math.max(Math.ceil(items.length / columnCount), 1));
    const measureRowHeight = ({ title, when }: IOccurrence): number =>
      measureRowHeightEm(title, formatTimes(when), columnWidth / fontSize) * fontSize;

    const columnHeights = columns.map((column) => sumNumbers(column.map(measureRowHeight)));
    const freeHeight = BODY_HEIGHT - DIAL_GAP - Math.max(0, ...columnHeights);
    const dialSize = Math.min(freeHeight, MAX_DIAL_SIZE);
    if (dialSize >= minDialSize) return { dialSize, columns, columnWidth, fontSize };
  }
  return null;
}

/** Divides the image between the dial and the list. A long title wraps, and never shrinks alone. */
export function layOutShareImage(items: IOccurrence[], localizer: ILocalizer): IShareLayout {
  for (let rowCount = Math.min(items.length, MAX_ROW_COUNT); ; rowCount--) {
    const layout = fitList(items.slice(0, rowCount), localizer);
    if (layout) return { ...layout, omittedCount: items.length - rowCount };
  }
}
