import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { memoizeByKey } from '@/lib/memoize';
import { sumNumbers } from '@/utils/numbers';

// Text cannot be measured before it is drawn, so widths come from the font's metrics.

const ELLIPSIS = '…';
const MAX_CACHED_TEXTS = 1000;

// The advance widths of U+0020 to U+007E in Nunito ExtraBold, in thousandths of an em.
const ASCII_WIDTHS = [
  279, 260, 481, 600, 600, 954, 745, 256, 382, 382, 454, 600, 260, 440, 260, 331, 600, 600, 600,
  600, 600, 600, 600, 600, 600, 600, 260, 260, 600, 600, 600, 468, 952, 753, 695, 684, 774, 605,
  570, 742, 780, 297, 372, 688, 573, 876, 753, 796, 664, 796, 696, 641, 632, 743, 727, 1120, 685,
  631, 615, 377, 331, 377, 600, 500, 388, 557, 610, 478, 610, 549, 382, 615, 595, 268, 273, 558,
  333, 889, 595, 589, 610, 610, 412, 492, 404, 590, 534, 861, 559, 533, 480, 414, 302, 414, 600
];

// The first match applies. System fonts draw most of these, so the widths are upper estimates.
const OTHER_WIDTHS_EM: [RegExp, number][] = [
  [/^[‘’\u00a0\u202f]/, 0.28],
  [/^…/, 0.78],
  [/^[æœжшщюЖШЩЮÆŒ—]/, 1.05],
  [/^[\u0080-\u10ff\u1e00-\u20bf]/, 0.68],
  [/^[\u1100-\u11ff\u2e80-\ud7ff\uf900-\uffef]/, 1]
];
const EMOJI_WIDTH_EM = 1.35;

// Chinese and Japanese lines break between characters, except before closing marks and small kana.
const UNSPACED_SCRIPT = /^[\u3001-\u30ff\u3400-\u9fff]/;
const NO_BREAK_BEFORE =
  /^[ 、。，・ー〜々！？：」』）】!?:,.)ぁぃぅぇぉっゃゅょァィゥェォッャュョ]/;
const NO_BREAK_AFTER = /^[「『（【(]/;

function estimateCharacterWidthEm(character: string): number {
  const baseCode = (character < '\u0080' ? character : character.normalize('NFD')).charCodeAt(0);
  const asciiWidth = ASCII_WIDTHS[baseCode - 0x20];
  if (asciiWidth) return asciiWidth / 1000;
  return OTHER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? EMOJI_WIDTH_EM;
}

export const estimateTextWidthEm = memoizeByKey(MAX_CACHED_TEXTS, (text: string): number =>
  sumNumbers([...splitGraphemes(text)].map(estimateCharacterWidthEm))
);

function takeFittingCharacters(characters: string[], maxWidthEm: number): string[] {
  let widthEm = 0;
  const overflowIndex = characters.findIndex((character) => {
    widthEm += estimateCharacterWidthEm(character);
    return widthEm > maxWidthEm && character !== ' ';
  });
  return overflowIndex === -1 ? characters : characters.slice(0, Math.max(overflowIndex, 1));
}

/** Shortens `text` with an ellipsis. At least one character remains. */
export function truncateText(text: string, maxWidthEm: number): string {
  if (estimateTextWidthEm(text) <= maxWidthEm) return text;
  const keptWidthEm = maxWidthEm - estimateTextWidthEm(ELLIPSIS);
  const keptText = takeFittingCharacters([...splitGraphemes(text)], keptWidthEm).join('');
  return keptText.trimEnd() + ELLIPSIS;
}

function canBreakBetween(previous: string, next: string): boolean {
  if (NO_BREAK_AFTER.test(previous) || NO_BREAK_BEFORE.test(next)) return false;
  return /^[ -]/.test(previous) || UNSPACED_SCRIPT.test(previous) || UNSPACED_SCRIPT.test(next);
}

/** Predicts the lines of wrapped text. A word that is longer than a line breaks inside. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  const characters = [...splitGraphemes(text)];
  const lines: string[] = [];
  while (characters.length > 0) {
    const fittingCharacters = takeFittingCharacters(characters, maxWidthEm);
    const lastIndex = fittingCharacters.findLastIndex(
      (character, index) =>
        index === characters.length - 1 || canBreakBetween(character, characters[index + 1])
    );
    lines.push(characters.splice(0, lastIndex + 1 || fittingCharacters.length).join(''));
  }
  return lines;
}

/** Tells whether the first of two or more wrapped `lines` ends inside a word. */
export function isFirstLineBrokenInWord([firstLine, secondLine]: string[]): boolean {
  return !canBreakBetween(firstLine.slice(-1), secondLine);
}
