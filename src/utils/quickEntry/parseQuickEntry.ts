import type { ParsedResult } from 'chrono-node';

import type { TLanguage } from '@/lib/constants/languages';
import { MS_PER_MINUTE } from '@/lib/constants/time';
import type { IClockReading, TDayKey } from '@/lib/types/calendar';
import type { IQuickEntry, IQuickEntryOptions } from '@/lib/types/quickEntry';
import { addDays } from '@/utils/dayKeys';
import { CHINESE, JAPANESE, KOREAN } from '@/utils/quickEntry/asianGrammars';
import {
  getDayKey,
  getExtendedRange,
  getTimes,
  isClockTime,
  isDay
} from '@/utils/quickEntry/chronoMatches';
import {
  ENGLISH,
  FRENCH,
  GERMAN,
  ITALIAN,
  PORTUGUESE,
  SPANISH
} from '@/utils/quickEntry/europeanGrammars';
import { type IGrammar, MASK } from '@/utils/quickEntry/grammar';
import { findLength } from '@/utils/quickEntry/lengths';
import {
  applyRewriteRule,
  createMappedText,
  getMatchRange,
  getSourceRange,
  type ITextRange,
  removeRanges,
  replaceRange,
  type TRewriteRule
} from '@/utils/quickEntry/mappedText';
import { getClockReading } from '@/utils/wallClock';

// Longer input cannot give a valid title, so it is not parsed.
const MAX_INPUT_LENGTH = 400;

// "Study until 5pm" gives an end and no start.
const UNTIL_PREFIX = /\b(?:till|until|bis|hasta|jusqu['’]|fino|até) ?$/i;
const UNTIL_SUFFIX = /(?:まで|까지)$/;

const GRAMMARS: Record<TLanguage, IGrammar> = {
  en: ENGLISH,
  de: GERMAN,
  es: SPANISH,
  fr: FRENCH,
  it: ITALIAN,
  'pt-BR': PORTUGUESE,
  ja: JAPANESE,
  ko: KOREAN,
  'zh-Hans': CHINESE
};

// Full-width characters, typographic dashes and unusual spaces, as phone keyboards produce them.
const KEYBOARD_RULES: TRewriteRule[] = [
  [/[\uff01-\uff5e]/g, (character) => character.normalize('NFKC')],
  [/[–—−〜~]/g, '-'],
  [/\s+/g, ' ']
];

export type { IQuickEntry };

// The wall clock is passed as a UTC instant, so the engine's cached zone has no effect.
function runParser(text: string, grammar: IGrammar, clock: IClockReading): ParsedResult[] {
  const instant = new Date(Date.parse(clock.todayKey) + clock.minuteOfDay * MS_PER_MINUTE);
  return grammar.parser.parse(text, { instant, timezone: 0 }, { forwardDate: true });
}

/** Extracts a day, times and a length from `input`. Returns null if it has none, or no title. */
export function parseQuickEntry(
  input: string,
  { language, uses24HourClock }: IQuickEntryOptions,
  clock: IClockReading
): IQuickEntry | null {
  if (input.length > MAX_INPUT_LENGTH) return null;

  const grammar = GRAMMARS[language];
  const fields: Omit<IQuickEntry, 'title'> = {};
  const consumedRanges: ITextRange[] = [];
  let line = [...KEYBOARD_RULES, ...grammar.rewriteRules].reduce(
    applyRewriteRule,
    createMappedText(input)
  );

  // Removes `range` from the title and from later parsing, and returns it as it was typed.
  function consumeRange(range: ITextRange): string {
    const sourceRange = getSourceRange(line, range);
    consumedRanges.push(sourceRange);
    line = replaceRange(line, range, MASK);
    return input.slice(sourceRange.start, sourceRange.end);
  }

  function extractLength(): void {
    const length = findLength(line.text, grammar);
    if (!length) return;
    if (length.isPartOfTitle) line = replaceRange(line, length.range, MASK);
    else consumeRange(length.range);

    if (length.isRelativeStart) {
      const start = getClockReading(clock.nowMs + length.durationMin * MS_PER_MINUTE, clock.zone);
      Object.assign(fields, { dayKey: start.todayKey, startMin: start.minuteOfDay });
    } else {
      fields.durationMin = length.durationMin;
    }
  }

  function extractDayAfterTomorrow(): void {
    const { dayAfterTomorrow, trailingParticles = '' } = grammar;
    const match =
      dayAfterTomorrow &&
      new RegExp(`(?:${dayAfterTomorrow})(?:${trailingParticles})?`, 'i').exec(line.text);
    if (!match) return;
    consumeRange(getMatchRange(match));
    fields.dayKey = addDays(clock.todayKey, 2);
  }

  function extractTime(parserGrammar: IGrammar): void {
    if (fields.startMin !== undefined) return;
    const result = runParser(line.text, parserGrammar, clock).find((candidate) =>
      isClockTime(line.text, candidate, grammar)
    );
    if (!result) return;
    if (isDay(line.text, result, true)) fields.dayKey ??= getDayKey(result);

    const range = getExtendedRange(line.text, result, grammar);
    const untilMatch = UNTIL_PREFIX.exec(line.text.slice(0, range.start));
    const typedText = consumeRange({ ...range, start: untilMatch?.index ?? range.start });
    const is24HourNotation =
      /^\D*0\d/.test(typedText) || (uses24HourClock && /\d ?[:.h]/i.test(typedText));
    const times = getTimes(result, !is24HourNotation);

    const isEndOnly = times.endMin === undefined && (untilMatch || UNTIL_SUFFIX.test(typedText));
    Object.assign(fields, isEndOnly ? { endMin: times.startMin } : times);
  }

  function extractDay(): void {
    if (fields.dayKey !== undefined) return;
    const hasTime = fields.startMin !== undefined;
    const result = runParser(line.text, grammar, clock).find((candidate) =>
      isDay(line.text, candidate, hasTime)
    );
    if (!result) return;
    consumeRange(getExtendedRange(line.text, result, grammar));
    fields.dayKey = getDayKey(result);
  }

  extractLength();
  extractDayAfterTomorrow();
  extractTime(grammar);

  // "12:30" and "7pm" are typed in every language.
  if (grammar !== ENGLISH) extractTime(ENGLISH);
  extractDay();

  const title = removeRanges(input, consumedRanges);
  return title !== '' && Object.keys(fields).length > 0 ? { title, ...fields } : null;
}
