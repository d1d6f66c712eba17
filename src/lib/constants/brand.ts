import type { TItemColor } from '@/lib/constants/palettes';

export const APP_NAME = 'Halora';

/** Opens the dial on today. Widgets and the live activity link to it. */
export const TODAY_URL = 'halora://today';

/** The logo: three arcs and a dot on a ring, in a 100-unit square around the origin. */
export const BRAND_MARK = {
  radius: 40,
  strokeWidth: 17,
  dotMin: 60,
  arcs: [
    { startMin: 200, endMin: 460, color: 'indigo' },
    { startMin: 590, endMin: 960, color: 'orange' },
    { startMin: 1090, endMin: 1360, color: 'cyan' }
  ] satisfies { startMin: number; endMin: number; color: TItemColor }[]
};
