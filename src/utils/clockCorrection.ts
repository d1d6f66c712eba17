import { MIN_VALID_DAY_KEY } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IRevisionFields } from '@/lib/types/records';
import { addDays, countDaysBetween } from '@/utils/dayKeys';
import type { IRoutineHistory } from '@/utils/routines/histories';
import { getFirstUpcomingDayKey } from '@/utils/routines/revisions';

// Travel can move the date by this many days in either direction.
const MAX_TRAVEL_DAYS = 2;

/** What a device remembers of its clock, in order to notice that it was wrong. */
export interface IClockHistory {
  lastDayKey: TDayKey;
  /** The day that the clock showed before it was set back to `lastDayKey`. */
  rewoundFromDayKey: TDayKey | null;
  /** The routine revisions that this device dated `lastDayKey`. */
  revisionIds: string[];
}

/**
 * Returns the history once the clock shows `todayKey`. It keeps the revision ids only if the clock
 * was wrong when they were dated. An ordinary jump forward is just time away from the app.
 */
export function advanceClockHistory(
  { lastDayKey, rewoundFromDayKey, revisionIds }: IClockHistory,
  todayKey: TDayKey
): IClockHistory {
  const isRewound = countDaysBetween(todayKey, lastDayKey) > MAX_TRAVEL_DAYS;
  const hasCaughtUp =
    lastDayKey < MIN_VALID_DAY_KEY || (rewoundFromDayKey !== null && todayKey >= rewoundFromDayKey);
  return {
    lastDayKey: todayKey,
    rewoundFromDayKey: isRewound ? lastDayKey : null,
    revisionIds: isRewound || hasCaughtUp ? revisionIds : []
  };
}

/** Returns a revision as if it were created now. `history` is its routine's, without misdated revisions. */
export function redateRevision(
  revision: IRevisionFields,
  history: IRoutineHistory | undefined,
  clock: IClockReading
): Pick<IRevisionFields, 'dates' | 'changes'> {
  const { todayKey } = clock;
  const { createdDayKey, fromDayKey } = revision.dates;
  const changes = { ...revision.changes };
  if (changes.repeat?.anchorDayKey === createdDayKey)
    changes.repeat = { ...changes.repeat, anchorDayKey: todayKey };

  const delayDays = countDaysBetween(createdDayKey, fromDayKey);
  const isImmediateEdit = history !== undefined && delayDays <= 1;
  return {
    changes,
    dates: {
      createdDayKey: todayKey,
      fromDayKey: isImmediateEdit
        ? getFirstUpcomingDayKey(history, changes, clock)
        : addDays(todayKey, delayDays)
    }
  };
}
