import { DAWN_MIN, HALF_DAY_MIN, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/constants/time';
import { EDayPart } from '@/lib/enums/EDayPart';
import type { IPhraseFields, ITimePoint } from '@/utils/quickEntry/grammar/phrase';
import {
  findMinuteInDayPart,
  getNextOccurrence,
  includesNight,
  isNextInSmallHours,
  isNightTime
} from '@/utils/quickEntry/resolution/dayParts';
import type { ITitleHints } from '@/utils/quickEntry/resolution/titleHints';

interface ITimeContext {
  uses24HourClock: boolean;
  hints: ITitleHints;
  /** The current minute, or null if the line is for another day or repeats. */
  nowMin: number | null;
}

/** Minutes from the start of the line's day, which can pass 1440. */
export interface IResolvedTimes {
  startMin?: number;
  endMin?: number;
}

// "Work 9-5" typed at 10:00 is not a night shift, while "Party 10 to 2" can be tonight.
const LATEST_ASSUMED_END_MIN = 27 * MINUTES_PER_HOUR;

// At 09:10, "Focus 9-11" has just begun, while "Cinema 8-11" is more likely in the evening.
const MAX_ELAPSED_MIN = MINUTES_PER_HOUR;

const EARLIEST_OVERNIGHT_START_MIN = 16 * MINUTES_PER_HOUR;
const EARLIEST_HINTED_MIN = 4 * MINUTES_PER_HOUR;

function isFixedNotation({ notation }: ITimePoint): boolean {
  return notation === 'unambiguous' || notation === 'padded';
}

function isLiteralTime({ notation }: ITimePoint, { uses24HourClock }: ITimeContext): boolean {
  return notation === 'digital' && uses24HourClock;
}

function resolveEnd(end: ITimePoint, start: ITimePoint, startMin: number): number | null {
  const statedMin = end.dayPart ? findMinuteInDayPart(end, end.dayPart) : end.minute;
  if (statedMin === null) return null;
  // "18:00-7:00" ends in the morning.
  const isOvernight = start.minute >= EARLIEST_OVERNIGHT_START_MIN;
  const isFixed = end.dayPart || isFixedNotation(end) || isOvernight;
  return getNextOccurrence(statedMin, isFixed ? MINUTES_PER_DAY : HALF_DAY_MIN, startMin + 1);
}

/** Returns the next occurrence of `point`, or the last one if its range has only just begun. */
function findNearestStart(
  point: ITimePoint,
  end: ITimePoint | undefined,
  nowMin: number,
  { isEveningActivity }: ITitleHints
): number {
  const nextMin = getNextOccurrence(point.minute, HALF_DAY_MIN, nowMin);
  const lastMin = nextMin - HALF_DAY_MIN;

  // "Lunch 12-1" at 00:10, "Gym 5:30-7" at 06:00 and "Dinner 7-9" at 07:10 have not begun.
  const earliestMin = nowMin < DAWN_MIN ? MINUTES_PER_HOUR : DAWN_MIN;
  if (!end || lastMin < (isEveningActivity ? HALF_DAY_MIN : earliestMin)) return nextMin;

  const durationMin = (resolveEnd(end, point, lastMin) ?? lastMin) - lastMin;
  return nowMin - lastMin < Math.min(durationMin / 2, MAX_ELAPSED_MIN) ? lastMin : nextMin;
}

/** Chooses the half of the day for an hour from 1 to 12 that nothing in the line decides. */
function guessMinute(
  point: ITimePoint,
  end: ITimePoint | undefined,
  context: ITimeContext
): number | null {
  const { nowMin, hints } = context;
  const daytimeMin = getNextOccurrence(point.minute, HALF_DAY_MIN, DAWN_MIN);
  if (end?.notation === 'unambiguous' && end.minute < MINUTES_PER_DAY)
    return daytimeMin < end.minute ? daytimeMin : point.minute;

  if (nowMin !== null) {
    const startMin = findNearestStart(point, end, nowMin, hints);
    const endMin = (end && resolveEnd(end, point, startMin)) ?? startMin;
    if (startMin < MINUTES_PER_DAY && endMin <= LATEST_ASSUMED_END_MIN) return startMin;
  }
  const isEvening = hints.isEveningActivity && (nowMin !== null || daytimeMin < HALF_DAY_MIN);
  return isEvening ? findMinuteInDayPart(point, EDayPart.EVENING) : daytimeMin;
}

/** Tells whether `point`, stated with a word for the night, is in the morning that ends it. */
function isInSmallHours(
  point: ITimePoint,
  { end, dayOffset }: IPhraseFields,
  nowMin: number | null
): boolean {
  // The end decides the start in "tonight 5-7pm".
  const endMin = (end && resolveEnd(end, point, point.minute)) ?? point.minute;
  if (endMin - point.minute > HALF_DAY_MIN) return false;

  const isPadded = point.notation === 'padded';
  if (point.minute < DAWN_MIN) return isPadded || (nowMin !== null && isNightTime(nowMin));

  // 晚上07:30 and "07:30 de la noche" are 19:30 whenever they are typed.
  const isTonight = dayOffset === 0 && !point.isDayPartTrailing;
  return isPadded && isTonight && isNextInSmallHours(point, nowMin);
}

/** A night that is running lasts until dawn, so "tonight at 4" is then 04:00. */
function resolveInDayPart(
  point: ITimePoint,
  dayPart: EDayPart,
  fields: IPhraseFields,
  nowMin: number | null
): number | null {
  if (!includesNight(dayPart) || !isInSmallHours(point, fields, nowMin))
    return findMinuteInDayPart(point, dayPart);

  // After midnight, "tonight at 5" and "tonight at 07:30" can also mean the coming evening.
  const canBeEvening =
    point.minute >= DAWN_MIN ||
    (dayPart === EDayPart.EVENING_OR_NIGHT &&
      !isFixedNotation(point) &&
      !isNightTime(point.minute));
  const isAmbiguous = canBeEvening && nowMin !== null && nowMin < DAWN_MIN;
  return isAmbiguous ? null : point.minute + MINUTES_PER_DAY;
}

/** Resolves the line's first time. `fields.end` is absent unless `point` starts a range. */
function resolvePoint(
  point: ITimePoint,
  fields: IPhraseFields,
  context: ITimeContext
): number | null {
  const { end } = fields;
  const dayPart = point.dayPart ?? fields.dayPart;
  if (dayPart) return resolveInDayPart(point, dayPart, fields, context.nowMin);
  if (isFixedNotation(point)) return point.minute;

  // The end decides the start in "11-1pm", "10-2am" and "10-midnight".
  const isLiteral = isLiteralTime(point, context);
  if (end && (end.dayPart || (end.minute === MINUTES_PER_DAY && !isLiteral))) {
    const endMin = findMinuteInDayPart(end, end.dayPart ?? EDayPart.NIGHT);
    if (endMin === null) return null;
    const startMin = getNextOccurrence(point.minute, HALF_DAY_MIN, endMin - HALF_DAY_MIN);
    return startMin < 0 ? startMin + MINUTES_PER_DAY : startMin;
  }

  // A title never moves a time into the small hours: "Plan date night at 3".
  const hintedMin = context.hints.dayPart && findMinuteInDayPart(point, context.hints.dayPart);
  if (hintedMin && hintedMin >= EARLIEST_HINTED_MIN && hintedMin < MINUTES_PER_DAY)
    return hintedMin;
  return isLiteral ? point.minute : guessMinute(point, end, context);
}

/** An end with no start lies ahead, so at night "till 2" is 02:00. */
function resolveLoneEnd(
  end: ITimePoint,
  { dayPart, weekdays }: IPhraseFields,
  context: ITimeContext
): number | null {
  const impliedPart = dayPart ?? context.hints.dayPart;
  const canBeMorning = impliedPart ? includesNight(impliedPart) : !isLiteralTime(end, context);
  return canBeMorning && !end.dayPart && !weekdays && isNextInSmallHours(end, context.nowMin)
    ? findMinuteInDayPart(end, EDayPart.SMALL_HOURS)
    : resolvePoint(end, { dayPart }, context);
}

/** Returns null if the times contradict themselves, or a part of the day has no hour. */
export function resolveTimes(fields: IPhraseFields, context: ITimeContext): IResolvedTimes | null {
  const { start, end, dayPart } = fields;
  if (!start) {
    if (!end) return dayPart ? null : {};
    const endMin = resolveLoneEnd(end, fields, context);
    return endMin === null || endMin < 0 ? null : { endMin };
  }

  const startMin = resolvePoint(start, fields, context);
  if (startMin === null || startMin < 0) return null;
  if (!end) return { startMin };
  const endMin = resolveEnd(end, start, startMin);
  return endMin === null || endMin - startMin === MINUTES_PER_DAY ? null : { startMin, endMin };
}
