import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { Item } from '@/lib/types/Item';
import type { IRevisionFields } from '@/lib/types/records';
import type { IRoutineFields, IRoutineState } from '@/lib/types/Routine';
import { addDays } from '@/utils/dayKeys';
import { findStateOnDay, type IRoutineHistory } from '@/utils/routines/histories';
import { isRoutineDay } from '@/utils/routines/instances';

function hasStartedToday(state: IRoutineState, { todayKey, minuteOfDay }: IClockReading): boolean {
  return isRoutineDay(state, todayKey) && state.times.startMin <= minuteOfDay;
}

/** Tells whether an untouched instance is a reminder whose routine was created after its time. */
export function wasNeverDue({ dismissed, done, detached }: Item): boolean {
  return dismissed && !done && !detached;
}

/**
 * Returns today, or tomorrow if `changes` would add, move or remove an instance at a time that has
 * passed. An `instanceToday` that was never due can still move to a time that is ahead.
 */
export function getFirstUpcomingDayKey(
  history: IRoutineHistory,
  changes: Partial<IRoutineState>,
  clock: IClockReading,
  instanceToday?: Item
): TDayKey {
  const state = findStateOnDay(history, clock.todayKey) ?? history.periods[0].state;
  const newState = { ...state, ...changes };
  const canMove =
    instanceToday && wasNeverDue(instanceToday) && isRoutineDay(newState, clock.todayKey);
  const altersPast =
    (hasStartedToday(state, clock) && !canMove) || hasStartedToday(newState, clock);
  return addDays(clock.todayKey, altersPast ? 1 : 0);
}

/** Tells whether today has an instance that has yet to start, once `changes` apply to upcoming days. */
export function willStartLaterToday(
  history: IRoutineHistory,
  changes: Partial<IRoutineState>,
  clock: IClockReading,
  instanceToday?: Item
): boolean {
  const state = findStateOnDay(history, clock.todayKey) ?? history.periods[0].state;
  const fromDayKey = getFirstUpcomingDayKey(history, changes, clock, instanceToday);
  const newState = fromDayKey === clock.todayKey ? { ...state, ...changes } : state;
  return isRoutineDay(newState, clock.todayKey) && !hasStartedToday(newState, clock);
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
