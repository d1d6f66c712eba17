import { todayKeyAtom } from '@/atoms/clock';
import {
  areCalendarsShownAtom,
  cachedEventsAtom,
  calendarStatusAtom,
  freshMonthKeysAtom,
  hiddenCalendarIdsAtom,
  observedMonthKeysAtom
} from '@/atoms/deviceCalendar';
import { DAYS_PER_WEEK, MS_PER_DAY } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import { publishEvents } from '@/services/deviceCalendar/publishEvents';
import { createErrorHandler } from '@/services/errorReports';
import { defineExclusiveTask } from '@/services/exclusiveTask';
import { applyTimeout } from '@/utils/async';
import { addDays } from '@/utils/dayKeys';
import { addMonths, getMonthStart } from '@/utils/month/months';

const CALENDAR_CALL_TIMEOUT_MS = 20_000;

// Widgets show from yesterday to a week ahead, whatever the screens show.
function listNeededMonthKeys({ store }: IRuntime): TDayKey[] {
  const widgetDayKeys = [0, -1, DAYS_PER_WEEK].map((dayOffset) =>
    addDays(store.get(todayKeyAtom), dayOffset)
  );
  return [...new Set([...widgetDayKeys.map(getMonthStart), ...store.get(observedMonthKeysAtom)])];
}

function pickEntries<TValue>(
  values: Record<string, TValue>,
  keys: string[]
): Record<string, TValue> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => keys.includes(key)));
}

/** Tells whether the read succeeded. After a failure the month keeps the events that it had. */
async function readMonth(
  runtime: IRuntime,
  calendarId: string,
  monthKey: TDayKey
): Promise<boolean> {
  const { platform, store } = runtime;

  // A day more on each side covers every zone, and all-day events that are stored in UTC.
  const startMs = Date.parse(monthKey) - MS_PER_DAY;
  const endMs = Date.parse(addMonths(monthKey, 1)) + MS_PER_DAY;
  const events = await applyTimeout(
    platform.calendar.listEvents(calendarId, startMs, endMs),
    CALENDAR_CALL_TIMEOUT_MS
  ).catch(createErrorHandler(runtime, 'listEvents'));
  if (!events) return false;

  const cache = store.get(cachedEventsAtom);
  const keptEvents = pickEntries(cache[calendarId] ?? {}, [
    ...store.get(freshMonthKeysAtom),
    ...listNeededMonthKeys(runtime)
  ]);
  store.set(cachedEventsAtom, { ...cache, [calendarId]: { ...keptEvents, [monthKey]: events } });
  return true;
}

async function readMonths(runtime: IRuntime, monthKeys: TDayKey[]): Promise<void> {
  const { platform, store } = runtime;
  const hasAccess = await platform.calendar.hasAccess();
  const calendars = hasAccess
    ? await applyTimeout(platform.calendar.listCalendars(), CALENDAR_CALL_TIMEOUT_MS)
    : [];
  const calendarIds = calendars
    .map(({ id }) => id)
    .filter((id) => !store.get(hiddenCalendarIdsAtom).includes(id));
  const failedCalendarIds: string[] = [];

  store.set(cachedEventsAtom, pickEntries(store.get(cachedEventsAtom), calendarIds));
  if (calendarIds.length === 0) publishEvents(runtime);
  for (const calendarId of calendarIds) {
    for (const monthKey of monthKeys)
      if (!(await readMonth(runtime, calendarId, monthKey))) failedCalendarIds.push(calendarId);
    publishEvents(runtime);
  }
  store.set(calendarStatusAtom, { hasAccess, calendars, failedCalendarIds, hasFailed: false });
}

/** Reads the months that are needed and not yet fresh. It never rejects: `calendarStatusAtom` has the outcome. */
export const loadCalendarEvents = defineExclusiveTask(async (runtime) => {
  const { platform, store } = runtime;
  if (!store.get(areCalendarsShownAtom)) return;
  const freshMonthKeys = store.get(freshMonthKeysAtom);
  const monthKeys = listNeededMonthKeys(runtime).filter(
    (monthKey) => !freshMonthKeys.includes(monthKey)
  );
  if (monthKeys.length === 0) return;

  store.set(freshMonthKeysAtom, [...freshMonthKeys, ...monthKeys]);
  await readMonths(runtime, monthKeys).catch((error: unknown) => {
    platform.logger.logError('listCalendars', error);
    store.set(calendarStatusAtom, {
      hasAccess: true,
      calendars: [],
      failedCalendarIds: [],
      hasFailed: true
    });
  });
});

/** Reads every needed month again. The cached events stay in view meanwhile. */
export function reloadCalendarEvents(runtime: IRuntime): Promise<void> {
  runtime.store.set(freshMonthKeysAtom, []);
  return loadCalendarEvents(runtime);
}
