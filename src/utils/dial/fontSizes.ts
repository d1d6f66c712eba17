import { clampNumber, roundToStep } from '@/utils/numbers';

// `scale` is the number of points per dial unit. Results are in dial units.

const TITLE_POINTS = { base: 11.5, min: 10.5, step: 0.5 };

// The dial's space is fixed, so it follows the system's text size only this far.
const MAX_FONT_SCALE = 1.3;

export interface IFontSizeRange {
  min: number;
  max: number;
}

/** Text grows and shrinks more slowly than the dial, so a large dial fits longer titles. */
export function scaleFontSize(basePoints: number, minPoints: number, scale: number): number {
  return Math.max(roundToStep(basePoints * Math.sqrt(scale), 0.5), minPoints) / scale;
}

/** Large system text raises `max` alone, so it never truncates a title that otherwise fits. */
export function getTitleFontSizes(scale: number, fontScale: number): IFontSizeRange {
  const fontSize = scaleFontSize(TITLE_POINTS.base, TITLE_POINTS.min, scale);
  return {
    min: fontSize - TITLE_POINTS.step / scale,
    max: fontSize * clampNumber(fontScale, 1, MAX_FONT_SCALE)
  };
}
