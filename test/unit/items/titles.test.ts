import { matchTitles, summarizeTitles } from '@/utils/items/titleSuggestions';
import { getTitleError } from '@/utils/validation';

it.each([
  ['only spaces', ' \u00a0\u3000', 'validation.titleRequired'],
  ['60 letters in spaces', ` ${'a'.repeat(60)} `, null],
  ['61 letters', 'a'.repeat(61), 'validation.titleTooLong'],
  ['60 family emoji', '👨‍👩‍👧'.repeat(60), null],
  ['61 flags', '🇯🇵'.repeat(61), 'validation.titleTooLong']
])('validates a title of %s', (_, title, expected) => {
  expect(getTitleError(title)).toBe(expected);
});

it('suggests the most common length and color of a title', () => {
  const uses = [
    { title: 'Run', durationMin: 20, color: 'red' },
    { title: 'run', durationMin: 45, color: 'green' },
    { title: 'Run', durationMin: 45, color: 'green' }
  ];
  expect([...summarizeTitles(uses).values()]).toEqual([uses[2]]);
});

it('matches the start of any word, ignoring case and accents', () => {
  const suggestions = summarizeTitles([{ title: 'Petit déjeuner' }, { title: 'Adejo' }]);
  expect(matchTitles(suggestions, 'DEJ').map(({ title }) => title)).toEqual(['Petit déjeuner']);
});
