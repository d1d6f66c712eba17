/** PostScript names of the bundled fonts. Each entry point registers the files under them. */
export const FONT_FAMILIES = {
  roundedHeavy: 'Nunito-ExtraBold',
  roundedMedium: 'Nunito-SemiBold',
  plain: 'Inter-Regular'
} as const;
