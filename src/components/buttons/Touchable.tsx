import { useStore } from 'jotai';
import { type ReactElement, type RefObject, use, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle
} from 'react-native';

import { lastPressedControlAtom } from '@/atoms/focus';
import { markTouchHandledAtom } from '@/atoms/touchShield';
import { GestureGuardContext } from '@/providers/GestureGuardContext';

export interface ITouchableProps extends Omit<PressableProps, 'onPress'> {
  ref?: RefObject<View | null>;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

/** The base of everything that can be tapped: a button by default, dimmed while pressed. */
export function Touchable({
  ref,
  className,
  style,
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

  // Without a class name, it skips NativeWind's wrapper.
  const styleProps: PressableProps = className
    ? { className: `active:opacity-60 ${className}`, style }
    : { cssInterop: false, style: ({ pressed }) => [style, pressed && styles.pressed] };

  return (
    <Pressable
      ref={viewRef}
      role="button"
      onPress={handlePress}
      {...styleProps}
      {...pressableProps}
    />
  );
}
