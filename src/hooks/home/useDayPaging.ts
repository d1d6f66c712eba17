import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useMemo, useState } from 'react';
import {
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isMotionReducedAtom } from '@/atoms/motion';
import { shiftSelectedDayAtom } from '@/atoms/selectedDay';
import { SETTLE_DURATION_MS } from '@/lib/constants/layout';

export const SETTLE_TIMING = { duration: SETTLE_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Worklets that make content follow a sideways swipe. */
export interface ISwipeTracker {
  moveBy(distanceX: number): void;
  /** `step` is 0 when the swipe is abandoned. */
  settleBy(step: number): void;
}

interface IDayPaging {
  /** The scroll position, in pages. */
  position: SharedValue<number>;
  /** The page that holds the selected day. */
  pageIndex: number;
  /** The other page in view, during a swipe. */
  neighborIndex: number | null;
  /** Undefined under Reduce Motion. */
  tracker?: ISwipeTracker;
  handleSwipe(step: number): void;
}

/**
 * Only a swipe changes the page. The new day and its page are committed in one render and
 * `position` is never reset, so no frame depends on the order of the UI and JavaScript threads.
 */
export function useDayPaging(pageWidth: number): IDayPaging {
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const shiftDay = useSetAtom(shiftSelectedDayAtom);
  const [pageIndex, setPageIndex] = useState(0);
  const [neighborIndex, setNeighborIndex] = useState<number | null>(null);
  const position = useSharedValue(0);
  const targetIndex = useSharedValue(0);

  useAnimatedReaction(
    () => {
      const direction = Math.sign(position.get() - targetIndex.get());
      return direction === 0 ? null : targetIndex.get() + direction;
    },
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setNeighborIndex, index);
    }
  );

  const tracker = useMemo(
    (): ISwipeTracker => ({
      moveBy: (distanceX) => {
        'worklet';
        position.set(position.get() - distanceX / pageWidth);
      },
      settleBy: (step) => {
        'worklet';
        const index = targetIndex.get() + step;
        targetIndex.set(index);
        position.set(withTiming(index, SETTLE_TIMING));
      }
    }),
    [pageWidth, position, targetIndex]
  );

  const handleSwipe = useCallback(
    (step: number) => {
      const index = targetIndex.get();
      shiftDay(step);
      setPageIndex(index);
      if (position.get() !== index) setNeighborIndex(index - step);
    },
    [position, shiftDay, targetIndex]
  );

  return {
    position,
    pageIndex,
    neighborIndex,
    tracker: isMotionReduced ? undefined : tracker,
    handleSwipe
  };
}
