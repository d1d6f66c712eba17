import { atom } from 'jotai';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { TItemColor } from '@/lib/constants/palettes';
import type { IItemTimes, ITimedWhen } from '@/lib/types/Item';
import type { IDragSubject } from '@/utils/dial/dragSubjects';
import type { IPoint } from '@/utils/dial/polar';

export interface IDraggedArc extends Pick<IDragSubject, 'key' | 'ringIndex' | 'edges'> {
  title: string | null;
  isFromOutside?: boolean;
  color: TItemColor;
}

export interface IDialSurface {
  viewRef: RefObject<View | null>;
  /** The dragged arc's times on the UI thread, counted from the midnight of the day on the dial. */
  draggedTimes: SharedValue<IItemTimes | null>;
  /** The position of a drag from outside, while it is off the ring. */
  offRingPoint: SharedValue<IPoint | null>;
}

/** The mounted dial, for drags that start outside it. */
export const dialSurfaceAtom = atom<IDialSurface | null>(null);

/** What is being dragged. It changes only when a drag starts or ends. */
export const draggedArcAtom = atom<IDraggedArc | null>(null);

/** The unsaved times that the center shows. They change once per 5-minute step. */
export const draggedWhenAtom = atom<ITimedWhen | null>(null);

export const clearDragAtom = atom(null, (_, set) => {
  set(draggedArcAtom, null);
  set(draggedWhenAtom, null);
});

/** The open editor's draft, which the dial draws as a ghost arc. It can cross midnight. */
export const draftPreviewAtom = atom<(ITimedWhen & { color: TItemColor }) | null>(null);
