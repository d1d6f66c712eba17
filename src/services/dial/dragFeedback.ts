import { draggedWhenAtom } from '@/atoms/dial';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IItemTimes } from '@/lib/types/Item';
import { buildTimedWhen } from '@/utils/items/itemTimes';

/** Shows the dragged times in the center and plays a haptic. Null means that the drag is off the dial. */
export function showDragStep({ store, platform }: IRuntime, times: IItemTimes | null): void {
  store.set(draggedWhenAtom, times && buildTimedWhen(store.get(selectedDayKeyAtom), times));
  platform.playHapticTick();
}
