import type { TPattern } from '@/utils/quickEntry/grammar/patterns';

// A number before one of these starts a length, a date or another time.
const NO_UNIT: TPattern = ['!minuteUnit', '!hourUnit', '!hourMark', '!month', '!period'];

/** What can precede the hour. */
export const LEADING_MINUTES: TPattern[] = [
  ['article?', 'fraction', 'minutesPast'], // a quarter past
  ['article?', 'fraction', 'minutesTo'],
  ['minute', 'minuteUnit?', 'minutesPast'], // 20 past
  ['minute', 'minuteUnit?', 'minutesTo'],
  ['minus', 'minute', 'minuteMark'], // 差五分
  ['minus', 'fractionSuffix'],
  ['hourOffset'] // halb
];

export const WHOLE_HOURS: TPattern[] = [['namedTime'], ['hour', 'hourMark?']];

/** What can follow the hour. */
export const TRAILING_MINUTES: TPattern[] = [
  ['twoDigitMinute', ...NO_UNIT], // 7 Uhr 30
  ['zero', 'minute', 'minuteMark?'], // six oh five
  ['plus?', 'minute', 'minuteMark', 'minusSuffix?'], // 9時10分前
  ['minus?', 'fractionSuffix', '!hourUnit'], // 7時半
  ['plus', 'article?', 'fraction', '!hourUnit'], // y media
  ['plus', 'minute', 'minuteUnit'],
  ['plus', 'minute', ...NO_UNIT],
  ['minus', 'article?', 'fraction'], // menos cuarto
  ['minus', 'minute', 'minuteUnit?', 'minuteMark?']
];

/** Times that hold their minutes. */
export const DIGITAL_CLOCKS: TPattern[] = [
  ['colonClock', 'hourMark?'],
  ['dottedClock', 'hourMark?', '!hourUnit'],
  ['compactClock', 'hourMark?', '!minuteUnit']
];
