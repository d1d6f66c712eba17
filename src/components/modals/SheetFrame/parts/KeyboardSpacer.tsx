import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

/** Keeps what lies above it clear of the keyboard and the home bar, without a render. */
export function KeyboardSpacer({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(keyboardHeight.get(), bottomInset)
  }));

  return <Animated.View testID="keyboard-spacer" style={[style, heightStyle]} />;
}
