import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { getTextStyle, type TTypographyName } from '@/components/text/typography';
import { useTheme } from '@/hooks/useTheme';
import { MAX_FONT_SCALE } from '@/lib/constants/layout';
import type { TColorToken } from '@/lib/constants/palettes';

interface IAppTextProps extends TextProps {
  variant: TTypographyName;
  color?: TColorToken;
}

export function AppText({
  variant,
  color = 'text',
  style,
  ...textProps
}: IAppTextProps): ReactElement {
  const baseStyle = getTextStyle(variant, useTheme().palette[color]);
  return (
    <Text
      // Most text has no class, and NativeWind's wrapper would double its cost.
      cssInterop={'className' in textProps}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={style ? [baseStyle, style] : baseStyle}
      {...textProps}
    />
  );
}
