import { MIN_TASK_DURATION_MIN } from '@/lib/constants/limits';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/constants/time';
import { EPlacement } from '@/lib/enums/EPlacement';
import {
  matchLongest,
  matchOptional,
  matchPattern,
  type TPattern
} from '@/utils/quickEntry/grammar/patterns';
import type { IPhrase } from '@/utils/quickEntry/grammar/phrase';
import { hasRole, type IToken, type TRoleValues } from '@/utils/quickEntry/tokens/token';

const PREFIXES: TPattern[] = [
  ['for?', 'approximately?'],
  ['lengthPrefix', 'approximately?'],
  ['in', 'approximately?']
];
const LENGTHS: TPattern[] = [
  ['count', 'minuteUnit'],
  ['article?', 'fraction', 'of?', 'article?', 'hourUnit'], // half an hour
  ['amount', 'hourUnit'],
  ['amount', 'hourUnit', 'and?', 'zero?', 'count', 'minuteUnit'],
  ['amount', 'hourUnit', 'count', 'minuteMark'], // 两小时十分
  ['amount', 'hourUnit', 'and?', 'twoDigitMinute', '!meridiem', '!hourMark', '!month'], // 1h30
  ['amount', 'hourUnit', 'fraction', '!hour', '!minutesPast', '!minutesTo'], // 1時間半
  ['amount?', 'hourUnit', 'and', 'article?', 'fraction'], // an hour and a half
  ['count', 'and', 'article?', 'fraction', 'of?', 'hourUnit'], // two and a half hours
  ['count', 'article?', 'fraction', 'hourUnit'] // 1 1/2 hours, zweieinhalb Stunden
];
const SUFFIXES: TPattern[] = [['lengthSuffix?', 'laterSuffix?']];

// Above these, "9h30" is a time of day, "100m" is a distance, and "in 500 hours" is not a plan.
const MAX_HOURS_WITH_MINUTES = 4;
const MAX_ONE_LETTER_MINUTES = 95;
const MAX_DELAY_MIN = 3 * MINUTES_PER_DAY;

function getLengthMin(values: TRoleValues): number {
  const { amount, count = 0, fraction = 0, twoDigitMinute = 0, minuteUnit = 1 } = values;
  if (!fraction)
    return Math.round((amount ?? 0) * MINUTES_PER_HOUR) + count * minuteUnit + twoDigitMinute;
  // "hora y media" implies one hour.
  const hourCount = amount ?? values.count ?? (values.and ? 1 : 0);
  return hourCount * MINUTES_PER_HOUR + fraction;
}

/** Returns the placement of a length that no preposition marks as one. */
function getBarePlacement(values: TRoleValues, [first, unit, next]: IToken[]): EPlacement {
  const { amount = 0, hourUnit = 0 } = values;
  if (hasRole(unit, 'hourMark')) {
    const maxHours = next ? MAX_HOURS_WITH_MINUTES : hourUnit;
    if (amount > maxHours || /^0\d/.test(first.text)) return EPlacement.NOWHERE;
  }
  // "2H pencils" and 十分 ("enough") only look like lengths.
  const isAmbiguous = hasRole(unit, 'minuteMark')
    ? !hasRole(first, 'digits')
    : unit.text.length === 1 && !next;
  return isAmbiguous ? EPlacement.BEFORE_BREAK : EPlacement.ANYWHERE;
}

/** Reads a length such as "for 45 min", or a delay such as "in 45 min", at `startIndex`. */
export function readLength(tokens: IToken[], startIndex: number): IPhrase | null {
  const prefix = matchOptional(tokens, startIndex, PREFIXES);
  const length = matchLongest(tokens, prefix.endIndex, LENGTHS);
  if (!length) return null;

  // "ore" introduces the time in "aula 3 ore 15".
  if (
    matchPattern(tokens, prefix.endIndex, ['count', 'at', 'digits', '!minuteUnit']) &&
    !tokens[prefix.endIndex + 1].isAttached
  )
    return null;

  const lengthTokens = tokens.slice(prefix.endIndex, length.endIndex);
  const lengthMin = getLengthMin(length.values);
  const isDistance =
    lengthTokens[1].text === 'm' &&
    (lengthMin < MIN_TASK_DURATION_MIN || lengthMin > MAX_ONE_LETTER_MINUTES);
  if (lengthMin === 0 || lengthMin > MAX_DELAY_MIN || isDistance) return null;

  const { endIndex, values: suffix } = matchOptional(tokens, length.endIndex, SUFFIXES);
  if (prefix.values.in || suffix.laterSuffix)
    return {
      startIndex,
      endIndex,
      placement: EPlacement.ANYWHERE,
      fields: { delayMin: lengthMin }
    };

  const placement = prefix.values.for
    ? EPlacement.ANYWHERE
    : getBarePlacement(length.values, lengthTokens);
  if (placement === EPlacement.NOWHERE || lengthMin >= MINUTES_PER_DAY) return null;
  return { startIndex, endIndex, placement, fields: { durationMin: lengthMin } };
}
