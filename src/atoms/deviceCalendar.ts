import { type Atom, atom } from 'jotai';
import * as v from 'valibot';

import { createPreferenceAtom } from '@/atoms/preferences';
import { memoizeByKey } from '@/lib/memoize';
import type { TDayKey } from '@/lib/types/calendar';
import type { ICalendarEvent, ICalendarSummary } from '@/lib/types/IDeviceCalendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { getMonthStart } from '@/utils/month/months';

// Events are cached in these atoms alone. Storage holds the user's choices and no event text.

const MAX_CACHED_MONTH_ATOMS = 1200;

interface ICalendarStatus {
  hasAccess: boolean;
  calendars: ICalendarSummary[];
  failedCalendarIds: string[];
  /** The list of calendars itself could not be read. */
  hasFailed: boolean;
}

export const areCalendarsShownAtom = createPreferenceAtom('showCalendars', v.boolean(), false);

export const hiddenCalendarIdsAtom = createPreferenceAtom(
  'hiddenCalendars',
  v.array(v.string()),
  []
);

/** Event ids, and the ids of whole series. */
export const hiddenEventIdsAtom = createPreferenceAtom('hiddenEvents', v.array(v.string()), []);

/** Null until the calendars have been read. */
export const calendarStatusAtom = atom<ICalendarStatus | null>(null);

/** For each calendar id, its events by the first day of each month that has been read. */
export const cachedEventsAtom = atom<Record<string, Record<TDayKey, ICalendarEvent[]>>>({});

/** The months that have been read since the cache was last invalidated. */
export const freshMonthKeysAtom = atom<TDayKey[]>([]);

export const shownEventsByIdAtom = atom<ReadonlyMap<string, ICalendarEvent>>(new Map());

export const eventOccurrencesByDayAtom = atom<ReadonlyMap<TDayKey, IOccurrence[]>>(new Map());

/** The first days of the months that some screen shows a day of. */
export const observedMonthKeysAtom = atom<TDayKey[]>([]);

const getMonthObserverAtom = memoizeByKey(
  MAX_CACHED_MONTH_ATOMS,
  (monthKey: TDayKey): Atom<null> => {
    const observerAtom = atom(null, (get, set, isObserved: boolean) => {
      const otherMonthKeys = get(observedMonthKeysAtom).filter((key) => key !== monthKey);
      set(observedMonthKeysAtom, isObserved ? [...otherMonthKeys, monthKey] : otherMonthKeys);
    });
    observerAtom.onMount = (setIsObserved) => {
      setIsObserved(true);
      return () => setIsObserved(false);
    };
    return observerAtom;
  }
);

/** A day's timed events. While a screen subscribes to it, the day's month is kept loaded. */
export function createDayEventsAtom(dayKey: TDayKey): Atom<IOccurrence[] | undefined> {
  const observerAtom = getMonthObserverAtom(getMonthStart(dayKey));
  return atom((get) => {
    get(observerAtom);
    return get(eventOccurrencesByDayAtom).get(dayKey);
  });
}
