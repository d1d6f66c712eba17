import { useSetAtom } from 'jotai';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { shiftSelectedDayAtom } from '@/atoms/selectedDay';
import { SETTLE_DURATION_MS } from '@/lib/constants/layout';
import { DAYS_PER_WEEK } from '@/lib/constants/time';
import { createGestureGuard, GestureGuardContext } from '@/providers/GestureGuardContext';
import { WEEK_STRIP_HEIGHT } from '@/utils/home/homeLayout';

import { WeekPage } from './parts/WeekPage';

const ACTIVATION_DISTANCE = 12;
const ANIMATION = { type: 'timing', duration: SETTLE_DURATION_MS } as const;

// The most weeks that quick swipes can cover before the strip settles.
const MAX_WEEK_OFFSET = 26;
const PAGES = Array.from({ length: 2 * MAX_WEEK_OFFSET + 1 }, (_, pageIndex) => pageIndex);

/** Returns the shorter signed distance between two pages of the loop. */
function getWeekOffset(fromIndex: number, toIndex: number): number {
  return ((toIndex - fromIndex + PAGES.length + MAX_WEEK_OFFSET) % PAGES.length) - MAX_WEEK_OFFSET;
}

/**
 * The settled page always shows the selected day's week, so a day that is selected elsewhere needs
 * no scrolling. Its neighbors have content only during a swipe.
 */
export const WeekStrip = memo(function WeekStrip({ width }: { width: number }): ReactElement {
  const shiftDay = useSetAtom(shiftSelectedDayAtom);
  const [gestureGuard] = useState(createGestureGuard);
  const [settledIndex, setSettledIndex] = useState(0);
  const [isPaging, setIsPaging] = useState(false);

  const handleConfigureGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      const { beginGesture, endGesture } = gestureGuard;
      gesture
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => {
          'worklet';
          scheduleOnRN(beginGesture);
        })
        .onEnd(() => {
          'worklet';
          scheduleOnRN(endGesture);
        });
    },
    [gestureGuard]
  );

  function handleSettle(pageIndex: number): void {
    shiftDay(getWeekOffset(settledIndex, pageIndex) * DAYS_PER_WEEK);
    setSettledIndex(pageIndex);
    setIsPaging(false);
  }

  return (
    <GestureGuardContext value={gestureGuard}>
      <Carousel
        loop
        testID="week-strip"
        data={PAGES}
        itemSize={width}
        renderWindowSize={2}
        animation={ANIMATION}
        style={{ width, height: WEEK_STRIP_HEIGHT }}
        renderItem={({ index }) => (
          <View className="flex-1">
            {(isPaging || index === settledIndex) && (
              <WeekPage weekOffset={getWeekOffset(settledIndex, index)} />
            )}
          </View>
        )}
        onConfigurePanGesture={handleConfigureGesture}
        onScrollStart={() => setIsPaging(true)}
        onSnapToItem={handleSettle}
      />
    </GestureGuardContext>
  );
});
