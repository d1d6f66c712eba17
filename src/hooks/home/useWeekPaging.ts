import { useSetAtom } from 'jotai';
import { useCallback, useState } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import type { CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { shiftSelectedDayAtom } from '@/atoms/selectedDay';
import { SETTLE_TIMING } from '@/hooks/home/useDayPaging';
import { DAYS_PER_WEEK } from '@/lib/constants/time';
import type { IGestureGuard } from '@/providers/GestureGuardContext';
import { getSwipeStep, SWIPE_ACTIVATION_DISTANCE } from '@/utils/home/swipes';

interface IWeekPaging {
  scrollOffset: SharedValue<number>;
  /** The page that holds the selected day. Only a swipe changes it, and it can be negative. */
  pageIndex: number;
  isPaging: boolean;
  handleConfigureGesture(gesture: CarouselPanGesture): void;
}

/** Chooses the page on release, because the carousel's own rule ignores a drag that ends at rest. */
export function useWeekPaging(pageWidth: number, gestureGuard: IGestureGuard): IWeekPaging {
  const shiftDay = useSetAtom(shiftSelectedDayAtom);
  const [pageIndex, setPageIndex] = useState(0);
  const [isPaging, setIsPaging] = useState(false);
  const scrollOffset = useSharedValue(0);
  const targetIndex = useSharedValue(0);

  const handleConfigureGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      function handleStart(): void {
        gestureGuard.beginGesture();
        setIsPaging(true);
      }

      function handleRelease(step: number): void {
        gestureGuard.endGesture();
        shiftDay(step * DAYS_PER_WEEK);
        setPageIndex((index) => index + step);
      }

      gesture
        .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
        .onStart(() => {
          'worklet';
          scheduleOnRN(handleStart);
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          'worklet';
          const step = isCompleted ? getSwipeStep(translationX, velocityX) : 0;
          const index = targetIndex.get() + step;
          targetIndex.set(index);
          scheduleOnRN(handleRelease, step);
          scrollOffset.set(
            withTiming(-index * pageWidth, SETTLE_TIMING, (isFinished) => {
              if (isFinished) scheduleOnRN(setIsPaging, false);
            })
          );
        });
    },
    [gestureGuard, pageWidth, scrollOffset, shiftDay, targetIndex]
  );

  return { scrollOffset, pageIndex, isPaging, handleConfigureGesture };
}
