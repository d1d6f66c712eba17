import { type SFSymbol, SymbolView } from 'expo-symbols';
import { memo, type ReactElement } from 'react';
import { Platform, Text, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { FONTS } from '@/lib/constants/fonts';
import type { TColorToken } from '@/lib/constants/palettes';

/** Each icon's SF Symbol, and its character in the Material Symbols font. */
const SYMBOLS = {
  add: ['plus', '\ue145'],
  back: ['arrow.uturn.backward', '\ue166'],
  calendar: ['calendar', '\uebcc'],
  check: ['checkmark', '\ue5ca'],
  chevronDown: ['chevron.down', '\ue313'],
  chevronLeft: ['chevron.left', '\ue5cb'],
  chevronRight: ['chevron.right', '\ue5cc'],
  chevronUp: ['chevron.up', '\ue316'],
  close: ['xmark', '\ue5cd'],
  event: ['calendar.badge.clock', '\ue878'],
  alertOff: ['bell.slash', '\ue7f6'],
  daysOff: ['beach.umbrella', '\ueb3e'],
  remove: ['minus', '\ue15b'],
  list: ['list.bullet', '\ue241'],
  lock: ['lock', '\ue897'],
  note: ['pencil.line', '\ue3c9'],
  repeat: ['repeat', '\ue040'],
  settings: ['gearshape', '\ue8b8'],
  share: ['square.and.arrow.up', '\ue6b8']
} satisfies Record<string, [SFSymbol, string]>;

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
  const tintColor = useTheme().palette[color];
  const [sfSymbol, glyph] = SYMBOLS[name];

  if (Platform.OS === 'ios') {
    return (
      <View aria-hidden>
        <SymbolView name={sfSymbol} size={size} tintColor={tintColor} />
      </View>
    );
  }

  // On Android, SymbolView loads its font on each mount and is empty in its first frame.
  return (
    <Text
      aria-hidden
      cssInterop={false}
      allowFontScaling={false}
      style={{
        ...FONTS.symbols,
        width: size,
        height: size,
        fontSize: size,
        lineHeight: size,
        color: tintColor
      }}
    >
      {glyph}
    </Text>
  );
});
