import { createEditedDayKeysAtom } from '@/atoms/nextInstance';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IOccurrence } from '@/lib/types/occurrences';
import { readDay } from '@/services/days';
import { isSecondHalf } from '@/utils/items/itemTimes';

/** Lists the instances of a routine that start on `dayKey`, those moved there included. */
export function listDayInstances(
  runtime: IRuntime,
  routineId: string,
  dayKey: TDayKey
): IOccurrence[] {
  return readDay(runtime, dayKey).filter(
    (item) => item.routineId === routineId && !isSecondHalf(item)
  );
}

/** Counts the days that hold an upcoming, detached instance of a routine. */
export function countEditedDays({ store }: IRuntime, routineId: string): number {
  return store.get(createEditedDayKeysAtom(routineId)).length;
}
