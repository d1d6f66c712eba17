import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TDayKey } from '@/lib/types/calendar';
import { addMonths } from '@/utils/month/months';

interface IMonthSwitcherProps {
  /** The first day of the month. */
  monthKey: TDayKey;
  onChange: (monthKey: TDayKey) => void;
}

export function MonthSwitcher({ monthKey, onChange }: IMonthSwitcherProps): ReactElement {
  const { getText, formatDay } = useLocalizer();
  return (
    <View className="w-full max-w-[290px] flex-row items-center self-center">
      <RoundButton
        icon="chevronLeft"
        tone="quiet"
        label={getText('calendar.previousMonth')}
        onPress={() => onChange(addMonths(monthKey, -1))}
      />
      <AppText
        role="heading"
        aria-live="polite"
        variant="heading"
        maxFontSizeMultiplier={1.3}
        className="flex-1 text-center"
      >
        {formatDay(monthKey, 'monthYear')}
      </AppText>
      <RoundButton
        icon="chevronRight"
        tone="quiet"
        label={getText('calendar.nextMonth')}
        onPress={() => onChange(addMonths(monthKey, 1))}
      />
    </View>
  );
}
