import type { EDayPart } from '@/lib/enums/EDayPart';
import { type IPhrase, isTitleIndex } from '@/utils/quickEntry/grammar/phrase';
import { hasRole, type IToken } from '@/utils/quickEntry/tokens/token';

/** What the words that stay in the title say about the hour. */
export interface ITitleHints {
  /** As in "Evening walk at 7" and "Movie night at 8". */
  dayPart?: EDayPart;
  /** True in "Bed at 11", and false in "Make bed at 11" and "Sleep till 11". */
  isEveningActivity: boolean;
}

export function findTitleHints(tokens: IToken[], phrases: IPhrase[]): ITitleHints {
  const titleTokens = tokens.filter((_, index) => isTitleIndex(phrases, index));
  const word = [titleTokens.at(0), titleTokens.at(-1)].find(
    (token) => hasRole(token, 'dayPartNoun', 'dayPartPrefix') && !hasRole(token, 'homonym')
  );
  return {
    dayPart: word?.roles.dayPartNoun ?? word?.roles.dayPartPrefix,
    isEveningActivity:
      hasRole(titleTokens.at(0), 'eveningActivity') && phrases.some(({ fields }) => fields.start)
  };
}
