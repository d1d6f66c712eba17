import type { TLanguage } from '@/lib/constants/languages';
import type { IClockReading } from '@/lib/types/calendar';
import type { IQuickEntry, IQuickEntryOptions } from '@/lib/types/quickEntry';
import { buildTitle } from '@/utils/quickEntry/buildTitle';
import { findPhrases } from '@/utils/quickEntry/grammar/findPhrases';
import {
  hasSharedField,
  type IPhrase,
  type IPhraseFields
} from '@/utils/quickEntry/grammar/phrase';
import { hasLeftovers } from '@/utils/quickEntry/leftovers';
import { resolveFields } from '@/utils/quickEntry/resolution/resolveFields';
import { findTitleHints } from '@/utils/quickEntry/resolution/titleHints';
import { selectPhrases } from '@/utils/quickEntry/selectPhrases';
import { cleanText } from '@/utils/quickEntry/tokens/normalizeText';
import type { IToken } from '@/utils/quickEntry/tokens/token';
import { tokenizeLine } from '@/utils/quickEntry/tokens/tokenizeLine';

interface IScannedLine {
  line: string;
  tokens: IToken[];
  candidates: IPhrase[];
  /** The candidates that are phrases where they stand. */
  phrases: IPhrase[];
}

// Longer input cannot give a valid title, so it is not parsed.
const MAX_INPUT_LENGTH = 400;

/** Returns null if two phrases state the same field. */
function mergeFields(phrases: IPhrase[]): IPhraseFields | null {
  const hasConflict = phrases.some((phrase, index) =>
    phrases.slice(0, index).some((earlier) => hasSharedField(earlier, phrase))
  );
  return hasConflict ? null : Object.assign({}, ...phrases.map((phrase) => phrase.fields));
}

/** Runs the steps that do not depend on the clock. */
export function scanLine(input: string, language: TLanguage): IScannedLine {
  const line = input.length > MAX_INPUT_LENGTH ? '' : cleanText(input);
  const tokens = tokenizeLine(line, language);
  const candidates = findPhrases(tokens);
  return { line, tokens, candidates, phrases: selectPhrases(tokens, candidates) };
}

export function resolveScannedLine(
  { line, tokens, phrases }: IScannedLine,
  options: IQuickEntryOptions,
  clock: IClockReading
): IQuickEntry | null {
  const fields = mergeFields(phrases);
  if (phrases.length === 0 || !fields || hasLeftovers(tokens, phrases)) return null;

  const title = buildTitle(line, tokens, phrases);
  const schedule = resolveFields(fields, {
    options,
    clock,
    hints: findTitleHints(tokens, phrases)
  });
  return title !== '' && schedule ? { title, ...schedule } : null;
}

/**
 * Extracts a day, times, a length and a repeat from `input`. Returns null if it has none of them,
 * has no title, or could be understood only in part.
 */
export function parseQuickEntry(
  input: string,
  options: IQuickEntryOptions,
  clock: IClockReading
): IQuickEntry | null {
  return resolveScannedLine(scanLine(input, options.language), options, clock);
}
