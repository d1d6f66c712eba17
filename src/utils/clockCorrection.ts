import { MIN_VALID_DAY_KEY } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRevisionFields } from '@/lib/types/records';
import { addDays, countDaysBetween } from '@/utils/dayKeys';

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

/** Moves a revision to `todayKey`, with a repeat that was anchored on the day that it was created. */
export function redateRevision(
  { dates, changes }: IRevisionFields,
  todayKey: TDayKey
): Pick<IRevisionFields, 'dates' | 'changes'> {
  const delayDays = countDaysBetween(dates.createdDayKey, dates.fromDayKey);
  const { repeat } = changes;
  return {
    dates: { createdDayKey: todayKey, fromDayKey: addDays(todayKey, delayDays) },
    changes:
      repeat?.anchorDayKey === dates.createdDayKey
        ? { ...changes, repeat: { ...repeat, anchorDayKey: todayKey } }
        : changes
  };
}
