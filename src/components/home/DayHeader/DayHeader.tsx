import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { AppText, TYPOGRAPHY } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { capitalizeFirstLetter } from '@/utils/descriptions';
import { estimateTextWidthEm } from '@/utils/textWidth';

import { DayChips } from './parts/DayChips';
import { HeaderButtons } from './parts/HeaderButtons';

// Four buttons, the page's padding and a gap.
const RESERVED_WIDTH = 4 * 45 + 2 * 16 + 4;

interface IDayHeaderProps {
  dayKey: TDayKey;
  items: IOccurrence[];
  width: number;
}

export function DayHeader({ dayKey, items, width }: IDayHeaderProps): ReactElement {
  const { formatDay } = useLocalizer();
  const todayKey = useAtomValue(todayKeyAtom);

  const weekday = capitalizeFirstLetter(formatDay(dayKey, 'weekday'));
  const fontSize = Math.min(
    TYPOGRAPHY.display.fontSize,
    (width - RESERVED_WIDTH) / estimateTextWidthEm(weekday)
  );
  const isThisYear = dayKey.startsWith(todayKey.slice(0, 'YYYY'.length));

  return (
    <View className="px-4 pt-3">
      <View className="flex-row items-center gap-1">
        <View className="min-h-14 flex-1 justify-center">
          <AppText
            role="heading"
            aria-level={1}
            variant="display"
            numberOfLines={1}
            allowFontScaling={false}
            style={{ fontSize }}
          >
            {weekday}
          </AppText>
          <AppText variant="subtitle" color="secondary">
            {formatDay(dayKey, isThisYear ? 'dayMonth' : 'dayMonthYear')}
          </AppText>
        </View>
        <HeaderButtons />
      </View>
      <DayChips dayKey={dayKey} items={items} />
    </View>
  );
}
