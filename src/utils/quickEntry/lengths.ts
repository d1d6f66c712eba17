import { MIN_TASK_DURATION_MIN } from '@/lib/constants/limits';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/constants/time';
import { type IGrammar, WORD_END, WORD_START } from '@/utils/quickEntry/grammar';
import { getMatchRange, type ITextRange } from '@/utils/quickEntry/mappedText';

const NO_MATCH = '(?!)';

export interface ILengthMatch {
  durationMin: number;
  /** True for "in 20 min", which gives a start and not a length. */
  isRelativeStart: boolean;
  /** True for "1 hour of tidying", where the title needs the words. */
  isPartOfTitle: boolean;
  range: ITextRange;
}

function buildLengthPattern(grammar: IGrammar): RegExp {
  const {
    hourUnits,
    minuteUnits,
    lengthWords = NO_MATCH,
    relativePrefixes = NO_MATCH,
    relativeSuffixes = NO_MATCH
  } = grammar;

  // "45m" is minutes, but "400m" is a distance.
  const minuteUnit = `(?:${minuteUnits}|min|(?<!\\d{3} ?)m)`;
  const prefix = `(?:${WORD_START}(?:(${relativePrefixes})|${lengthWords}) )?`;
  const hours = `(\\d{1,2}(?:[.,]\\d{1,2})?) ?(?:${hourUnits}|h)(?: ?(\\d{1,2}) ?${minuteUnit}|(\\d{2}))?`;

  // Minutes directly after an hour of the clock belong to that time.
  const minutes = `(?<![時시点] ?)(\\d{1,3}) ?${minuteUnit}`;
  return new RegExp(
    `${prefix}(?<![\\d:.,$€£])(?:${hours}|${minutes})${WORD_END}( ?(?:${relativeSuffixes}))?`,
    'i'
  );
}

/** Finds a length such as "45m", "for 1.5 hours" or "1h30". */
export function findLength(text: string, grammar: IGrammar): ILengthMatch | null {
  const match = buildLengthPattern(grammar).exec(text);
  if (!match) return null;

  const [, relativePrefix, hours = '0', minutesAfterHours, bareMinutes, minutes, relativeSuffix] =
    match;
  const durationMin = Math.round(
    Number(hours.replace(',', '.')) * MINUTES_PER_HOUR +
      Number(minutesAfterHours ?? bareMinutes ?? minutes ?? 0)
  );
  const isRelativeStart = Boolean(relativePrefix ?? relativeSuffix);
  if ((durationMin < MIN_TASK_DURATION_MIN && !isRelativeStart) || durationMin >= MINUTES_PER_DAY)
    return null;

  const range = getMatchRange(match);
  return {
    durationMin,
    isRelativeStart,
    isPartOfTitle: /^ (?:(?:of|de|di) |d['’])/i.test(text.slice(range.end)),
    range
  };
}
