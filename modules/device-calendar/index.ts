import {
  EntityTypes,
  type ExpoCalendar,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions
} from 'expo-calendar';
import { Linking, PermissionsAndroid, Platform } from 'react-native';

import type { IClock } from '@/lib/types/IClock';
import type {
  ICalendarEvent,
  ICalendarSummary,
  IDeviceCalendar
} from '@/lib/types/IDeviceCalendar';
import { createTaskQueue } from '@/utils/async';

import { convertEvents } from './src/convertEvents';

// Without WRITE_CALENDAR, expo-calendar's own permission calls never report granted on Android.
async function hasAccess(): Promise<boolean> {
  if (Platform.OS === 'android')
    return PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.READ_CALENDAR);
  return (await getCalendarPermissions()).granted;
}

async function requestAccess(): Promise<void> {
  if (Platform.OS === 'android')
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.READ_CALENDAR);
  else await requestCalendarPermissions();
}

export function createDeviceCalendar(clock: IClock): IDeviceCalendar {
  // On Android, calls to expo-calendar must not overlap.
  const enqueueTask = createTaskQueue();
  let calendars: ExpoCalendar[] = [];

  // Without the entity type iOS also demands access to reminders. Android lists no events of an invisible calendar.
  async function listCalendars(): Promise<ICalendarSummary[]> {
    calendars = (await getCalendars(EntityTypes.EVENT)).filter(
      ({ isVisible }) => isVisible !== false
    );
    return calendars.map(({ id, title, source }) => ({
      id,
      title,
      accountName: source?.name ?? ''
    }));
  }

  async function listCalendarEvents(
    calendarId: string,
    startMs: number,
    endMs: number
  ): Promise<ICalendarEvent[]> {
    const calendar = calendars.find(({ id }) => id === calendarId);
    if (!calendar) return [];
    return convertEvents(
      await listEvents([calendarId], new Date(startMs), new Date(endMs)),
      calendar,
      clock.getZone()
    );
  }

  return {
    hasAccess,
    requestAccess,
    openSystemSettings: () => Linking.openSettings(),
    listCalendars: () => enqueueTask(listCalendars),
    listEvents: (...parameters) => enqueueTask(() => listCalendarEvents(...parameters))
  };
}
