import type { ReactElement } from 'react';

import { RowGroup } from '@/components/rows/RowGroup';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MAX_CYCLE_DAYS, MIN_CYCLE_DAYS } from '@/lib/constants/limits';
import type { ICycleRepeat } from '@/lib/types/repeats';
import { toggleValue } from '@/utils/collections';
import { describeRepeat } from '@/utils/routines/describeRepeat';
import { COMMON_CYCLES, resizeCycle } from '@/utils/routines/repeatPresets';

import { CircleGrid } from './CircleGrid';
import type { IPatternProps } from './IPatternProps';
import { NumberRow } from './NumberRow';

export function CycleGroup({ repeat, color, onChange }: IPatternProps<ICycleRepeat>): ReactElement {
  const localizer = useLocalizer();
  const { getText } = localizer;
  const { dayCount, activeDayIndexes } = repeat;

  return (
    <RowGroup>
      <NumberRow
        label={getText('repeat.cycleLength')}
        hint={getText('repeat.cycleHint')}
        value={dayCount}
        min={MIN_CYCLE_DAYS}
        max={MAX_CYCLE_DAYS}
        shortcuts={COMMON_CYCLES.map((cycle) => ({
          label: describeRepeat({ ...repeat, ...cycle }, localizer),
          onPress: () => onChange({ ...repeat, ...cycle })
        }))}
        formatValue={(count) => getText('repeat.dayCount', { count })}
        onChange={(count) => onChange(resizeCycle(repeat, count))}
      />
      <CircleGrid
        label={getText('routines.weekdays')}
        role="checkbox"
        values={Array.from({ length: dayCount }, (_, dayIndex) => dayIndex)}
        selectedValues={activeDayIndexes}
        color={color}
        formatText={(dayIndex) => String(dayIndex + 1)}
        formatLabel={(dayIndex) => getText('repeat.cycleDay', { day: dayIndex + 1 })}
        onPress={(dayIndex) =>
          onChange({ ...repeat, activeDayIndexes: toggleValue(activeDayIndexes, dayIndex) })
        }
      />
    </RowGroup>
  );
}
