import type { ReactElement } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { DAYS_PER_WEEK } from '@/lib/constants/time';
import type { TWeekday } from '@/lib/types/calendar';
import { orderWeekdays } from '@/utils/dayKeys';

import { CircleGrid, type ICircleGridProps } from './CircleGrid';

const SHEET_PADDING = 16;

// A narrower window has no room for seven touch targets, so the week takes two rows.
const MIN_SINGLE_ROW_WIDTH = DAYS_PER_WEEK * TOUCH_TARGET_SIZE + 2 * SHEET_PADDING;
const TWO_ROW_COLUMN_COUNT = 4;

export function WeekdayCircles(
  gridProps: Pick<ICircleGridProps<TWeekday>, 'role' | 'selectedValues' | 'color' | 'onPress'>
): ReactElement {
  const { getText, firstWeekday, formatWeekday } = useLocalizer();
  const { width } = useWindowLayout();
  return (
    <CircleGrid
      label={getText('routines.weekdays')}
      values={orderWeekdays(firstWeekday)}
      columnCount={width < MIN_SINGLE_ROW_WIDTH ? TWO_ROW_COLUMN_COUNT : DAYS_PER_WEEK}
      formatText={(weekday) => formatWeekday(weekday, 'weekdayNarrow')}
      formatLabel={(weekday) => formatWeekday(weekday, 'weekday')}
      {...gridProps}
    />
  );
}
