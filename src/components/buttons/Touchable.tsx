import { type ReactElement, use } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { GestureGuardContext } from '@/providers/GestureGuardContext';

export interface ITouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** The base of everything that can be tapped: a button by default, dimmed while pressed. */
export function Touchable({
  className = '',
  onPress,
  ...pressableProps
}: ITouchableProps): ReactElement {
  const gestureGuard = use(GestureGuardContext);

  function handlePress(): void {
    if (!gestureGuard?.isGestureActive()) onPress();
  }

  return (
    <Pressable
      role="button"
      className={`active:opacity-60 ${className}`}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}
