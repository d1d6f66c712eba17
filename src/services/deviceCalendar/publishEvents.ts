import { clockAtom } from '@/atoms/clock';
import {
  areCalendarsShownAtom,
  cachedEventsAtom,
  eventOccurrencesByDayAtom,
  hiddenCalendarIdsAtom,
  hiddenEventIdsAtom,
  shownEventsByIdAtom
} from '@/atoms/deviceCalendar';
import { localizerAtom } from '@/atoms/locale';
import type { ICalendarEvent } from '@/lib/types/IDeviceCalendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IOccurrence } from '@/lib/types/occurrences';
import { groupValues } from '@/utils/collections';
import { getEventId, listEventOccurrences } from '@/utils/deviceCalendar/eventDays';
import { normalizeTitle } from '@/utils/validation';

// An event near the end of a month is cached for both months.
function collectShownEvents({ store }: IRuntime): Map<string, ICalendarEvent> {
  if (!store.get(areCalendarsShownAtom)) return new Map();
  const hiddenEventIds = new Set(store.get(hiddenEventIdsAtom));
  const defaultTitle = store.get(localizerAtom).getText('deviceCalendar.untitled');

  return new Map(
    Object.entries(store.get(cachedEventsAtom))
      .filter(([calendarId]) => !store.get(hiddenCalendarIdsAtom).includes(calendarId))
      .flatMap(([, eventsByMonth]) => Object.values(eventsByMonth).flat())
      .filter(
        (event) => !hiddenEventIds.has(event.seriesId) && !hiddenEventIds.has(getEventId(event))
      )
      .map((event) => [
        getEventId(event),
        { ...event, title: normalizeTitle(event.title) || defaultTitle }
      ])
  );
}

function areDaysEqual(first: IOccurrence[], second: IOccurrence[]): boolean {
  return first.length === second.length && JSON.stringify(first) === JSON.stringify(second);
}

/** Puts the cached events on their days. A day whose events are the same keeps its identity. */
export function publishEvents(runtime: IRuntime): void {
  const { store, events } = runtime;
  const { zone } = store.get(clockAtom);
  const eventsById = collectShownEvents(runtime);
  const occurrences = [...eventsById.values()].flatMap((event) =>
    listEventOccurrences(event, zone)
  );
  const occurrencesByDay = groupValues(occurrences, ({ dayKey }) => dayKey);

  for (const [dayKey, previousOccurrences] of store.get(eventOccurrencesByDayAtom)) {
    if (areDaysEqual(previousOccurrences, occurrencesByDay.get(dayKey) ?? []))
      occurrencesByDay.set(dayKey, previousOccurrences);
  }
  store.set(shownEventsByIdAtom, eventsById);
  store.set(eventOccurrencesByDayAtom, occurrencesByDay);
  events.dataChanged.emit();
}
