import { useStore } from 'jotai';
import { type ReactElement, type RefObject, use, useRef } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { lastPressedControlAtom } from '@/atoms/focus';
import { markTouchHandledAtom } from '@/atoms/touchShield';
import { GestureGuardContext } from '@/providers/GestureGuardContext';

export interface ITouchableProps extends Omit<PressableProps, 'onPress'> {
  ref?: RefObject<View | null>;
  onPress: () => void;
}

/** The base of everything that can be tapped: a button by default, dimmed while pressed. */
export function Touchable({
  ref,
  className = '',
  onPress,
  ...pressableProps
}: ITouchableProps): ReactElement {
  const store = useStore();
  const gestureGuard = use(GestureGuardContext);
  const ownRef = useRef<View>(null);
  const viewRef = ref ?? ownRef;

  function handlePress(): void {
    if (gestureGuard?.isGestureActive()) return;
    store.set(lastPressedControlAtom, { viewRef });
    store.set(markTouchHandledAtom);
    onPress();
  }

  return (
    <Pressable
      ref={viewRef}
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
