import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { todayKeyAtom } from '@/atoms/clock';
import { createDaySummariesAtom } from '@/atoms/month';
import { daysOffAtom } from '@/atoms/routines';
import { DayCell } from '@/components/month/DayCell';
import { StrokeCanvas } from '@/components/month/StrokeCanvas';
import { WeekdayLabels } from '@/components/month/WeekdayLabels';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { DAYS_PER_WEEK } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDaysOff } from '@/lib/types/Routine';
import { createDaysOffPreview } from '@/services/routines/daysOffPreview';
import { buildMonthCells } from '@/utils/month/monthCells';
import { listGridDayKeys, MAX_WEEKS_PER_MONTH } from '@/utils/month/months';
import { buildMonthStrokes } from '@/utils/month/monthStrokes';

const ROW_HEIGHT = 50;
const COMPACT_ROW_HEIGHT = 46;

export interface IMonthGridProps {
  /** The first day of the month. */
  monthKey: TDayKey;
  selectedDayKeys: TDayKey[];
  isMultiSelect?: boolean;
  /** Fills the last rows with the first days of the next month. */
  includesNextMonth?: boolean;
  /** Unsaved days off, whose effect the rings show. */
  draftDaysOff?: IDaysOff;
  columnWidth?: number;
  onPressDay: (dayKey: TDayKey) => void;
}

export function MonthGrid({
  monthKey,
  isMultiSelect = false,
  includesNextMonth,
  columnWidth = TOUCH_TARGET_SIZE,
  onPressDay,
  ...selection
}: IMonthGridProps): ReactElement {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const { firstWeekday } = localizer;
  const todayKey = useAtomValue(todayKeyAtom);
  const savedDaysOff = useAtomValue(daysOffAtom);
  const summaries = useAtomValue(
    useMemo(
      () => createDaySummariesAtom(listGridDayKeys(monthKey, firstWeekday, includesNextMonth)),
      [monthKey, firstWeekday, includesNextMonth]
    )
  );

  // With a stable handler, a selection renders only the cells that it changes.
  const handlePressDay = useLatestCallback(onPressDay);

  // Every month has the same height, so the arrows stay under the finger.
  const height =
    MAX_WEEKS_PER_MONTH * (useWindowLayout().isShort ? COMPACT_ROW_HEIGHT : ROW_HEIGHT);
  const width = DAYS_PER_WEEK * columnWidth;
  const cells = buildMonthCells(summaries, {
    ...selection,
    monthKey,
    todayKey,
    savedDaysOff,
    readDraftDay: selection.draftDaysOff && createDaysOffPreview(runtime, selection.draftDaysOff),
    columnWidth,
    height
  });

  return (
    <View className="self-center" style={{ width }}>
      <WeekdayLabels />
      <View>
        <StrokeCanvas width={width} height={height} strokes={buildMonthStrokes(cells)} />
        {cells.map(({ center, occurrences: _, ...cell }, cellIndex) => (
          <DayCell
            key={cellIndex}
            {...cell}
            {...center}
            localizer={localizer}
            isToday={cell.dayKey === todayKey}
            isCheckbox={isMultiSelect}
            onPress={handlePressDay}
          />
        ))}
      </View>
    </View>
  );
}
