import type { ICalendarEvent, IDeviceCalendar } from '@/lib/types/IDeviceCalendar';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { waitForDelay } from '@/utils/async';
import { addDays } from '@/utils/dayKeys';
import { createEmitter } from '@/utils/emitter';

/** In `failing`, only the Family calendar fails. */
export const CALENDAR_MODES = ['allowed', 'denied', 'slow', 'failing'] as const;

const CALENDAR_TITLES = ['Work', 'Family'];
const SLOW_DELAY_MS = 3000;

type TCalendarMode = (typeof CALENDAR_MODES)[number];

export interface IEventInput {
  id: string;
  title: string;
  /** An ISO instant, or a date for an all-day event. */
  start: string;
  /** Exclusive. */
  end: string;
  allDay?: boolean;
  location?: string;
  calendarTitle?: string;
  isFree?: boolean;
}

export interface IMemoryCalendar extends IDeviceCalendar {
  openedEventIds: string[];
  settingsOpenCount: number;
  getMode(): TCalendarMode;
  setMode(mode: TCalendarMode): void;
  setEvents(events: IEventInput[]): void;
  /** Real calendars report no changes. This lets the dev entry read again after one. */
  subscribe(listener: () => void): TUnsubscribe;
}

/** Two calendars. Until `setEvents` is called, they hold what `listDefaultEvents` returns for a range. */
export function createMemoryCalendar(
  listDefaultEvents: (startMs: number, endMs: number) => IEventInput[] = () => []
): IMemoryCalendar {
  const changeEmitter = createEmitter();
  let mode: TCalendarMode = 'allowed';
  let events: IEventInput[] | undefined;

  function convertEvent({
    id,
    title,
    start,
    end,
    allDay,
    location = '',
    calendarTitle = CALENDAR_TITLES[0],
    isFree
  }: IEventInput): ICalendarEvent {
    return {
      seriesId: id,
      title,
      location,
      calendarTitle,
      span: allDay
        ? { firstDayKey: start, lastDayKey: addDays(end, -1) }
        : { startMs: Date.parse(start), endMs: Date.parse(end) },
      isBusy: !isFree,
      openInCalendar: async () => void calendar.openedEventIds.push(id)
    };
  }

  const calendar: IMemoryCalendar = {
    openedEventIds: [],
    settingsOpenCount: 0,
    subscribe: changeEmitter.subscribe,
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
      changeEmitter.emit();
    },
    setEvents(nextEvents) {
      events = nextEvents;
      changeEmitter.emit();
    },
    hasAccess: async () => mode !== 'denied',
    requestAccess: async () => {},
    openSystemSettings: async () => void (calendar.settingsOpenCount += 1),
    listCalendars: async () =>
      CALENDAR_TITLES.map((title) => ({ id: title, title, accountName: 'Sample account' })),
    async listEvents(calendarId, startMs, endMs) {
      if (mode === 'slow') await waitForDelay(SLOW_DELAY_MS);
      if (mode === 'failing' && calendarId === 'Family')
        throw new Error('The stand-in calendar is in mode "failing"');
      return (events ?? listDefaultEvents(startMs, endMs))
        .filter(({ start, end }) => Date.parse(start) < endMs && Date.parse(end) >= startMs)
        .map(convertEvent)
        .filter(({ calendarTitle }) => calendarTitle === calendarId);
    }
  };
  return calendar;
}
