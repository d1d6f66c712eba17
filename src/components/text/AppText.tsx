import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { FONTS } from '@/lib/constants/fonts';
import { MAX_FONT_SCALE } from '@/lib/constants/layout';
import type { TColorToken } from '@/lib/constants/palettes';

const { roundedHeavy, roundedMedium, plain } = FONTS;

export const TYPOGRAPHY = {
  display: { ...roundedHeavy, fontSize: 28 },
  heading: { ...roundedHeavy, fontSize: 18 },
  label: { ...roundedHeavy, fontSize: 15 },
  overline: {
    ...roundedHeavy,
    fontSize: 11,
    letterSpacing: 0.5,
    textTransform: 'uppercase'
  },
  message: { ...roundedMedium, fontSize: 16, textAlign: 'center' },
  subtitle: { ...roundedMedium, fontSize: 14 },
  chip: { ...roundedMedium, fontSize: 12.5 },
  row: { ...plain, fontSize: 16 },
  paragraph: { ...plain, fontSize: 15, lineHeight: 22 },
  caption: { ...plain, fontSize: 13, lineHeight: 18 }
} satisfies Record<string, TextStyle>;

interface IAppTextProps extends TextProps {
  variant: keyof typeof TYPOGRAPHY;
  color?: TColorToken;
}

export function AppText({
  variant,
  color = 'text',
  style,
  ...textProps
}: IAppTextProps): ReactElement {
  const { palette } = useTheme();
  return (
    <Text
      // Most text has no class, and NativeWind's wrapper would double its cost.
      cssInterop={'className' in textProps}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
