import { localizerAtom } from '@/atoms/locale';
import { routineHistoriesAtom } from '@/atoms/routines';
import type { TGetText } from '@/i18n/translator';
import type { EEditResult } from '@/lib/enums/EEditResult';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TItemChange } from '@/lib/types/Item';
import { createDayReader, findItem } from '@/services/days';
import { applyItemChanges } from '@/services/items/itemEdits';
import { showNotice } from '@/services/notices';
import { groupValues } from '@/utils/collections';
import { buildCopyChanges } from '@/utils/month/dayCopy';

const COUNT_TEXT_KEYS = {
  create: 'calendar.addedCount',
  update: 'calendar.updatedCount',
  skip: 'calendar.skippedCount'
} as const;

function describeCounts(results: (TItemChange | null)[], getText: TGetText): string {
  const resultsByType = groupValues(results, (change) => change?.type ?? 'skip');
  return Object.entries(COUNT_TEXT_KEYS)
    .flatMap(([type, textKey]) => {
      const count = resultsByType.get(type)?.length;
      return count ? getText(textKey, { count }) : [];
    })
    .join(getText('time.listSeparator'));
}

/** Copies a day's items to `targetDayKeys`, with one Undo. The notice counts the results. */
export function copyDay(
  runtime: IRuntime,
  sourceDayKey: TDayKey,
  targetDayKeys: TDayKey[]
): EEditResult {
  const results = buildCopyChanges(sourceDayKey, targetDayKeys, {
    readDay: createDayReader(runtime),
    findItem: (itemId) => findItem(runtime, itemId),
    histories: runtime.store.get(routineHistoriesAtom)
  });
  const changes = results.filter((change) => change !== null);
  if (changes.length === 0)
    showNotice(runtime, 'calendar.nothingCopied', { count: results.length });

  const counts = describeCounts(results, runtime.store.get(localizerAtom).getText);
  return applyItemChanges(runtime, changes, 'calendar.copied', { counts });
}
