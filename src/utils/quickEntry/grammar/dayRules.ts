import { DAYS_PER_WEEK } from '@/lib/constants/time';
import { EPeriod } from '@/lib/enums/EPeriod';
import { EPlacement } from '@/lib/enums/EPlacement';
import type { IRule, TPattern } from '@/utils/quickEntry/grammar/patterns';
import type { IPhraseFields } from '@/utils/quickEntry/grammar/phrase';
import { hasRole, type IToken, type TRoleValues } from '@/utils/quickEntry/tokens/token';

// "Call May 3pm" has no date.
const NO_TIME_UNIT: TPattern = ['!meridiem', '!hourMark', '!hourUnit', '!minuteUnit'];
const NAMED_MONTH_DATES: TPattern[] = [
  ['on?', 'the?', 'dayOfMonth', 'of?', 'month'],
  ['on?', 'the?', 'ordinal', 'of?', 'month'],
  ['on?', 'month', 'the?', 'dayOfMonth', ...NO_TIME_UNIT]
];

function getDateFields(values: TRoleValues): IPhraseFields {
  const { year, month = values.monthNumber, dayOfMonth = values.ordinal } = values;
  return { dayOfMonth, ...(month && { month }), ...(year && { year }) };
}

function getNumericDateFields(_values: TRoleValues, tokens: IToken[]): IPhraseFields {
  return { numericDate: tokens.find((token) => hasRole(token, 'digits'))?.text };
}

export const DAY_RULES: IRule[] = [
  {
    // "ab morgen" has a preposition, and "put the oven on tomorrow" does not.
    patterns: [['!connective', 'on?', 'relativeDay', 'dayPartNoun?']],
    placement: EPlacement.ANYWHERE,
    getFields: ({ relativeDay, dayPartNoun }) => ({
      dayOffset: relativeDay,
      ...(dayPartNoun && { dayPart: dayPartNoun })
    })
  },
  {
    patterns: [['todayPart'], ['tomorrowPart']],
    placement: EPlacement.ANYWHERE,
    getFields: ({ todayPart, tomorrowPart }) => ({
      dayOffset: todayPart ? 0 : 1,
      dayPart: todayPart ?? tomorrowPart
    })
  },
  {
    patterns: [['!homonym', 'dayPart']],
    placement: EPlacement.ANYWHERE,
    getFields: ({ dayPart }) => ({ dayPart })
  },
  {
    patterns: [['dayPart']],
    placement: EPlacement.BESIDE_PHRASE,
    getFields: ({ dayPart }) => ({ dayPart })
  },
  {
    patterns: [
      ['in', 'amount', 'period'],
      ['amount', 'period', 'laterSuffix']
    ],
    placement: EPlacement.ANYWHERE,
    getFields: ({ amount = 1, period = EPeriod.DAY }) =>
      period >= EPeriod.MONTH
        ? { isUnsupported: true }
        : { dayOffset: amount * (period === EPeriod.WEEK ? DAYS_PER_WEEK : 1) }
  },
  {
    patterns: [['relativeWeek'], ['weekPrefix', 'period']],
    placement: EPlacement.ANYWHERE,
    getFields: ({ relativeWeek, weekPrefix, period = EPeriod.WEEK }) =>
      period === EPeriod.WEEK ? { weekOffset: relativeWeek ?? weekPrefix } : { isUnsupported: true }
  },
  {
    patterns: [
      ...NAMED_MONTH_DATES,
      ...NAMED_MONTH_DATES.map((date): TPattern => [...date, 'comma?', 'of?', 'year']),
      ['monthNumber', 'monthMark', 'dayOfMonth', 'dayMark'],
      ['year', 'yearMark', 'monthNumber', 'monthMark', 'dayOfMonth', 'dayMark']
    ],
    placement: EPlacement.ANYWHERE,
    getFields: getDateFields
  },
  {
    patterns: [
      ['on?', 'the', 'ordinal'],
      ['dateArticle', 'dayOfMonth', ...NO_TIME_UNIT],
      ['dateArticle', '!fraction', 'ordinal'] // "El cuarto" is a room.
    ],
    placement: EPlacement.BEFORE_BREAK,
    getFields: getDateFields
  },
  {
    patterns: [['dayOfMonth', 'dayMark']],
    placement: EPlacement.BESIDE_PHRASE,
    getFields: getDateFields
  },
  {
    patterns: [
      ['on?', 'the?', '!fraction', 'numericDate'],
      ['on?', 'the?', 'dottedDate', 'ordinalMark'],
      ['dateArticle', 'dottedDate']
    ],
    placement: EPlacement.AT_EDGE,
    getFields: getNumericDateFields
  },
  {
    // "1/2 tablet" has no date, even at the start of a line.
    patterns: [['on?', 'numericDate']],
    placement: EPlacement.BEFORE_BREAK,
    getFields: getNumericDateFields
  }
];
