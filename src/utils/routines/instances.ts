import type { TDayKey } from '@/lib/types/calendar';
import type { IItemContent, IItemTimes, Item } from '@/lib/types/Item';
import type {
  IDaysOff,
  IDaysOffFields,
  IRoutineFields,
  IRoutineState,
  Routine
} from '@/lib/types/Routine';
import { addDays } from '@/utils/dayKeys';
import { pickItemDetails } from '@/utils/items/itemFields';
import { buildInstanceId, getHomeDayKey } from '@/utils/items/itemIds';
import { isTimed } from '@/utils/items/itemTimes';
import { isInRange } from '@/utils/month/dayRanges';
import {
  findPeriodOnDay,
  findStateOnDay,
  type TRoutineHistories
} from '@/utils/routines/histories';
import { isRepeatDay } from '@/utils/routines/repeats';
import { isSameNight } from '@/utils/routines/sameNight';

/** Everything that decides which instances a day has. */
export interface IRoutineSchedule {
  histories: TRoutineHistories;
  daysOff: IDaysOff[];
}

/** What days off need to know of a routine. One that is not saved yet has no `id`. */
export interface IRoutineReference {
  id?: string;
  times: IItemTimes;
}

export function isKeptOnDaysOff(
  { isKeptByRoutineId }: Pick<IDaysOffFields, 'isKeptByRoutineId'>,
  { id, times }: IRoutineReference
): boolean {
  const isKeptByChoice = id === undefined ? undefined : isKeptByRoutineId[id];
  return isKeptByChoice ?? times.endMin === null;
}

export function isSkippedOnDay(
  daysOff: IDaysOffFields,
  routine: IRoutineReference,
  dayKey: TDayKey
): boolean {
  return isInRange(daysOff.range, dayKey) && !isKeptOnDaysOff(daysOff, routine);
}

/** Tells whether a routine is neither paused nor ended on `dayKey`. */
export function isRunningOn({ active, untilDayKey }: IRoutineFields, dayKey: TDayKey): boolean {
  return active && (untilDayKey === null || dayKey <= untilDayKey);
}

/** Tells whether a routine in `state` falls on `dayKey`, days off aside. */
export function isRoutineDay(state: IRoutineState, dayKey: TDayKey): boolean {
  return state.deletion === null && isRunningOn(state, dayKey) && isRepeatDay(state.repeat, dayKey);
}

// When `times` moves across midnight, as from 23:00 to 00:30, the last instance with the old times
// and the first with the new ones are the same night. The earlier one stays.
function isCoveredByPreviousNight(
  schedule: IRoutineSchedule,
  { id, times }: Pick<Routine, 'id' | 'times'>,
  dayKey: TDayKey
): boolean {
  const history = schedule.histories.get(id);
  if (findPeriodOnDay(history, dayKey)?.fromDayKey !== dayKey) return false;
  const previousDayKey = addDays(dayKey, -1);
  const previous = findStateOnDay(history, previousDayKey);
  const isCovered = previous !== undefined && isSameNight(previous.times, times);
  return isCovered && hasInstance(schedule, id, previousDayKey);
}

function hasInstance(schedule: IRoutineSchedule, id: string, dayKey: TDayKey): boolean {
  const state = findStateOnDay(schedule.histories.get(id), dayKey);
  if (!state || !isRoutineDay(state, dayKey)) return false;
  const routine = { id, times: state.times };
  if (schedule.daysOff.some((daysOff) => isSkippedOnDay(daysOff, routine, dayKey))) return false;
  return !isCoveredByPreviousNight(schedule, routine, dayKey);
}

export function listInstanceIds(schedule: IRoutineSchedule, dayKey: TDayKey): string[] {
  return [...schedule.histories.keys()]
    .filter((routineId) => hasInstance(schedule, routineId, dayKey))
    .map((routineId) => buildInstanceId(routineId, dayKey));
}

/** Returns what the routine gives an instance on `dayKey`, whether or not it falls on that day. */
export function getInstanceContent(
  { histories }: IRoutineSchedule,
  routineId: string,
  dayKey: TDayKey
): IItemContent | undefined {
  const history = histories.get(routineId);
  const state = findStateOnDay(history, dayKey) ?? history?.periods[0].state;
  return state && { ...pickItemDetails(state), when: { dayKey, ...state.times } };
}

/** A ticked instance always shows. A detached one shows unless its routine's deletion removed it. */
export function isInstanceVisible(
  schedule: IRoutineSchedule,
  routineId: string,
  item: Item
): boolean {
  if (item.done || !isTimed(item.when)) return true;
  if (!item.detached) return hasInstance(schedule, routineId, getHomeDayKey(item.id));
  return (
    findStateOnDay(schedule.histories.get(routineId), item.when.dayKey)?.deletion !==
    'removeDetached'
  );
}
