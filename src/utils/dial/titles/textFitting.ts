import { TITLE_LINE_HEIGHT_EM } from '@/lib/constants/dial';
import type { IFontSizeRange } from '@/utils/dial/fontSizes';
import {
  estimateTextWidthEm,
  isFirstLineBrokenInWord,
  truncateText,
  wrapText
} from '@/utils/textWidth';
import { countCharacters } from '@/utils/validation';

// Letters move this much closer, at most, before a title is truncated.
const MAX_TIGHTENING_EM = 0.06;

/** Lengths are in dial units. */
export interface IFittedText {
  text: string;
  fontSize: number;
  letterSpacing: number;
  lineCount: number;
  width: number;
  height: number;
}

function measureLines(lines: string[], maxWidth: number, maxFontSize: number): IFittedText {
  const widthEm = Math.max(...lines.map((line) => estimateTextWidthEm(line.trimEnd())));
  const fontSize = Math.min(maxFontSize, maxWidth / widthEm);
  return {
    text: lines.join(''),
    fontSize,
    letterSpacing: 0,
    lineCount: lines.length,
    width: widthEm * fontSize,
    height: lines.length * TITLE_LINE_HEIGHT_EM * fontSize
  };
}

function tightenLine(title: string, maxWidth: number, fontSize: number): IFittedText | null {
  const line = measureLines([title], Infinity, fontSize);
  const letterSpacing = (maxWidth - line.width) / countCharacters(title);
  if (-letterSpacing > MAX_TIGHTENING_EM * fontSize) return null;
  return { ...line, letterSpacing, width: maxWidth };
}

// Returns the narrowest wrapping that still has two lines. A shorter title takes a smaller angle.
function balanceLines(lines: string[]): string[] {
  const { width } = measureLines(lines, Infinity, 1);
  const narrowerLines = wrapText(lines.join(''), width - 0.1);
  const isValid = narrowerLines.length === 2 && !isFirstLineBrokenInWord(narrowerLines);
  return isValid && narrowerLines[0] !== lines[0] ? balanceLines(narrowerLines) : lines;
}

/** Fits `title` in `maxWidth`: it shrinks, then tightens, then wraps to two lines, then truncates. */
export function fitText(
  title: string,
  maxWidth: number,
  fontSizes: IFontSizeRange,
  canWrap: boolean
): IFittedText {
  const maxWidthEm = maxWidth / fontSizes.min;
  const fitLines = (...lines: string[]): IFittedText =>
    measureLines(lines, maxWidth, fontSizes.max);
  if (estimateTextWidthEm(title) <= maxWidthEm) return fitLines(title);

  const tightLine = tightenLine(title, maxWidth, fontSizes.min);
  if (tightLine) return tightLine;

  const lines = canWrap ? wrapText(title, maxWidthEm) : [];
  if (lines.length < 2 || isFirstLineBrokenInWord(lines))
    return fitLines(truncateText(title, maxWidthEm));
  if (lines.length === 2) return fitLines(...balanceLines(lines));
  return fitLines(lines[0], truncateText(lines.slice(1).join(''), maxWidthEm));
}
