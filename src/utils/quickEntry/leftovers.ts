import { MINUTES_PER_DAY } from '@/lib/constants/time';
import { type IPhrase, isRepeating, isTitleIndex } from '@/utils/quickEntry/grammar/phrase';
import { areLinked, isFollowedByStart, isLabelled } from '@/utils/quickEntry/selectPhrases';
import { hasRole, isWordPrefix, type IToken } from '@/utils/quickEntry/tokens/token';

/** A spelled-out "one" is excluded, because it is also an article in most languages. */
function isNumber(token: IToken | undefined): boolean {
  return hasRole(token, 'digits', 'fraction') || (token?.roles.count ?? 0) > 1;
}

/** Tells whether `token` is an integer that can be no part of a date or a time: "TGV 6611". */
function isSerialNumber(token: IToken): boolean {
  return hasRole(token, 'count') && !hasRole(token, 'minute', 'year', 'compactClock');
}

/** Tells whether `joiner` ties a phrase to a number or a day: "3 or 4pm", "9am to 25". */
function isJoinedToValue(joiner: IToken | undefined, value: IToken | undefined): boolean {
  return (
    hasRole(joiner, 'to', 'and', 'or', 'minus', 'minutesPast', 'minutesTo') &&
    (isNumber(value) || hasRole(value, 'namedTime', 'weekday', 'shortWeekday', 'relativeDay'))
  );
}

function isInteger(token: IToken | undefined): boolean {
  return hasRole(token, 'count') && !hasRole(token, 'ordinal');
}

/** Tells whether the word at `index` joins the two numbers of an interval: "de 8 em 8 horas". */
function isInterval(tokens: IToken[], index: number): boolean {
  const [outer, left, right] = [tokens[index - 2], tokens[index - 1], tokens[index + 1]];
  if (!hasRole(tokens[index], 'intervalJoiner') || !isNumber(left)) return false;
  return hasRole(outer, 'of') || left.roles.amount === right.roles.amount;
}

function hasLeftoverBefore(tokens: IToken[], index: number): boolean {
  const [outer, neighbor, first] = [tokens[index - 2], tokens[index - 1], tokens[index]];
  if (hasRole(neighbor, 'unsupported', 'unsupportedPrefix', 'every', 'until', 'between'))
    return true;
  if (isJoinedToValue(neighbor, outer) || isInterval(tokens, index)) return true;
  if (hasRole(neighbor, 'month') && hasRole(outer, 'in')) return true;
  // The number in "Alarm for 7 in 3 days" is a time.
  if (isNumber(neighbor) && hasRole(first, 'in') && hasRole(outer, 'owner')) return true;
  // An impossible time: "31時30分", "25 Uhr morgen".
  if (hasRole(neighbor, 'hourMark') && isNumber(outer)) return true;
  if (!isNumber(neighbor) || isLabelled(tokens, index - 1)) return false;

  if (isSerialNumber(neighbor) && hasRole(first, 'weekday', 'relativeDay')) return false;

  // A preposition separates a phrase from a title that ends in an integer: "Bus 42 at 3pm".
  const couldStartRange = hasRole(neighbor, 'hour') && hasRole(first, 'to');
  return (
    !isInteger(neighbor) || couldStartRange || !hasRole(first, 'at', 'from', 'for', 'on', 'every')
  );
}

/**
 * Tells whether an integer before the phrase at `index` can only end the title, because the line
 * states its start without it: "Bed 4 in 30 min", "Chem 2 tomorrow at 9".
 */
function followsTitleNumber(tokens: IToken[], phrases: IPhrase[], index: number): boolean {
  const { startIndex, fields } = phrases[index];
  const [outer, number, first] = [
    tokens[startIndex - 2],
    tokens[startIndex - 1],
    tokens[startIndex]
  ];
  if (!isInteger(number) || !hasRole(number, 'digits')) return false;
  // "by 4" and "next 3" give the number another meaning.
  if (hasLeftoverBefore(tokens, startIndex - 1) || hasRole(outer, 'next', 'last', 'ordinal'))
    return false;

  // "Max 4 in 24 hours" is a rate.
  if (fields.delayMin)
    return (
      hasRole(first, 'in') && !isInterval(tokens, startIndex) && fields.delayMin < MINUTES_PER_DAY
    );
  if (!isFollowedByStart(tokens, phrases, index)) return false;

  // A small number is a date in "22 Friday", and a count in "6 Mondays" and "2 weekly".
  const isWeekdayList =
    !first.isAttached &&
    hasRole(first, 'weekday', 'shortWeekday', 'weekdayInitial') &&
    (fields.weekdays?.length ?? 0) > 1;
  const isRelativeDay = hasRole(first, 'relativeDay', 'todayPart', 'tomorrowPart');
  return isWeekdayList || isRelativeDay || !hasRole(number, 'minute', 'year');
}

