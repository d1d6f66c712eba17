import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { sumNumbers } from '@/utils/numbers';
import { estimateTextWidthEm } from '@/utils/textWidth';

// A chip's padding and border, and the gap before it.
const CHIP_PADDING = 22;
const CHIP_GAP = 6;

// A longer title is shortened as far as this, so that it does not hide the items after it.
const MIN_TRUNCATED_TITLE_EM = 7;

interface IChipLine {
  heading: string;
  /** The first titles, in order. */
  titles: string[];
  totalCount: number;
  width: number;
  fontSize: number;
}

interface IChipLayout {
  visibleCount: number;
  /** Undefined when no limit is needed. */
  maxChipWidth?: number;
}

/** Fits titles between the heading and the "+N" chip. The first one is always shown. */
export function layOutChips(line: IChipLine): IChipLayout {
  const { heading, titles, totalCount, width, fontSize } = line;
  const getChipWidth = (label: string): number =>
    Math.max(TOUCH_TARGET_SIZE, estimateTextWidthEm(label) * fontSize + CHIP_PADDING);
  const truncatedWidth = MIN_TRUNCATED_TITLE_EM * fontSize + CHIP_PADDING;
  const availableWidth = width - estimateTextWidthEm(heading) * fontSize;

  for (let visibleCount = titles.length; visibleCount > 1; visibleCount -= 1) {
    const labels = titles.slice(0, visibleCount);
    if (visibleCount < totalCount) labels.push(`+${totalCount - visibleCount}`);
    const widths = labels.map((label) => Math.min(getChipWidth(label), truncatedWidth));
    const spareWidth = availableWidth - sumNumbers(widths) - widths.length * CHIP_GAP;
    if (spareWidth < 0) continue;

    const longCount = widths.filter((chipWidth) => chipWidth === truncatedWidth).length;
    if (longCount === 0) return { visibleCount };
    return { visibleCount, maxChipWidth: truncatedWidth + spareWidth / longCount };
  }
  return { visibleCount: 1 };
}
