import type { TDayKey } from '@/lib/types/calendar';

export interface ICalendarSummary {
  id: string;
  title: string;
  accountName: string;
}

/** An event is a pair of instants, or for an all-day one an inclusive range of dates. */
export type TEventSpan =
  { startMs: number; endMs: number } | { firstDayKey: TDayKey; lastDayKey: TDayKey };

export interface ICalendarEvent {
  /** The occurrences of a series share it. */
  seriesId: string;
  title: string;
  location: string;
  calendarTitle: string;
  span: TEventSpan;
  isBusy: boolean;
  openInCalendar(): Promise<void>;
}

/** Read-only access to the calendars on this device. */
export interface IDeviceCalendar {
  hasAccess(): Promise<boolean>;
  requestAccess(): Promise<void>;
  openSystemSettings(): Promise<void>;
  listCalendars(): Promise<ICalendarSummary[]>;
  /** Lists the events that overlap the range, except cancelled and declined ones. */
  listEvents(calendarId: string, startMs: number, endMs: number): Promise<ICalendarEvent[]>;
}
