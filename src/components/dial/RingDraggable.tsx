import { type ReactElement, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { type IRingDropOptions, useRingDrop } from '@/hooks/dial/useRingDrop';
import { createGestureGuard, GestureGuardContext } from '@/providers/GestureGuardContext';

interface IRingDraggableProps extends IRingDropOptions {
  children: ReactNode;
}

/** After a long press its child dims, and the dial draws what the finger carries. */
export function RingDraggable({ children, ...dropOptions }: IRingDraggableProps): ReactElement {
  const [ownGestureGuard] = useState(createGestureGuard);
  const gestureGuard = use(GestureGuardContext) ?? ownGestureGuard;
  const { gesture, isDragging } = useRingDrop(dropOptions, gestureGuard);

  return (
    <GestureGuardContext value={gestureGuard}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={{ flexShrink: 1, opacity: isDragging ? 0.4 : 1 }}>
          {children}
        </View>
      </GestureDetector>
    </GestureGuardContext>
  );
}
