import { DAY_RULES } from '@/utils/quickEntry/grammar/dayRules';
import { readLength } from '@/utils/quickEntry/grammar/lengths';
import { applyRules, findLongest } from '@/utils/quickEntry/grammar/patterns';
import type { IPhrase } from '@/utils/quickEntry/grammar/phrase';
import { REPEAT_RULES } from '@/utils/quickEntry/grammar/repeatRules';
import { readTime } from '@/utils/quickEntry/grammar/times';
import { readWeekdays } from '@/utils/quickEntry/grammar/weekdays';
import { hasRole, isUnknownWord, type IToken } from '@/utils/quickEntry/tokens/token';

const HIRAGANA = /^[ぁ-ん]/;

function isParticle(token: IToken | undefined, next: IToken | undefined): boolean {
  if (!token?.isAttached) return false;
  if (hasRole(token, 'weakParticle')) return !(next?.isAttached && HIRAGANA.test(next.text));
  return hasRole(token, 'particle', 'possessive');
}

/** The order breaks ties: "1h" is a length before it is a time. */
function readPhrase(tokens: IToken[], index: number): IPhrase | null {
  return findLongest([
    readLength(tokens, index),
    readTime(tokens, index),
    applyRules(tokens, index, REPEAT_RULES),
    readWeekdays(tokens, index),
    applyRules(tokens, index, DAY_RULES)
  ]);
}

/** Lists what could be phrases, left to right, taking the longest at each token. */
export function findPhrases(tokens: IToken[]): IPhrase[] {
  const phrases: IPhrase[] = [];
  let index = 0;
  while (index < tokens.length) {
    const phrase = isUnknownWord(tokens[index]) ? null : readPhrase(tokens, index);
    index = phrase?.endIndex ?? index + 1;
    if (!phrase) continue;
    while (isParticle(tokens[index], tokens[index + 1])) index++;
    phrases.push({ ...phrase, endIndex: index });
  }
  return phrases;
}
