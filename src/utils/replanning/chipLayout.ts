import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { sumNumbers } from '@/utils/numbers';
import { estimateTextWidthEm } from '@/utils/textWidth';

// A chip's padding and border, and the gap before it.
const CHIP_PADDING = 24;
const CHIP_GAP = 6;

interface IChipLine {
  heading: string;
  /** The first titles, in order. */
  titles: string[];
  totalCount: number;
  width: number;
  fontSize: number;
}

/** Counts the titles that fit between the heading and the "+N" chip. The first is always shown. */
export function countVisibleChips({
  heading,
  titles,
  totalCount,
  width,
  fontSize
}: IChipLine): number {
  const getChipWidth = (label: string): number =>
    Math.max(TOUCH_TARGET_SIZE, estimateTextWidthEm(label) * fontSize + CHIP_PADDING) + CHIP_GAP;
  const availableWidth = width - estimateTextWidthEm(heading) * fontSize;
  const chipWidths = titles.map(getChipWidth);

  for (let count = titles.length; count > 1; count -= 1) {
    const overflowWidth = count < totalCount ? getChipWidth(`+${totalCount - count}`) : 0;
    if (sumNumbers(chipWidths.slice(0, count)) + overflowWidth <= availableWidth) return count;
  }
  return 1;
}
