import { atom } from 'jotai';

import type { TItemColor } from '@/lib/constants/palettes';
import type { TDayKey } from '@/lib/types/calendar';
import type { IItemTimes } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { IRingPlacement } from '@/utils/dial/ringPacking';

export interface IDragPreview extends IRingPlacement<IOccurrence> {
  times: IItemTimes;
}

/** The held item and its unsaved times. It changes once per 5-minute step. */
export const dragPreviewAtom = atom<IDragPreview | null>(null);

export const draggedItemIdAtom = atom((get) => get(dragPreviewAtom)?.item.id ?? null);

/** The open editor's draft, which the dial draws as a ghost arc. */
export const draftPreviewAtom = atom<(IItemTimes & { dayKey: TDayKey; color: TItemColor }) | null>(
  null
);
