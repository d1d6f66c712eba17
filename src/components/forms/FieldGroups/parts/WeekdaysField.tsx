import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { WeekdayBadge } from '@/components/routines/WeekdayBadge';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TWeekday } from '@/lib/types/calendar';
import { toggleValue } from '@/utils/collections';
import { orderWeekdays } from '@/utils/dayKeys';

interface IWeekdaysFieldProps {
  label: string;
  weekdays: TWeekday[];
  onChange: (weekdays: TWeekday[]) => void;
}

export function WeekdaysField({ label, weekdays, onChange }: IWeekdaysFieldProps): ReactElement {
  const { firstWeekday, formatWeekday } = useLocalizer();
  return (
    <View role="group" aria-label={label} className="flex-row px-1">
      {orderWeekdays(firstWeekday).map((weekday) => (
        <Touchable
          key={weekday}
          role="checkbox"
          aria-label={formatWeekday(weekday, 'weekday')}
          aria-checked={weekdays.includes(weekday)}
          className="h-14 flex-1 items-center justify-center"
          onPress={() => onChange(toggleValue(weekdays, weekday))}
        >
          <WeekdayBadge
            weekday={weekday}
            size={34}
            fillColor={weekdays.includes(weekday) ? 'accent' : null}
          />
        </Touchable>
      ))}
    </View>
  );
}
