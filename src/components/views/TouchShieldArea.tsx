import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { type GestureResponderEvent, View, type ViewProps } from 'react-native';

import { lastPressedControlAtom } from '@/atoms/focus';
import { beginTouchAtom, shieldedPointAtom, shieldLastTouchAtom } from '@/atoms/touchShield';

const DOUBLE_TAP_TIMEOUT_MS = 400;
const SHIELD_SIZE = 64;

// On Android, gesture handlers receive touches through a view whose background is fully transparent.
const SHIELD_COLOR = '#80808001';

function TouchShield(): ReactElement | null {
  const [point, setPoint] = useAtom(shieldedPointAtom);
  const pressedControl = useAtomValue(lastPressedControlAtom);
  const shieldLastTouch = useSetAtom(shieldLastTouchAtom);

  // A control that unmounts when it is pressed leaves its place to another.
  useLayoutEffect(() => {
    if (pressedControl?.viewRef.current === null) shieldLastTouch();
  }, [pressedControl, shieldLastTouch]);

  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => setPoint(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [point, setPoint]);

  if (!point) return null;
  return (
    <View
      testID="touch-shield"
      style={{
        position: 'absolute',
        backgroundColor: SHIELD_COLOR,
        left: point.pageX - SHIELD_SIZE / 2,
        top: point.pageY - SHIELD_SIZE / 2,
        width: SHIELD_SIZE,
        height: SHIELD_SIZE
      }}
    />
  );
}

/**
 * The root view of a window. When a tap replaces what was under it, an invisible view covers that
 * point for the length of a double tap. Touches elsewhere are unaffected.
 */
export function TouchShieldArea({ children, ...viewProps }: ViewProps): ReactElement {
  const beginTouch = useSetAtom(beginTouchAtom);

  function handleTouchStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    beginTouch({ pageX, pageY });
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouchStart} {...viewProps}>
      {children}
      <TouchShield />
    </View>
  );
}
