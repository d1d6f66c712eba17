import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ISheetFrameProps, SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { type IMonthGridProps, MonthGrid } from '@/components/month/MonthGrid';
import { MonthSwitcher } from '@/components/month/MonthSwitcher';
import { SwipeArea } from '@/components/views/SwipeArea';
import { useKeyCommands } from '@/hooks/useKeyCommands';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SHEET_PADDING, TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { DAYS_PER_WEEK } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import { addMonths } from '@/utils/month/months';
import { clampNumber } from '@/utils/numbers';

const MAX_COLUMN_WIDTH = 54;

interface IMonthSheetProps extends Pick<
  ISheetFrameProps,
  'title' | 'headerAction' | 'discardGuard' | 'children'
> {
  grid: IMonthGridProps;
  onChangeMonth: (monthKey: TDayKey) => void;
}

/** A sheet that starts with a month. Its arrows, a swipe and the arrow keys change the month. */
export function MonthSheet({
  grid,
  children,
  onChangeMonth,
  ...frameProps
}: IMonthSheetProps): ReactElement {
  const { width, isShort, isLandscape } = useWindowLayout();

  function handleShiftMonth(step: number): void {
    onChangeMonth(addMonths(grid.monthKey, step));
  }

  useKeyCommands({ left: () => handleShiftMonth(-1), right: () => handleShiftMonth(1) });

  const fittingWidth = Math.floor((width - 2 * SHEET_PADDING) / DAYS_PER_WEEK);
  const columnWidth = clampNumber(fittingWidth, TOUCH_TARGET_SIZE, MAX_COLUMN_WIDTH);
  const isSwitcherInHeader = isShort && isLandscape;
  const monthSwitcher = <MonthSwitcher monthKey={grid.monthKey} onChange={onChangeMonth} />;
  return (
    <SheetFrame headerCenter={isSwitcherInHeader ? monthSwitcher : undefined} {...frameProps}>
      {!isSwitcherInHeader && monthSwitcher}
      <SwipeArea onSwipeSideways={handleShiftMonth}>
        <MonthGrid {...grid} columnWidth={columnWidth} />
      </SwipeArea>
      <View className="gap-3 pt-2">{children}</View>
    </SheetFrame>
  );
}
