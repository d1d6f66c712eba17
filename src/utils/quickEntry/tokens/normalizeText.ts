const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const SPACES = /[\s\u200b\u2060]+/g;
const ACCENTED_OR_FULL_WIDTH = /[ªº\u00c0-\u024f\uff01-\uff5e]/g;
const DASHES = /[\u2010-\u2015−〜~]/g;
const APOSTROPHES = /[‘’ʼ´`]/g;

/** Composes accents, removes invisible marks and collapses white space. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(DIRECTION_MARKS, '').replace(SPACES, ' ').trim();
}

/** Removes case, accents and typographic variants. Every character keeps its index. */
export function foldText(text: string): string {
  return text
    .replace(ACCENTED_OR_FULL_WIDTH, (character) => character.normalize('NFKD')[0])
    .replace(DASHES, '-')
    .replace(APOSTROPHES, "'")
    .toLowerCase();
}
