import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IRevisionFields } from '@/lib/types/records';
import type { IRoutineFields, IRoutineState } from '@/lib/types/Routine';
import { addDays } from '@/utils/dayKeys';
import { findStateOnDay, type IRoutineHistory } from '@/utils/routines/histories';
import { isRoutineDay } from '@/utils/routines/instances';

function hasStartedToday(state: IRoutineState, { todayKey, minuteOfDay }: IClockReading): boolean {
  return isRoutineDay(state, todayKey) && state.times.startMin <= minuteOfDay;
}

/** Returns today, or tomorrow if `changes` would add, move or remove an instance at a time that has passed. */
export function getFirstUpcomingDayKey(
  history: IRoutineHistory,
  changes: Partial<IRoutineState>,
  clock: IClockReading
): TDayKey {
  const state = findStateOnDay(history, clock.todayKey) ?? history.periods[0].state;
  const altersPast =
    hasStartedToday(state, clock) || hasStartedToday({ ...state, ...changes }, clock);
  return addDays(clock.todayKey, altersPast ? 1 : 0);
}

interface IRevisionInput {
  routineId: string;
  /** Absent for a new routine. */
  history?: IRoutineHistory;
  changes: Partial<IRoutineState>;
  fromDayKey: TDayKey;
}

/** Orders a revision after all of `history`, even when this device's clock is behind. */
export function buildRevisionFields(
  { routineId, history, changes, fromDayKey }: IRevisionInput,
  { nowMs, todayKey }: Pick<IClockReading, 'nowMs' | 'todayKey'>
): IRevisionFields {
  const createdAt = Math.max(nowMs, (history?.revisions.at(-1)?.fields.createdAt ?? 0) + 1);
  return { routineId, createdAt, dates: { createdDayKey: todayKey, fromDayKey }, changes };
}

/** Pausing and resuming always apply to upcoming days, so only other changes need the question. */
export function needsApplyQuestion(changedFields: Partial<IRoutineFields>): boolean {
  return Object.keys(changedFields).length > 0 && !('active' in changedFields);
}
