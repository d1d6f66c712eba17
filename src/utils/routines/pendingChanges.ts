import type { TDayKey } from '@/lib/types/calendar';
import type { IRoutineFields, IRoutineState, Routine } from '@/lib/types/Routine';
import { addDays } from '@/utils/dayKeys';
import { pickChangedFields } from '@/utils/json';
import {
  compareRoutines,
  type IRoutineHistory,
  type IRoutinePeriod,
  isRoutineDeleted,
  type TRoutineHistories
} from '@/utils/routines/histories';

/** A change that the user held back from the days already filled. */
export interface IPendingChange {
  fromDayKey: TDayKey;
  fields: Partial<IRoutineFields>;
}

export interface IRoutineOverview extends Routine {
  /** In date order. The other fields do not include them. */
  pendingChanges: IPendingChange[];
}

/**
 * Lists the period in effect tomorrow, then every later one. An applied change starts by tomorrow,
 * so the later periods are the pending changes.
 */
export function listUpcomingPeriods(
  { periods }: IRoutineHistory,
  todayKey: TDayKey
): IRoutinePeriod[] {
  const tomorrowKey = addDays(todayKey, 1);
  const currentIndex = periods.findLastIndex(({ fromDayKey }) => fromDayKey <= tomorrowKey);
  return periods.slice(Math.max(currentIndex, 0));
}

/** Returns the fields without any pending change. */
export function getCurrentState(history: IRoutineHistory, todayKey: TDayKey): IRoutineState {
  return listUpcomingPeriods(history, todayKey)[0].state;
}

function listPendingChanges(history: IRoutineHistory, todayKey: TDayKey): IPendingChange[] {
  const periods = listUpcomingPeriods(history, todayKey);
  return periods
    .slice(1)
    .map(({ fromDayKey, state }, previousIndex) => ({
      fromDayKey,
      fields: pickChangedFields(
        { ...periods[previousIndex].state, deletion: state.deletion },
        state
      )
    }))
    .filter(({ fields }) => Object.keys(fields).length > 0);
}

/** Lists the routines that are not deleted, by their current start time. */
export function listRoutineOverviews(
  histories: TRoutineHistories,
  todayKey: TDayKey
): IRoutineOverview[] {
  return [...histories]
    .filter(([, history]) => !isRoutineDeleted(history, todayKey))
    .map(([id, history]) => ({
      ...getCurrentState(history, todayKey),
      id,
      pendingChanges: listPendingChanges(history, todayKey)
    }))
    .sort(compareRoutines);
}
