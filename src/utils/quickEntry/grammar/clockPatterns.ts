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

export const WHOLE_HOURS: TPattern[] = [
  ['namedTime'],
  ['hour', 'hourMark'],
  ['hour', '!minuteUnit', '!hourUnit', '!period']
];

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

/** Adds "14h30min" and "14 heures 30 minutes". In "21h 45 min" the minutes are a length. */
export const TRAILING_MINUTES_WITH_UNIT: TPattern[] = [
  ...TRAILING_MINUTES,
  ['minute', 'minuteUnit']
];

/** Times that hold their minutes. */
export const DIGITAL_CLOCKS: TPattern[] = [
  ['colonClock', 'hourMark?'],
  ['dottedClock', 'hourMark?', '!hourUnit'],
  ['compactClock', 'hourMark?', '!minuteUnit']
];
