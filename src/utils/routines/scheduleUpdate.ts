import { ROUTINE_HORIZON_DAYS } from '@/lib/constants/limits';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { Item } from '@/lib/types/Item';
import type { IRoutineFields, IRoutineState } from '@/lib/types/Routine';
import { addDays } from '@/utils/dayKeys';
import { pickChangedFields } from '@/utils/json';
import { findStateOnDay, getFinalState, type IRoutineHistory } from '@/utils/routines/histories';
import { isRoutineDay } from '@/utils/routines/instances';
import { getCurrentState, listUpcomingPeriods } from '@/utils/routines/pendingChanges';
import { getFirstUpcomingDayKey } from '@/utils/routines/revisions';

/** The content of one revision. */
export interface IScheduledChanges {
  changes: Partial<IRoutineState>;
  fromDayKey: TDayKey;
}

interface IRoutineUpdate {
  fields: Partial<IRoutineFields>;
  applyToUpcoming: boolean;
  instanceToday?: Item;
}

function scheduleForUpcoming(
  history: IRoutineHistory,
  fields: Partial<IRoutineFields>,
  clock: IClockReading,
  instanceToday?: Item
): IScheduledChanges[] {
  // Every edit also clears `deletion`, so that it wins over an older one from another device.
  const changes = { ...fields, deletion: null };
  const fromDayKey = getFirstUpcomingDayKey(history, changes, clock, instanceToday);

  // If only `times` would alter the past, today's instance still takes the other fields.
  const { times, ...otherChanges } = changes;
  const otherFromDayKey = getFirstUpcomingDayKey(history, otherChanges, clock);
  const stateToday = findStateOnDay(history, clock.todayKey);
  const hasInstanceToday = stateToday && isRoutineDay(stateToday, clock.todayKey);
  if (!hasInstanceToday || otherFromDayKey >= fromDayKey) return [{ changes, fromDayKey }];
  return [
    { changes: otherChanges, fromDayKey: otherFromDayKey },
    { changes: { times }, fromDayKey }
  ];
}

// A field that returns to its current value is not held back: it cancels its pending change.
function scheduleAfterHorizon(
  history: IRoutineHistory,
  fields: Partial<IRoutineFields>,
  clock: IClockReading
): IScheduledChanges[] {
  const heldFields = pickChangedFields(getCurrentState(history, clock.todayKey), fields);
  const upcoming = scheduleForUpcoming(history, pickChangedFields(heldFields, fields), clock);
  if (Object.keys(heldFields).length === 0) return upcoming;
  const fromDayKey = addDays(clock.todayKey, ROUTINE_HORIZON_DAYS + 1);
  return [...upcoming, { changes: heldFields, fromDayKey }];
}

/** Decides from which day each field of an update applies. Returns nothing if no day would change. */
export function scheduleUpdate(
  history: IRoutineHistory,
  { fields, applyToUpcoming, instanceToday }: IRoutineUpdate,
  clock: IClockReading
): IScheduledChanges[] {
  const newFields = pickChangedFields(getFinalState(history), fields);
  if (!applyToUpcoming && !('active' in newFields))
    return Object.keys(newFields).length > 0 ? scheduleAfterHorizon(history, newFields, clock) : [];

  const changedFields: Partial<IRoutineFields> = {};
  for (const { state } of listUpcomingPeriods(history, clock.todayKey))
    Object.assign(changedFields, pickChangedFields(state, fields));
  return Object.keys(changedFields).length > 0
    ? scheduleForUpcoming(history, changedFields, clock, instanceToday)
    : [];
}
