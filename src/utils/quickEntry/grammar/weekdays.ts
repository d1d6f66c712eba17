import { EPlacement } from '@/lib/enums/EPlacement';
import {
  findLongest,
  type IMatch,
  matchOptional,
  matchPattern,
  type TPattern
} from '@/utils/quickEntry/grammar/patterns';
import type { IPhrase, IPhraseFields } from '@/utils/quickEntry/grammar/phrase';
import { type IWeekdayList, readWeekdayList } from '@/utils/quickEntry/grammar/weekdayLists';
import {
  hasRole,
  isLatinWord,
  type IToken,
  type TRoleValues
} from '@/utils/quickEntry/tokens/token';

const PREFIXES: TPattern[] = [
  ['on?', 'the?', 'every?', 'ordinal'],
  ['on?', 'the?', 'every?', 'last'],
  ['on?', 'next?'],
  ['on?', 'alternate'],
  ['every', 'other?'],
  ['pluralArticle'],
  ['weekPrefix'],
  ['from'], // de lunes a viernes
  ['article'] // un mardi sur deux
];
const SUFFIXES: TPattern[] = [
  ['nextSuffix?', 'everySuffix?', 'otherSuffix?', 'ofMonth?', 'dayPartNoun?']
];
const LIST_SUFFIXES: TPattern[] = [...SUFFIXES, ['untilSuffix']];

function getFields({ weekdays }: IWeekdayList, values: TRoleValues): IPhraseFields {
  const isAlternate = values.other || values.alternate || values.otherSuffix;
  const isPlural = values.pluralArticle || values.pluralWeekday || weekdays.length > 1;
  const fields: IPhraseFields = { weekdays };
  if (values.every || values.everySuffix || isAlternate || isPlural) fields.isRecurring = true;
  if (isAlternate) fields.interval = 2;
  if (values.ordinal || values.last) fields.ordinal = values.ordinal ?? -1;
  if (values.ofMonth) fields.isMonthly = true;
  if (values.next || values.nextSuffix) fields.excludesToday = true;
  if (values.weekPrefix !== undefined) fields.weekOffset = values.weekPrefix;
  if (values.dayOfMonth) fields.dayOfMonth = values.dayOfMonth;
  if (values.dayPartNoun) fields.dayPart = values.dayPartNoun;
  return fields;
}

function getPlacement(name: IToken, values: TRoleValues, fields: IPhraseFields): EPlacement {
  if (values.weekdayInitial) {
    // Two initials can be a word, such as 土木, and Chinese ones are also numbers.
    const isUnambiguous = (fields.weekdays?.length ?? 0) > 2 && !hasRole(name, 'count');
    return isUnambiguous ? EPlacement.BEFORE_BREAK : EPlacement.BESIDE_PHRASE;
  }

  if (fields.isRecurring || fields.isMonthly || fields.excludesToday) return EPlacement.ANYWHERE;
  if (values.shortWeekday) return values.on ? EPlacement.BEFORE_BREAK : EPlacement.BESIDE_PHRASE;
  // In "Move Friday meeting" the weekday describes a noun.
  return values.on || !isLatinWord(name) ? EPlacement.ANYWHERE : EPlacement.AT_EDGE;
}

/** Tells whether the words that `values` holds make sense together. */
function isWellFormed(values: TRoleValues, isList: boolean, previous: IToken | undefined): boolean {
  if (values.from) return isList && !values.weekdaySet;
  if (values.article) return 'otherSuffix' in values;
  if (values.weekdaySet) return Boolean(values.every || values.everySuffix || values.pluralArticle);
  return (
    !values.weekdayInitial ||
    isList ||
    hasRole(previous, 'period', 'alternatePeriod', 'relativeWeek')
  );
}

function readAfterPrefix(tokens: IToken[], startIndex: number, prefix: IMatch): IPhrase | null {
  const list = readWeekdayList(tokens, prefix.endIndex);
  if (!list) return null;
  const isList = list.weekdays.length > 1;

  // The number in "samedi 16 à 18h" and "Friday 15th" is a date.
  const [number, next] = tokens.slice(list.endIndex);
  const hasDate =
    !isList && (hasRole(number, 'ordinal') || hasRole(next, 'at')) && !hasRole(next, 'month', 'of');
  const suffix =
    (hasDate && matchPattern(tokens, list.endIndex, ['dayOfMonth'])) ||
    matchOptional(tokens, list.endIndex, isList ? LIST_SUFFIXES : SUFFIXES);

  const values = { ...prefix.values, ...list.values, ...suffix.values };
  if (!isWellFormed(values, isList, tokens[startIndex - 1])) return null;
  // "segunda quarta" is Monday and Wednesday, unless "do mês" follows.
  if (values.ordinal && !values.ofMonth && hasRole(tokens[prefix.endIndex - 1], 'weekday'))
    return null;

  const fields = getFields(list, values);
  const placement = getPlacement(tokens[prefix.endIndex], values, fields);
  return { startIndex, endIndex: suffix.endIndex, placement, fields };
}

/** Reads one or more weekdays at `startIndex`, with the words that say which ones or how often. */
export function readWeekdays(tokens: IToken[], startIndex: number): IPhrase | null {
  return findLongest(
    PREFIXES.map((pattern) => {
      const prefix = matchPattern(tokens, startIndex, pattern);
      return prefix && readAfterPrefix(tokens, startIndex, prefix);
    })
  );
}
