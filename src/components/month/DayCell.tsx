import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import type { ILocalizer } from '@/i18n/localizer';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import type { TColorToken } from '@/lib/constants/palettes';
import type { TDayKey } from '@/lib/types/calendar';
import { getDayOfMonth } from '@/utils/dayKeys';
import type { IPoint } from '@/utils/dial/polar';
import type { IMonthCell } from '@/utils/month/monthCells';

interface IDayCellProps extends Omit<IMonthCell, 'occurrences' | 'center'>, IPoint {
  localizer: ILocalizer;
  isToday: boolean;
  isCheckbox: boolean;
  onPress: (dayKey: TDayKey) => void;
}

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center'
  },
  date: { fontSize: 14 }
});

function getDateColor({ isSelected, isToday, isDimmed }: IDayCellProps): TColorToken {
  if (isSelected) return 'onFill';
  if (isToday) return 'accent';
  return isDimmed ? 'secondary' : 'text';
}

function describeCell({ localizer, dayKey, itemCount, hasNote, isDayOff }: IDayCellProps): string {
  const date = localizer.formatDay(dayKey, 'full');
  return localizer.getText(hasNote ? 'calendar.dayWithNote' : 'calendar.day', {
    date: isDayOff ? localizer.getText('daysOff.day', { date }) : date,
    count: itemCount
  });
}

/** A date and its touch target, centered on `x` and `y`. The month's canvas draws its ring. */
export const DayCell = memo(function DayCell(props: IDayCellProps): ReactElement {
  const { dayKey, x, y, isSelected, isCheckbox, onPress } = props;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? isSelected : undefined}
      aria-label={describeCell(props)}
      style={[styles.cell, { left: x - TOUCH_TARGET_SIZE / 2, top: y - TOUCH_TARGET_SIZE / 2 }]}
      onPress={() => onPress(dayKey)}
    >
      <AppText
        variant="label"
        color={getDateColor(props)}
        maxFontSizeMultiplier={1.3}
        style={styles.date}
      >
        {getDayOfMonth(dayKey)}
      </AppText>
    </Touchable>
  );
});
