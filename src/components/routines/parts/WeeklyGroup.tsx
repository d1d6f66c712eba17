import type { ReactElement } from 'react';

import { RowGroup } from '@/components/rows/RowGroup';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MAX_WEEK_INTERVAL } from '@/lib/constants/limits';
import type { IWeeklyRepeat } from '@/lib/types/repeats';
import { toggleValue } from '@/utils/collections';

import type { IPatternProps } from './IPatternProps';
import { NumberRow } from './NumberRow';
import { WeekdayCircles } from './WeekdayCircles';

export function WeeklyGroup({
  repeat,
  color,
  onChange
}: IPatternProps<IWeeklyRepeat>): ReactElement {
  const { getText } = useLocalizer();
  return (
    <RowGroup>
      <WeekdayCircles
        role="checkbox"
        selectedValues={repeat.weekdays}
        color={color}
        onPress={(weekday) =>
          onChange({ ...repeat, weekdays: toggleValue(repeat.weekdays, weekday) })
        }
      />
      <NumberRow
        label={getText('repeat.interval')}
        hint={getText('repeat.weekIntervalHint')}
        value={repeat.interval}
        max={MAX_WEEK_INTERVAL}
        columnCount={MAX_WEEK_INTERVAL / 2}
        formatValue={(count) => getText('repeat.weekInterval', { count })}
        onChange={(interval) => onChange({ ...repeat, interval })}
      />
    </RowGroup>
  );
}
