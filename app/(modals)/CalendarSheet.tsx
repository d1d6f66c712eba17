import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { selectDayAtom, selectedDayKeyAtom } from '@/atoms/selectedDay';
import { PillButton } from '@/components/buttons/PillButton';
import { SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { CopyDayControls } from '@/components/month/CopyDayControls';
import { MonthGrid } from '@/components/month/MonthGrid';
import { MonthSwitcher } from '@/components/month/MonthSwitcher';
import { SwipeArea } from '@/components/views/SwipeArea';
import { useKeyCommands } from '@/hooks/useKeyCommands';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { TDayKey } from '@/lib/types/calendar';
import { toggleValue } from '@/utils/collections';
import { addMonths, getMonthStart } from '@/utils/month/months';

export function CalendarSheet(): ReactElement {
  const { getText } = useLocalizer();
  const { closeScreen } = useScreens();
  const { isTablet, isLandscape } = useWindowLayout();
  const todayKey = useAtomValue(todayKeyAtom);
  const selectedDayKey = useAtomValue(selectedDayKeyAtom);
  const selectDay = useSetAtom(selectDayAtom);
  const [monthKey, setMonthKey] = useState(getMonthStart(selectedDayKey));
  const [copyTargets, setCopyTargets] = useState<TDayKey[] | null>(null);

  useKeyCommands({ left: () => handleShiftMonth(-1), right: () => handleShiftMonth(1) });

  function handleShiftMonth(step: number): void {
    setMonthKey(addMonths(monthKey, step));
  }

  function handleOpenDay(dayKey: TDayKey): void {
    selectDay(dayKey);
    closeScreen();
  }

  const isWide = isTablet || isLandscape;
  const monthSwitcher = <MonthSwitcher monthKey={monthKey} onChange={setMonthKey} />;
  return (
    <SheetFrame
      title={getText('calendar.title')}
      headerCenter={isWide ? monthSwitcher : undefined}
      headerAction={
        <PillButton label={getText('time.today')} onPress={() => handleOpenDay(todayKey)} />
      }
    >
      <View className="gap-2">
        {!isWide && monthSwitcher}
        <SwipeArea onSwipeSideways={handleShiftMonth}>
          <MonthGrid
            monthKey={monthKey}
            selectedDayKeys={copyTargets ?? [selectedDayKey]}
            isMultiSelect={copyTargets !== null}
            onPressDay={
              copyTargets
                ? (dayKey) => setCopyTargets(toggleValue(copyTargets, dayKey))
                : handleOpenDay
            }
          />
        </SwipeArea>
        <CopyDayControls
          sourceDayKey={selectedDayKey}
          targetDayKeys={copyTargets}
          onChangeTargets={setCopyTargets}
        />
      </View>
    </SheetFrame>
  );
}
