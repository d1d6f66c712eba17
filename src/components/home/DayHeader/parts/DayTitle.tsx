import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { todayKeyAtom } from '@/atoms/clock';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { AppText } from '@/components/text/AppText';
import { TYPOGRAPHY } from '@/components/text/typography';
import { useFontScale } from '@/hooks/home/useFontScale';
import { useLocalizer } from '@/hooks/useLocalizer';
import { isSameYear } from '@/utils/dayKeys';
import { capitalizeFirstLetter } from '@/utils/descriptions';
import { estimateTextWidthEm } from '@/utils/textWidth';

// Text shrinks to fit a line of fixed height, so no day's name moves the dial.
const WEEKDAY_LINE_HEIGHT = 34;
const DATE_LINE_HEIGHT = 18;

/** The selected day's weekday and date. */
export function DayTitle({ width }: { width: number }): ReactElement {
  const { formatDay } = useLocalizer();
  const fontScale = useFontScale();
  const dayKey = useAtomValue(selectedDayKeyAtom);
  const todayKey = useAtomValue(todayKeyAtom);

  const weekday = capitalizeFirstLetter(formatDay(dayKey, 'weekday'));
  const date = formatDay(dayKey, isSameYear(dayKey, todayKey) ? 'dayMonth' : 'dayMonthYear');

  function fitFontSize(text: string, maxFontSize: number): number {
    return Math.min(maxFontSize, width / estimateTextWidthEm(text));
  }

  return (
    <>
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
    </>
  );
}
