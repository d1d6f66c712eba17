import { eventOccurrencesByDayAtom } from '@/atoms/deviceCalendar';
import { reconcileAlerts } from '@/services/alerts/refillAlerts';
import { updateSettings } from '@/services/edits/settingEdits';

import { buildItem } from './builders';
import { createTestDevice, TODAY } from './testDevice';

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
