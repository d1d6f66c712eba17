import type { ParsedComponents, ParsedResult } from 'chrono-node';
import { DateTime } from 'luxon';

import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import { formatDayKey } from '@/utils/dayKeys';
import { type IGrammar, WORD_START } from '@/utils/quickEntry/grammar';
import type { ITextRange } from '@/utils/quickEntry/mappedText';

const HALF_DAY_MIN = MINUTES_PER_DAY / 2;
const LAST_AFTERNOON_HOUR = 5;
const CLOCK_MARKER = /\d:\d|\d ?[ap]\.?m|uhr|clock|noon|midnight|mezz|[時시点]/i;

// chrono reads "1D" and "1 hour" as offsets from now.
function isOffsetFromNow(result: ParsedResult): boolean {
  return result.tags().has('result/relativeDate') || result.start.isCertain('millisecond');
}

function getMinuteOfDay(components: ParsedComponents): number {
  return (components.get('hour') ?? 0) * MINUTES_PER_HOUR + (components.get('minute') ?? 0);
}

// chrono takes "get" in "3pm get milk" for a zone, and "May" in "Call May at 3pm" for a month.
// A match can also begin inside a word, as "a 20:00" does in "sexta 20:00".
function getCoreRange(text: string, result: ParsedResult): ITextRange {
  const beginsInsideWord = /[a-zà-ÿ]$/i.test(text.slice(0, result.index));
  let coreText = (beginsInsideWord ? result.text.replace(/^[a-zà-ÿ]+/i, '') : result.text).trim();
  if (result.start.isCertain('timezoneOffset'))
    coreText = coreText.replace(/,? \(?[a-z]{2,4}\)?$/i, '');
  if (result.start.isCertain('month') && !result.start.isCertain('day')) {
    coreText = coreText.replace(/^[a-z]{3,},? | [a-z]{3,}$/i, '');
  }
  const start = result.index + result.text.indexOf(coreText);
  return { start, end: start + coreText.length };
}

// chrono reads the end of "18:00-7:00" as 19:00, but a 24-hour start implies a 24-hour end.
function getEndMinute(end: ParsedComponents, text: string): number {
  const [, startHour, endHour] = /^\D*(\d+)(?::\d\d)?\D+(\d+)/.exec(text)?.map(Number) ?? [];
  const isMorningEnd = startHour > 12 && endHour < 12 && !/p\.?m/i.test(text);
  return (
    (isMorningEnd ? getMinuteOfDay(end) % HALF_DAY_MIN : getMinuteOfDay(end)) || MINUTES_PER_DAY
  );
}

/** Returns the range of `result` in `text`, with the prepositions and particles around it. */
export function getExtendedRange(
  text: string,
  result: ParsedResult,
  grammar: IGrammar
): ITextRange {
  const { start, end } = getCoreRange(text, result);

  const leadingWords = [grammar.timeWords, grammar.leadingWords].filter(Boolean).join('|');
  const leadingMatch = leadingWords
    ? new RegExp(`${WORD_START}(?:${leadingWords}) $`, 'i').exec(text.slice(0, start))
    : null;
  const trailingMatch = new RegExp(`^(?:${grammar.trailingParticles ?? ''})`).exec(text.slice(end));

  // A match that already has its preposition takes no other: "Turn heating on at 7".
  const hasPreposition = new RegExp(`^(?:${leadingWords}) `, 'i').test(text.slice(start));
  return {
    start: hasPreposition ? start : (leadingMatch?.index ?? start),
    end: end + (trailingMatch?.[0].length ?? 0)
  };
}

/** A number is a time only with a marker or a preposition, so "pages 10-12" is not one. */
export function isClockTime(text: string, result: ParsedResult, grammar: IGrammar): boolean {
  if (!result.start.isCertain('hour') || isOffsetFromNow(result)) return false;
  if (CLOCK_MARKER.test(result.text)) return true;

  const { start, end } = getExtendedRange(text, result, grammar);
  return (
    !!grammar.timeWords &&
    new RegExp(`^\\D*${WORD_START}(?:${grammar.timeWords}) \\d`, 'i').test(text.slice(start, end))
  );
}

/** Rejects "Call May", "Take 1/2 pill", "Sun cream" and "Monday's report". */
export function isDay(text: string, result: ParsedResult, hasTime: boolean): boolean {
  const textAfter = text.slice(result.index + result.text.length);
  if (isOffsetFromNow(result) || /^[\d\s./-]+$/.test(result.text) || /^['’]/.test(textAfter))
    return false;
  if (result.start.isCertain('day')) return true;

  const isAbbreviation = /^\W*[a-zà-ÿ]{1,3}\W*$/i.test(result.text);
  return (
    result.start.isCertain('weekday') && !isAbbreviation && (hasTime || textAfter.trim() === '')
  );
}

export function getDayKey({ start }: ParsedResult): TDayKey {
  return formatDayKey(
    DateTime.utc(start.get('year') ?? 0, start.get('month') ?? 1, start.get('day') ?? 1)
  );
}

/** `isHourAmbiguous` is true when the text could be a 12-hour time without am or pm. */
export function getTimes(
  { start, end, text }: ParsedResult,
  isHourAmbiguous: boolean
): { startMin: number; endMin?: number } {
  const startHour = start.get('hour') ?? 0;
  const hasMeridiem = start.isCertain('meridiem') || end?.isCertain('meridiem');
  const isAfternoon =
    isHourAmbiguous && !hasMeridiem && startHour >= 1 && startHour <= LAST_AFTERNOON_HOUR;
  const startMin = getMinuteOfDay(start) + (isAfternoon ? HALF_DAY_MIN : 0);
  if (!end) return { startMin };

  // "From 9 to 5" ends in the afternoon, but "22:00-6:00" ends the next morning.
  const endMin = getEndMinute(end, text);
  const endsInAfternoon =
    !end.isCertain('meridiem') &&
    startHour <= 12 &&
    endMin < startMin &&
    endMin + HALF_DAY_MIN > startMin;
  return {
    startMin,
    endMin: endsInAfternoon && endMin <= HALF_DAY_MIN ? endMin + HALF_DAY_MIN : endMin
  };
}
