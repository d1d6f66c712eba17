import { useStore } from 'jotai';
import { useEffect, useMemo, useRef } from 'react';
import type { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { clearDragAtom, dialSurfaceAtom, type IDialSurface } from '@/atoms/dial';
import type { IItemTimes } from '@/lib/types/Item';
import type { IPoint } from '@/utils/dial/polar';

/** Publishes the dial as a drop target while it is mounted. Unmounting ends any drag. */
export function useDialSurface(): IDialSurface {
  const store = useStore();
  const viewRef = useRef<View>(null);
  const draggedTimes = useSharedValue<IItemTimes | null>(null);
  const offRingPoint = useSharedValue<IPoint | null>(null);
  const surface = useMemo(
    () => ({ viewRef, draggedTimes, offRingPoint }),
    [draggedTimes, offRingPoint]
  );

  useEffect(() => {
    store.set(dialSurfaceAtom, surface);
    return () => {
      store.set(dialSurfaceAtom, null);
      store.set(clearDragAtom);
    };
  }, [store, surface]);

  return surface;
}
