import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { sumNumbers } from '@/utils/numbers';
import { estimateTextWidthEm } from '@/utils/textWidth';

// In dial units.
const DIGIT_FONT_SIZE = 42;
const WORD_FONT_SIZE = 16;

interface IFigureTextProps {
  text: string;
  /** In dial units. The text shrinks to fit. */
  maxWidth: number;
  scale: number;
}

function isNumeric(run: string): boolean {
  return /^\d/.test(run);
}

function getFontSize(run: string): number {
  return isNumeric(run) ? DIGIT_FONT_SIZE : WORD_FONT_SIZE;
}

/** Draws a whole translated phrase with its digits large, wherever the language puts them. */
export function FigureText({ text, maxWidth, scale }: IFigureTextProps): ReactElement {
  const runs = text.split(/(\d[\d:]*)/).filter(Boolean);
  const naturalWidth = sumNumbers(runs.map((run) => estimateTextWidthEm(run) * getFontSize(run)));
  const fontScale = scale * Math.min(1, maxWidth / naturalWidth);

  return (
    <AppText variant="message" numberOfLines={1} allowFontScaling={false}>
      {runs.map((run, runIndex) => (
        <AppText
          key={runIndex}
          variant={isNumeric(run) ? 'display' : 'message'}
          color={isNumeric(run) ? 'text' : 'secondary'}
          style={{ fontSize: getFontSize(run) * fontScale }}
        >
          {run}
        </AppText>
      ))}
    </AppText>
  );
}
