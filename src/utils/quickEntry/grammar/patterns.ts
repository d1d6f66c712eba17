import type { EPlacement } from '@/lib/enums/EPlacement';
import type { IPhrase, IPhraseFields } from '@/utils/quickEntry/grammar/phrase';
import type { IToken, TRole, TRoleValues } from '@/utils/quickEntry/tokens/token';

/** `role` takes one token, `role?` takes one if it can, and `!role` forbids it in the next token. */
export type TPattern = (TRole | `${TRole}?` | `!${TRole}`)[];

export interface IMatch {
  endIndex: number;
  /** The value of each role that took a token. */
  values: TRoleValues;
}

export interface IRule {
  patterns: TPattern[];
  placement: EPlacement;
  getFields(values: TRoleValues, matchedTokens: IToken[]): IPhraseFields;
  /** Rejects a match whose values do not fit together. */
  isValid?(values: TRoleValues): boolean;
}

export function matchPattern(tokens: IToken[], index: number, pattern: TPattern): IMatch | null {
  const values: TRoleValues = {};
  let endIndex = index;
  for (const step of pattern) {
    const isForbidden = step.startsWith('!');
    const isOptional = step.endsWith('?');
    const role = step.slice(isForbidden ? 1 : 0, isOptional ? -1 : undefined) as TRole;
    const value = tokens[endIndex]?.roles[role];

    if (value === undefined) {
      if (!isOptional && !isForbidden) return null;
    } else {
      if (isForbidden) return null;
      values[role] = value;
      endIndex++;
    }
  }
  return { endIndex, values };
}

/** Returns the candidate that ends last. The first one wins a tie. */
export function findLongest<TCandidate extends { endIndex: number }>(
  candidates: (TCandidate | null)[]
): TCandidate | null {
  return candidates.reduce(
    (longest, candidate) =>
      candidate && (!longest || candidate.endIndex > longest.endIndex) ? candidate : longest,
    null
  );
}

export function matchLongest(tokens: IToken[], index: number, patterns: TPattern[]): IMatch | null {
  return findLongest(patterns.map((pattern) => matchPattern(tokens, index, pattern)));
}

/** Like `matchLongest`, but returns an empty match at `index` if no pattern fits. */
export function matchOptional(tokens: IToken[], index: number, patterns: TPattern[]): IMatch {
  return matchLongest(tokens, index, patterns) ?? { endIndex: index, values: {} };
}

/** Returns the longest phrase that one of `rules` reads at `startIndex`. */
export function applyRules(tokens: IToken[], startIndex: number, rules: IRule[]): IPhrase | null {
  return findLongest(
    rules.map(({ patterns, placement, getFields, isValid }) => {
      const match = matchLongest(tokens, startIndex, patterns);
      if (!match || isValid?.(match.values) === false) return null;
      const fields = getFields(match.values, tokens.slice(startIndex, match.endIndex));
      return { startIndex, endIndex: match.endIndex, placement, fields };
    })
  );
}
