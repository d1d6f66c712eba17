import type { TItemColor } from '@/lib/constants/palettes';
import type { IOccurrence } from '@/lib/types/occurrences';
import { groupValues } from '@/utils/collections';
import { getDurationMin } from '@/utils/items/itemTimes';

const MAX_SUGGESTIONS = 3;

export interface ITitleSuggestion {
  title: string;
  /** 0 for a reminder. */
  durationMin: number;
  color: TItemColor;
}

// Ignores case and accents.
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

// The sort is stable, so the earlier value wins a tie.
function findMostCommon<TValue>(values: TValue[]): TValue {
  return [...groupValues(values, String).values()].sort(
    (first, second) => second.length - first.length
  )[0][0];
}

/** Reduces `items`, most recent first, to their titles with the usual length and color of each. */
export function summarizeTitles(items: IOccurrence[]): ITitleSuggestion[] {
  return [...groupValues(items, (item) => foldText(item.title)).values()].map((group) => ({
    title: group[0].title,
    durationMin: findMostCommon(group.map((item) => getDurationMin(item.when))),
    color: findMostCommon(group.map((item) => item.color))
  }));
}

/** Returns the suggestions with a word that starts with `typedText`. */
export function matchTitles(
  suggestions: ITitleSuggestion[],
  typedText: string
): ITitleSuggestion[] {
  const query = foldText(typedText);
  if (query === '') return [];
  return suggestions
    .filter(({ title }) => ` ${foldText(title)}`.includes(` ${query}`))
    .slice(0, MAX_SUGGESTIONS);
}
