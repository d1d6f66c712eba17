import type { ILocalizer } from '@/i18n/localizer';
import type { TLanguage } from '@/lib/constants/languages';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import type { IRepeatValue } from '@/lib/types/drafts';
import type { ICycleRepeat, IWeeklyRepeat, TRepeat } from '@/lib/types/repeats';
import { orderWeekdays } from '@/utils/dayKeys';
import { describeDayRanges, formatList } from '@/utils/month/describeDays';
import { MAX_DAY_OF_MONTH } from '@/utils/month/months';
import { getRepeatPreset, type TMonthlyRepeat } from '@/utils/routines/repeatPresets';
import {
  type IRepeatExceptions,
  isDailyRepeat,
  listNextRanges
} from '@/utils/routines/repeatValue';

const NEXT_RANGE_COUNT = 3;

export const ORDINAL_NAMES = {
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
  [-1]: 'last'
} as const;

const ENGLISH_SUFFIXES: Record<number, string> = { 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd' };

// In these languages an ordinal agrees with the gender of its weekday.
const FEMININE_WEEKDAYS: Partial<Record<TLanguage, TWeekday[]>> = {
  it: [7],
  'pt-BR': [1, 2, 3, 4, 5]
};

function describeWeekly({ weekdays, interval }: IWeeklyRepeat, localizer: ILocalizer): string {
  const { getText, firstWeekday, formatWeekday } = localizer;
  const names = orderWeekdays(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, weekdays.length > 1 ? 'weekdayShort' : 'weekday'));
  return getText(interval === 1 ? 'repeat.everyWeekOn' : 'repeat.everyWeeksOn', {
    days: formatList(names, localizer),
    interval
  });
}

function describeMonthlyDay(repeat: TMonthlyRepeat, localizer: ILocalizer): string {
  const { getText, language, formatWeekday } = localizer;
  if (repeat.type === 'monthlyWeekday') {
    const isFeminine = FEMININE_WEEKDAYS[language]?.includes(repeat.weekday);
    return getText(
      `repeat.${isFeminine ? 'onFeminineWeekday' : 'onWeekday'}.${ORDINAL_NAMES[repeat.ordinal]}`,
      { weekday: formatWeekday(repeat.weekday, 'weekday') }
    );
  }
  const day = repeat.dayOfMonth;
  if (day === 1) return getText('repeat.onFirstDay');
  if (day === MAX_DAY_OF_MONTH) return getText('repeat.onLastDay');
  const suffix = language === 'en' ? (ENGLISH_SUFFIXES[day] ?? 'th') : '';
  return getText('repeat.onDay', { day: day + suffix });
}

/** Returns the lengths of a cycle's alternating runs of days on and days off. */
function listRunLengths({ dayCount, activeDayIndexes }: ICycleRepeat): number[] {
  const runLengths = [1];
  for (let dayIndex = 1; dayIndex < dayCount; dayIndex++) {
    if (activeDayIndexes.includes(dayIndex) === activeDayIndexes.includes(dayIndex - 1))
      runLengths[runLengths.length - 1]++;
    else runLengths.push(1);
  }
  return runLengths;
}

function describeCycle(repeat: ICycleRepeat, { getText }: ILocalizer): string {
  const { dayCount, activeDayIndexes } = repeat;
  const onCount = activeDayIndexes.length;
  if (onCount === 1) return getText('repeat.everyDays', { interval: dayCount });

  // With three runs, the last one continues into the first run of the next cycle.
  const runLengths = listRunLengths(repeat);
  if (runLengths.length <= 3)
    return getText('repeat.onOff', { onCount, offCount: dayCount - onCount });
  if (runLengths.join('-') === '2-2-3-2-2-3') return getText('repeat.twoTwoThree');
  return getText('repeat.daysInCycle', { onCount, dayCount });
}

/** Returns a repeat in words, such as `Weekdays` or `4 on, 4 off`. */
export function describeRepeat(repeat: TRepeat | null, localizer: ILocalizer): string {
  const { getText } = localizer;
  if (repeat === null) return getText('repeat.never');
  if (isDailyRepeat(repeat)) return getText('repeat.daily');
  if (getRepeatPreset(repeat) === 'weekdays') return getText('repeat.weekdays');
  if (repeat.type === 'weekly') return describeWeekly(repeat, localizer);
  if (repeat.type === 'cycle') return describeCycle(repeat, localizer);
  return getText(repeat.interval === 1 ? 'repeat.everyMonthOn' : 'repeat.everyMonthsOn', {
    day: describeMonthlyDay(repeat, localizer),
    interval: repeat.interval
  });
}

/** Returns a line such as `4 on, 4 off. Next: 3–6, 11–14 and 19–22 February.` */
export function describeNextDates(
  value: IRepeatValue,
  todayKey: TDayKey,
  localizer: ILocalizer,
  exceptions?: IRepeatExceptions
): string {
  // An abbreviated weekday can end in a period, and the sentence adds its own.
  const repeat = describeRepeat(value.repeat, localizer).replace(/\.$/, '');
  const ranges = listNextRanges(value, todayKey, NEXT_RANGE_COUNT, exceptions);
  if (ranges.length === 0) return localizer.getText('repeat.noNextDates', { repeat });
  const dates = describeDayRanges(ranges, todayKey, localizer);
  return localizer.getText('repeat.nextDates', { repeat, dates });
}
