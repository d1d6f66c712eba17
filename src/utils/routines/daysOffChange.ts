import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { Item } from '@/lib/types/Item';
import type { IDaysOff } from '@/lib/types/Routine';
import { countDaysBetween, listDayKeys } from '@/utils/dayKeys';
import { getItemState, isTimed } from '@/utils/items/itemTimes';
import { resolveItem } from '@/utils/items/resolveItem';
import type { TDayRange } from '@/utils/month/dayRanges';
import { type IRoutineSchedule, listInstanceIds } from '@/utils/routines/instances';

interface IDaysOffUpdate {
  id: string;
  /** Undefined removes range `id`. */
  daysOff: IDaysOff | undefined;
  /** When range `id` was saved. */
  savedClock: IClockReading;
}

/** The schedule after an update, and the past instances that the update must not alter. */
export interface IDaysOffChange {
  newSchedule: IRoutineSchedule;
  /** Excludes the instances that had passed before `savedClock`, so those can return. */
  skippedPastIds: string[];
  /** The instances that the saved range kept and `newSchedule` lacks. */
  keptPastIds: string[];
}

/** A night that started on an earlier day is past, even while it runs. */
function isPast({ when }: Item, clock: IClockReading): boolean {
  return isTimed(when) && getItemState({ ...when, done: false }, clock) === 'past';
}

function listBegunDayKeys({ firstDayKey, lastDayKey }: TDayRange, todayKey: TDayKey): TDayKey[] {
  const dayCount = countDaysBetween(firstDayKey, lastDayKey) + 1;
  return listDayKeys(firstDayKey, dayCount).filter((dayKey) => dayKey <= todayKey);
}

/** Lists the instances of `dayKey` that `schedule` has and `baseSchedule` lacks. */
export function listExtraInstanceIds(
  schedule: IRoutineSchedule,
  baseSchedule: IRoutineSchedule,
  dayKey: TDayKey
): string[] {
  const baseIds = new Set(listInstanceIds(baseSchedule, dayKey));
  return listInstanceIds(schedule, dayKey).filter((id) => !baseIds.has(id));
}

export function computeDaysOffChange(
  schedule: IRoutineSchedule,
  { id, daysOff, savedClock }: IDaysOffUpdate,
  clock: IClockReading
): IDaysOffChange {
  const savedRange = schedule.daysOff.find((saved) => saved.id === id)?.range;
  const begunDayKeys = savedRange ? listBegunDayKeys(savedRange, clock.todayKey) : [];
  const otherDaysOff = schedule.daysOff.filter((saved) => saved.id !== id);
  const newSchedule = { ...schedule, daysOff: otherDaysOff.concat(daysOff ?? []) };

  function listExtraPastItems(source: IRoutineSchedule, base: IRoutineSchedule): Item[] {
    return begunDayKeys
      .flatMap((dayKey) => listExtraInstanceIds(source, base, dayKey))
      .flatMap((itemId) => resolveItem(itemId, undefined, source) ?? [])
      .filter((item) => isPast(item, clock));
  }

  return {
    newSchedule,
    skippedPastIds: listExtraPastItems({ ...schedule, daysOff: otherDaysOff }, schedule)
      .filter((item) => !isPast(item, savedClock))
      .map((item) => item.id),
    keptPastIds: listExtraPastItems(schedule, newSchedule).map((item) => item.id)
  };
}
