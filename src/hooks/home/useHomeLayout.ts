import { useAtomValue } from 'jotai';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isListOpenAtom } from '@/atoms/home';
import { useFontScale } from '@/hooks/home/useFontScale';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { computeHomeLayout, type IHomeLayout } from '@/utils/home/homeLayout';

export function useHomeLayout(): IHomeLayout {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const fontScale = useFontScale();
  const { width, height, isLandscape, isShort, isTablet } = useWindowLayout();
  const isListOpen = useAtomValue(isListOpenAtom);

  return computeHomeLayout({
    width: width - left - right,
    height: height - top - bottom,
    fontScale,
    isLandscape,
    isShort,
    isTablet,
    isListOpen
  });
}
