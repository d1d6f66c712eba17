import { use } from 'react';

import { PALETTES, type TColorScheme, type TPalette } from '@/lib/constants/palettes';
import { ColorSchemeContext } from '@/providers/ThemeProvider';

export function useTheme(): { scheme: TColorScheme; palette: TPalette } {
  const scheme = use(ColorSchemeContext);
  return { scheme, palette: PALETTES[scheme] };
}
