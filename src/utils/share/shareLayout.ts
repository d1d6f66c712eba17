import { clampNumber } from '@/utils/numbers';

// All lengths are pixels of the finished image.

export const SHARE_IMAGE = {
  width: 1080,
  height: 1350,
  padding: 64,
  headerHeight: 150,
  columnGap: 44
};

const MIN_DIAL_SIZE = 480;
const MAX_DIAL_SIZE = 900;
const MAX_ROW_HEIGHT = 68;
const DIAL_GAP = 16;

export interface IShareLayout {
  dialSize: number;
  rowsPerColumn: number;
  columnWidth: number;
  rowHeight: number;
  fontSize: number;
}

function countColumns(itemCount: number): number {
  if (itemCount <= 6) return 1;
  return itemCount <= 36 ? 2 : Math.ceil(Math.sqrt(itemCount / 9));
}

/** Divides the image between the dial and a list that has room for every item. */
export function layOutShareImage(itemCount: number): IShareLayout {
  const { width, height, padding, headerHeight, columnGap } = SHARE_IMAGE;
  const bodyHeight = height - 2 * padding - headerHeight - DIAL_GAP;
  const columnCount = countColumns(itemCount);
  const rowsPerColumn = Math.max(1, Math.ceil(itemCount / columnCount));

  const dialSize = clampNumber(
    bodyHeight - rowsPerColumn * MAX_ROW_HEIGHT,
    MIN_DIAL_SIZE,
    MAX_DIAL_SIZE
  );
  const rowHeight = Math.min(MAX_ROW_HEIGHT, (bodyHeight - dialSize) / rowsPerColumn);
  const columnWidth = (width - 2 * padding - (columnCount - 1) * columnGap) / columnCount;
  return {
    dialSize,
    rowsPerColumn,
    columnWidth,
    rowHeight,
    fontSize: Math.min(rowHeight * 0.62, columnWidth / 16, 38)
  };
}
