import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { AppText } from '@/components/text/AppText';
import { TYPOGRAPHY } from '@/components/text/typography';
import { useFontScale } from '@/hooks/home/useFontScale';
import { useLocalizer } from '@/hooks/useLocalizer';
import { isSameYear } from '@/utils/dayKeys';
import { capitalizeFirstLetter } from '@/utils/descriptions';
import { estimateTextWidthEm } from '@/utils/textWidth';

import { DayChips } from './parts/DayChips';
import { HeaderButtons } from './parts/HeaderButtons';

// Four buttons, the page's padding, and a gap with room for an error in the width estimate.
const RESERVED_WIDTH = 4 * 45 + 2 * 16 + 12;

// Text shrinks to fit a line of fixed height, so no day's name moves the dial.
const WEEKDAY_LINE_HEIGHT = 34;
const DATE_LINE_HEIGHT = 18;

export function DayHeader({ width }: { width: number }): ReactElement {
  const { formatDay } = useLocalizer();
  const fontScale = useFontScale();
  const dayKey = useAtomValue(selectedDayKeyAtom);
  const todayKey = useAtomValue(todayKeyAtom);

  const weekday = capitalizeFirstLetter(formatDay(dayKey, 'weekday'));
  const date = formatDay(dayKey, isSameYear(dayKey, todayKey) ? 'dayMonth' : 'dayMonthYear');

  function fitFontSize(text: string, maxFontSize: number): number {
    return Math.min(maxFontSize, (width - RESERVED_WIDTH) / estimateTextWidthEm(text));
  }

  return (
    <View>
      <View className="flex-row items-center gap-1 px-4 pt-1.5">
        <View className="flex-1">
          <AppText
            role="heading"
            aria-level={1}
            variant="display"
            numberOfLines={1}
            allowFontScaling={false}
            style={{
              fontSize: fitFontSize(weekday, TYPOGRAPHY.display.fontSize),
              lineHeight: WEEKDAY_LINE_HEIGHT
            }}
          >
            {weekday}
          </AppText>
          <AppText
            variant="subtitle"
            color="secondary"
            numberOfLines={1}
            allowFontScaling={false}
            style={{
              fontSize: fitFontSize(date, TYPOGRAPHY.subtitle.fontSize * fontScale),
              lineHeight: DATE_LINE_HEIGHT * fontScale
            }}
          >
            {date}
          </AppText>
        </View>
        <HeaderButtons />
      </View>
      <DayChips dayKey={dayKey} />
    </View>
  );
}
