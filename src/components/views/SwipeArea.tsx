import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createGestureGuard, GestureGuardContext } from '@/providers/GestureGuardContext';

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 24;

interface ISwipeAreaProps {
  className?: string;
  children: ReactNode;
  /** Receives 1 for a swipe to the left, which means "next", and -1 for one to the right. */
  onSwipeSideways: (step: number) => void;
  onSwipeUp?: () => void;
}

export function SwipeArea({
  className,
  children,
  onSwipeSideways,
  onSwipeUp
}: ISwipeAreaProps): ReactElement {
  const [gestureGuard] = useState(createGestureGuard);

  const swipeGesture = useMemo(() => {
    const gesture = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(gestureGuard.beginGesture)
      .onEnd(({ translationX, translationY }, isCompleted) => {
        gestureGuard.endGesture();
        if (!isCompleted || Math.hypot(translationX, translationY) < MIN_SWIPE_DISTANCE) return;
        if (Math.abs(translationX) > Math.abs(translationY))
          onSwipeSideways(-Math.sign(translationX));
        else if (translationY < 0) onSwipeUp?.();
      });
    return onSwipeUp ? gesture.activeOffsetY(-ACTIVATION_DISTANCE) : gesture;
  }, [gestureGuard, onSwipeSideways, onSwipeUp]);

  return (
    <GestureGuardContext value={gestureGuard}>
      <GestureDetector gesture={swipeGesture} touchAction={onSwipeUp ? 'none' : 'pan-y'}>
        <View collapsable={false} className={className}>
          {children}
        </View>
      </GestureDetector>
    </GestureGuardContext>
  );
}
