import { routineScheduleAtom } from '@/atoms/routines';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import { readBucket } from '@/storage/buckets';
import { readMovedPointers } from '@/storage/pointers';
import { getDayBucketKey } from '@/utils/records/recordTypes';
import { findStateOnDay } from '@/utils/routines/histories';
import { isRoutineDay } from '@/utils/routines/instances';

/** Returns a predicate that is false for a day with no stored record and no routine that alerts. */
export function createAlertDayFilter({ database, store }: IRuntime): (dayKey: TDayKey) => boolean {
  const histories = [...store.get(routineScheduleAtom).histories.values()].filter(({ periods }) =>
    periods.some(({ state }) => state.alerts)
  );

  return (dayKey) =>
    readBucket(database, getDayBucketKey(dayKey)).length > 0 ||
    Object.keys(readMovedPointers(database, dayKey)).length > 0 ||
    histories.some((history) => {
      const state = findStateOnDay(history, dayKey);
      return state?.alerts && isRoutineDay(state, dayKey);
    });
}
