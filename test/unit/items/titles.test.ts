import { matchTitles, summarizeTitles } from '@/utils/items/titleSuggestions';
import { getTitleError } from '@/utils/validation';

import { buildItem } from '../../support/builders';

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
  const items = [
    buildItem('Run', '07:00', '07:20', { color: 'red' }),
    buildItem('run', '07:00', '07:45'),
    buildItem('Run', '18:00', '18:45')
  ];
  expect(summarizeTitles(items)).toEqual([{ title: 'Run', durationMin: 45, color: 'green' }]);
});

it('matches the start of any word, ignoring case and accents', () => {
  const suggestions = summarizeTitles([
    buildItem('Petit déjeuner', '07:00'),
    buildItem('Adejo', '08:00')
  ]);
  expect(matchTitles(suggestions, 'DEJ').map(({ title }) => title)).toEqual(['Petit déjeuner']);
});
