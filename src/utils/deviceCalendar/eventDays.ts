import { MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { ICalendarEvent, TEventSpan } from '@/lib/types/IDeviceCalendar';
import type { ITimedWhen } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import { countDaysBetween, listDayKeys } from '@/utils/dayKeys';
import { NO_PROGRESS } from '@/utils/items/itemFields';
import { isSplit } from '@/utils/items/itemTimes';
import { getPartOnDay } from '@/utils/items/occurrences';
import { getClockReading } from '@/utils/wallClock';

/** Identifies one occurrence of a series. */
export function getEventId({ seriesId, span }: ICalendarEvent): string {
  return `${seriesId}@${'startMs' in span ? span.startMs : span.firstDayKey}`;
}

/** Returns the wall-clock times in `zone`, or null for an all-day event and one of 24 hours or more. */
export function getEventWhen(span: TEventSpan, zone: string): ITimedWhen | null {
  if (!('startMs' in span) || span.endMs - span.startMs >= MS_PER_DAY) return null;
  const { todayKey: dayKey, minuteOfDay: startMin } = getClockReading(span.startMs, zone);
  if (span.endMs <= span.startMs) return { dayKey, startMin, endMin: null };

  const end = getClockReading(span.endMs, zone);
  const endMin = end.minuteOfDay + countDaysBetween(dayKey, end.todayKey) * MINUTES_PER_DAY;

  // When clocks go back during an event, the wall clock at its end can be earlier than at its start.
  const elapsedMin = Math.ceil((span.endMs - span.startMs) / MS_PER_MINUTE);
  return { dayKey, startMin, endMin: endMin > startMin ? endMin : startMin + elapsedMin };
}

/** Returns the first and last day that an event covers in `zone`. */
export function getEventDayRange(
  span: TEventSpan,
  zone: string
): { firstDayKey: TDayKey; lastDayKey: TDayKey } {
  if (!('startMs' in span)) return span;
  return {
    firstDayKey: getClockReading(span.startMs, zone).todayKey,
    lastDayKey: getClockReading(Math.max(span.startMs, span.endMs - 1), zone).todayKey
  };
}

/** Returns one occurrence, two for an event across midnight, and none for one that is shown as a chip. */
export function listEventOccurrences(event: ICalendarEvent, zone: string): IOccurrence[] {
  const when = getEventWhen(event.span, zone);
  if (!when) return [];
  return listDayKeys(when.dayKey, isSplit(when) ? 2 : 1).map((dayKey) => ({
    id: getEventId(event),
    title: event.title,
    when,
    color: 'neutral',
    alerts: false,
    earlyAlertMin: 0,
    fixed: true,
    routineId: null,
    detached: false,
    updatedAt: 0,
    source: 'calendar',
    isEditable: false,
    isBusy: event.isBusy,
    isPreview: false,
    ...NO_PROGRESS,
    ...getPartOnDay(when, dayKey)
  }));
}
