import { type AndroidSymbol, type SFSymbol, SymbolView } from 'expo-symbols';
import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { TColorToken } from '@/lib/constants/palettes';

const SYMBOLS = {
  add: ['plus', 'add'],
  back: ['arrow.uturn.backward', 'undo'],
  calendar: ['calendar', 'calendar_month'],
  check: ['checkmark', 'check'],
  chevronDown: ['chevron.down', 'keyboard_arrow_down'],
  chevronLeft: ['chevron.left', 'chevron_left'],
  chevronRight: ['chevron.right', 'chevron_right'],
  chevronUp: ['chevron.up', 'keyboard_arrow_up'],
  close: ['xmark', 'close'],
  event: ['calendar.badge.clock', 'event'],
  alertOff: ['bell.slash', 'notifications_off'],
  daysOff: ['beach.umbrella', 'beach_access'],
  remove: ['minus', 'remove'],
  list: ['list.bullet', 'format_list_bulleted'],
  lock: ['lock', 'lock'],
  note: ['pencil.line', 'edit'],
  repeat: ['repeat', 'repeat'],
  settings: ['gearshape', 'settings'],
  share: ['square.and.arrow.up', 'ios_share']
} satisfies Record<string, [SFSymbol, AndroidSymbol]>;

export type TIconName = keyof typeof SYMBOLS;

interface IAppIconProps {
  name: TIconName;
  size?: number;
  color?: TColorToken;
}

export const AppIcon = memo(function AppIcon({
  name,
  size = 22,
  color = 'text'
}: IAppIconProps): ReactElement {
  const { palette } = useTheme();
  const [sfSymbol, materialSymbol] = SYMBOLS[name];

  // On Android a symbol is a glyph, which the system's text size would scale out of its box.
  const glyphSize = Platform.OS === 'android' ? size / PixelRatio.getFontScale() : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={{ ios: sfSymbol, android: materialSymbol, web: materialSymbol }}
        size={glyphSize}
        style={{ width: size, height: size }}
        tintColor={palette[color]}
      />
    </View>
  );
});
