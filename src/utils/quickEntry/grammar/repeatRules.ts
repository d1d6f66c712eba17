import { EPeriod } from '@/lib/enums/EPeriod';
import { EPlacement } from '@/lib/enums/EPlacement';
import type { IRule } from '@/utils/quickEntry/grammar/patterns';

const LAST_DAY_OF_MONTH = 31;
const PANAMA_RUN_LENGTHS = [2, 2, 3, 2, 2, 3];

/** Intervals and rotas. The weekdays or the date of a repeat are phrases of their own. */
export const REPEAT_RULES: IRule[] = [
  {
    patterns: [['every', 'period'], ['periodAdverb']],
    placement: EPlacement.ANYWHERE,
    getFields: ({ period, periodAdverb }) => ({ period: period ?? periodAdverb })
  },
  {
    patterns: [['periodAdjective']],
    placement: EPlacement.BEFORE_BREAK,
    getFields: ({ periodAdjective }) => ({ period: periodAdjective })
  },
  {
    patterns: [
      ['every', 'count', 'period'],
      ['every', 'ordinal', 'period'],
      ['count', 'period', 'everySuffix']
    ],
    placement: EPlacement.ANYWHERE,
    getFields: ({ period, count, ordinal }) => ({ period, interval: count ?? ordinal })
  },
  {
    patterns: [['of', 'amount', 'in', 'count', 'period']], // de 3 em 3 dias
    placement: EPlacement.ANYWHERE,
    getFields: ({ period, count }) => ({ period, interval: count }),
    isValid: ({ amount, count }) => amount === count
  },
  {
    patterns: [
      ['every', 'other', 'period'],
      ['on?', 'alternate', 'period'],
      ['article?', 'period', 'otherSuffix'],
      ['amount?', 'period', 'dutyOn', 'comma?', 'and?', 'article?', 'period', 'dutyOff'], // dia sim, dia não
      ['alternatePeriod']
    ],
    placement: EPlacement.ANYWHERE,
    getFields: ({ period, alternatePeriod }) => ({ period: period ?? alternatePeriod, interval: 2 })
  },
  {
    patterns: [
      ['every', 'dayPartNoun'],
      ['every', 'dayPartPrefix'],
      ['dayPartPrefix', 'everySuffix']
    ],
    placement: EPlacement.ANYWHERE,
    getFields: ({ dayPartNoun, dayPartPrefix }) => ({
      period: EPeriod.DAY,
      dayPart: dayPartNoun ?? dayPartPrefix
    })
  },
  {
    patterns: [
      ['every', 'ordinal', 'ofMonth?'],
      ['every', 'dayOfMonth', 'ofMonth'],
      ['on?', 'the?', 'ordinal', 'ofMonth'],
      ['every?', 'dateArticle', 'dayOfMonth', 'ofMonth'],
      ['every', 'dateArticle', 'dayOfMonth', '!hourMark', '!minuteUnit', '!meridiem', '!dayPart'] // todo dia 5
    ],
    placement: EPlacement.AT_EDGE,
    getFields: ({ ordinal, dayOfMonth = ordinal }) => ({ dayOfMonth, isMonthly: true })
  },
  {
    patterns: [['ordinal', 'of', 'every', 'period']],
    placement: EPlacement.ANYWHERE,
    getFields: ({ ordinal, period }) => ({ dayOfMonth: ordinal, period })
  },
  {
    patterns: [['on?', 'the?', 'every?', 'lastDay', 'ofMonth']],
    placement: EPlacement.ANYWHERE,
    getFields: () => ({ dayOfMonth: LAST_DAY_OF_MONTH, isMonthly: true })
  },
  {
    patterns: [
      ['on?', 'the?', 'lastDay', 'of', 'every', 'count?', 'period'],
      ['periodAdjective', 'on?', 'the?', 'lastDay'],
      ['periodAdverb', 'on?', 'the?', 'lastDay'],
      ['every', 'count?', 'period?', 'of?', 'on?', 'the?', 'lastDay']
    ],
    placement: EPlacement.ANYWHERE,
    getFields: ({ period = EPeriod.MONTH, count = 1 }) => ({
      dayOfMonth: LAST_DAY_OF_MONTH,
      period,
      interval: count
    })
  },
  {
    patterns: [
      ['count', 'period?', 'dutyOn', 'comma?', 'and?', 'count', 'period?', 'dutyOff'],
      ['dutyOn', 'count', 'period?', 'comma?', 'dutyOff', 'count', 'period?'] // 上四休四
    ],
    placement: EPlacement.ANYWHERE,
    getFields: ({ period = EPeriod.DAY }, tokens) => ({
      period,
      runLengths: tokens.flatMap((token) => token.roles.count ?? [])
    })
  },
  {
    patterns: [['panamaRota']],
    placement: EPlacement.BESIDE_PHRASE,
    getFields: () => ({ period: EPeriod.DAY, runLengths: PANAMA_RUN_LENGTHS })
  }
];
