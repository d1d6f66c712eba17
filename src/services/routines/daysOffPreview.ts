import { horizonDayKeyAtom, routineScheduleAtom } from '@/atoms/routines';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { Item } from '@/lib/types/Item';
import type { IOccurrence, TReadDay } from '@/lib/types/occurrences';
import type { IDaysOff } from '@/lib/types/Routine';
import { findItem, readDay } from '@/services/days';
import { readDaysOffChange } from '@/services/routines/daysOffEdits';
import { findRecord } from '@/storage/buckets';
import { addDays } from '@/utils/dayKeys';
import { compareOccurrences, isSplit, isTimed } from '@/utils/items/itemTimes';
import { buildOccurrence } from '@/utils/items/occurrences';
import { resolveItem } from '@/utils/items/resolveItem';
import { listExtraInstanceIds } from '@/utils/routines/daysOffChange';
import { isInstanceVisible } from '@/utils/routines/instances';

/** Returns a reader of days as they will be once `daysOff` is saved. */
export function createDaysOffPreview(runtime: IRuntime, daysOff: IDaysOff): TReadDay {
  const { store, database } = runtime;
  const { newSchedule, skippedPastIds, keptPastIds } = readDaysOffChange(
    runtime,
    daysOff.id,
    daysOff
  );

  function isRetained(item: IOccurrence): boolean {
    if (item.routineId === null || keptPastIds.includes(item.id)) return true;
    return isInstanceVisible(newSchedule, item.routineId, item);
  }

  function listRefilledItems(dayKey: TDayKey): Item[] {
    return listExtraInstanceIds(newSchedule, store.get(routineScheduleAtom), dayKey)
      .filter((id) => !skippedPastIds.includes(id) && !findItem(runtime, id))
      .flatMap(
        (id) => resolveItem(id, findRecord(database, { type: 'item', id }), newSchedule) ?? []
      );
  }

  return (dayKey) =>
    listRefilledItems(addDays(dayKey, -1))
      .filter(({ when }) => isTimed(when) && isSplit(when))
      .concat(listRefilledItems(dayKey))
      .flatMap((item) => buildOccurrence(item, dayKey, store.get(horizonDayKeyAtom)) ?? [])
      .concat(readDay(runtime, dayKey).filter(isRetained))
      .sort(compareOccurrences);
}
