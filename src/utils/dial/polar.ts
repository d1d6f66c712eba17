import { MINUTES_PER_DAY } from '@/lib/constants/time';

export const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;

/** A point relative to the dial's center, with y growing downwards. */
export interface IPoint {
  x: number;
  y: number;
}

/** Midnight is at the top and time runs clockwise. */
export function getPoint(minuteOfDay: number, radius: number): IPoint {
  'worklet';
  const angle = minuteOfDay * RADIANS_PER_MINUTE;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Returns the fractional minute, in [0, 1440), at the angle of `point`. */
export function getMinuteAt({ x, y }: IPoint): number {
  'worklet';
  return (Math.atan2(x, -y) / RADIANS_PER_MINUTE + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the shorter way around the dial from `fromMin` to `toMin`. Clockwise is positive. */
export function getSignedDistanceMin(fromMin: number, toMin: number): number {
  'worklet';
  const distanceMin = toMin - fromMin;
  return distanceMin - Math.round(distanceMin / MINUTES_PER_DAY) * MINUTES_PER_DAY;
}

/** Converts a distance along the circle of `radius` to minutes. */
export function convertLengthToMinutes(length: number, radius: number): number {
  'worklet';
  return length / radius / RADIANS_PER_MINUTE;
}

export function convertMinutesToLength(minutes: number, radius: number): number {
  'worklet';
  return minutes * RADIANS_PER_MINUTE * radius;
}

export function getDistance(first: IPoint, second: IPoint): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}
