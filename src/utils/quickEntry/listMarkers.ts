import type { TLanguage } from '@/lib/constants/languages';
import { hasRole } from '@/utils/quickEntry/tokens/token';
import { tokenizeLine } from '@/utils/quickEntry/tokens/tokenizeLine';

const BULLET = /^[-*+>•◦▪▫‣⁃●○■·・–—－＊]+\ufe0f? ?/;
const CHECKBOX = /^(?:\[[ xX]?\]|[☐☑☒□✓✔✅⬜◻]\ufe0f?) ?/;
const NUMBERING = /^(?:[(（]?[0-9０-９]{1,2}(?:[)）、]|[.．](?![0-9０-９]))|[①-⑳]|[a-z]\)) ?/;

/** Removes a bullet, a list number and a checkbox from the start of `line`, a result of `cleanText`. */
export function stripListMarkers(line: string, language: TLanguage): string {
  const text = line.replace(BULLET, '').replace(CHECKBOX, '');
  if (!NUMBERING.test(text)) return text;

  // The number in "15. Januar" is a date.
  const [first, second] = tokenizeLine(text.split(' ', 2).join(' '), language);
  const isDate = hasRole(first, 'ordinal') && hasRole(second, 'month');
  return isDate ? text : text.replace(NUMBERING, '').replace(CHECKBOX, '');
}
