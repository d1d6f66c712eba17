import { MAX_CYCLE_DAYS, MAX_MONTH_INTERVAL, MAX_WEEK_INTERVAL } from '@/lib/constants/limits';
import { DAYS_PER_WEEK, WEEKDAYS } from '@/lib/constants/time';
import { EPeriod } from '@/lib/enums/EPeriod';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import type { IQuickEntryOptions } from '@/lib/types/quickEntry';
import type { TRepeat, TWeekOrdinal } from '@/lib/types/repeats';
import { getDayOfMonth, getWeekday } from '@/utils/dayKeys';
import { sumNumbers } from '@/utils/numbers';
import type { IPhraseFields } from '@/utils/quickEntry/grammar/phrase';
import { findNextDate, getNextWeekday, resolveDay } from '@/utils/quickEntry/resolution/resolveDay';

const WEEK_ORDINALS: TWeekOrdinal[] = [1, 2, 3, 4, -1];

function buildCycle(runLengths: number[], anchorDayKey: TDayKey): TRepeat | null {
  const dayCount = sumNumbers(runLengths);
  if (dayCount > MAX_CYCLE_DAYS || runLengths.includes(0)) return null;
  const activeDayIndexes = runLengths
    .flatMap((length, runIndex) => Array<boolean>(length).fill(runIndex % 2 === 0))
    .flatMap((isActive, dayIndex) => (isActive ? dayIndex : []));
  return { type: 'cycle', anchorDayKey, dayCount, activeDayIndexes };
}

function buildWeekly(
  weekdays: TWeekday[],
  interval: number,
  firstDayKey: TDayKey,
  firstWeekday: TWeekday
): TRepeat | null {
  if (interval > MAX_WEEK_INTERVAL) return null;
  // Weeks are counted from the anchor's, so it must hold the first occurrence.
  const [anchorDayKey] =
    interval === 1
      ? [firstDayKey]
      : weekdays.map((weekday) => getNextWeekday(firstDayKey, weekday)).sort();
  return { type: 'weekly', anchorDayKey, weekdays, interval, firstWeekday };
}

function buildMonthly(fields: IPhraseFields, firstDayKey: TDayKey): TRepeat | null {
  const { weekdays, interval = 1, dayOfMonth = getDayOfMonth(firstDayKey) } = fields;
  const nextMonthKey = findNextDate(firstDayKey, 1);
  if (interval > MAX_MONTH_INTERVAL || !nextMonthKey) return null;

  // Months are counted from the anchor's, so it must hold the first occurrence.
  if (!weekdays) {
    const hasPassed = dayOfMonth < getDayOfMonth(firstDayKey);
    return {
      type: 'monthlyDate',
      anchorDayKey: hasPassed ? nextMonthKey : firstDayKey,
      dayOfMonth,
      interval
    };
  }

  const ordinal = WEEK_ORDINALS.find((candidate) => candidate === fields.ordinal);
  if (!ordinal || weekdays.length > 1) return null;
  const [weekday] = weekdays;
  const nextDayKey = getNextWeekday(firstDayKey, weekday);
  const hasPassed = ordinal > 0 && ordinal * DAYS_PER_WEEK < getDayOfMonth(nextDayKey);
  return {
    type: 'monthlyWeekday',
    anchorDayKey: hasPassed ? nextMonthKey : nextDayKey,
    weekday,
    ordinal,
    interval
  };
}

function buildRepeat(
  fields: IPhraseFields,
  firstDayKey: TDayKey,
  firstWeekday: TWeekday
): TRepeat | null {
  const {
    period,
    interval = 1,
    ordinal,
    runLengths,
    weekdays = [getWeekday(firstDayKey)]
  } = fields;
  if (interval === 0 || period === EPeriod.YEAR) return null;
  if (period === EPeriod.MONTH) return buildMonthly(fields, firstDayKey);

  if (fields.isMonthly || ordinal) {
    if (period) return null;
    // With no word for month, "every second Tuesday" means alternate Tuesdays.
    return ordinal === 2 && !fields.isMonthly
      ? buildWeekly(weekdays, 2, firstDayKey, firstWeekday)
      : buildMonthly(fields, firstDayKey);
  }

  if (period !== EPeriod.DAY) return buildWeekly(weekdays, interval, firstDayKey, firstWeekday);
  if (interval === 1 && !runLengths)
    return buildWeekly(fields.isRecurring ? weekdays : [...WEEKDAYS], 1, firstDayKey, firstWeekday);
  return fields.isRecurring ? null : buildCycle(runLengths ?? [1, interval - 1], firstDayKey);
}

/** Drops the fields that say what recurs. Any day that is left is the start: "daily from Monday". */
function getStartFields(fields: IPhraseFields): IPhraseFields {
  const { period, isRecurring, isMonthly, month, weekdays, dayOfMonth } = fields;
  const isDateRecurring = (period === EPeriod.MONTH || isMonthly) && !month;
  return {
    ...fields,
    weekdays: period === EPeriod.DAY && !isRecurring ? weekdays : undefined,
    dayOfMonth: isDateRecurring ? undefined : dayOfMonth
  };
}

/**
 * Resolves the repeat that `fields` state, with `dayKey` if they also say when it starts. Returns
 * null if it is contradictory or past a limit.
 */
export function resolveRepeat(
  fields: IPhraseFields,
  options: IQuickEntryOptions,
  todayKey: TDayKey
): { dayKey?: TDayKey; repeat: TRepeat } | null {
  const day = resolveDay(getStartFields(fields), options, todayKey);
  if (!day) return null;

  const firstDayKey = day.dayKey ?? options.shownDayKey ?? todayKey;
  const repeat = buildRepeat(fields, firstDayKey, options.firstWeekday ?? 1);
  return repeat && { ...day, repeat };
}
