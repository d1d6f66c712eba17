import { eventOccurrencesByDayAtom } from '@/atoms/deviceCalendar';
import { noticeAtom } from '@/atoms/notice';
import { replanTask } from '@/services/replanning/replanEdits';

import { buildItem } from '../../support/builders';
import { addItem, createTestDevice, getItem, TODAY } from '../../support/testDevice';

/** Creates a device at `time` today. Each of `items` holds the arguments of `addItem`. */
export function createDay(time, ...items) {
  const device = createTestDevice({ now: `${TODAY}T${time}:00Z` });
  for (const item of items) addItem(device, ...item);
  return device;
}

export function setMeeting(device, start, end, isBusy = true) {
  const fields = { source: 'calendar', fixed: true, isEditable: false, isBusy };
  const event = buildItem('Meeting', start, end, fields);
  device.store.set(eventOccurrencesByDayAtom, new Map([[TODAY, [event]]]));
}

export function delayTask(device, title, delayMin, dayKey = TODAY) {
  return replanTask(device, getItem(device, title, dayKey).id, { type: 'delay', delayMin });
}

export function startTask(device, title, dayKey = TODAY) {
  return replanTask(device, getItem(device, title, dayKey).id, { type: 'startNow' });
}

export function getNoticeText(device) {
  return device.store.get(noticeAtom)?.text;
}
