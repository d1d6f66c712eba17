import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns how much of the window's bottom the on-screen keyboard covers. */
export function useKeyboardHeight(): number {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const isIos = Platform.OS === 'ios';

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', (event) =>
        setHeight(event.endCoordinates.height)
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () => setHeight(0))
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isIos]);

  // Android reports the height without the navigation bar.
  return height > 0 && !isIos ? height + bottomInset : height;
}
