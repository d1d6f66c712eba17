import { todayKeyAtom } from '@/atoms/clock';
import { localizerAtom } from '@/atoms/locale';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { EEditResult } from '@/lib/enums/EEditResult';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IItemTimes } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import { applyItemChanges } from '@/services/items/itemEdits';
import { describeDay } from '@/utils/forms/describeDraft';
import { buildTimedWhen, getDurationMin } from '@/utils/items/itemTimes';

/** `times` count from the midnight of the occurrence's day. A night can be dragged wholly off that day. */
export function saveDraggedTimes(
  runtime: IRuntime,
  item: IOccurrence,
  times: IItemTimes
): EEditResult {
  const { store } = runtime;
  const when = buildTimedWhen(item.dayKey, times);
  const changes = [{ type: 'update' as const, item, fields: { when } }];

  if (times.startMin >= MINUTES_PER_DAY || (times.endMin !== null && times.endMin <= 0)) {
    const date = describeDay(when.dayKey, store.get(todayKeyAtom), store.get(localizerAtom));
    return applyItemChanges(runtime, changes, 'notice.savedToDay', { date });
  }
  const isResized = getDurationMin(when) !== getDurationMin(item.when);
  return applyItemChanges(runtime, changes, isResized ? 'notice.saved' : 'notice.moved');
}
