import { formatTime24 } from '@/i18n/localizer';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import type { IItemContent, IItemTimes, ITimedWhen } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { TRecord } from '@/lib/types/records';
import type { TRepeat } from '@/lib/types/repeats';
import type { IRoutineFields } from '@/lib/types/Routine';
import { NO_PROGRESS } from '@/utils/items/itemFields';
import { getPartOnDay } from '@/utils/items/occurrences';
import { buildRecord } from '@/utils/records/stampedFields';
import { buildWeeklyRepeat } from '@/utils/routines/repeats';

const DEFAULT_DAY_KEY = '2027-01-07';

/** Converts `HH:mm` to minutes after midnight. */
export function parseTime(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Builds a task's times, or a reminder's when `end` is omitted. An earlier `end` is on the next day. */
export function buildTimes(start: string, end?: string): IItemTimes {
  if (!end) return { startMin: parseTime(start), endMin: null };
  return {
    startMin: parseTime(start),
    endMin: parseTime(end) + (end < start ? MINUTES_PER_DAY : 0)
  };
}

export function buildWhen(start: string, end?: string, dayKey = DEFAULT_DAY_KEY): ITimedWhen {
  return { dayKey, ...buildTimes(start, end) };
}

export function buildItemFields(
  title: string,
  start: string,
  end?: string,
  dayKey?: TDayKey
): IItemContent {
  return {
    title,
    when: buildWhen(start, end, dayKey),
    alerts: true,
    earlyAlertMin: 0,
    color: 'green',
    fixed: false
  };
}

/** Builds an occurrence on the day that it starts. */
export function buildItem(
  title: string,
  start: string,
  end?: string,
  overrides: Partial<IOccurrence> = {}
): IOccurrence {
  const when = overrides.when ?? buildWhen(start, end, overrides.dayKey);
  return {
    ...buildItemFields(title, start, end),
    ...NO_PROGRESS,
    ...getPartOnDay(when, overrides.dayKey ?? when.dayKey),
    when,
    id: title,
    routineId: null,
    detached: false,
    updatedAt: 0,
    source: 'oneOff',
    isEditable: true,
    isBusy: true,
    isPreview: false,
    ...overrides
  };
}

export function buildRepeat(
  weekdays: readonly TWeekday[],
  anchorDayKey = DEFAULT_DAY_KEY
): TRepeat {
  return buildWeeklyRepeat(weekdays, anchorDayKey, 1);
}

export function buildRoutineFields(overrides: Partial<IRoutineFields> = {}): IRoutineFields {
  return {
    title: 'Coffee',
    times: buildTimes('08:00', '08:30'),
    repeat: buildRepeat([1, 2, 3, 4, 5]),
    untilDayKey: null,
    active: true,
    alerts: true,
    earlyAlertMin: 0,
    color: 'brown',
    fixed: false,
    ...overrides
  };
}

export function buildNoteRecord(
  text: string,
  updatedAt: number,
  dayKey = DEFAULT_DAY_KEY
): TRecord {
  return buildRecord({ type: 'note', id: dayKey }, { first: text }, updatedAt);
}

/** Formats the part on a day: a task as `Run 07:00-07:45` and a reminder as `Pills 08:00`. */
export function formatItem({ title, startMin, endMin }: IOccurrence): string {
  return `${title} ${formatTime24(startMin)}${endMin === null ? '' : `-${formatTime24(endMin)}`}`;
}
