import { useAtomValue } from 'jotai';
import { use, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { settingsAtom } from '@/atoms/settings';
import { useRuntime } from '@/hooks/useRuntime';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import type { IOccurrence } from '@/lib/types/occurrences';
import { GestureGuardContext } from '@/providers/GestureGuardContext';
import { createDragController } from '@/services/dial/dialDrag';
import { hitTestDial } from '@/utils/dial/hitTesting';
import type { IRingPlacement } from '@/utils/dial/ringPacking';
import { convertToDialPoint } from '@/utils/dial/viewCoordinates';

const LONG_PRESS_MS = 300;

/** Returns the gesture that moves or resizes an item after a long press. */
export function useDialDrag(placements: IRingPlacement<IOccurrence>[], scale: number): PanGesture {
  const gestureGuard = use(GestureGuardContext);
  const runtime = useRuntime();
  const { dragEnabled } = useAtomValue(settingsAtom);
  const controller = useMemo(() => createDragController(runtime), [runtime]);

  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .enabled(dragEnabled)
        .activateAfterLongPress(LONG_PRESS_MS)
        .onStart(({ x, y }) => {
          gestureGuard?.beginGesture();
          const point = convertToDialPoint(x, y, scale);
          const hit = hitTestDial(placements, point, TOUCH_TARGET_SIZE / scale);
          if (hit.type === 'items') controller.grabItem(hit.placements[0], point);
        })
        .onUpdate(({ x, y }) => controller.movePointer(convertToDialPoint(x, y, scale)))
        .onEnd((_, isCompleted) => {
          gestureGuard?.endGesture();
          controller.releaseItem(isCompleted);
        }),
    [controller, dragEnabled, gestureGuard, placements, scale]
  );
}
