import type { ILocalizer } from '@/i18n/localizer';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { countDaysBetween } from '@/utils/dayKeys';
import { getItemState } from '@/utils/items/itemTimes';
import { getClockReading } from '@/utils/wallClock';

/** Returns an item's screen reader name, such as `Run, 07:00–07:45, upcoming`. */
export function describeItem(
  item: IOccurrence,
  clock: IClockReading,
  { getText, formatTimes }: ILocalizer
): string {
  return getText(`dial.${item.done ? 'done' : getItemState(item, clock)}`, {
    title: item.title,
    times: formatTimes(item.when)
  });
}

export function describeRelativeDay(
  dayKey: TDayKey,
  todayKey: TDayKey,
  { getText }: ILocalizer
): string {
  const dayCount = countDaysBetween(todayKey, dayKey);
  if (dayCount === 0) return getText('time.today');
  if (dayCount === 1) return getText('time.tomorrow');
  if (dayCount === -1) return getText('time.yesterday');
  return getText(dayCount > 0 ? 'time.daysAhead' : 'time.daysAgo', { count: Math.abs(dayCount) });
}

/** Formats an instant as `Today, 10:30` or `Sat 9 Jan, 10:30`. */
export function describeInstant(
  epochMs: number,
  clock: IClockReading,
  { getText, formatDay, formatTime }: ILocalizer
): string {
  const { todayKey: dayKey, minuteOfDay } = getClockReading(epochMs, clock.zone);
  const day = dayKey === clock.todayKey ? getText('time.today') : formatDay(dayKey, 'short');
  return getText('time.dayAndTime', { day, time: formatTime(minuteOfDay) });
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
