import type { ReactElement } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { TWeekday } from '@/lib/types/calendar';
import { orderWeekdays } from '@/utils/dayKeys';

import { CircleGrid, type ICircleGridProps } from './CircleGrid';

export function WeekdayCircles(
  gridProps: Pick<ICircleGridProps<TWeekday>, 'role' | 'selectedValues' | 'color' | 'onPress'>
): ReactElement {
  const { getText, firstWeekday, formatWeekday } = useLocalizer();
  return (
    <CircleGrid
      label={getText('routines.weekdays')}
      values={orderWeekdays(firstWeekday)}
      formatText={(weekday) => formatWeekday(weekday, 'weekdayNarrow')}
      formatLabel={(weekday) => formatWeekday(weekday, 'weekday')}
      {...gridProps}
    />
  );
}
