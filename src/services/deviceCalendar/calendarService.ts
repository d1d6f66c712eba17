import { atom } from 'jotai';

import { clockAtom } from '@/atoms/clock';
import {
  areCalendarsShownAtom,
  cachedEventsAtom,
  calendarStatusAtom,
  hiddenCalendarIdsAtom,
  hiddenEventIdsAtom,
  observedMonthKeysAtom
} from '@/atoms/deviceCalendar';
import { localizerAtom } from '@/atoms/locale';
import { noticeAtom } from '@/atoms/notice';
import { dismissCardAtom } from '@/atoms/onboarding';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { loadCalendarEvents, reloadCalendarEvents } from '@/services/deviceCalendar/loadEvents';
import { publishEvents } from '@/services/deviceCalendar/publishEvents';
import { createErrorHandler } from '@/services/errorReports';
import { combineSubscriptions } from '@/services/subscriptions';
import { toggleValue } from '@/utils/collections';

const zoneAtom = atom((get) => get(clockAtom).zone);

/** Asks for access, then reads the calendars. A refusal shows in `calendarStatusAtom`. */
export async function showCalendars(runtime: IRuntime): Promise<void> {
  runtime.store.set(dismissCardAtom, 'calendars');
  await runtime.platform.calendar
    .requestAccess()
    .catch(createErrorHandler(runtime, 'requestCalendarAccess'));
  runtime.store.set(calendarStatusAtom, null);
  runtime.store.set(areCalendarsShownAtom, true);
  await reloadCalendarEvents(runtime);
}

export function hideCalendars(runtime: IRuntime): void {
  runtime.store.set(areCalendarsShownAtom, false);
  runtime.store.set(cachedEventsAtom, {});
  publishEvents(runtime);
}

export function toggleCalendar(runtime: IRuntime, calendarId: string): Promise<void> {
  runtime.store.set(
    hiddenCalendarIdsAtom,
    toggleValue(runtime.store.get(hiddenCalendarIdsAtom), calendarId)
  );
  publishEvents(runtime);
  return reloadCalendarEvents(runtime);
}

export function setHiddenEventIds(runtime: IRuntime, ids: string[]): void {
  runtime.store.set(hiddenEventIdsAtom, ids);
  publishEvents(runtime);
}

/** Hides one event, or a series, on this device. The calendar itself is not changed. */
export function hideEvent(runtime: IRuntime, eventOrSeriesId: string): void {
  const { store } = runtime;
  const previousIds = store.get(hiddenEventIdsAtom);
  setHiddenEventIds(runtime, [...previousIds, eventOrSeriesId]);
  store.set(noticeAtom, {
    text: store.get(localizerAtom).getText('deviceCalendar.hidden'),
    onUndo: () => setHiddenEventIds(runtime, previousIds)
  });
}

/** Reads on launch, on resume, on a new day or zone, and when a screen shows another month. */
export function startCalendarService(runtime: IRuntime): TUnsubscribe {
  void loadCalendarEvents(runtime);
  return combineSubscriptions([
    // The cached events shift at once, because the read that follows can be slow or fail.
    runtime.store.sub(zoneAtom, () => publishEvents(runtime)),
    runtime.events.timeChanged.subscribe(() => void reloadCalendarEvents(runtime)),
    runtime.store.sub(observedMonthKeysAtom, () => void loadCalendarEvents(runtime))
  ]);
}

export function openCalendarSettings(runtime: IRuntime): void {
  runtime.platform.calendar
    .openSystemSettings()
    .catch(createErrorHandler(runtime, 'openCalendarSettings'));
}
