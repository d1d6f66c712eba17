import { useStore } from 'jotai';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { clearDragAtom } from '@/atoms/dial';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';

/** Cancels a drag when its coordinates become invalid: the window or the selected day changes. */
export function useDragCancellation(onCancel: () => void): void {
  const store = useStore();
  const cancelDrag = useLatestCallback(() => {
    onCancel();
    store.set(clearDragAtom);
  });

  useEffect(() => {
    const windowSubscription = Dimensions.addEventListener('change', cancelDrag);
    const unsubscribeFromDay = store.sub(selectedDayKeyAtom, cancelDrag);
    return () => {
      windowSubscription.remove();
      unsubscribeFromDay();
    };
  }, [store, cancelDrag]);
}
