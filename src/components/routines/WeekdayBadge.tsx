import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import type { TColorToken } from '@/lib/constants/palettes';
import type { TWeekday } from '@/lib/types/calendar';

const FONT_SIZE_RATIO = 0.45;

interface IWeekdayBadgeProps {
  weekday: TWeekday;
  size: number;
  /** Null draws the day as not selected. */
  fillColor: TColorToken | null;
}

export function WeekdayBadge({ weekday, size, fillColor }: IWeekdayBadgeProps): ReactElement {
  const { formatWeekday } = useLocalizer();
  const { palette } = useTheme();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: palette[fillColor ?? 'sheet'] }}
    >
      <AppText
        variant="label"
        color={fillColor ? 'onFill' : 'secondary'}
        maxFontSizeMultiplier={1.3}
        style={{ fontSize: size * FONT_SIZE_RATIO }}
      >
        {formatWeekday(weekday, 'weekdayNarrow')}
      </AppText>
    </View>
  );
}
