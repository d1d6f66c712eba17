import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { DAYS_PER_WEEK } from '@/lib/constants/time';
import { addDays, getWeekStart, listDayKeys } from '@/utils/dayKeys';

import { DayTab } from './DayTab';

interface IWeekPageProps {
  /** Weeks after the selected day's week. */
  weekOffset: number;
}

export const WeekPage = memo(function WeekPage({ weekOffset }: IWeekPageProps): ReactElement {
  const { firstWeekday } = useLocalizer();
  const selectedDayKey = useAtomValue(selectedDayKeyAtom);
  const weekStart = addDays(getWeekStart(selectedDayKey, firstWeekday), weekOffset * DAYS_PER_WEEK);

  return (
    <View role="tablist" className="flex-1 flex-row px-1.5">
      {listDayKeys(weekStart, DAYS_PER_WEEK).map((dayKey, columnIndex) => (
        <DayTab key={columnIndex} dayKey={dayKey} isSelected={dayKey === selectedDayKey} />
      ))}
    </View>
  );
});
