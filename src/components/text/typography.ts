import { StyleSheet, type TextStyle } from 'react-native';

import { FONTS } from '@/lib/constants/fonts';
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

export type TTypographyName = keyof typeof TYPOGRAPHY;

const getStyleReader = memoizeByKey(Infinity, (variant: TTypographyName) =>
  memoizeByKey(
    Infinity,
    (color: string) => StyleSheet.create({ text: { ...TYPOGRAPHY[variant], color } }).text
  )
);

/** The result keeps its identity. For a new style object, NativeWind renders its element a second time. */
export function getTextStyle(variant: TTypographyName, color: string): TextStyle {
  return getStyleReader(variant)(color);
}
