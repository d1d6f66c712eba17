import { useKeyboardHandler } from 'react-native-keyboard-controller';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

/** Returns how much of the window's bottom the keyboard covers, updated each frame on the UI thread. */
export function useKeyboardHeight(): SharedValue<number> {
  const keyboardHeight = useSharedValue(0);

  function handleFrame({ height }: { height: number }): void {
    'worklet';
    keyboardHeight.set(height);
  }

  useKeyboardHandler({ onMove: handleFrame, onInteractive: handleFrame, onEnd: handleFrame }, []);
  return keyboardHeight;
}
