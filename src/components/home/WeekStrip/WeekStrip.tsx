import { memo, type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { WEEK_STRIP_HEIGHT } from '@/utils/home/homeLayout';

import { WeekCarousel } from './parts/WeekCarousel';
import { WeekPage } from './parts/WeekPage';

/** The first frame draws the same week without the carousel, whose worklets would delay it. */
export const WeekStrip = memo(function WeekStrip({ width }: { width: number }): ReactElement {
  const isFirstFrame = useDeferredValue(false, true);
  if (!isFirstFrame) return <WeekCarousel width={width} />;

  return (
    <View style={{ width, height: WEEK_STRIP_HEIGHT }}>
      <WeekPage weekOffset={0} />
    </View>
  );
});
