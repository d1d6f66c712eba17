export const ITEM_COLORS = [
  'red',
  'orange',
  'yellow',
  'green',
  'cyan',
  'indigo',
  'purple',
  'brown'
] as const;

const DARK_PALETTE = {
  page: '#000000',
  card: '#1C1C1E',
  sheet: '#1C1C1E',
  field: '#2C2C2E',
  selection: '#5A5A60',
  track: '#17171A',
  text: '#FFFFFF',
  secondary: '#A1A1A8',
  separator: '#5A5A60',
  accent: '#409CFF',
  onFill: '#000000',
  glow: '#FFD9A0',
  scrim: '#00000099',
  switchThumb: '#FFFFFF',
  red: '#FF6961',
  orange: '#FFB340',
  yellow: '#FFD426',
  green: '#30DB5B',
  cyan: '#70D7FF',
  indigo: '#8F8CFF',
  purple: '#DA8FFF',
  brown: '#B59469',
  neutral: '#B4BBC6'
};

const LIGHT_PALETTE: TPalette = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  sheet: '#F2F2F7',
  field: '#FFFFFF',
  selection: '#DCDCE2',
  track: '#FFFFFF',
  text: '#000000',
  secondary: '#5C5C63',
  separator: '#A5A5AC',
  accent: '#0058D0',
  onFill: '#FFFFFF',
  glow: '#FFD9A0',
  scrim: '#00000052',
  switchThumb: '#FFFFFF',
  red: '#C40018',
  orange: '#B04500',
  yellow: '#855F00',
  green: '#1C7233',
  cyan: '#006A9B',
  indigo: '#3634A3',
  purple: '#8944AB',
  brown: '#7A6040',
  neutral: '#565E6C'
};

export const PALETTES = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

export type TColorScheme = keyof typeof PALETTES;
export type TPalette = typeof DARK_PALETTE;
export type TColorToken = keyof TPalette;

/** `neutral` is for calendar events alone. */
export type TItemColor = (typeof ITEM_COLORS)[number] | 'neutral';
