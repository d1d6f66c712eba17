import { dragPreviewAtom } from '@/atoms/dial';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IOccurrence } from '@/lib/types/occurrences';
import { applyItemChanges } from '@/services/items/itemEdits';
import { advanceDrag, beginDrag, getDraggedTimes, type IDrag } from '@/utils/dial/dragging';
import { getMinuteAt, type IPoint } from '@/utils/dial/polar';
import type { IRingPlacement } from '@/utils/dial/ringPacking';

export interface IDragController {
  grabItem(placement: IRingPlacement<IOccurrence>, point: IPoint): void;
  movePointer(point: IPoint): void;
  /** Saves the new times if `shouldSave`. Nothing is written before this. */
  releaseItem(shouldSave: boolean): void;
}

export function createDragController(runtime: IRuntime): IDragController {
  const { platform, store } = runtime;
  let drag: IDrag | null = null;

  return {
    grabItem(placement, point) {
      drag = beginDrag(placement, getMinuteAt(point));
      store.set(dragPreviewAtom, { ...placement, times: drag.originalTimes });
      platform.playHapticTick();
    },
    movePointer(point) {
      const preview = store.get(dragPreviewAtom);
      if (!drag || !preview) return;
      drag = advanceDrag(drag, getMinuteAt(point));

      const times = getDraggedTimes(drag);
      if (times.startMin === preview.times.startMin && times.endMin === preview.times.endMin)
        return;
      store.set(dragPreviewAtom, { ...preview, times });
      platform.playHapticTick();
    },
    releaseItem(shouldSave) {
      const preview = store.get(dragPreviewAtom);
      drag = null;
      store.set(dragPreviewAtom, null);
      if (preview && shouldSave)
        applyItemChanges(
          runtime,
          [
            {
              type: 'update',
              item: preview.item,
              fields: { when: { dayKey: preview.item.dayKey, ...preview.times } }
            }
          ],
          'notice.moved'
        );
    }
  };
}
