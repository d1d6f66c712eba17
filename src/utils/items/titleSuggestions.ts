import { memoizeByKey } from '@/lib/memoize';
import type { ITitleSuggestion } from '@/lib/types/drafts';
import { groupValues } from '@/utils/collections';

const MAX_SUGGESTIONS = 3;
const MAX_CACHED_TITLES = 1000;

/** Removes the differences of case, accents and width between titles. `normalize` is a native call on a phone. */
export const foldTitle = memoizeByKey(MAX_CACHED_TITLES, (title: string): string =>
  title
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim()
);

// The sort is stable, so the earlier value wins a tie.
function findMostCommon<TValue>(values: TValue[]): TValue {
  return [...groupValues(values, String).values()].sort(
    (first, second) => second.length - first.length
  )[0][0];
}

/** Reduces `uses`, most recent first, to the usual length and color of each folded title. */
export function summarizeTitles(uses: ITitleSuggestion[]): Map<string, ITitleSuggestion> {
  return new Map(
    [...groupValues(uses, ({ title }) => foldTitle(title))].map(([foldedTitle, group]) => [
      foldedTitle,
      {
        title: group[0].title,
        durationMin: findMostCommon(group.map(({ durationMin }) => durationMin)),
        color: findMostCommon(group.map(({ color }) => color))
      }
    ])
  );
}

/** Returns the suggestions with a word that starts with `typedText`. */
export function matchTitles(
  suggestionsByFoldedTitle: Map<string, ITitleSuggestion>,
  typedText: string
): ITitleSuggestion[] {
  const query = foldTitle(typedText);
  if (query === '') return [];
  return [...suggestionsByFoldedTitle]
    .filter(([foldedTitle]) => ` ${foldedTitle}`.includes(` ${query}`))
    .slice(0, MAX_SUGGESTIONS)
    .map(([, suggestion]) => suggestion);
}
