import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { DAYS_PER_WEEK } from '@/lib/constants/time';
import { clampNumber } from '@/utils/numbers';

const MAX_COLUMN_COUNT = 8;

/**
 * Returns the columns for `dayCount` touch targets in `width` points. Whole weeks take a row each
 * where that fits. Days that need several rows are spread evenly over them.
 */
export function countCircleColumns(dayCount: number, width: number): number {
  const preferredCount = dayCount % DAYS_PER_WEEK === 0 ? DAYS_PER_WEEK : MAX_COLUMN_COUNT;
  const maxCount = clampNumber(Math.floor(width / TOUCH_TARGET_SIZE), 1, preferredCount);
  const rowCount = Math.ceil(dayCount / maxCount);
  return rowCount === 1 ? maxCount : Math.ceil(dayCount / rowCount);
}
