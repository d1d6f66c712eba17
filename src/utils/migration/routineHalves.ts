import { DAYS_PER_WEEK, MINUTES_PER_DAY } from '@/lib/constants/time';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import type { IItemTimes } from '@/lib/types/Item';
import type { TRecord } from '@/lib/types/records';
import type { IRoutineState } from '@/lib/types/Routine';
import { addDays } from '@/utils/dayKeys';
import { isLiveRecord } from '@/utils/records/recordTypes';
import {
  buildRoutineHistories,
  findStateOnDay,
  type TRoutineHistories
} from '@/utils/routines/histories';

// Version 1 stored a night as two tasks, or two routines, that share a title and meet at midnight.

export interface IRoutineHalf {
  id: string;
  dayKey: TDayKey;
  state: IRoutineState;
  /** When the newest revision in effect on `dayKey` was created. */
  revisedAt: number;
  /** The weekdays on which it has no partner. */
  unpairedWeekdays: TWeekday[];
}

export interface IRoutinePair {
  /** The id of the routine that replaces the two. */
  id: string;
  evening: IRoutineHalf;
  morning: IRoutineHalf;
  times: IItemTimes;
  /** The weekdays on which the night starts. */
  weekdays: TWeekday[];
}

/** Returns the whole times if the two meet at midnight and last at most a day together. */
export function joinTimes(evening: IItemTimes, morning: IItemTimes): IItemTimes | null {
  if (evening.endMin !== MINUTES_PER_DAY || morning.startMin !== 0) return null;
  if (morning.endMin === null || morning.endMin > evening.startMin) return null;
  return { startMin: evening.startMin, endMin: MINUTES_PER_DAY + morning.endMin };
}

/** Only a revision from version 1 sets times without also clearing `deletion`. */
export function buildVersion1Histories(records: TRecord[]): TRoutineHistories {
  return buildRoutineHistories(
    records
      .filter((record) => isLiveRecord(record, 'routine'))
      .filter(({ fields: { changes } }) => changes.times && changes.deletion !== null)
  );
}

function getNextWeekday(weekday: TWeekday): TWeekday {
  return ((weekday % DAYS_PER_WEEK) + 1) as TWeekday;
}

/** Returns undefined before the routine's first day. */
export function findHalf(
  histories: TRoutineHistories,
  id: string,
  dayKey: TDayKey
): IRoutineHalf | undefined {
  const history = histories.get(id);
  const state = findStateOnDay(history, dayKey);
  const revision = history?.revisions.findLast(({ fields }) => fields.dates.fromDayKey <= dayKey);
  if (!revision || state?.repeat.type !== 'weekly') return undefined;
  return {
    id,
    dayKey,
    state,
    revisedAt: revision.fields.createdAt,
    unpairedWeekdays: state.repeat.weekdays
  };
}

// Newest first, because each edit of a night added one more morning routine.
function listHalves(histories: TRoutineHistories, dayKey: TDayKey): IRoutineHalf[] {
  return [...histories.keys()]
    .reverse()
    .flatMap((id) => findHalf(histories, id, dayKey) ?? [])
    .filter(({ state }) => state.deletion === null);
}

/** Pairs the routines that are in effect for the night that starts on `dayKey`. */
export function listRoutinePairs(histories: TRoutineHistories, dayKey: TDayKey): IRoutinePair[] {
  const mornings = listHalves(histories, addDays(dayKey, 1));
  const pairs: IRoutinePair[] = [];

  for (const evening of listHalves(histories, dayKey)) {
    for (const morning of mornings) {
      const times = joinTimes(evening.state.times, morning.state.times);
      if (
        !times ||
        evening.state.title !== morning.state.title ||
        evening.state.active !== morning.state.active
      )
        continue;

      const weekdays = evening.unpairedWeekdays.filter((weekday) =>
        morning.unpairedWeekdays.includes(getNextWeekday(weekday))
      );
      const morningWeekdays = weekdays.map(getNextWeekday);
      evening.unpairedWeekdays = evening.unpairedWeekdays.filter(
        (weekday) => !weekdays.includes(weekday)
      );
      morning.unpairedWeekdays = morning.unpairedWeekdays.filter(
        (weekday) => !morningWeekdays.includes(weekday)
      );
      if (weekdays.length > 0)
        pairs.push({ id: `${evening.id}-${morning.id}`, evening, morning, times, weekdays });
    }
  }
  return pairs;
}
