import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IItemContent } from '@/lib/types/Item';
import { addDays } from '@/utils/dayKeys';
import { pickItemDetails } from '@/utils/items/itemFields';
import { buildItemId } from '@/utils/items/itemIds';
import { getItemState } from '@/utils/items/itemTimes';
import { findStateOnDay, type IRoutinePeriod } from '@/utils/routines/histories';
import { type IRoutineSchedule, isRoutineDay, isSkippedOnDay } from '@/utils/routines/instances';
import { isSameNight } from '@/utils/routines/sameNight';

function buildChangeoverId(routineId: string, fromDayKey: TDayKey): string {
  return buildItemId(fromDayKey, `${routineId}-${fromDayKey}-changeover`);
}

/** The night takes the new times, or keeps the old ones if the new start has passed. */
function buildChangeover(
  { histories, daysOff }: IRoutineSchedule,
  id: string,
  { fromDayKey, state }: IRoutinePeriod,
  clock: IClockReading
): IItemContent | undefined {
  const previousDayKey = addDays(fromDayKey, -1);
  const previous = findStateOnDay(histories.get(id), previousDayKey);
  if (!previous?.active || !isSameNight(state.times, previous.times)) return undefined;
  if (!isRoutineDay({ ...state, repeat: previous.repeat }, fromDayKey)) return undefined;

  const when = [
    { dayKey: previousDayKey, ...state.times },
    { dayKey: fromDayKey, ...previous.times }
  ].find((candidate) => getItemState({ ...candidate, done: false }, clock) === 'upcoming');
  if (!when || daysOff.some((range) => isSkippedOnDay(range, { ...state, id }, when.dayKey)))
    return undefined;
  return { ...pickItemDetails(state), when };
}

/**
 * Moving a routine's start back across midnight, as from 00:30 to 23:00, leaves one night with no
 * instance, because the evening's day already has its own. Returns a one-off item for each such
 * upcoming night, by an id that every device derives alike.
 */
export function listChangeovers(
  schedule: IRoutineSchedule,
  routineId: string,
  clock: IClockReading
): Map<string, IItemContent> {
  const contentsById = new Map<string, IItemContent>();
  for (const period of schedule.histories.get(routineId)?.periods ?? []) {
    const content = buildChangeover(schedule, routineId, period, clock);
    if (content) contentsById.set(buildChangeoverId(routineId, period.fromDayKey), content);
  }

  return contentsById;
}
