import { DAYS_PER_WEEK } from '@/lib/constants/time';
import type { TWeekday } from '@/lib/types/calendar';
import { orderWeekdays } from '@/utils/dayKeys';
import { matchLongest, matchOptional, type TPattern } from '@/utils/quickEntry/grammar/patterns';
import {
  hasRole,
  isWordPrefix,
  type IToken,
  type TRoleValues
} from '@/utils/quickEntry/tokens/token';

export interface IWeekdayList {
  weekdays: TWeekday[];
  endIndex: number;
  /** The role of the first name in the list. */
  values: TRoleValues;
}

const NAMES: TPattern[] = [
  ['weekday'],
  ['shortWeekday'],
  ['pluralWeekday'],
  ['weekdayInitial', '!hourMark'], // 周一三点 is Monday at 3.
  ['weekdaySet'],
  ['pluralWeekdaySet']
];
const SEPARATORS: TPattern[] = [['to'], ['comma?', 'and?', 'on?', 'pluralArticle?']];
const WEEKDAY_SETS: Record<number, TWeekday[]> = { 1: [1, 2, 3, 4, 5], 2: [6, 7] };

function readName(tokens: IToken[], index: number): IWeekdayList | null {
  const match = matchLongest(tokens, index, NAMES);
  if (!match) return null;
  const { weekdaySet, pluralWeekdaySet, weekdayInitial } = match.values;
  if (weekdayInitial && isWordPrefix(tokens, index)) return null;

  const [value] = Object.values(match.values);
  const isSet = weekdaySet || pluralWeekdaySet;
  return { ...match, weekdays: isSet ? WEEKDAY_SETS[value] : [value as TWeekday] };
}

function isOwnedAbbreviation(tokens: IToken[], index: number): boolean {
  return hasRole(tokens[index], 'shortWeekday') && hasRole(tokens[index - 1], 'owner');
}

/** Reads "Friday", "mon, wed and fri", "Mon-Fri" or "weekdays" at `index`. */
export function readWeekdayList(tokens: IToken[], index: number): IWeekdayList | null {
  const first = readName(tokens, index);
  if (!first) return null;

  let { weekdays, endIndex } = first;
  let hasRangeWord = false;
  while (weekdays.length < DAYS_PER_WEEK) {
    const separator = matchOptional(tokens, endIndex, SEPARATORS);
    const name = readName(tokens, separator.endIndex);
    // "Friday weekend shop", "Friday sun cream" and "da Gio sabato" are not lists.
    if (!name || name.values.weekdaySet || (name.values.shortWeekday && first.values.weekday))
      break;
    const isBarePair = weekdays.length === 1 && separator.endIndex === endIndex;
    if (isBarePair && name.values.weekday && isOwnedAbbreviation(tokens, index)) break;
    hasRangeWord ||= 'to' in separator.values;
    weekdays = [...weekdays, ...name.weekdays];
    endIndex = name.endIndex;
  }

  // "Mon-Wed-Fri" is a list.
  if (hasRangeWord && weekdays.length === 2) {
    const week = orderWeekdays(weekdays[0]);
    weekdays = week.slice(0, week.indexOf(weekdays[1]) + 1);
  }
  return { weekdays: [...new Set(weekdays)].sort(), endIndex, values: first.values };
}
