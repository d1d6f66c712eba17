import { areCalendarsShownAtom } from '@/atoms/deviceCalendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import { loadCalendarEvents } from '@/services/deviceCalendar/loadEvents';

/** A new process has no events until they are read. With calendars off, it waits for no earlier read. */
export async function waitForCalendarEvents(runtime: IRuntime): Promise<void> {
  if (runtime.store.get(areCalendarsShownAtom)) await loadCalendarEvents(runtime);
}
