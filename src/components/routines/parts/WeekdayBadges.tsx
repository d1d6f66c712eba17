import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import type { TColorToken } from '@/lib/constants/palettes';
import type { TWeekday } from '@/lib/types/calendar';
import { orderWeekdays } from '@/utils/dayKeys';

import { CircleBadge } from './CircleBadge';

interface IWeekdayBadgesProps {
  weekdays: TWeekday[];
  color: TColorToken;
}

export function WeekdayBadges({ weekdays, color }: IWeekdayBadgesProps): ReactElement {
  const { getText, firstWeekday, formatWeekday } = useLocalizer();
  const label = weekdays
    .map((weekday) => formatWeekday(weekday, 'weekday'))
    .join(getText('time.listSeparator'));

  return (
    <View role="img" aria-label={label} collapsable={false} className="flex-row gap-1">
      {orderWeekdays(firstWeekday).map((weekday) => (
        <CircleBadge
          key={weekday}
          text={formatWeekday(weekday, 'weekdayNarrow')}
          size={24}
          fillColor={weekdays.includes(weekday) ? color : null}
        />
      ))}
    </View>
  );
}
