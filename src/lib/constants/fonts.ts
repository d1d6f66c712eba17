/**
 * The bundled fonts, by PostScript name. Each entry point registers the files under these names.
 * The weight also selects the system font that draws the scripts these fonts lack.
 */
export const FONTS = {
  roundedHeavy: { fontFamily: 'Nunito-ExtraBold', fontWeight: '800' },
  roundedMedium: { fontFamily: 'Nunito-SemiBold', fontWeight: '600' },
  plain: { fontFamily: 'Inter-Regular', fontWeight: '400' },
  symbols: { fontFamily: 'MaterialSymbols-Regular', fontWeight: '400' }
} as const;