function hasLeftoverAfter(tokens: IToken[], index: number): boolean {
  const [neighbor, outer] = [tokens[index], tokens[index + 1]];
  if (hasRole(neighbor, 'unsupported', 'unsupportedSuffix', 'everySuffix', 'untilSuffix'))
    return true;
  // A particle ends its phrase: 7時に5km走る.
  const isClosed = hasRole(tokens[index - 1], 'particle') && !hasRole(tokens[index - 1], 'to');
  if (isNumber(neighbor) && isClosed && outer) return false;
  if (isNumber(neighbor)) return neighbor.isAttached || !isWordPrefix(tokens, index);
  // "9am till late" is half a range, while "5pm to catch the train" and 3点到公司 are not.
  if (hasRole(neighbor, 'to') && hasRole(neighbor, 'until')) return !isWordPrefix(tokens, index);
  if (!outer) return hasRole(neighbor, 'to', 'plus', 'minus', 'count');
  return isJoinedToValue(neighbor, hasRole(outer, 'at') ? tokens[index + 2] : outer);
}

/** Tells whether a line with no readable time still tries to state one after a phrase. */
function hasUnreadTime(tokens: IToken[], { endIndex }: IPhrase): boolean {
  return (
    hasRole(tokens[endIndex], 'dayPartNoun', 'dayPartPrefix', 'namedTime') ||
    (hasRole(tokens[endIndex], 'at', 'from', 'between') && isNumber(tokens[endIndex + 1]))
  );
}

/** Tells whether the title names a weekday that could be the line's: "Vet Friday annual check 3pm". */
function hasLooseWeekday(tokens: IToken[], phrases: IPhrase[]): boolean {
  return tokens.some(
    (token, index) =>
      hasRole(token, 'weekday') &&
      isTitleIndex(phrases, index) &&
      !hasRole(tokens[index - 1], 'owner', 'on', 'next') &&
      !hasRole(tokens[index + 1], 'possessive')
  );
}

/** Tells whether the title names the month that a date lacks: "Dentist on the 4th in March". */
function hasLooseMonth(tokens: IToken[], phrases: IPhrase[]): boolean {
  return (
    phrases.some(({ fields }) => fields.dayOfMonth && !fields.month) &&
    tokens.some(
      (token, index) =>
        hasRole(token, 'month') &&
        isTitleIndex(phrases, index) &&
        hasRole(tokens[index - 1], 'in', 'at', 'of', 'connective')
    )
  );
}

/** Tells whether a repeat has a limit that was not read: "every day for 10 days". */
function hasRepeatLimit(tokens: IToken[], phrases: IPhrase[]): boolean {
  return (
    phrases.some(({ fields }) => isRepeating(fields)) &&
    tokens.some(
      (token, index) =>
        hasRole(token, 'amount') &&
        hasRole(tokens[index + 1], 'period') &&
        isTitleIndex(phrases, index)
    )
  );
}

/** Tells whether a word that was not understood touches a phrase and could change its meaning. */
export function hasLeftovers(tokens: IToken[], phrases: IPhrase[]): boolean {
  if (hasLooseWeekday(tokens, phrases) || hasLooseMonth(tokens, phrases)) return true;
  if (hasRepeatLimit(tokens, phrases)) return true;
  const hasTime = phrases.some(({ fields }) => fields.start ?? fields.end ?? fields.delayMin);
  return phrases.some(
    (phrase, index) =>
      (!areLinked(tokens, phrases[index - 1], phrase) &&
        !followsTitleNumber(tokens, phrases, index) &&
        hasLeftoverBefore(tokens, phrase.startIndex)) ||
      (!areLinked(tokens, phrase, phrases[index + 1]) &&
        hasLeftoverAfter(tokens, phrase.endIndex)) ||
      (!hasTime && hasUnreadTime(tokens, phrase))
  );
}
