import { useEffect, useState } from 'react';
import { Animated, useWindowDimensions } from 'react-native';
import type { ModalizeProps } from 'react-native-modalize';

const CLOSE_DISTANCE = 100;
const CLOSE_VELOCITY = 1500;

/**
 * Returns the Modalize props that call `onClose` for a swipe down. Modalize cannot cancel its own
 * closing, so while `isGuarded` the sheet always springs back and the drag's progress calls `onClose`.
 */
export function useSwipeToClose(isGuarded: boolean, onClose: () => void): Partial<ModalizeProps> {
  const { height } = useWindowDimensions();
  const [openFraction] = useState(() => new Animated.Value(1));

  useEffect(() => {
    let wasPastThreshold = false;
    const listenerId = openFraction.addListener(({ value }) => {
      const isPastThreshold = (1 - value) * height > CLOSE_DISTANCE;
      if (isPastThreshold && !wasPastThreshold) onClose();
      wasPastThreshold = isPastThreshold;
    });
    return () => openFraction.removeListener(listenerId);
  }, [height, onClose, openFraction]);

  if (!isGuarded) return { threshold: CLOSE_DISTANCE, velocity: CLOSE_VELOCITY, onClose };
  return {
    threshold: Infinity,
    velocity: Infinity,
    panGestureAnimatedValue: openFraction,
    // This applies to panGestureAnimatedValue alone. The sheet's position stays on the native driver.
    useNativeDriver: false
  };
}
