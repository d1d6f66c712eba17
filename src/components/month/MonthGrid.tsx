import { useAtomValue } from 'jotai';
import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { DayCell } from '@/components/month/DayCell';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { TDayKey } from '@/lib/types/calendar';
import { orderWeekdays } from '@/utils/dayKeys';
import { listMonthWeeks } from '@/utils/month/months';

interface IMonthGridProps {
  /** The first day of the month. */
  monthKey: TDayKey;
  selectedDayKeys: TDayKey[];
  isMultiSelect?: boolean;
  onPressDay: (dayKey: TDayKey) => void;
}

export function MonthGrid({
  monthKey,
  selectedDayKeys,
  isMultiSelect = false,
  onPressDay
}: IMonthGridProps): ReactElement {
  const { firstWeekday, formatWeekday } = useLocalizer();
  const { isShort } = useWindowLayout();
  const todayKey = useAtomValue(todayKeyAtom);

  // The sheet starts to slide in before its days are rendered.
  const isMounted = useDeferredValue(true, false);
  const weeks = isMounted ? listMonthWeeks(monthKey, firstWeekday) : [];

  return (
    <View className="-mx-2.5">
      <View aria-hidden className="flex-row pb-2">
        {orderWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="overline"
            color="secondary"
            className="flex-1 text-center"
          >
            {formatWeekday(weekday, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>

      {/* Every month has the same height, so the arrows stay under the finger. */}
      <View className={isShort ? 'h-[300px]' : 'h-[336px] justify-around'}>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((dayKey, columnIndex) =>
              dayKey ? (
                <DayCell
                  key={columnIndex}
                  dayKey={dayKey}
                  todayKey={todayKey}
                  isSelected={selectedDayKeys.includes(dayKey)}
                  isCheckbox={isMultiSelect}
                  onPress={onPressDay}
                />
              ) : (
                <View key={columnIndex} className="flex-1" />
              )
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
