import type { TItemColor } from '@/lib/constants/palettes';
import type { IItemTimes, TItemState } from '@/lib/types/Item';

/** How an item is drawn. `timeless` is for a picture, which has no current time. */
export type TAppearance = TItemState | 'due' | 'preview' | 'timeless';

export type TEdge = 'start' | 'end';

/** Unsaved times, drawn as a dashed arc with a handle at each end. They can cross midnight. */
export interface IDialProposal {
  times: IItemTimes;
  color: TItemColor;
  /** Called on each 5-minute step of a drag, with `startMin` in 0–1439. */
  onChange(times: IItemTimes): void;
}
