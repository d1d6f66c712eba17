import { eventOccurrencesByDayAtom } from '@/atoms/deviceCalendar';
import { reconcileAlerts } from '@/services/alerts/refillAlerts';
import { showCalendars } from '@/services/deviceCalendar/calendarService';
import { updateSettings } from '@/services/edits/settingEdits';

import { buildItem } from './builders';
import { createTestDevice, restartDevice, TODAY } from './testDevice';

export function createDeviceWithoutSummary(options?) {
  const device = createTestDevice(options);
  updateSettings(device, { summaryEnabled: false });
  return device;
}

/** Refills, then returns the pending alerts. */
export async function getAlerts(device) {
  await reconcileAlerts(device);
  return device.platform.notifier.pending();
}

/** Returns the alerts as `MM-DDTHH:mm title`, in UTC. */
export async function listAlerts(device) {
  return (await getAlerts(device)).map(
    ({ fireAt, title }) => `${fireAt.toISOString().slice(5, 16)} ${title}`
  );
}

/** Makes one event the whole content of the device's calendars. */
export function setCalendarEvent(device, title, start, end, dayKey = TODAY) {
  const fields = {
    dayKey,
    source: 'calendar',
    color: 'neutral',
    fixed: true,
    alerts: false,
    isEditable: false
  };
  device.store.set(
    eventOccurrencesByDayAtom,
    new Map([[dayKey, [buildItem(title, start, end, fields)]]])
  );
}

/** Restarts `device` with one event today in its calendars, which the new process has yet to read. */
export async function restartWithUnreadEvent(device, title, start, end) {
  device.platform.calendar.setEvents([
    { id: title, title, start: `${TODAY}T${start}:00Z`, end: `${TODAY}T${end}:00Z`, allDay: false }
  ]);
  await showCalendars(device);
  restartDevice(device);
}
