import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { estimateTextWidthEm } from '@/utils/textWidth';

// In dial units.
const DIGIT_FONT_SIZE = 36;
const WORD_FONT_SIZE = 14;
const MIN_WORD_FONT_SIZE = 11.5;

// Digits have no accents or descenders, so the neighboring lines can use that space.
const LEADING_TRIM_EM = 0.13;

// A number or a time, with the dash of a range that follows it.
const NUMERIC_RUN = /(\d[\d:]*(?: ?[–〜~] ?)?)/;

interface IFigureTextProps {
  text: string;
  /** In dial units. The text shrinks to fit. */
  maxWidth: number;
  scale: number;
}

function isNumeric(run: string): boolean {
  return /^\d/.test(run);
}

// Digits shrink first, so that the words stay legible.
function fitFontSizes(runs: string[], maxWidth: number): { digits: number; words: number } {
  const digitsEm = estimateTextWidthEm(runs.filter(isNumeric).join(''));
  const wordsEm = estimateTextWidthEm(runs.join('')) - digitsEm;
  const shrinkFactor = Math.min(
    1,
    maxWidth / (digitsEm * DIGIT_FONT_SIZE + wordsEm * WORD_FONT_SIZE)
  );
  const words = Math.max(WORD_FONT_SIZE * shrinkFactor, MIN_WORD_FONT_SIZE);
  return { digits: Math.min(DIGIT_FONT_SIZE, (maxWidth - wordsEm * words) / digitsEm), words };
}

/** Draws a whole translated phrase with its digits large, wherever the language puts them. */
export function FigureText({ text, maxWidth, scale }: IFigureTextProps): ReactElement {
  const runs = text.split(NUMERIC_RUN).filter(Boolean);
  const fontSizes = fitFontSizes(runs, maxWidth);

  return (
    <AppText
      variant="message"
      numberOfLines={1}
      allowFontScaling={false}
      style={{
        minWidth: maxWidth * scale,
        fontSize: fontSizes.words * scale,
        marginVertical: -LEADING_TRIM_EM * fontSizes.digits * scale
      }}
    >
      {runs.map((run, runIndex) => (
        <AppText
          key={runIndex}
          allowFontScaling={false}
          variant={isNumeric(run) ? 'display' : 'message'}
          color={isNumeric(run) ? 'text' : 'secondary'}
          style={{ fontSize: (isNumeric(run) ? fontSizes.digits : fontSizes.words) * scale }}
        >
          {run}
        </AppText>
      ))}
    </AppText>
  );
}
