import { EPlacement } from '@/lib/enums/EPlacement';
import type { ITimeMatch } from '@/utils/quickEntry/grammar/clockTimes';
import {
  findLongest,
  type IMatch,
  matchOptional,
  type TPattern
} from '@/utils/quickEntry/grammar/patterns';
import type { IPhrase } from '@/utils/quickEntry/grammar/phrase';
import { readTimePoints } from '@/utils/quickEntry/grammar/timePoints';
import { readRange } from '@/utils/quickEntry/grammar/timeRanges';
import { hasRole, type IToken } from '@/utils/quickEntry/tokens/token';

const PREFIXES: TPattern[] = [
  ['from?', 'at?', 'approximately?'],
  ['!at', '!owner', 'approximately', 'at'], // "etwa um 3", but not "walk around at 3"
  ['between', 'at?', 'approximately?'],
  ['until', 'at?', 'approximately?']
];
const SUFFIXES: TPattern[] = [['timeSuffix?', 'untilSuffix?']];

// A smaller number beside a part of the day is more often part of a name: "Dune 2 tonight".
const MIN_BARE_HOUR = 5;

function getPlacement(tokens: IToken[], prefixTokens: IToken[], time: ITimeMatch): EPlacement {
  const [first, second] = tokens;
  if (prefixTokens.length === 0) {
    // "Gate 3 10pm" is not 3:10.
    if (hasRole(first, 'digits') && hasRole(second, 'digits')) return EPlacement.NOWHERE;
    // "Farmácia 24h" is not midnight.
    if (first.text === '24' && hasRole(second, 'hourUnit')) return EPlacement.NOWHERE;
    const isLikelyHour = (first.roles.hour ?? 0) >= MIN_BARE_HOUR;
    return Math.max(time.placement, isLikelyHour ? EPlacement.BESIDE_DAY_PART : 0);
  }

  // "Bake at 220" is not 2:20.
  if (hasRole(first, 'compactClock') && first.text.length === 3) return time.placement;
  const { from, until, to } = prefixTokens[0].roles;
  return Math.max(
    time.placement,
    from ? EPlacement.BESIDE_PHRASE : 0,
    until && to ? EPlacement.BEFORE_BREAK : 0,
    ...prefixTokens.map((token) => token.roles.at ?? 0)
  );
}

function readSingleTime(
  tokens: IToken[],
  startIndex: number,
  prefix: IMatch,
  time: ITimeMatch
): IPhrase | null {
  if (prefix.values.between) return null;
  const { endIndex, values } = matchOptional(tokens, time.endIndex, SUFFIXES);
  const timeTokens = tokens.slice(prefix.endIndex, time.endIndex);
  const placement = Math.max(
    getPlacement(timeTokens, tokens.slice(startIndex, prefix.endIndex), time),
    values.timeSuffix ? EPlacement.BESIDE_PHRASE : 0
  );
  if (placement === EPlacement.NOWHERE) return null;
  const isEnd = prefix.values.until || values.untilSuffix;
  return { startIndex, endIndex, placement, fields: isEnd ? { end: time } : { start: time } };
}

/** Reads a start, an end or a range at `startIndex`, with its prepositions. */
export function readTime(tokens: IToken[], startIndex: number): IPhrase | null {
  const prefix = matchOptional(tokens, startIndex, PREFIXES);
  return findLongest(
    readTimePoints(tokens, prefix.endIndex).flatMap((time) => [
      readSingleTime(tokens, startIndex, prefix, time),
      readRange(tokens, startIndex, prefix.values, time)
    ])
  );
}
