import { EDatabaseKey } from '@/lib/enums/EDatabaseKey';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IOccurrence } from '@/lib/types/occurrences';
import { readDay } from '@/services/days';
import { getItemState, isSecondHalf } from '@/utils/items/itemTimes';
import { readClock } from '@/utils/wallClock';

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

/** Counts the days that hold an upcoming, detached instance of a routine. It scans every stored key. */
export function countEditedDays(runtime: IRuntime, routineId: string): number {
  const clock = readClock(runtime.platform.clock);
  const storedDayKeys = [EDatabaseKey.DAY_PREFIX, EDatabaseKey.MOVED_PREFIX].flatMap((prefix) =>
    runtime.database.listKeys(prefix).map((key) => key.slice(prefix.length))
  );
  return [...new Set(storedDayKeys)].filter(
    (dayKey) =>
      dayKey >= clock.todayKey &&
      listDayInstances(runtime, routineId, dayKey).some(
        (item) => item.detached && getItemState(item, clock) === 'upcoming'
      )
  ).length;
}
