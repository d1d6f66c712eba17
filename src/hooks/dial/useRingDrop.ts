import { useAtomValue } from 'jotai';
import { useEffect, useId, useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';

import { clearDragAtom, dialSurfaceAtom, draggedArcAtom, draggedWhenAtom } from '@/atoms/dial';
import { useDragCancellation } from '@/hooks/dial/useDragCancellation';
import { useRuntime } from '@/hooks/useRuntime';
import { DIAL_SIZE, LONG_PRESS_MS } from '@/lib/constants/dial';
import type { TItemColor } from '@/lib/constants/palettes';
import type { IItemTimes, ITimedWhen } from '@/lib/types/Item';
import type { IGestureGuard } from '@/providers/GestureGuardContext';
import { showDragStep } from '@/services/dial/dragFeedback';
import { areTimesEqual, getDropTimes } from '@/utils/dial/dragging';
import type { IPoint } from '@/utils/dial/polar';
import { convertToDialPoint } from '@/utils/dial/viewCoordinates';

export interface IRingDropOptions {
  title: string;
  color: TItemColor;
  durationMin: number;
  /** Not called for a release off the ring. */
  onDrop(when: ITimedWhen): void;
}

interface IRingDrop {
  gesture: PanGesture;
  isDragging: boolean;
}

/** Tracks a long press that starts outside the dial and drops a task on its ring. */
export function useRingDrop(options: IRingDropOptions, gestureGuard: IGestureGuard): IRingDrop {
  const { title, color, durationMin, onDrop } = options;
  const runtime = useRuntime();
  const { store } = runtime;
  const key = useId();
  const surface = useAtomValue(dialSurfaceAtom);
  const draggedTimes = surface?.draggedTimes;
  const offRingPoint = surface?.offRingPoint;
  const dialFrame = useSharedValue<(IPoint & { scale: number }) | null>(null);
  const [isDragging, setIsDragging] = useState(false);

  const handleStart = useLatestCallback(() => {
    gestureGuard.beginGesture();
    setIsDragging(true);
    store.set(draggedArcAtom, { key, ringIndex: 0, edges: [], title, color, isFromOutside: true });
    showDragStep(runtime, null);
    surface?.viewRef.current?.measure((_left, _top, width, _height, x, y) =>
      dialFrame.set({ x, y, scale: width / DIAL_SIZE })
    );
  });
  const handleStep = useLatestCallback((times: IItemTimes | null) => {
    if (store.get(draggedArcAtom)) showDragStep(runtime, times);
  });
  const handleEnd = useLatestCallback((isCompleted: boolean) => {
    gestureGuard.endGesture();
    setIsDragging(false);
    const when = store.get(draggedWhenAtom);
    store.set(clearDragAtom);
    offRingPoint?.set(null);
    if (isCompleted && when) onDrop(when);
  });

  useDragCancellation(() => dialFrame.set(null));

  // A sync can remove the dragged view, and its gesture then never ends.
  useEffect(
    () => () => {
      if (store.get(draggedArcAtom)?.key === key) handleEnd(false);
    },
    [store, key, handleEnd]
  );

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('ring-drop')
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart(() => {
          dialFrame.set(null);
          draggedTimes?.set(null);
          scheduleOnRN(handleStart);
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
          const frame = dialFrame.get();
          const point =
            frame && convertToDialPoint(absoluteX - frame.x, absoluteY - frame.y, frame.scale);
          const times = point && getDropTimes(point, durationMin);
          offRingPoint?.set(times ? null : point);
          if (!draggedTimes || areTimesEqual(times, draggedTimes.get())) return;
          draggedTimes.set(times);
          scheduleOnRN(handleStep, times);
        })
        .onEnd((_, isCompleted) => {
          scheduleOnRN(handleEnd, isCompleted);
        }),
    [dialFrame, draggedTimes, durationMin, offRingPoint, handleStart, handleStep, handleEnd]
  );
  return { gesture, isDragging };
}
