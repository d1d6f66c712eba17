import { memo, type ReactElement } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

/** Keeps what lies above it clear of the keyboard and the home bar, without a render. */
export const KeyboardSpacer = memo(function KeyboardSpacer({
  backgroundColor = 'transparent'
}: {
  backgroundColor?: string;
}): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(keyboardHeight.get(), bottomInset)
  }));

  return <Animated.View testID="keyboard-spacer" style={[{ backgroundColor }, heightStyle]} />;
});
