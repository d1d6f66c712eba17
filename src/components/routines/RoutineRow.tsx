import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { WeekdayBadge } from '@/components/routines/WeekdayBadge';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Routine } from '@/lib/types/Routine';
import { orderWeekdays } from '@/utils/dayKeys';

interface IRoutineRowProps {
  routine: Routine;
  onPress: () => void;
}

export function RoutineRow({ routine, onPress }: IRoutineRowProps): ReactElement {
  const { getText, firstWeekday, formatTimes, formatWeekday } = useLocalizer();
  const color = routine.active ? routine.color : 'secondary';
  const times = formatTimes(routine.times);
  const repeatWeekdays = routine.repeat.type === 'weekly' ? routine.repeat.weekdays : [];
  const weekdays = repeatWeekdays
    .map((weekday) => formatWeekday(weekday, 'weekday'))
    .join(getText('time.listSeparator'));

  return (
    <Touchable className="gap-2 px-4 py-3" onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="row" color={routine.active ? 'text' : 'secondary'} className="shrink">
          {routine.title}
        </AppText>
        <AppText variant="label" color={color}>
          {times}
        </AppText>
      </View>
      <View className="flex-row flex-wrap items-center gap-1">
        <View role="img" aria-label={weekdays} className="flex-row gap-1">
          {orderWeekdays(firstWeekday).map((weekday) => (
            <WeekdayBadge
              key={weekday}
              weekday={weekday}
              size={24}
              fillColor={repeatWeekdays.includes(weekday) ? color : null}
            />
          ))}
        </View>
        {!routine.active && (
          <AppText variant="chip" color="secondary" className="grow text-right">
            {getText('routines.paused')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}
