import { DAWN_MIN, HALF_DAY_MIN, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/constants/time';
import { EPlacement } from '@/lib/enums/EPlacement';
import type { ITimeMatch } from '@/utils/quickEntry/grammar/clockTimes';
import { readLength } from '@/utils/quickEntry/grammar/lengths';
import {
  findLongest,
  matchLongest,
  matchOptional,
  type TPattern
} from '@/utils/quickEntry/grammar/patterns';
import type { IPhrase } from '@/utils/quickEntry/grammar/phrase';
import { readTimePoints } from '@/utils/quickEntry/grammar/timePoints';
import { hasRole, type IToken, type TRoleValues } from '@/utils/quickEntry/tokens/token';

const SEPARATORS: TPattern[] = [['timeSuffix?', 'to', 'at?', 'approximately?']];
const SEPARATORS_AFTER_BETWEEN: TPattern[] = [...SEPARATORS, ['and', 'at?']];
const SUFFIXES: TPattern[] = [['timeSuffix?', 'untilSuffix?']];

/** Tells whether two bare numbers look like a shift: "9-5", "9-17" or "22-6", but not "10-12". */
function isShift(start: ITimeMatch, end: ITimeMatch): boolean {
  const [startHour, endHour] = [start.minute / MINUTES_PER_HOUR, end.minute / MINUTES_PER_HOUR];
  if (!Number.isInteger(startHour) || !Number.isInteger(endHour) || endHour === 0) return false;
  if (startHour >= 18) return endHour <= 8;
  return (
    startHour >= 6 && startHour <= 12 && (endHour < startHour || (endHour > 12 && endHour <= 19))
  );
}

/** Tells whether an hour fits before a 24-hour `end` in both halves of the day: "2 - 14:15". */
function isStartAmbiguous(start: ITimeMatch, end: ITimeMatch): boolean {
  const isEnd24Hour = end.notation === 'unambiguous' && end.minute < MINUTES_PER_DAY;
  const isSmallHour = start.notation === 'spoken' && start.minute < DAWN_MIN;
  return isEnd24Hour && isSmallHour && start.minute + HALF_DAY_MIN < end.minute;
}

function getPlacement(prefix: TRoleValues, start: ITimeMatch, end: ITimeMatch): EPlacement {
  // The last number of "7pm - 2 tablets" counts the next word.
  if (end.placement === EPlacement.NOWHERE && start.placement === EPlacement.ANYWHERE)
    return EPlacement.BEFORE_BREAK;
  return Math.max(
    start.placement,
    end.placement,
    prefix.at ?? 0,
    prefix.from || prefix.between ? EPlacement.AT_EDGE : 0,
    isShift(start, end) ? EPlacement.BEFORE_BREAK : EPlacement.BESIDE_PHRASE
  );
}

/** Reads the rest of a range after `start`. `prefix` holds the prepositions before `start`. */
export function readRange(
  tokens: IToken[],
  startIndex: number,
  prefix: TRoleValues,
  start: ITimeMatch
): IPhrase | null {
  const separators = prefix.between ? SEPARATORS_AFTER_BETWEEN : SEPARATORS;
  const separator = matchLongest(tokens, start.endIndex, separators);
  const end = separator && findLongest(readTimePoints(tokens, separator.endIndex));
  if (!end || prefix.until) return null;

  // Neither "sala 3 às 15h" nor "2-3 horas" is a range of times.
  const isBareStart = start.placement === EPlacement.NOWHERE && !prefix.from && !prefix.between;
  if (isBareStart && hasRole(tokens[start.endIndex], 'at')) return null;
  if (isBareStart && !end.dayPart && readLength(tokens, separator.endIndex)) return null;

  // The dash of "Analysis 2 - 14:15" may only end the title.
  const { text, isAttached } = tokens[start.endIndex];
  const isSpacedDash = !isAttached && /^[-–—]$/.test(text);
  if (isBareStart && isSpacedDash && isStartAmbiguous(start, end)) return null;

  return {
    startIndex,
    endIndex: matchOptional(tokens, end.endIndex, SUFFIXES).endIndex,
    placement: getPlacement(prefix, start, end),
    fields: { start, end }
  };
}
