import { EPlacement } from '@/lib/enums/EPlacement';
import { type ITimeMatch, readClockTimes } from '@/utils/quickEntry/grammar/clockTimes';
import { matchLongest, matchOptional, type TPattern } from '@/utils/quickEntry/grammar/patterns';
import { hasRole, type IToken } from '@/utils/quickEntry/tokens/token';

const LEADING_DAY_PARTS: TPattern[] = [
  ['dayPartPrefix', 'particle?', 'possessive?'], // 朝の7時
  ['dayPart'] // abends 8 Uhr
];
const TRAILING_DAY_PARTS: TPattern[] = [
  ['timeSuffix?', 'meridiem'],
  ['timeSuffix?', 'dayPart']
];

function addTrailingDayPart(tokens: IToken[], time: ITimeMatch): ITimeMatch {
  const match = matchLongest(tokens, time.endIndex, TRAILING_DAY_PARTS);
  if (!match) return time;
  const { endIndex, values } = match;
  const word = tokens[endIndex - 1];

  // "um 3 am Bahnhof" and "at 3 a friend calls" have no meridiem.
  const isOtherWord = hasRole(word, 'on', 'article') && !word.isAttached;
  if (isOtherWord && endIndex < tokens.length && !hasRole(tokens[endIndex], 'to')) return time;

  // One letter, as in "seat 3a", does not make a number a time.
  const meridiemPlacement = word.text.length > 1 ? EPlacement.ANYWHERE : EPlacement.NOWHERE;
  return {
    ...time,
    endIndex,
    dayPart: values.meridiem ?? values.dayPart,
    isDayPartTrailing: true,
    placement: Math.max(time.placement, values.meridiem ? meridiemPlacement : EPlacement.AT_EDGE)
  };
}

function getPlacementAfterDayPart({ placement }: ITimeMatch): EPlacement {
  return placement === EPlacement.NOWHERE ? EPlacement.BEFORE_BREAK : EPlacement.ANYWHERE;
}

/** Lists every reading at `index` of a clock time with its part of the day, if it has one. */
export function readTimePoints(tokens: IToken[], index: number): ITimeMatch[] {
  const { endIndex, values } = matchOptional(tokens, index, LEADING_DAY_PARTS);
  const dayPart = values.dayPartPrefix ?? values.dayPart;
  const timesAfterDayPart = (dayPart ? readClockTimes(tokens, endIndex) : []).map((time) => ({
    ...time,
    dayPart,
    placement: getPlacementAfterDayPart(time)
  }));
  // 中午 is both a part of the day and noon.
  return [...timesAfterDayPart, ...readClockTimes(tokens, index)].map((time) =>
    addTrailingDayPart(tokens, time)
  );
}
