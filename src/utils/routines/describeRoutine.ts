import type { ILocalizer } from '@/i18n/localizer';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRoutineFields } from '@/lib/types/Routine';
import { describeDate } from '@/utils/month/describeDays';
import { describeRepeat } from '@/utils/routines/describeRepeat';
import type { IPendingChange } from '@/utils/routines/pendingChanges';

interface IScheduledRoutine extends IRoutineFields {
  /** Undefined if there is none, or it is not shown. */
  nextDayKey: TDayKey | undefined;
}

function describeEnd(
  untilDayKey: TDayKey | null,
  todayKey: TDayKey,
  localizer: ILocalizer
): string {
  if (untilDayKey === null) return localizer.getText('repeat.noEnd');
  return localizer.getText(untilDayKey < todayKey ? 'routines.ended' : 'routines.until', {
    date: describeDate(untilDayKey, todayKey, localizer)
  });
}

/** A paused routine has no next day, and the weekdays alone tell that of a plain weekly one. */
export function isNextDayShown({ active, repeat }: IRoutineFields, todayKey: TDayKey): boolean {
  const isPlainWeekly =
    repeat.type === 'weekly' && repeat.interval === 1 && repeat.anchorDayKey <= todayKey;
  return active && !isPlainWeekly;
}

function describeNextDay(nextDayKey: TDayKey, todayKey: TDayKey, localizer: ILocalizer): string {
  return localizer.getText('routines.next', {
    date: describeDate(nextDayKey, todayKey, localizer, 'short')
  });
}

/** Returns phrases such as `4 on, 4 off`, `Next: Wed 3 Feb` and `Until 30 June`. */
export function describeSchedule(
  routine: IScheduledRoutine,
  todayKey: TDayKey,
  localizer: ILocalizer
): string[] {
  const { repeat, active, untilDayKey, nextDayKey } = routine;
  return [
    describeRepeat(repeat, localizer),
    nextDayKey && describeNextDay(nextDayKey, todayKey, localizer),
    untilDayKey && describeEnd(untilDayKey, todayKey, localizer),
    !active && localizer.getText('routines.paused')
  ].filter((phrase) => typeof phrase === 'string');
}

/** Returns a line such as `From 7 February: 08:00–09:00`. */
export function describePendingChange(
  { fromDayKey, fields }: IPendingChange,
  todayKey: TDayKey,
  localizer: ILocalizer
): string {
  const { title, times, repeat, untilDayKey, color, ...otherFields } = fields;
  const changes = [
    title,
    times && localizer.formatTimes(times),
    repeat && describeRepeat(repeat, localizer),
    untilDayKey !== undefined && describeEnd(untilDayKey, todayKey, localizer),
    color && localizer.getText('routines.newColor'),
    Object.keys(otherFields).length > 0 && localizer.getText('routines.newOptions')
  ]
    .filter(Boolean)
    .join(' · ');
  const date = describeDate(fromDayKey, todayKey, localizer);
  return localizer.getText('routines.pendingChange', { date, changes });
}
