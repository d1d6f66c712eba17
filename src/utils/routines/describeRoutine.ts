import type { ILocalizer } from '@/i18n/localizer';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IRoutineFields } from '@/lib/types/Routine';
import { addDays } from '@/utils/dayKeys';
import { describeDate } from '@/utils/month/describeDays';
import { describeRepeat } from '@/utils/routines/describeRepeat';
import type { IPendingChange } from '@/utils/routines/pendingChanges';
import { listNextRanges } from '@/utils/routines/repeatValue';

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

// The weekdays alone tell the next day of a plain weekly routine that has started.
function describeNextDay(
  routine: IRoutineFields,
  { todayKey, minuteOfDay }: IClockReading,
  localizer: ILocalizer
): string | undefined {
  const { repeat, times } = routine;
  if (repeat.type === 'weekly' && repeat.interval === 1 && repeat.anchorDayKey <= todayKey)
    return undefined;
  const fromDayKey = addDays(todayKey, times.startMin > minuteOfDay ? 0 : 1);
  const dayKey = listNextRanges(routine, fromDayKey, 1).at(0)?.firstDayKey;
  return (
    dayKey &&
    localizer.getText('routines.next', { date: describeDate(dayKey, todayKey, localizer, 'short') })
  );
}

/** Returns phrases such as `4 on, 4 off`, `Next: Wed 3 Feb` and `Until 30 June`. */
export function describeSchedule(
  routine: IRoutineFields,
  clock: IClockReading,
  localizer: ILocalizer
): string[] {
  const { repeat, active, untilDayKey } = routine;
  return [
    describeRepeat(repeat, localizer),
    active && describeNextDay(routine, clock, localizer),
    untilDayKey && describeEnd(untilDayKey, clock.todayKey, localizer),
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
