import type { ILocalizer } from '@/i18n/localizer';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IDraft, IEditorValues } from '@/lib/types/drafts';
import { isSameYear } from '@/utils/dayKeys';
import { getDraftTimes } from '@/utils/forms/draftFields';
import { describeRepeat } from '@/utils/routines/describeRepeat';

export function joinSummary(parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats a day, with its year if that is not the current one. */
export function describeDay(dayKey: TDayKey, todayKey: TDayKey, localizer: ILocalizer): string {
  return localizer.formatDay(dayKey, isSameYear(dayKey, todayKey) ? 'short' : 'dayMonthYear');
}

/** Says when `draft` takes place: `Mon, Wed, Fri · 18:00–19:00`. Today is not named. */
export function describeSchedule(draft: IDraft, todayKey: TDayKey, localizer: ILocalizer): string {
  const { kind, recurrence } = draft;
  const { repeat } = recurrence;
  const dayKey = repeat?.anchorDayKey ?? draft.dayKey;
  const date = dayKey !== todayKey && describeDay(dayKey, todayKey, localizer);
  return joinSummary([
    repeat !== null && describeRepeat(repeat, localizer),
    repeat && date ? localizer.getText('item.fromDay', { date }) : date,
    kind === 'anytime'
      ? localizer.getText('anytime.title')
      : localizer.formatTimes(getDraftTimes(draft))
  ]);
}

/** Tells whether a typed time is earlier today. A typed range has passed only once it has ended. */
export function hasTypedTimePassed(values: IEditorValues, clock: IClockReading): boolean {
  const { reading, dayKey, recurrence } = values;
  if (reading.type !== 'line' || reading.entry.startMin === undefined) return false;
  if (recurrence.repeat || dayKey !== clock.todayKey) return false;

  const { startMin, endMin } = getDraftTimes(values);
  const hasTypedEnd = (reading.entry.endMin ?? reading.entry.durationMin) !== undefined;
  return hasTypedEnd && endMin !== null
    ? endMin <= clock.minuteOfDay
    : startMin < clock.minuteOfDay;
}
