import { DAYS_PER_WEEK, MINUTES_PER_DAY, MS_PER_MINUTE } from '@/lib/constants/time';
import type { IClockReading } from '@/lib/types/calendar';
import type { IQuickEntry, IQuickEntryOptions } from '@/lib/types/quickEntry';
import { addDays } from '@/utils/dayKeys';
import { type IPhraseFields, isRepeating } from '@/utils/quickEntry/grammar/phrase';
import { resolveDay } from '@/utils/quickEntry/resolution/resolveDay';
import { resolveRepeat } from '@/utils/quickEntry/resolution/resolveRepeat';
import { type IResolvedTimes, resolveTimes } from '@/utils/quickEntry/resolution/resolveTimes';
import { countDaysToStart, isAfterMidnight } from '@/utils/quickEntry/resolution/startDays';
import type { ITitleHints } from '@/utils/quickEntry/resolution/titleHints';
import { getClockReading, getInstantMs } from '@/utils/wallClock';

type TSchedule = Omit<IQuickEntry, 'title'>;

interface ILineContext {
  options: IQuickEntryOptions;
  clock: IClockReading;
  hints: ITitleHints;
}

function wrapTimes({ startMin, endMin }: IResolvedTimes): TSchedule {
  return {
    ...(startMin !== undefined && { startMin: startMin % MINUTES_PER_DAY }),
    ...(endMin !== undefined && { endMin: endMin % MINUTES_PER_DAY || MINUTES_PER_DAY })
  };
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
  const { startMin, endMin } = times;
  if (startMin === undefined || (isRoutine && !day.dayKey)) return schedule;
  const dayCount = countDaysToStart({ startMin, endMin }, fields, nowMin, 'dayKey' in day);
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

/** Returns null if the clocks go back and the floating time would first occur before the delay ends. */
function resolveDelay(delayMin: number, { nowMs, zone }: IClockReading): TSchedule | null {
  const startMs = nowMs + delayMin * MS_PER_MINUTE;
  const { todayKey: dayKey, minuteOfDay: startMin } = getClockReading(startMs, zone);
  const isEarly = startMs - getInstantMs(dayKey, startMin, zone, nowMs) >= MS_PER_MINUTE;
  return isEarly ? null : { dayKey, startMin };
}

function resolveStart(fields: IPhraseFields, context: ILineContext): TSchedule | null {
  const { delayMin } = fields;
  if (delayMin === undefined)
    return isRepeating(fields) ? resolveRepeating(fields, context) : resolveOneOff(fields, context);

  // A delay sets both the day and the time, so nothing else may.
  const isAlone = Object.keys(fields).every((name) => ['delayMin', 'durationMin'].includes(name));
  return isAlone ? resolveDelay(delayMin, context.clock) : null;
}

/** Turns what a line states into a day, times and a repeat. Returns null if they do not agree. */
export function resolveFields(fields: IPhraseFields, context: ILineContext): TSchedule | null {
  const { durationMin } = fields;
  if (fields.isUnsupported || (durationMin && fields.start && fields.end)) return null;
  const schedule = resolveStart(fields, context);
  return schedule && durationMin ? { ...schedule, durationMin } : schedule;
}
