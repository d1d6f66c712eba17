import { type ReactElement, useMemo, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ISwipeTracker } from '@/hooks/home/useDayPaging';
import { createGestureGuard, GestureGuardContext } from '@/providers/GestureGuardContext';
import { getSwipeStep, SWIPE_ACTIVATION_DISTANCE } from '@/utils/home/swipes';

interface ISwipeAreaProps extends Pick<ViewProps, 'className' | 'style' | 'children'> {
  /** Identifies the gesture in tests. */
  gestureTestId?: string;
  tracker?: ISwipeTracker;
  /** Receives 1 for a swipe to the left, which means "next", and -1 for one to the right. */
  onSwipeSideways: (step: number) => void;
  onSwipeUp?: () => void;
}

export function SwipeArea({
  gestureTestId = 'swipe',
  tracker,
  onSwipeSideways,
  onSwipeUp,
  ...viewProps
}: ISwipeAreaProps): ReactElement {
  const [gestureGuard] = useState(createGestureGuard);
  const origin = useSharedValue({ x: 0, y: 0 });
  const isSideways = useSharedValue(false);

  const swipeGesture = useMemo(() => {
    const { beginGesture, endGesture } = gestureGuard;
    const gesture = Gesture.Pan()
      .withTestId(gestureTestId)
      .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
      .onBegin(({ absoluteX, absoluteY }) => origin.set({ x: absoluteX, y: absoluteY }))
      .onStart(({ absoluteX, absoluteY }) => {
        // The translation restarts from 0 on activation, so it cannot tell the axis.
        const { x, y } = origin.get();
        isSideways.set(Math.abs(absoluteX - x) > Math.abs(absoluteY - y));
        scheduleOnRN(beginGesture);
      })
      .onChange(({ changeX }) => {
        if (isSideways.get()) tracker?.moveBy(changeX);
      })
      .onEnd(({ translationX, translationY, velocityX, velocityY }, isCompleted) => {
        scheduleOnRN(endGesture);
        if (isSideways.get()) {
          const step = isCompleted ? getSwipeStep(translationX, velocityX) : 0;
          tracker?.settleBy(step);
          if (step !== 0) scheduleOnRN(onSwipeSideways, step);
        } else if (onSwipeUp && isCompleted && getSwipeStep(translationY, velocityY) === 1) {
          scheduleOnRN(onSwipeUp);
        }
      });
    return onSwipeUp ? gesture.activeOffsetY(-SWIPE_ACTIVATION_DISTANCE) : gesture;
  }, [gestureGuard, gestureTestId, isSideways, onSwipeSideways, onSwipeUp, origin, tracker]);

  return (
    <GestureGuardContext value={gestureGuard}>
      <GestureDetector gesture={swipeGesture} touchAction={onSwipeUp ? 'none' : 'pan-y'}>
        <View collapsable={false} {...viewProps} />
      </GestureDetector>
    </GestureGuardContext>
  );
}
