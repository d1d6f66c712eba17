import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { useWeekPaging } from '@/hooks/home/useWeekPaging';
import { createGestureGuard, GestureGuardContext } from '@/providers/GestureGuardContext';
import { WEEK_STRIP_HEIGHT } from '@/utils/home/homeLayout';

import { WeekPage } from './WeekPage';

// The carousel loops over three slots. At page 0 they hold this week, the next and the previous.
const WEEK_OFFSETS = [0, 1, -1];

function getWeekOffset(slotIndex: number, pageIndex: number): number {
  const slotCount = WEEK_OFFSETS.length;
  return WEEK_OFFSETS[(((slotIndex - pageIndex) % slotCount) + slotCount) % slotCount];
}

/**
 * The page in view always shows the selected day's week, so a day that is selected elsewhere needs
 * no scrolling. Its neighbors have content only during a swipe.
 */
export function WeekCarousel({ width }: { width: number }): ReactElement {
  const [gestureGuard] = useState(createGestureGuard);
  const { scrollOffset, pageIndex, isPaging, handleConfigureGesture } = useWeekPaging(
    width,
    gestureGuard
  );

  function renderSlot({ index }: { index: number }): ReactElement {
    const weekOffset = getWeekOffset(index, pageIndex);
    return (
      <View className="flex-1">
        {(isPaging || weekOffset === 0) && <WeekPage weekOffset={weekOffset} />}
      </View>
    );
  }

  return (
    <GestureGuardContext value={gestureGuard}>
      <Carousel
        loop
        testID="week-strip"
        data={WEEK_OFFSETS}
        itemSize={width}
        scrollOffsetValue={scrollOffset}
        style={{ width, height: WEEK_STRIP_HEIGHT }}
        renderItem={renderSlot}
        onConfigurePanGesture={handleConfigureGesture}
      />
    </GestureGuardContext>
  );
}
