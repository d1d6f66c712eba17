import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { atom, useAtomValue } from 'jotai';
import { colorScheme } from 'nativewind';
import { type ReactElement, useEffect } from 'react';

import { settingsAtom } from '@/atoms/settings';
import { useTheme } from '@/hooks/useTheme';

const themeSettingAtom = atom((get) => get(settingsAtom).theme);

/** Applies the theme to what the system draws: its bars, its pickers and the window behind the app. */
export function SystemBars(): ReactElement {
  const { palette, scheme } = useTheme();
  const themeSetting = useAtomValue(themeSettingAtom);

  useEffect(() => colorScheme.set(themeSetting), [themeSetting]);
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);

  const contentStyle = scheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
