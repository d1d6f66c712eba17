import { getItemSource } from '@/services/forms/editorSources';
import { saveItemDraft } from '@/services/forms/saveDrafts';

import { buildRepeat } from './builders';

/** Saves `item` with a daily repeat, as its editor does. */
export function convertToRoutine(device, item) {
  const { defaults } = getItemSource(device, item);
  const repeat = buildRepeat([1, 2, 3, 4, 5, 6, 7], item.when.dayKey);
  return saveItemDraft(device, item, defaults, {
    ...defaults,
    recurrence: { repeat, untilDayKey: null }
  });
}
