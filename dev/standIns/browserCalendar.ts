import type { IClock } from '@/lib/types/IClock';

import { createMemoryCalendar, type IMemoryCalendar } from '../../test/fakes/memoryCalendar';
import { listWorkingWeekEvents } from '../sampleData/workingWeek';

const EVENTS_KEY = 'halora-calendar';

/** A pretend calendar with a working week. Events that replace it last until the tab closes. */
export function createBrowserCalendar(clock: IClock): IMemoryCalendar {
  const calendar = createMemoryCalendar(
    (startMs, endMs) =>
      JSON.parse(sessionStorage.getItem(EVENTS_KEY) ?? 'null') ??
      listWorkingWeekEvents(startMs, endMs, clock.getZone())
  );
  const { setEvents } = calendar;
  calendar.setEvents = (events) => {
    sessionStorage.setItem(EVENTS_KEY, JSON.stringify(events));
    setEvents(events);
  };
  return calendar;
}
