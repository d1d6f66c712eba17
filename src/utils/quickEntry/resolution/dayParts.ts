import {
  DAWN_MIN,
  DUSK_MIN,
  HALF_DAY_MIN,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR
} from '@/lib/constants/time';
import { EDayPart } from '@/lib/enums/EDayPart';
import { roundUpToStep } from '@/utils/numbers';
import type { ITimePoint } from '@/utils/quickEntry/grammar/phrase';

/** The first hour of each part and the hour after its last. From 24, hours are on the next day. */
const DAY_PART_HOURS: Record<EDayPart, [number, number]> = {
  [EDayPart.AM]: [0, 12],
  [EDayPart.PM]: [12, 24],
  [EDayPart.SMALL_HOURS]: [0, 8],
  [EDayPart.MORNING]: [1, 13],
  [EDayPart.MIDDAY]: [10, 18],
  [EDayPart.AFTERNOON]: [12, 22],
  [EDayPart.EVENING]: [16, 28],
  [EDayPart.EVENING_OR_NIGHT]: [16, 28],

  // "5 at night" is 05:00 in some languages and 17:00 in others, so by day it is not read.
  [EDayPart.NIGHT]: [18, 29]
};

export function includesNight(dayPart: EDayPart | undefined): boolean {
  return dayPart === EDayPart.NIGHT || dayPart === EDayPart.EVENING_OR_NIGHT;
}

export function isNightTime(minuteOfDay: number): boolean {
  const point: ITimePoint = { minute: minuteOfDay, notation: 'unambiguous' };
  return findMinuteInDayPart(point, EDayPart.NIGHT) !== null;
}

/** Tells whether it is night at `nowMin`, and the hour of `point` next occurs in its small hours. */
export function isNextInSmallHours(point: ITimePoint, nowMin: number | null): boolean {
  if (nowMin === null || (nowMin >= DAWN_MIN && nowMin < DUSK_MIN)) return false;
  const nextMin = getNextOccurrence(point.minute, HALF_DAY_MIN, nowMin);
  return nextMin % MINUTES_PER_DAY === findMinuteInDayPart(point, EDayPart.SMALL_HOURS);
}

/** Returns the minute that `point` means within `dayPart`, or null if they contradict each other. */
export function findMinuteInDayPart(point: ITimePoint, dayPart: EDayPart): number | null {
  const [firstMin, endMin] = DAY_PART_HOURS[dayPart].map((hour) => hour * MINUTES_PER_HOUR);
  const stepMin = point.notation === 'unambiguous' ? MINUTES_PER_DAY : HALF_DAY_MIN;
  const minute = getNextOccurrence(point.minute, stepMin, firstMin);
  return minute < endMin ? minute : null;
}

/** Returns the first value from `firstMin` on that differs from `minute` by whole steps. */
export function getNextOccurrence(minute: number, stepMin: number, firstMin: number): number {
  return minute + roundUpToStep(firstMin - minute, stepMin);
}
