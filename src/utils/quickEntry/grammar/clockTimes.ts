import { MINUTES_PER_HOUR } from '@/lib/constants/time';
import { EPlacement } from '@/lib/enums/EPlacement';
import {
  DIGITAL_CLOCKS,
  LEADING_MINUTES,
  TRAILING_MINUTES,
  TRAILING_MINUTES_WITH_UNIT,
  WHOLE_HOURS
} from '@/utils/quickEntry/grammar/clockPatterns';
import { type IMatch, matchLongest } from '@/utils/quickEntry/grammar/patterns';
import type { ITimePoint, TNotation } from '@/utils/quickEntry/grammar/phrase';
import { hasRole, type IToken, type TRoleValues } from '@/utils/quickEntry/tokens/token';

export interface ITimeMatch extends ITimePoint {
  endIndex: number;
  /** Where it is a time with no preposition before it. */
  placement: EPlacement;
}

const FIRST_UNAMBIGUOUS_MIN = 13 * MINUTES_PER_HOUR;
const MINUTES_SAID_WITHOUT_UNIT = [5, 10, 15, 20, 25];

function getOffsetMin(values: TRoleValues): number {
  const {
    hourOffset,
    fraction,
    fractionSuffix,
    twoDigitMinute,
    minute = 0,
    minuteMark = 1
  } = values;
  const offsetMin =
    hourOffset ?? fraction ?? fractionSuffix ?? twoDigitMinute ?? minute * minuteMark;
  return values.minutesTo || values.minus || values.minusSuffix ? -offsetMin : offsetMin;
}

function getNotation(minute: number, [first, mark]: IToken[]): TNotation {
  if (minute >= FIRST_UNAMBIGUOUS_MIN || hasRole(first, 'namedTime')) return 'unambiguous';
  if (first.text.startsWith('0')) return 'padded';
  return hasRole(first, 'hour') && mark?.text !== 'h' ? 'spoken' : 'digital';
}

function getPlacement(values: TRoleValues, first: IToken): EPlacement {
  // 一点 also means "a little", and 一時 "for a while".
  if (values.hourMark) return first.text === '一' ? EPlacement.BESIDE_PHRASE : EPlacement.ANYWHERE;
  if ('colonClock' in values) return EPlacement.ANYWHERE;
  if ('dottedClock' in values) return EPlacement.AT_EDGE;
  return values.namedTime ? EPlacement.BEFORE_BREAK : EPlacement.NOWHERE;
}

function buildTime(tokens: IToken[], index: number, { values, endIndex }: IMatch): ITimeMatch {
  const { colonClock, dottedClock, compactClock, namedTime, hour = 0 } = values;
  const minute = colonClock ?? dottedClock ?? compactClock ?? namedTime ?? hour * MINUTES_PER_HOUR;
  const notation = getNotation(minute, tokens.slice(index, endIndex));
  return { minute, notation, endIndex, placement: getPlacement(values, tokens[index]) };
}

/** Tells "at 10 to 4" from the range in "work 10 to 4" and "from ten to four". */
function isMinuteCount(tokens: IToken[], index: number, minute: number): boolean {
  if (!MINUTES_SAID_WITHOUT_UNIT.includes(minute)) return false;
  if (!hasRole(tokens[index + 1], 'to')) return true;
  if (hasRole(tokens[index - 1], 'from')) return false;
  if (!hasRole(tokens[index], 'digits')) return true;
  return !hasRole(tokens[index + 1], 'at') && (minute > 12 || hasRole(tokens[index - 1], 'at'));
}

function readMinutesThenHour(tokens: IToken[], index: number): ITimeMatch[] {
  const minutes = matchLongest(tokens, index, LEADING_MINUTES);
  if (!minutes) return [];
  // The hour can have an offset of its own: "fünf vor halb 4".
  const hour = readClockTimes(tokens, minutes.endIndex).at(0);
  if (!hour || hasRole(tokens[minutes.endIndex], 'colonClock', 'dottedClock', 'compactClock'))
    return [];

  const { minute, minuteUnit } = minutes.values;
  const isHourAbove12 = (tokens[minutes.endIndex].roles.hour ?? 0) > 12;
  const isBareNumber = minute !== undefined && !minuteUnit;
  if (isBareNumber && (isHourAbove12 || !isMinuteCount(tokens, index, minute))) return [];

  // "30 min alle 22" is a length and a start.
  const { at, to } = tokens[minutes.endIndex - 1].roles;
  if (minuteUnit && at && to) return [];

  const placement = Math.max(hour.placement, EPlacement.AT_EDGE);
  return [{ ...hour, minute: hour.minute + getOffsetMin(minutes.values), placement }];
}

function readHourThenMinutes(tokens: IToken[], index: number): ITimeMatch[] {
  const match = matchLongest(tokens, index, WHOLE_HOURS);
  if (!match) return [];
  const hour = buildTime(tokens, index, match);
  const [mark, next] = tokens.slice(hour.endIndex - 1);
  const allowsUnit = hasRole(mark, 'hourUnit') && (mark.text !== 'h' || next?.isAttached);
  const patterns = allowsUnit ? TRAILING_MINUTES_WITH_UNIT : TRAILING_MINUTES;
  const minutes = matchLongest(tokens, hour.endIndex, patterns);
  if (!minutes) return [hour];

  // Two bare numbers, as in "3 15" or "3 y 4", are a time only after a preposition.
  const { values, endIndex } = minutes;
  const hasSpokenMinutes =
    values.plus && (values.minute ?? 0) > 12 && !hasRole(tokens[endIndex - 1], 'digits');
  const isSpelledOut =
    values.fraction || hasSpokenMinutes || !(values.plus || hasRole(tokens[index], 'digits'));
  let placement = Math.max(hour.placement, isSpelledOut ? EPlacement.BEFORE_BREAK : 0);
  if (match.values.hourMark) placement = EPlacement.ANYWHERE;
  return [hour, { ...hour, minute: hour.minute + getOffsetMin(values), endIndex, placement }];
}

/** Lists every reading of a clock time at `index`, since "2 y 10" can also be two hours. */
export function readClockTimes(tokens: IToken[], index: number): ITimeMatch[] {
  const digital = matchLongest(tokens, index, DIGITAL_CLOCKS);
  if (digital) return [buildTime(tokens, index, digital)];
  return [...readMinutesThenHour(tokens, index), ...readHourThenMinutes(tokens, index)];
}
