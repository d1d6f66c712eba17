import type { ILocalizer } from '@/i18n/localizer';
import type { TDayKey } from '@/lib/types/calendar';
import { countDaysBetween, getDayOfMonth } from '@/utils/dayKeys';
import type { TDayRange } from '@/utils/month/dayRanges';
import { getMonthStart } from '@/utils/month/months';

const MAX_DAYS_WITHOUT_YEAR = 300;

// In every language the day is the last number of a day-and-month date. German adds a period.
const DAY_NUMBER_PATTERN = /\d+(\.?)(?=\D*$)/;

function needsYear(dayKey: TDayKey, todayKey: TDayKey): boolean {
  return Math.abs(countDaysBetween(todayKey, dayKey)) > MAX_DAYS_WITHOUT_YEAR;
}

/** Joins `texts` as `a, b and c`. */
export function formatList(texts: string[], { getText }: ILocalizer): string {
  if (texts.length < 2) return texts.join('');
  return getText('repeat.list', {
    others: texts.slice(0, -1).join(getText('time.listSeparator')),
    last: texts[texts.length - 1]
  });
}

/** Formats a day in `format`, or with its year if it is far from today. */
export function describeDate(
  dayKey: TDayKey,
  todayKey: TDayKey,
  localizer: ILocalizer,
  format: 'dayMonth' | 'short' = 'dayMonth'
): string {
  return localizer.formatDay(dayKey, needsYear(dayKey, todayKey) ? 'dayMonthYear' : format);
}

/** Formats sorted, non-empty `ranges`. Those of one month name it once: `3–6 and 11–14 February`. */
export function describeDayRanges(
  ranges: TDayRange[],
  todayKey: TDayKey,
  localizer: ILocalizer
): string {
  function formatRanges(formatDay: (dayKey: TDayKey) => string): string {
    const texts = ranges.map(({ firstDayKey, lastDayKey }) => {
      const start = formatDay(firstDayKey);
      if (firstDayKey === lastDayKey) return start;
      return localizer.getText('time.range', { start, end: formatDay(lastDayKey) });
    });
    return formatList(texts, localizer);
  }

  const { lastDayKey } = ranges[ranges.length - 1];
  const isOneMonth = getMonthStart(ranges[0].firstDayKey) === getMonthStart(lastDayKey);
  if (!isOneMonth && ranges.length > 1) {
    const texts = ranges.map((range) => describeDayRanges([range], todayKey, localizer));
    return formatList(texts, localizer);
  }
  if (!isOneMonth || needsYear(lastDayKey, todayKey))
    return formatRanges((dayKey) => describeDate(dayKey, todayKey, localizer));
  return localizer
    .formatDay(lastDayKey, 'dayMonth')
    .replace(DAY_NUMBER_PATTERN, (_, suffix: string) =>
      formatRanges((dayKey) => getDayOfMonth(dayKey) + suffix)
    );
}
