import {
  DAYS_PER_WEEK,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MS_PER_MINUTE
} from '@/lib/constants/time';
import { EDayPart } from '@/lib/enums/EDayPart';
import type { IClockReading } from '@/lib/types/calendar';
import type { IQuickEntry, IQuickEntryOptions } from '@/lib/types/quickEntry';
import { addDays } from '@/utils/dayKeys';
import type { IPhraseFields } from '@/utils/quickEntry/grammar/phrase';
import { DAWN_MIN } from '@/utils/quickEntry/resolution/dayParts';
import { resolveDay } from '@/utils/quickEntry/resolution/resolveDay';
import { resolveRepeat } from '@/utils/quickEntry/resolution/resolveRepeat';
import { type IResolvedTimes, resolveTimes } from '@/utils/quickEntry/resolution/resolveTimes';
import type { ITitleHints } from '@/utils/quickEntry/resolution/titleHints';
import { getClockReading } from '@/utils/wallClock';

type TSchedule = Omit<IQuickEntry, 'title'>;

interface ILineContext {
  options: IQuickEntryOptions;
  clock: IClockReading;
  hints: ITitleHints;
}

const DUSK_MIN = 18 * MINUTES_PER_HOUR;

function wrapTimes({ startMin, endMin }: IResolvedTimes): TSchedule {
  return {
    ...(startMin !== undefined && { startMin: startMin % MINUTES_PER_DAY }),
    ...(endMin !== undefined && { endMin: endMin % MINUTES_PER_DAY || MINUTES_PER_DAY })
  };
}

/** Tells whether `startMin` is in the night that follows the line's day: "Friday night at 1am". */
function isAfterMidnight(startMin: number, { dayPart }: IPhraseFields): boolean {
  const isNight = dayPart === EDayPart.EVENING || dayPart === EDayPart.NIGHT;
  return startMin >= MINUTES_PER_DAY || (isNight && startMin < DAWN_MIN);
}

/** Counts the days from the line's day to its start. `nowMin` is null unless that day is today. */
function countDaysToStart(
  startMin: number,
  fields: IPhraseFields,
  nowMin: number | null,
  isDayStated: boolean
): number {
  const minuteOfDay = startMin % MINUTES_PER_DAY;
  if (nowMin === null) {
    // "Friday at 3 at night" is on Friday's date.
    const isOnDate =
      isDayStated &&
      !fields.dayPart &&
      fields.start?.isDayPartTrailing &&
      minuteOfDay >= MINUTES_PER_HOUR;
    return isAfterMidnight(startMin, fields) && !isOnDate ? 1 : 0;
  }

  if (minuteOfDay >= nowMin) return 0;
  if (isAfterMidnight(startMin, fields)) return 1;
  if (!isDayStated) return startMin === 0 || (nowMin >= DUSK_MIN && startMin < DAWN_MIN) ? 1 : 0;

  // "Monday 9am", typed on a Monday afternoon, is next week.
  const { dayOffset, weekOffset, numericDate, dayOfMonth } = fields;
  return (dayOffset ?? weekOffset ?? numericDate ?? dayOfMonth) === undefined ? DAYS_PER_WEEK : 0;
}

function resolveOneOff(
  fields: IPhraseFields,
  { options, clock, hints }: ILineContext
): TSchedule | null {
  const day = resolveDay(fields, options, clock.todayKey);
  if (!day || fields.ordinal) return null;

  const { uses24HourClock, isRoutine, shownDayKey = clock.todayKey } = options;
  const dayKey = day.dayKey ?? shownDayKey;
  const nowMin = dayKey === clock.todayKey && !isRoutine ? clock.minuteOfDay : null;
  const times = resolveTimes(fields, { uses24HourClock, hints, nowMin });
  if (!times) return null;

  const schedule = { ...day, ...wrapTimes(times) };
  if (times.startMin === undefined || (isRoutine && !day.dayKey)) return schedule;
  const dayCount = countDaysToStart(times.startMin, fields, nowMin, 'dayKey' in day);
  return dayCount === 0 ? schedule : { ...schedule, dayKey: addDays(dayKey, dayCount) };
}

function resolveRepeating(
  fields: IPhraseFields,
  { options, clock, hints }: ILineContext
): TSchedule | null {
  const schedule = resolveRepeat(fields, options, clock.todayKey);
  const times = resolveTimes(fields, {
    uses24HourClock: options.uses24HourClock,
    hints,
    nowMin: null
  });
  if (!schedule || !times) return null;

  // "Fridays at midnight" falls on Saturdays, which is not what the Repeat row would say.
  const { repeat } = schedule;
  const isDaily = repeat.type === 'weekly' && repeat.weekdays.length === DAYS_PER_WEEK;
  if (!isDaily && times.startMin !== undefined && isAfterMidnight(times.startMin, fields))
    return null;
  return { ...schedule, ...wrapTimes(times) };
}

function resolveStart(fields: IPhraseFields, context: ILineContext): TSchedule | null {
  const { delayMin, period, isRecurring, isMonthly } = fields;
  if (delayMin === undefined)
    return (period || isRecurring || isMonthly ? resolveRepeating : resolveOneOff)(fields, context);

  // A delay sets both the day and the time, so nothing else may.
  if (Object.keys(fields).length > 1) return null;
  const start = getClockReading(context.clock.nowMs + delayMin * MS_PER_MINUTE, context.clock.zone);
  return { dayKey: start.todayKey, startMin: start.minuteOfDay };
}

/** Turns what a line states into a day, times and a repeat. Returns null if they do not agree. */
export function resolveFields(
  { durationMin, ...fields }: IPhraseFields,
  context: ILineContext
): TSchedule | null {
  if (fields.isUnsupported || (durationMin && fields.start && fields.end)) return null;
  const schedule = resolveStart(fields, context);
  return schedule && durationMin ? { ...schedule, durationMin } : schedule;
}
