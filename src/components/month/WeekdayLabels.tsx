import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { orderWeekdays } from '@/utils/dayKeys';

export const WeekdayLabels = memo(function WeekdayLabels(): ReactElement {
  const { firstWeekday, formatWeekday } = useLocalizer();
  return (
    <View aria-hidden className="flex-row pb-1">
      {orderWeekdays(firstWeekday).map((weekday) => (
        <AppText key={weekday} variant="overline" color="secondary" className="flex-1 text-center">
          {formatWeekday(weekday, 'weekdayNarrow')}
        </AppText>
      ))}
    </View>
  );
});
