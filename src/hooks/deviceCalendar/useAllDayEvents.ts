import { atom, useAtomValue } from 'jotai';

import { clockAtom } from '@/atoms/clock';
import { shownEventsByIdAtom } from '@/atoms/deviceCalendar';
import type { TDayKey } from '@/lib/types/calendar';
import { getEventDayRange, getEventWhen } from '@/utils/deviceCalendar/eventDays';

const zoneAtom = atom((get) => get(clockAtom).zone);

const allDayEventsAtom = atom((get) => {
  const zone = get(zoneAtom);
  return [...get(shownEventsByIdAtom)]
    .filter(([, { span }]) => getEventWhen(span, zone) === null)
    .map(([id, { title, span }]) => ({ id, title, ...getEventDayRange(span, zone) }));
});

/** Lists the all-day events on `dayKey`, and those of 24 hours or more. */
export function useAllDayEvents(dayKey: TDayKey): { id: string; title: string }[] {
  return useAtomValue(allDayEventsAtom).filter(
    ({ firstDayKey, lastDayKey }) => firstDayKey <= dayKey && dayKey <= lastDayKey
  );
}
