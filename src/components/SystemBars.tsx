import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';

import { useTheme } from '@/hooks/useTheme';

/** Matches the status bar, and the window that shows during rotation, to the theme. */
export function SystemBars(): ReactElement {
  const { palette, scheme } = useTheme();
  useEffect(() => void setBackgroundColorAsync(palette.page), [palette]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
