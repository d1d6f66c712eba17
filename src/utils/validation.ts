import { countGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_TITLE_LENGTH, MIN_TASK_DURATION_MIN } from '@/lib/constants/limits';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IItemTimes } from '@/lib/types/Item';

// The longest emoji sequence has 15 code units. Combining marks could make one character of any size.
const MAX_CODE_UNITS_PER_CHARACTER = 32;

/** Each error is also the key of its message. */
export type TValidationError =
  | 'validation.titleRequired'
  | 'validation.titleTooLong'
  | 'validation.endNotAfterStart'
  | 'validation.taskTooShort'
  | 'validation.taskTooLong';

/** Counts user-perceived characters, so an emoji sequence counts as one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function isWithinLength(text: string, maxCharacterCount: number): boolean {
  if (text.length > maxCharacterCount * MAX_CODE_UNITS_PER_CHARACTER) return false;

  // A string never has more characters than code units, so short text needs no segmentation.
  return text.length <= maxCharacterCount || countCharacters(text) <= maxCharacterCount;
}

/** Trims `title` and replaces the line breaks and tabs of pasted text with spaces. */
export function normalizeTitle(title: string): string {
  return title.replace(/[\r\n\t]+/g, ' ').trim();
}

export function getTitleError(title: string): TValidationError | null {
  const normalizedTitle = normalizeTitle(title);
  if (normalizedTitle === '') return 'validation.titleRequired';
  return isWithinLength(normalizedTitle, MAX_TITLE_LENGTH) ? null : 'validation.titleTooLong';
}

export function getTimesError({ startMin, endMin }: IItemTimes): TValidationError | null {
  if (endMin === null) return null;
  if (endMin <= startMin) return 'validation.endNotAfterStart';
  if (endMin - startMin > MINUTES_PER_DAY) return 'validation.taskTooLong';
  return endMin - startMin < MIN_TASK_DURATION_MIN ? 'validation.taskTooShort' : null;
}
