import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { FONTS } from '@/lib/constants/fonts';
import { MAX_FONT_SCALE } from '@/lib/constants/layout';
import type { TColorToken } from '@/lib/constants/palettes';
import { memoizeByKey } from '@/lib/memoize';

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

type TVariant = keyof typeof TYPOGRAPHY;

// NativeWind resolves an element's classes again, in a second render, whenever its style is a new object.
const getStylesOfVariant = memoizeByKey(Infinity, (variant: TVariant) =>
  memoizeByKey(
    Infinity,
    (color: string): TextStyle =>
      StyleSheet.create({ text: { ...TYPOGRAPHY[variant], color } }).text
  )
);

interface IAppTextProps extends TextProps {
  variant: TVariant;
  color?: TColorToken;
}

export function AppText({
  variant,
  color = 'text',
  style,
  ...textProps
}: IAppTextProps): ReactElement {
  const baseStyle = getStylesOfVariant(variant)(useTheme().palette[color]);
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
