import { getIntegerRoles } from '@/utils/quickEntry/tokens/numberRoles';
import {
  getEndOffset,
  hasRole,
  isWordPrefix,
  type IToken,
  type TRoleValues
} from '@/utils/quickEntry/tokens/token';

const CHINESE_CHARACTER = /^[\u4e00-\u9fff]$/;

const CLOSING_QUOTES: Record<string, string> = {
  '"': '"',
  '“': '”',
  '„': '“',
  '«': '»',
  '《': '》',
  '「': '」',
  '『': '』'
};

/** Adjacent tokens that act as one. */
export interface IJoin {
  tokenCount: number;
  roles: TRoleValues;
}

type TJoinFinder = (tokens: IToken[], index: number) => IJoin | null;

/** Replaces each run that `findJoin` reports with one token. `text` is the folded line. */
export function joinTokens(tokens: IToken[], text: string, findJoin: TJoinFinder): IToken[] {
  const joinedTokens: IToken[] = [];
  let index = 0;
  while (index < tokens.length) {
    const { offset, isAttached, roles } = tokens[index];
    const join = findJoin(tokens, index) ?? { tokenCount: 1, roles };
    index += join.tokenCount;
    const joinedText = text.slice(offset, getEndOffset(tokens[index - 1]));
    joinedTokens.push({ text: joinedText, offset, isAttached, roles: join.roles });
  }
  return joinedTokens;
}

/** Finds a quoted name, such as “Tomorrow Never Dies”. Quotes around the whole line are not one. */
export function findQuotedName(tokens: IToken[], index: number): IJoin | null {
  if (!Object.hasOwn(CLOSING_QUOTES, tokens[index].text)) return null;
  const closingQuote = CLOSING_QUOTES[tokens[index].text];
  const innerCount = tokens.slice(index + 1).findIndex(({ text }) => text === closingQuote);
  const tokenCount = innerCount + 2;
  return innerCount > 0 && tokenCount < tokens.length ? { tokenCount, roles: {} } : null;
}

/** Returns the value of a spelled-out number below ten, or 0. */
function getOnes(token: IToken | undefined): number {
  const value = token?.roles.number ?? 0;
  return value < 10 ? value : 0;
}

function getTens(token: IToken | undefined): number {
  return (token?.roles.tens ?? 0) * 10;
}

/** Finds "seven", "twenty five", "treinta y dos" or "zweiundzwanzig". */
export function findSpelledNumber(tokens: IToken[], index: number): IJoin | null {
  if (!hasRole(tokens[index], 'number', 'tens')) return null;
  const [first, second, third] = tokens.slice(index, index + 3);

  if (hasRole(second, 'numberJoiner')) {
    if (getTens(first) && getOnes(third))
      return { tokenCount: 3, roles: getIntegerRoles(getTens(first) + getOnes(third)) };
    if (getOnes(first) && getTens(third) && second.isAttached && second.text !== '-')
      return { tokenCount: 3, roles: getIntegerRoles(getOnes(first) + getTens(third)) };
  }
  if (getTens(first) && getOnes(second))
    return { tokenCount: 2, roles: getIntegerRoles(getTens(first) + getOnes(second)) };

  const value = first.roles.number ?? getTens(first);
  return { tokenCount: 1, roles: { ...first.roles, ...getIntegerRoles(value) } };
}

/** Finds an ordinal such as "2nd" or "2.", or an abbreviation with its full stop. */
export function findSuffixedWord(tokens: IToken[], index: number): IJoin | null {
  const { roles } = tokens[index];
  const suffix: IToken | undefined = tokens[index + 1];
  if (!suffix?.isAttached) return null;
  const isFullStop = suffix.text === '.';

  if (roles.digits && roles.dayOfMonth && hasRole(suffix, 'ordinalMark')) {
    const ordinalRoles = { digits: 1, ordinal: roles.dayOfMonth, dayOfMonth: roles.dayOfMonth };
    // A full stop can also end a sentence, so the number keeps its other roles.
    return { tokenCount: 2, roles: isFullStop ? { ...roles, ...ordinalRoles } : ordinalRoles };
  }
  return isFullStop && hasRole(tokens[index], 'shortWeekday', 'month', 'hourUnit', 'minuteUnit')
    ? { tokenCount: 2, roles }
    : null;
}

/** Finds a Chinese character that starts an unknown word, such as 前 in "10時 前田さん". */
export function findUnknownWord(tokens: IToken[], index: number): IJoin | null {
  const { text, isAttached, roles } = tokens[index];
  // 朝食 still hints at the morning.
  if (isAttached || roles.dayPartPrefix || !CHINESE_CHARACTER.test(text)) return null;
  // 日勤 is a day shift, not Sunday.
  const next: IToken | undefined = tokens[index + 1];
  const isShiftName = roles.dayMark && next?.isAttached && hasRole(next, 'dutyOn');
  return isShiftName || isWordPrefix(tokens, index) ? { tokenCount: 2, roles: {} } : null;
}
