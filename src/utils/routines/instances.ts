import type { TDayKey } from '@/lib/types/calendar';
import type { IItemContent, Item } from '@/lib/types/Item';
import type { IDaysOff, IDaysOffFields, IRoutineState, Routine } from '@/lib/types/Routine';
import { pickItemDetails } from '@/utils/items/itemFields';
import { buildInstanceId, getHomeDayKey } from '@/utils/items/itemIds';
import { isTimed } from '@/utils/items/itemTimes';
import { findStateOnDay, type TRoutineHistories } from '@/utils/routines/histories';
import { isRepeatDay } from '@/utils/routines/repeats';

/** Everything that decides which instances a day has. */
export interface IRoutineSchedule {
  histories: TRoutineHistories;
  daysOff: IDaysOff[];
}

export function isDayOff({ range }: IDaysOffFields, dayKey: TDayKey): boolean {
  return range.firstDayKey <= dayKey && dayKey <= range.lastDayKey;
}

export function isKeptOnDaysOff(
  { isKeptByRoutineId }: IDaysOffFields,
  { id, times }: Pick<Routine, 'id' | 'times'>
): boolean {
  return isKeptByRoutineId[id] ?? times.endMin === null;
}

/** Tells whether a routine in `state` falls on `dayKey`, days off aside. */
export function isRoutineDay(state: IRoutineState, dayKey: TDayKey): boolean {
  const hasEnded = state.untilDayKey !== null && dayKey > state.untilDayKey;
  return state.active && state.deletion === null && !hasEnded && isRepeatDay(state.repeat, dayKey);
}

function hasInstance(
  { histories, daysOff }: IRoutineSchedule,
  id: string,
  dayKey: TDayKey
): boolean {
  const state = findStateOnDay(histories.get(id), dayKey);
  if (!state || !isRoutineDay(state, dayKey)) return false;
  return daysOff.every(
    (range) => !isDayOff(range, dayKey) || isKeptOnDaysOff(range, { id, times: state.times })
  );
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
