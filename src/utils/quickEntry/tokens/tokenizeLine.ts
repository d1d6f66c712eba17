import type { TLanguage } from '@/lib/constants/languages';
import {
  findQuotedName,
  findSpelledNumber,
  findSuffixedWord,
  findUnknownWord,
  type IJoin,
  joinTokens
} from '@/utils/quickEntry/tokens/joinTokens';
import { foldText } from '@/utils/quickEntry/tokens/normalizeText';
import { getDigitRoles } from '@/utils/quickEntry/tokens/numberRoles';
import { getEndOffset, type IToken } from '@/utils/quickEntry/tokens/token';
import { getLexicon, type TLexicon } from '@/utils/quickEntry/vocabulary/lexicon';

// An ISO date, digits with their inner punctuation, a Latin or Hangul word, or one other character.
const SEGMENT = /\d{4}-\d\d-\d\d|\d+(?:[:.,/]\d+)*|[a-zßæøœ]+|[가-힣]+|\S/g;

// The longest vocabulary entry is "un día sí y otro no".
const MAX_SEGMENTS_PER_ENTRY = 6;

// These languages write several words as one: "Montagabend", "ventitré", "오후세시에".
const MIN_COMPOUND_PART_LENGTHS: Partial<Record<TLanguage, number>> = { de: 3, it: 3, ko: 1 };
const MAX_COMPOUND_PARTS = 8;

/** Splits `word` into at most `maxParts` known words. Returns null if anything is left over. */
function splitCompound(
  word: string,
  lexicon: TLexicon,
  minPartLength: number,
  maxParts: number
): string[] | null {
  if (word.length < minPartLength || maxParts === 0) return null;
  if (lexicon.has(word)) return [word];
  for (let length = word.length - minPartLength; length >= minPartLength; length--) {
    const head = word.slice(0, length);
    const tail =
      lexicon.has(head) && splitCompound(word.slice(length), lexicon, minPartLength, maxParts - 1);
    if (tail) return [head, ...tail];
  }
  return null;
}

function splitSegments(text: string, lexicon: TLexicon, minPartLength = Infinity): IToken[] {
  const segments: IToken[] = [];
  for (const { 0: word, index } of text.matchAll(SEGMENT)) {
    let offset = index;
    for (const part of splitCompound(word, lexicon, minPartLength, MAX_COMPOUND_PARTS) ?? [word]) {
      const isAttached = offset > 0 && text[offset - 1] !== ' ';
      const roles = /^\d/.test(part) ? getDigitRoles(part) : {};
      segments.push({ text: part, offset, isAttached, roles });
      offset += part.length;
    }
  }
  return segments;
}

/** Splits `line`, a result of `cleanText`, into tokens. The longest vocabulary entry wins. */
export function tokenizeLine(line: string, language: TLanguage): IToken[] {
  const text = foldText(line);
  const lexicon = getLexicon(language);

  function findEntry(segments: IToken[], index: number): IJoin | null {
    const maxCount = Math.min(MAX_SEGMENTS_PER_ENTRY, segments.length - index);
    for (let tokenCount = maxCount; tokenCount > 0; tokenCount--) {
      const endOffset = getEndOffset(segments[index + tokenCount - 1]);
      const roles = lexicon.get(text.slice(segments[index].offset, endOffset));
      if (roles) return { tokenCount, roles };
    }
    return null;
  }

  return [findQuotedName, findEntry, findSpelledNumber, findSuffixedWord, findUnknownWord].reduce(
    (tokens, findJoin) => joinTokens(tokens, text, findJoin),
    splitSegments(text, lexicon, MIN_COMPOUND_PART_LENGTHS[language])
  );
}
