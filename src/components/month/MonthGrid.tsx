import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { todayKeyAtom } from '@/atoms/clock';
import { daysOffAtom } from '@/atoms/routines';
import { DayCell } from '@/components/month/DayCell';
import { RangeBand } from '@/components/month/RangeBand';
import { WEEK_WIDTH_STYLE } from '@/components/month/weekWidth';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDaysOff } from '@/lib/types/Routine';
import { orderWeekdays } from '@/utils/dayKeys';
import { isInRange } from '@/utils/month/dayRanges';
import { getMonthStart, listMonthWeeks, MAX_WEEKS_PER_MONTH } from '@/utils/month/months';

const ROW_HEIGHT = 50;
const COMPACT_ROW_HEIGHT = 45;

export interface IMonthGridProps {
  /** The first day of the month. */
  monthKey: TDayKey;
  selectedDayKeys: TDayKey[];
  isMultiSelect?: boolean;
  /** Fills the last rows with the first days of the next month. */
  includesNextMonth?: boolean;
  /** Shown in place of the saved days off that have its id. */
  draftDaysOff?: IDaysOff;
  onPressDay: (dayKey: TDayKey) => void;
}

export function MonthGrid({
  monthKey,
  selectedDayKeys,
  isMultiSelect = false,
  includesNextMonth,
  draftDaysOff,
  onPressDay
}: IMonthGridProps): ReactElement {
  const localizer = useLocalizer();
  const todayKey = useAtomValue(todayKeyAtom);
  const rowHeight = useWindowLayout().isShort ? COMPACT_ROW_HEIGHT : ROW_HEIGHT;
  const daysOff = useAtomValue(daysOffAtom)
    .filter(({ id, range }) => id !== draftDaysOff?.id && range.lastDayKey >= monthKey)
    .concat(draftDaysOff ?? []);

  // With a stable handler, a selection renders only the cells that it changes.
  const handlePressDay = useLatestCallback(onPressDay);

  return (
    <View style={WEEK_WIDTH_STYLE}>
      <View aria-hidden className="flex-row pb-1">
        {orderWeekdays(localizer.firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="overline"
            color="secondary"
            className="flex-1 text-center"
          >
            {localizer.formatWeekday(weekday, 'weekdayNarrow')}
          </AppText>
        ))}
      </View>

      {/* Every month has the same height, so the arrows stay under the finger. */}
      <View className="justify-around" style={{ height: MAX_WEEKS_PER_MONTH * rowHeight }}>
        {listMonthWeeks(monthKey, localizer.firstWeekday, includesNextMonth).map(
          (week, weekIndex) => (
            <View key={weekIndex} className="flex-row" style={{ height: rowHeight }}>
              {daysOff.map(({ id, range }) => (
                <RangeBand key={id} week={week} range={range} />
              ))}
              {week.map((dayKey, columnIndex) =>
                dayKey ? (
                  <DayCell
                    key={columnIndex}
                    dayKey={dayKey}
                    todayKey={todayKey}
                    localizer={localizer}
                    isSelected={selectedDayKeys.includes(dayKey)}
                    isCheckbox={isMultiSelect}
                    isDayOff={daysOff.some(({ range }) => isInRange(range, dayKey))}
                    isInNextMonth={getMonthStart(dayKey) !== monthKey}
                    draftDaysOff={draftDaysOff}
                    onPress={handlePressDay}
                  />
                ) : (
                  <View key={columnIndex} className="flex-1" />
                )
              )}
            </View>
          )
        )}
      </View>
    </View>
  );
}
