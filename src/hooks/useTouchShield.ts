import { useSetAtom } from 'jotai';
import { useLayoutEffect } from 'react';

import { shieldLastTouchAtom } from '@/atoms/touchShield';

/**
 * For a component that changes what lies under the finger. Whenever it mounts or unmounts, or
 * `contentKey` changes, the second tap of a double tap is ignored.
 */
export function useTouchShield(contentKey?: unknown): void {
  const shieldLastTouch = useSetAtom(shieldLastTouchAtom);

  useLayoutEffect(() => {
    shieldLastTouch();
    return () => shieldLastTouch();
  }, [contentKey, shieldLastTouch]);
}
