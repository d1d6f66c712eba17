import { useAtomValue, useSetAtom } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { selectDayAtom, selectedDayKeyAtom } from '@/atoms/selectedDay';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { DAYS_PER_WEEK } from '@/lib/constants/time';
import { getDayOfMonth, getWeekStart, listDayKeys } from '@/utils/dayKeys';
import { getDayTextColor } from '@/utils/month/dayColors';

export const WeekStrip = memo(function WeekStrip(): ReactElement {
  const { firstWeekday, formatDay } = useLocalizer();
  const todayKey = useAtomValue(todayKeyAtom);
  const selectedDayKey = useAtomValue(selectedDayKeyAtom);
  const selectDay = useSetAtom(selectDayAtom);

  return (
    <View role="tablist" className="flex-row px-1.5">
      {listDayKeys(getWeekStart(selectedDayKey, firstWeekday), DAYS_PER_WEEK).map(
        (dayKey, columnIndex) => (
          <Touchable
            key={columnIndex}
            role="tab"
            aria-selected={dayKey === selectedDayKey}
            className="flex-1 items-center"
            onPress={() => selectDay(dayKey)}
          >
            <View
              className={`min-h-[46px] min-w-11 items-center justify-center rounded-xl ${dayKey === selectedDayKey ? 'bg-sheet' : 'bg-page'}`}
            >
              <AppText
                variant="overline"
                color={getDayTextColor(dayKey, todayKey)}
                maxFontSizeMultiplier={1.3}
                style={{ fontSize: 10 }}
              >
                {formatDay(dayKey, 'weekdayShort')}
              </AppText>
              <AppText
                variant="label"
                color={getDayTextColor(dayKey, todayKey)}
                maxFontSizeMultiplier={1.5}
              >
                {getDayOfMonth(dayKey)}
              </AppText>
            </View>
          </Touchable>
        )
      )}
    </View>
  );
});
