import { atom } from 'jotai';

import { clockAtom } from '@/atoms/clock';
import { shownEventsByIdAtom } from '@/atoms/deviceCalendar';
import { getEventDayRange, getEventWhen } from '@/utils/deviceCalendar/eventDays';

const zoneAtom = atom((get) => get(clockAtom).zone);

/** The all-day events and those of 24 hours or more, each with its first and last day. */
export const allDayEventsAtom = atom((get) => {
  const zone = get(zoneAtom);
  return [...get(shownEventsByIdAtom)]
    .filter(([, { span }]) => getEventWhen(span, zone) === null)
    .map(([id, { title, span }]) => ({ id, title, ...getEventDayRange(span, zone) }));
});
