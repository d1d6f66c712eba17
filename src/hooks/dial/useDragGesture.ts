import { useEffect, useMemo } from 'react';
import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDragCancellation } from '@/hooks/dial/useDragCancellation';
import { LONG_PRESS_MS } from '@/lib/constants/dial';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import type { IItemTimes } from '@/lib/types/Item';
import {
  advanceDrag,
  areTimesEqual,
  DRAG_SLOP,
  getDraggedTimes,
  type IDrag
} from '@/utils/dial/dragging';
import type { IDragSubject } from '@/utils/dial/dragSubjects';
import { findHandleDrag, findLongPressDrag, type IDragTargets } from '@/utils/dial/dragTargets';
import { findTarget } from '@/utils/dial/hitTesting';
import { getDistance } from '@/utils/dial/polar';
import { convertToDialPoint } from '@/utils/dial/viewCoordinates';

/** The only calls that reach the JavaScript thread. Each must keep its identity. */
export interface IDragListeners {
  onStart(subject: IDragSubject): void;
  onStep(times: IItemTimes): void;
  /** `times` is null if the drag was cancelled or changed nothing. */
  onEnd(times: IItemTimes | null): void;
}

interface ISharedTargets extends Pick<IDragTargets, 'handleOwners'> {
  /** Copying objects to the UI thread takes a native call for each value. A string takes one. */
  itemsJson: string;
}

interface IPanContext extends IDragListeners {
  scale: number;
  sharedTargets: SharedValue<ISharedTargets>;
  draggedTimes: SharedValue<IItemTimes | null>;
}

// A pan that finds nothing under the touch fails at once, which leaves the touch to swipes and taps.
function createPan(
  { scale, sharedTargets, draggedTimes, onStart, onStep, onEnd }: IPanContext,
  sharedDrag: SharedValue<IDrag | null>,
  { isLongPress }: { isLongPress: boolean }
): PanGesture {
  const findDrag = isLongPress ? findLongPressDrag : findHandleDrag;
  return Gesture.Pan()
    .maxPointers(1)
    .onTouchesDown(({ allTouches: [touch], numberOfTouches }, stateManager) => {
      const point = convertToDialPoint(touch.x, touch.y, scale);
      const targetSize = TOUCH_TARGET_SIZE / scale;
      const { itemsJson, handleOwners } = sharedTargets.get();
      // Only a long press can start on an item.
      const items: IDragTargets['items'] = isLongPress ? JSON.parse(itemsJson) : [];
      const drag = findDrag({ items, handleOwners }, point, targetSize);
      sharedDrag.set(numberOfTouches === 1 ? drag : null);

      // A held calendar event stays where it is, and the finger's movement must not change the day.
      const isOnItem = findTarget(items, point, targetSize);
      if (!sharedDrag.get() && (numberOfTouches > 1 || !isOnItem)) stateManager.fail();
    })
    .onStart(() => {
      const drag = sharedDrag.get();
      if (!drag) return;
      draggedTimes.set(drag.subject.times);
      scheduleOnRN(onStart, drag.subject);
    })
    .onUpdate(({ x, y }) => {
      const previousDrag = sharedDrag.get();
      if (!previousDrag) return;
      const drag = advanceDrag(previousDrag, convertToDialPoint(x, y, scale), scale);
      sharedDrag.set(drag);

      const times = getDraggedTimes(drag);
      if (areTimesEqual(times, draggedTimes.get())) return;
      draggedTimes.set(times);
      scheduleOnRN(onStep, times);
    })
    .onEnd((_, isCompleted) => {
      const drag = sharedDrag.get();
      const times = draggedTimes.get();
      const isChanged = isCompleted && drag && !areTimesEqual(times, drag.subject.times);
      scheduleOnRN(onEnd, isChanged ? times : null);
    });
}

/** Tracks a drag on the UI thread: of an item after a long press, or of a handle at once. */
export function useDragGesture(
  { items, handleOwners }: IDragTargets,
  scale: number,
  draggedTimes: SharedValue<IItemTimes | null>,
  { onStart, onStep, onEnd }: IDragListeners
): ComposedGesture {
  const sharedTargets = useSharedValue<ISharedTargets>({ itemsJson: '[]', handleOwners: [] });
  const itemDrag = useSharedValue<IDrag | null>(null);
  const handleDrag = useSharedValue<IDrag | null>(null);

  useEffect(
    () => sharedTargets.set({ itemsJson: JSON.stringify(items), handleOwners }),
    [sharedTargets, items, handleOwners]
  );
  useDragCancellation(() => {
    itemDrag.set(null);
    handleDrag.set(null);
  });

  return useMemo(() => {
    const context = { scale, sharedTargets, draggedTimes, onStart, onStep, onEnd };
    const itemPan = createPan(context, itemDrag, { isLongPress: true })
      .withTestId('item-drag')
      .activateAfterLongPress(LONG_PRESS_MS);
    const handlePan = createPan(context, handleDrag, { isLongPress: false })
      .withTestId('handle-drag')
      .manualActivation(true)
      .onTouchesMove(({ allTouches: [touch] }, stateManager) => {
        'worklet';
        const drag = handleDrag.get();
        const point = convertToDialPoint(touch.x, touch.y, scale);
        if (drag?.travelMin === null && getDistance(drag.pointer, point) * scale >= DRAG_SLOP)
          stateManager.activate();
      });
    return Gesture.Race(handlePan, itemPan);
  }, [scale, sharedTargets, draggedTimes, itemDrag, handleDrag, onStart, onStep, onEnd]);
}
