import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MAX_MONTH_INTERVAL } from '@/lib/constants/limits';
import { MAX_DAY_OF_MONTH } from '@/utils/month/months';
import { ORDINAL_NAMES } from '@/utils/routines/describeRepeat';
import {
  buildMonthlyRepeat,
  type TMonthlyRepeat,
  WEEK_ORDINALS
} from '@/utils/routines/repeatPresets';

import type { IPatternProps } from './IPatternProps';
import { NumberRow } from './NumberRow';
import { WeekdayCircles } from './WeekdayCircles';

const MONTHLY_TYPES = ['monthlyDate', 'monthlyWeekday'] as const;

export function MonthlyGroup({
  repeat,
  color,
  onChange
}: IPatternProps<TMonthlyRepeat>): ReactElement {
  const { getText } = useLocalizer();

  function handleChangeType(type: TMonthlyRepeat['type']): void {
    if (type !== repeat.type)
      onChange(buildMonthlyRepeat(type, repeat.anchorDayKey, repeat.interval));
  }

  return (
    <RowGroup>
      <ChoiceRow
        label={getText('repeat.monthlyType')}
        options={MONTHLY_TYPES.map((type) => ({ value: type, label: getText(`repeat.${type}`) }))}
        value={repeat.type}
        onChange={handleChangeType}
      />
      {repeat.type === 'monthlyDate' ? (
        <NumberRow
          label={getText('repeat.dayOfMonth')}
          hint={getText('repeat.dayOfMonthHint')}
          value={repeat.dayOfMonth}
          max={MAX_DAY_OF_MONTH}
          formatValue={String}
          onChange={(dayOfMonth) => onChange({ ...repeat, dayOfMonth })}
        />
      ) : (
        <ChoiceRow
          label={getText('repeat.ordinal')}
          options={WEEK_ORDINALS.map((ordinal) => ({
            value: ordinal,
            label: getText(`repeat.ordinals.${ORDINAL_NAMES[ordinal]}`)
          }))}
          value={repeat.ordinal}
          onChange={(ordinal) => onChange({ ...repeat, ordinal })}
        />
      )}
      {repeat.type === 'monthlyWeekday' && (
        <WeekdayCircles
          role="radio"
          selectedValues={[repeat.weekday]}
          color={color}
          onPress={(weekday) => onChange({ ...repeat, weekday })}
        />
      )}
      <NumberRow
        label={getText('repeat.interval')}
        hint={getText('repeat.monthIntervalHint')}
        value={repeat.interval}
        max={MAX_MONTH_INTERVAL}
        columnCount={MAX_MONTH_INTERVAL / 2}
        formatValue={(count) => getText('repeat.monthInterval', { count })}
        onChange={(interval) => onChange({ ...repeat, interval })}
      />
    </RowGroup>
  );
}
