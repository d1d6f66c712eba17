import type { ILocalizer } from '@/i18n/localizer';
import { HOUR_LABEL_RADIUS } from '@/lib/constants/dial';
import { MINUTES_PER_HOUR } from '@/lib/constants/time';
import { buildRadialPath } from '@/utils/dial/paths';
import { getPoint, type IPoint } from '@/utils/dial/polar';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const TICK = { innerRadius: 178, outerRadius: 181 };

export interface IHourLabel extends IPoint {
  hour: number;
  text: string;
  /** AM or PM with its separator, on the four main hours of a 12-hour clock. */
  period: string | null;
}

function isLabeled(hour: number): boolean {
  return hour % 3 === 0;
}

export function buildHourTicksPath(): string {
  return HOURS.filter((hour) => !isLabeled(hour))
    .map((hour) => buildRadialPath(hour * MINUTES_PER_HOUR, TICK.innerRadius, TICK.outerRadius))
    .join('');
}

export function listHourLabels({ getText, uses24HourClock }: ILocalizer): IHourLabel[] {
  return HOURS.filter(isLabeled).map((hour) => {
    const hasPeriod = hour % 6 === 0 && !uses24HourClock;

    // The margin is narrow at the sides of the dial, so the period goes below the hour there.
    const separator = hour % 12 === 0 ? ' ' : '\n';
    return {
      ...getPoint(hour * MINUTES_PER_HOUR, HOUR_LABEL_RADIUS),
      hour,
      text: String(uses24HourClock ? hour : hour % 12 || 12),
      period: hasPeriod ? separator + getText(hour < 12 ? 'time.am' : 'time.pm') : null
    };
  });
}
