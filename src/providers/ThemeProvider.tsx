import { useAtomValue } from 'jotai';
import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { settingsAtom } from '@/atoms/settings';
import { PALETTES, type TColorScheme } from '@/lib/constants/palettes';

export const ColorSchemeContext = createContext<TColorScheme>('dark');

/** Supplies the palette to class names, as CSS variables, and to `useTheme`. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const { theme } = useAtomValue(settingsAtom);
  const scheme = theme === 'system' ? systemScheme : theme;

  const colorVariables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(PALETTES[scheme]).map(([token, color]) => [`--color-${token}`, color])
        )
      ),
    [scheme]
  );

  return (
    <ColorSchemeContext value={scheme}>
      <View className="flex-1" style={colorVariables}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
