import { useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { lastPressedControlAtom } from '@/atoms/focus';
import { useRuntime } from '@/hooks/useRuntime';
import type { IFocusTargets } from '@/lib/types/IPlatformServices';

/** Moves focus into the views of the returned refs on mount, and back to the opener on unmount. */
export function useSheetFocus(): Omit<IFocusTargets, 'openerRef'> {
  const { platform, store } = useRuntime();
  const sheetRef = useRef<View>(null);
  const firstControlRef = useRef<View>(null);

  useEffect(() => {
    const openerRef = store.get(lastPressedControlAtom)?.viewRef ?? null;
    return platform.captureFocus({ sheetRef, firstControlRef, openerRef });
  }, [platform, store]);

  return { sheetRef, firstControlRef };
}
