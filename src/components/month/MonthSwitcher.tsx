import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { AppText } from '@/components/text/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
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
  const monthName = formatDay(monthKey, 'monthYear');
  useAnnouncement(monthName);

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
        {monthName}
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
