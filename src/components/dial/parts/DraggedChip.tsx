import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { draggedArcAtom } from '@/atoms/dial';
import { AppText } from '@/components/text/AppText';
import type { IPoint } from '@/utils/dial/polar';

// The chip floats this many points above the finger, which would hide it.
const FINGER_CLEARANCE = 28;

interface IDraggedChipProps {
  point: SharedValue<IPoint | null>;
  scale: number;
}

/** Follows a drag from outside the dial until it reaches the ring. */
export function DraggedChip({ point, scale }: IDraggedChipProps): ReactElement | null {
  const draggedArc = useAtomValue(draggedArcAtom);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = point.get() ?? { x: 0, y: 0 };
    return {
      opacity: point.get() ? 1 : 0,
      transform: [{ translateX: x * scale }, { translateY: y * scale - FINGER_CLEARANCE }]
    };
  });

  if (!draggedArc?.isFromOutside) return null;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      <Animated.View style={animatedStyle}>
        <View className="max-w-48 rounded-full border border-separator bg-card px-3 py-1.5">
          <AppText variant="chip" numberOfLines={1}>
            {draggedArc.title}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
}
