import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { sumNumbers } from '@/utils/numbers';

const ELLIPSIS = '…';
const MIN_TRUNCATED_WIDTH_EM = 1.9;

// Text cannot be measured before it is drawn. These are generous widths for the rounded font.
function estimateWidthEm(character: string): number {
  if (/^[ ijlI.,:;'!|]$/.test(character)) return 0.31;
  if (/^[frt()-]$/.test(character)) return 0.43;
  if (/^[mwMW…@%]$/.test(character)) return 0.95;
  if (/^[A-Z&]$/.test(character)) return 0.72;
  return character.charCodeAt(0) < 0x1100 ? 0.6 : 1.1;
}

export function estimateTextWidthEm(text: string): number {
  return sumNumbers([...splitGraphemes(text)].map(estimateWidthEm));
}

/** Shortens `text` with an ellipsis. Returns null when too little of it would remain. */
export function truncateText(text: string, maxWidthEm: number): string | null {
  if (estimateTextWidthEm(text) <= maxWidthEm) return text;

  let keptText = '';
  let keptWidthEm = 0;
  for (const character of splitGraphemes(text)) {
    if (keptWidthEm + estimateWidthEm(character) + estimateWidthEm(ELLIPSIS) > maxWidthEm) break;
    keptText += character;
    keptWidthEm += estimateWidthEm(character);
  }
  return keptWidthEm >= MIN_TRUNCATED_WIDTH_EM ? keptText.trimEnd() + ELLIPSIS : null;
}
