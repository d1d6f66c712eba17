import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/lib/constants/layout';

/** Reanimated skips the fade when Reduce Motion is on. */
export function FadeInView(viewProps: ViewProps): ReactElement {
  return <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} {...viewProps} />;
}
