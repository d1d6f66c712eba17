import { MS_PER_DAY } from '@/lib/constants/time';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import { addDays, getUtcDayKey, getWeekday, listDayKeys } from '@/utils/dayKeys';
import { getInstantMs } from '@/utils/wallClock';

import type { IEventInput } from '../../test/fakes/memoryCalendar';
import { parseTime } from '../../test/support/builders';

interface IWeeklyEvent extends Pick<
  IEventInput,
  'title' | 'location' | 'calendarTitle' | 'isFree'
> {
  weekdays: TWeekday[];
  /** Absent for an all-day event. */
  times?: [start: string, end: string];
}

const WEEKLY_EVENTS: IWeeklyEvent[] = [
  {
    title: 'Stand-up',
    weekdays: [1, 2, 3, 4, 5],
    times: ['09:00', '09:15'],
    location: 'Video call'
  },
  { title: 'Team call', weekdays: [1, 3, 4], times: ['11:30', '12:00'], location: 'Room 2' },
  { title: 'One-to-one', weekdays: [2], times: ['11:30', '12:00'] },
  { title: 'Roadmap', weekdays: [1], times: ['15:30', '16:30'], location: 'Room 4' },
  { title: 'Client call', weekdays: [2, 4], times: ['15:30', '16:15'], location: 'Video call' },
  { title: 'Tech talk', weekdays: [3], times: ['15:30', '16:15'], isFree: true },
  { title: 'Retro', weekdays: [5], times: ['15:30', '16:30'], location: 'Room 2' },
  { title: 'Bin day', weekdays: [3], calendarTitle: 'Family' },
  {
    title: 'Swim class',
    weekdays: [6],
    times: ['11:30', '12:15'],
    calendarTitle: 'Family',
    location: 'Leisure centre'
  },
  { title: 'Family call', weekdays: [7], times: ['15:30', '16:00'], calendarTitle: 'Family' }
];

function buildEvent(
  { weekdays, times, ...details }: IWeeklyEvent,
  dayKey: TDayKey,
  zone: string
): IEventInput[] {
  if (!weekdays.includes(getWeekday(dayKey))) return [];
  const [start, end] = times?.map((time) =>
    new Date(getInstantMs(dayKey, parseTime(time), zone)).toISOString()
  ) ?? [dayKey, addDays(dayKey, 1)];
  return [
    {
      ...details,
      id: `series-${WEEKLY_EVENTS.findIndex(({ title }) => title === details.title)}`,
      start,
      end,
      allDay: !times
    }
  ];
}

/** Repeats one working week over a range, at the same wall-clock times in `zone`. */
export function listWorkingWeekEvents(startMs: number, endMs: number, zone: string): IEventInput[] {
  const dayKeys = listDayKeys(getUtcDayKey(startMs), Math.ceil((endMs - startMs) / MS_PER_DAY));
  return dayKeys.flatMap((dayKey) =>
    WEEKLY_EVENTS.flatMap((event) => buildEvent(event, dayKey, zone))
  );
}
