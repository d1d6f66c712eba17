import { WIDGET_DIAL } from '@/lib/constants/widgets';
import type { IItemTimes } from '@/lib/types/Item';
import type { ISnapshotItem } from '@/lib/types/IWidgetPublisher';
import { getEndMin } from '@/utils/items/itemTimes';

export interface IWidgetArc extends Pick<
  ISnapshotItem,
  'dayKey' | 'startMin' | 'endMin' | 'color' | 'done'
> {
  ringIndex: number;
}

// Of two items with one start, the longer takes the outer ring.
function comparePackingOrder(first: IItemTimes, second: IItemTimes): number {
  return first.startMin - second.startMin || getEndMin(second) - getEndMin(first);
}

/** Puts each of a day's items on the outermost ring that is free at its start, or leaves it out. */
export function listWidgetArcs(items: ISnapshotItem[]): IWidgetArc[] {
  const arcs: IWidgetArc[] = [];
  const freeFromMinutes = WIDGET_DIAL.ringRadii.map(() => 0);

  for (const { dayKey, startMin, endMin, color, done } of [...items].sort(comparePackingOrder)) {
    const ringIndex = freeFromMinutes.findIndex((minute) => minute <= startMin);
    if (ringIndex === -1) continue;
    freeFromMinutes[ringIndex] = endMin ?? startMin + 1;
    arcs.push({ dayKey, startMin, endMin, color, done, ringIndex });
  }
  return arcs;
}
