import type { TWordRole } from '@/utils/quickEntry/vocabulary/roles';

/** What a number can stand for, given its size and spelling. */
type TNumericRole =
  | 'digits' // Any token that is written in digits.
  | 'count'
  | 'hour'
  | 'minute'
  | 'twoDigitMinute' // 05, 30, thirty
  | 'dayOfMonth'
  | 'monthNumber'
  | 'year'
  | 'colonClock' // 7:30. This value and the next two are in minutes.
  | 'dottedClock' // 7.30
  | 'compactClock' // 730
  | 'numericDate' // 15/1, 15.1.2027, 2027-01-15
  | 'dottedDate'; // 15.1

export type TRole = TWordRole | TNumericRole;

export type TRoleValues = Partial<Record<TRole, number>>;

export interface IToken {
  /** Folded, and as long as the typed text. */
  text: string;
  /** The index of its first character in the line. */
  offset: number;
  /** True if no space separates it from the previous token. */
  isAttached: boolean;
  /** Every role that it can play. An unknown word has none. */
  roles: TRoleValues;
}

/** Tells whether `token` exists and has any of `roles`. */
export function hasRole(token: IToken | undefined, ...roles: TRole[]): boolean {
  return token !== undefined && roles.some((role) => token.roles[role] !== undefined);
}

export function isLatinWord(token: IToken | undefined): boolean {
  return token !== undefined && /^[a-z]/.test(token.text);
}

export function getEndOffset(token: IToken): number {
  return token.offset + token.text.length;
}

export function isUnknownWord(token: IToken): boolean {
  return Object.keys(token.roles).length === 0;
}

/** Tells whether the token at `index` only starts a longer, unknown word: "5k", 水やり, 六本木. */
export function isWordPrefix(tokens: IToken[], index: number): boolean {
  const next: IToken | undefined = tokens[index + 1];
  return next !== undefined && next.isAttached && isUnknownWord(next);
}
