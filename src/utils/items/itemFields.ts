import type { IItemContent, IItemDetails, IItemProgress } from '@/lib/types/Item';
import { pickFields } from '@/utils/collections';

const DETAIL_FIELD_NAMES = ['title', 'color', 'alerts', 'earlyAlertMin', 'fixed'] as const;

/** Changing one of these detaches an instance from its routine. */
export const CONTENT_FIELD_NAMES = [...DETAIL_FIELD_NAMES, 'when'] as const;

export const ITEM_FIELD_NAMES = [
  ...CONTENT_FIELD_NAMES,
  'done',
  'doneDayKey',
  'dismissed'
] as const;

export const NO_PROGRESS: IItemProgress = { done: false, doneDayKey: null, dismissed: false };

export function pickItemDetails(source: IItemDetails): IItemDetails {
  return pickFields(source, DETAIL_FIELD_NAMES);
}

export function pickItemContent(source: IItemContent): IItemContent {
  return pickFields(source, CONTENT_FIELD_NAMES);
}
