import {
  DAWN_MIN,
  DAYS_PER_WEEK,
  DUSK_MIN,
  HALF_DAY_MIN,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR
} from '@/lib/constants/time';
import { EDayPart } from '@/lib/enums/EDayPart';
import type { IPhraseFields } from '@/utils/quickEntry/grammar/phrase';
import { includesNight } from '@/utils/quickEntry/resolution/dayParts';

interface IStartTimes {
  startMin: number;
  endMin?: number;
}

/** Tells whether `startMin` is in the night that follows the line's day: "Friday night at 1am". */
export function isAfterMidnight(startMin: number, { dayPart }: IPhraseFields): boolean {
  const isNight = dayPart === EDayPart.EVENING || includesNight(dayPart);
  return startMin >= MINUTES_PER_DAY || (isNight && startMin < HALF_DAY_MIN);
}

/** Tells whether a start that has passed still belongs to the night that is running at `nowMin`. */
function isInRunningNight(
  { startMin, endMin }: IStartTimes,
  { dayOffset, durationMin = 0 }: IPhraseFields,
  nowMin: number,
  isDayStated: boolean
): boolean {
  const isTonight = dayOffset === 0;
  if (nowMin >= DAWN_MIN || (isDayStated && !isTonight)) return false;

  const minuteOfDay = startMin % MINUTES_PER_DAY;
  const elapsedMin = nowMin - minuteOfDay;
  if (elapsedMin < (endMin === undefined ? durationMin : endMin - startMin)) return true;

  // "Tonight at midnight" is always the coming midnight.
  return isTonight && minuteOfDay > 0 && elapsedMin < MINUTES_PER_HOUR;
}

/** Counts the days from the line's day to its start. `nowMin` is null unless that day is today. */
export function countDaysToStart(
  times: IStartTimes,
  fields: IPhraseFields,
  nowMin: number | null,
  isDayStated: boolean
): number {
  const { startMin } = times;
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

  if (minuteOfDay >= nowMin || isInRunningNight(times, fields, nowMin, isDayStated)) return 0;
  if (isAfterMidnight(startMin, fields)) return 1;
  if (!isDayStated) {
    const isNightStated = startMin === 0 || fields.start?.dayPart === EDayPart.SMALL_HOURS;
    return isNightStated || (nowMin >= DUSK_MIN && startMin < DAWN_MIN) ? 1 : 0;
  }

  // "Esta madrugada", typed in the evening, is the end of the night that is running.
  const isSmallHours = (fields.start?.dayPart ?? fields.dayPart) === EDayPart.SMALL_HOURS;
  if (isSmallHours && fields.dayOffset === 0 && nowMin >= DUSK_MIN) return 1;

  // "Monday 9am", typed on a Monday afternoon, is next week.
  const { dayOffset, weekOffset, numericDate, dayOfMonth } = fields;
  return (dayOffset ?? weekOffset ?? numericDate ?? dayOfMonth) === undefined ? DAYS_PER_WEEK : 0;
}
