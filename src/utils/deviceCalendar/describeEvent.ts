import type { ILocalizer } from '@/i18n/localizer';
import type { IClockReading } from '@/lib/types/calendar';
import type { TEventSpan } from '@/lib/types/IDeviceCalendar';
import { describeInstant } from '@/utils/descriptions';
import { getEventDayRange, getEventWhen } from '@/utils/deviceCalendar/eventDays';

/** Returns `11:30–12:00`, `All day`, or both ends with their dates for an event of 24 hours or more. */
export function describeEventTimes(
  span: TEventSpan,
  clock: IClockReading,
  localizer: ILocalizer
): string {
  if (!('startMs' in span)) return localizer.getText('deviceCalendar.allDay');
  const when = getEventWhen(span, clock.zone);
  if (when) return localizer.formatTimes(when);
  const [start, end] = [span.startMs, span.endMs].map((epochMs) =>
    describeInstant(epochMs, clock, localizer)
  );
  return localizer.getText('deviceCalendar.range', { start, end });
}

export function describeEventDays(
  span: TEventSpan,
  zone: string,
  { getText, formatDay }: ILocalizer
): string {
  const { firstDayKey, lastDayKey } = getEventDayRange(span, zone);
  const [start, end] = [firstDayKey, lastDayKey].map((dayKey) => formatDay(dayKey, 'short'));
  return firstDayKey === lastDayKey ? start : getText('deviceCalendar.range', { start, end });
}
