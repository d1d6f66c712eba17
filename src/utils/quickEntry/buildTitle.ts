import type { IPhrase } from '@/utils/quickEntry/grammar/phrase';
import { areLinked } from '@/utils/quickEntry/selectPhrases';
import { getEndOffset, hasRole, type IToken } from '@/utils/quickEntry/tokens/token';

const LEADING_SEPARATORS = /^[\s,.;:·|、。，．：；－〜～~\u2010-\u2015-]+/;
const TRAILING_SEPARATORS = /[\s,;:·|、，：；－\u2010-\u2015-]+$/;
const OPENING_BRACKET = /[([（【]\s?$/;
const CLOSING_BRACKET = /^\s?[)\]）】]/;
const LEADING_PUNCTUATION = /^[,.;:!?)、。，！？]/;

/** Joins the text on both sides of a removed phrase, without the punctuation that set it apart. */
function joinText(left: string, right: string): string {
  if (OPENING_BRACKET.test(left) && CLOSING_BRACKET.test(right))
    return joinText(left.replace(OPENING_BRACKET, ''), right.replace(CLOSING_BRACKET, ''));

  const head = left.replace(TRAILING_SEPARATORS, '');
  const tail = right.replace(LEADING_SEPARATORS, '');
  if (head === '' || tail === '') return head + tail;
  const needsSpace = (head !== left || tail !== right) && !LEADING_PUNCTUATION.test(right);
  return head + (needsSpace ? ' ' : '') + right.trimStart();
}

/** Returns `line` without its phrases. */
export function buildTitle(line: string, tokens: IToken[], phrases: IPhrase[]): string {
  const parts: string[] = [];
  let offset = 0;
  phrases.forEach((phrase, index) => {
    // "1 hour of tidying" would not read as a title without its length.
    const isNeeded = phrase.fields.durationMin && hasRole(tokens[phrase.endIndex], 'of');
    if (isNeeded && !areLinked(tokens, phrase, phrases[index + 1])) return;

    if (!areLinked(tokens, phrases[index - 1], phrase))
      parts.push(line.slice(offset, tokens[phrase.startIndex].offset));
    offset = getEndOffset(tokens[phrase.endIndex - 1]);
  });
  return [...parts, line.slice(offset)].reduce(joinText).trim();
}
