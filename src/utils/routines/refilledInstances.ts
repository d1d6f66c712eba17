import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { TWhen } from '@/lib/types/Item';
import type { IDaysOff } from '@/lib/types/Routine';
import { countDaysBetween, listDayKeys } from '@/utils/dayKeys';
import { getEndMin, isTimed } from '@/utils/items/itemTimes';
import { resolveItem } from '@/utils/items/resolveItem';
import type { TDayRange } from '@/utils/month/dayRanges';
import { type IRoutineSchedule, listInstanceIds } from '@/utils/routines/instances';

function hasEnded(when: TWhen, { todayKey, minuteOfDay }: IClockReading): boolean {
  const nowMin = countDaysBetween(when.dayKey, todayKey) * MINUTES_PER_DAY + minuteOfDay;
  return isTimed(when) && getEndMin(when) <= nowMin;
}

function listBegunDayKeys({ firstDayKey, lastDayKey }: TDayRange, todayKey: TDayKey): TDayKey[] {
  const dayCount = countDaysBetween(firstDayKey, lastDayKey) + 1;
  return listDayKeys(firstDayKey, dayCount).filter((dayKey) => dayKey <= todayKey);
}

/**
 * Lists the instances that the days off of `schedule` skip and `newDaysOff` would not, and that
 * ended between `savedClock` and `clock`.
 */
export function listRefilledPastIds(
  schedule: IRoutineSchedule,
  newDaysOff: IDaysOff[],
  savedClock: IClockReading,
  clock: IClockReading
): string[] {
  const newSchedule = { ...schedule, daysOff: newDaysOff };

  function listRefilledIds(dayKey: TDayKey): string[] {
    const currentIds = listInstanceIds(schedule, dayKey);
    return listInstanceIds(newSchedule, dayKey).filter((id) => !currentIds.includes(id));
  }

  return schedule.daysOff
    .filter((daysOff) => !newDaysOff.includes(daysOff))
    .flatMap(({ range }) => listBegunDayKeys(range, clock.todayKey))
    .flatMap(listRefilledIds)
    .flatMap((id) => resolveItem(id, undefined, newSchedule) ?? [])
    .filter(({ when }) => hasEnded(when, clock) && !hasEnded(when, savedClock))
    .map(({ id }) => id);
}
