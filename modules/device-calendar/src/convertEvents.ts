import type { ExpoCalendar, ExpoCalendarEvent } from 'expo-calendar';
import { Platform } from 'react-native';

import type { ICalendarEvent, TEventSpan } from '@/lib/types/IDeviceCalendar';
import { getEventDayRange } from '@/utils/deviceCalendar/eventDays';

// iOS and Android spell it differently.
const CANCELLED_STATUSES: string[] = ['cancelled', 'canceled'];

// An all-day event spans UTC midnights on Android, and local midnight to 23:59:59 on iOS.
function getEventSpan({ startDate, endDate, allDay }: ExpoCalendarEvent, zone: string): TEventSpan {
  const span = { startMs: new Date(startDate).getTime(), endMs: new Date(endDate).getTime() };
  return allDay ? getEventDayRange(span, Platform.OS === 'android' ? 'UTC' : zone) : span;
}

async function isDeclined(
  event: ExpoCalendarEvent,
  { ownerAccount }: ExpoCalendar
): Promise<boolean> {
  const attendees = await event.getAttendees();
  return attendees.some(({ status, isCurrentUser, email }) => {
    const isUser =
      Platform.OS === 'android'
        ? email?.toLowerCase() === ownerAccount?.toLowerCase()
        : isCurrentUser;
    return isUser && status === 'declined';
  });
}

/** Converts the listed `events` of `calendar`, leaving out cancelled and declined ones. */
export async function convertEvents(
  events: ExpoCalendarEvent[],
  calendar: ExpoCalendar,
  zone: string
): Promise<ICalendarEvent[]> {
  const calendarTitle = calendar.title;
  const convertedEvents: ICalendarEvent[] = [];
  for (const event of events) {
    if (CANCELLED_STATUSES.includes(event.status) || (await isDeclined(event, calendar))) continue;
    convertedEvents.push({
      seriesId: event.id,
      title: event.title ?? '',
      location: event.location ?? '',
      calendarTitle,
      span: getEventSpan(event, zone),
      isBusy: event.availability !== 'free',

      // Android needs the options object, and on iOS only the listed object names this occurrence.
      openInCalendar: async () => void (await event.openInCalendar({}))
    });
  }
  return convertedEvents;
}
