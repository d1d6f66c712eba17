import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useTheme } from '@/hooks/useTheme';
import type { TColorToken } from '@/lib/constants/palettes';

const FONT_SIZE_RATIO = 0.44;

interface ICircleBadgeProps {
  text: string;
  size: number;
  /** Null draws the circle as not selected. */
  fillColor: TColorToken | null;
}

export function CircleBadge({ text, size, fillColor }: ICircleBadgeProps): ReactElement {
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
        {text}
      </AppText>
    </View>
  );
}
