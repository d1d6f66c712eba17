import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '@/lib/constants/time';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import type { IQuickEntryOptions } from '@/lib/types/quickEntry';
import { addDays, countDaysBetween, getWeekday, getWeekStart, isDayKey } from '@/utils/dayKeys';
import type { IPhraseFields } from '@/utils/quickEntry/grammar/phrase';

const MAX_DAYS_TO_NUMERIC_DATE = 120;
const MAX_DAY_OFFSET = 999;
const YEAR_FIRST_LANGUAGES = ['ja', 'ko', 'zh-Hans'];
const MONTH_FIRST_LOCALE = /^(?:en-(?:US|CA|PH|PR|GU|VI|AS)|es-(?:PA|PR))\b/;

/** Returns the first `weekday` on or after `firstDayKey`. */
export function getNextWeekday(firstDayKey: TDayKey, weekday: TWeekday): TDayKey {
  return addDays(firstDayKey, (weekday - getWeekday(firstDayKey) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

function buildDayKey(year: number, month: number, day: number): TDayKey | null {
  const dayKey = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  return isDayKey(dayKey) ? dayKey : null;
}

/** Returns the first such date within a year from `todayKey`. Without `month`, any month fits. */
export function findNextDate(todayKey: TDayKey, day: number, month?: number): TDayKey | null {
  const [thisYear, thisMonth] = todayKey.split('-').map(Number);
  for (let monthIndex = thisMonth - 1; monthIndex < thisMonth + MONTHS_PER_YEAR; monthIndex++) {
    const candidateMonth = (monthIndex % MONTHS_PER_YEAR) + 1;
    if (month !== undefined && month !== candidateMonth) continue;
    const year = thisYear + Math.floor(monthIndex / MONTHS_PER_YEAR);
    const dayKey = buildDayKey(year, candidateMonth, day);
    if (dayKey && dayKey >= todayKey) return dayKey;
  }
  return null;
}

function resolveNumericDate(
  text: string,
  options: IQuickEntryOptions,
  todayKey: TDayKey
): TDayKey | null {
  const parts = text.split(/\D/);
  const isYearFirst = parts[0].length === 4 || YEAR_FIRST_LANGUAGES.includes(options.language);
  const isMonthFirst = isYearFirst || MONTH_FIRST_LOCALE.test(options.formatLocale ?? '');
  const [year] = parts.length === 3 ? parts.splice(isYearFirst ? 0 : 2, 1) : [];
  const [month, day] = (isMonthFirst ? parts : parts.reverse()).map(Number);
  if (year) return buildDayKey(Number(year.length === 2 ? `20${year}` : year), month, day);

  const dayKey = findNextDate(todayKey, day, month);
  return dayKey && countDaysBetween(todayKey, dayKey) <= MAX_DAYS_TO_NUMERIC_DATE ? dayKey : null;
}

/** Lists the day that each kind of date in `fields` names, with null for one that does not exist. */
function listDates(
  fields: IPhraseFields,
  options: IQuickEntryOptions,
  todayKey: TDayKey
): (TDayKey | null)[] {
  const { dayOffset, numericDate, dayOfMonth, month, year } = fields;
  const dayKeys: (TDayKey | null)[] = [];
  if (dayOffset !== undefined) {
    const isValid = Number.isInteger(dayOffset) && dayOffset <= MAX_DAY_OFFSET;
    dayKeys.push(isValid ? addDays(todayKey, dayOffset) : null);
  }
  if (numericDate) dayKeys.push(resolveNumericDate(numericDate, options, todayKey));
  if (dayOfMonth && month && year) dayKeys.push(buildDayKey(year, month, dayOfMonth));
  else if (dayOfMonth) dayKeys.push(findNextDate(todayKey, dayOfMonth, month));
  return dayKeys;
}

/** Resolves the day that `fields` state, if any. Returns null if they name no single real day. */
export function resolveDay(
  fields: IPhraseFields,
  options: IQuickEntryOptions,
  todayKey: TDayKey
): { dayKey?: TDayKey } | null {
  const { weekdays: [weekday] = [], weekOffset, excludesToday } = fields;
  const dayKeys = listDates(fields, options, todayKey);

  if (weekOffset !== undefined) {
    if (!weekday) return null;
    const weekStart = getWeekStart(todayKey, options.firstWeekday ?? 1);
    const dayKey = getNextWeekday(addDays(weekStart, weekOffset * DAYS_PER_WEEK), weekday);
    dayKeys.push(dayKey < todayKey ? null : dayKey);
  }
  if (dayKeys.length === 0)
    return weekday
      ? { dayKey: getNextWeekday(addDays(todayKey, excludesToday ? 1 : 0), weekday) }
      : {};

  const [dayKey] = dayKeys;
  if (!dayKey || dayKeys.some((otherDayKey) => otherDayKey !== dayKey)) return null;
  return !weekday || getWeekday(dayKey) === weekday ? { dayKey } : null;
}
