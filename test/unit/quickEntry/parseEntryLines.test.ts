import { MAX_ENTRY_LINES } from '@/lib/constants/limits';
import { parseEntryLines } from '@/utils/quickEntry/parseEntryLines';

import { createClock, describeEntry } from './describeLine';

function parseText(text, options = {}) {
  return parseEntryLines(
    text,
    { language: 'en', uses24HourClock: true, ...options },
    createClock()
  );
}

const describeText = (text, options) => parseText(text, options).entries.map(describeEntry);

it('skips blank lines and rules, with any kind of line break', () => {
  expect(describeText('\nRun 7am\r\n \r\n---\rRead 9pm\u2028Shop\n')).toEqual([
    'Run | 07:00',
    'Read | 21:00',
    'Shop'
  ]);
});

it.each([
  '- ',
  '* ',
  '\t•\t',
  '・',
  '- [ ] ',
  '[x] ',
  '☐ ',
  '✔️ ',
  '1. ',
  '2) ',
  '（３）',
  '①',
  '4. [ ] '
])('removes the list marker "%s"', (marker) => {
  expect(describeText(`${marker}7:30 Run\n${marker}Shop`)).toEqual(['Run | 07:30', 'Shop']);
});

it('does not take a time or a date for a list number', () => {
  expect(describeText('7.30 Frühstück\n15. Januar Arzt\n16.1. Kino', { language: 'de' })).toEqual([
    'Frühstück | 07:30',
    'Arzt | 01-15',
    'Kino | 01-16'
  ]);
});

describe('a line with only a length', () => {
  it.each([
    ['Run 7-7:45am', 'Read | 07:45 | 20 min'],
    ['Run 7am for 1 hour', 'Read | 08:00 | 20 min'],
    ['Run 7am', 'Read | 07:30 | 20 min'],
    ['Run till 9am', 'Read | 09:00 | 20 min'],
    ['Run 7am\nShower 10 min', 'Read | 07:40 | 20 min'],
    ['Run tomorrow 7am', 'Read | 01-12 | 07:30 | 20 min'],
    ['Run tomorrow', 'Read | 01-12 | 20 min'],
    ['Film 10pm-midnight', 'Read | 01-12 | 00:00 | 20 min'],
    ['Sleep 11pm-7am', 'Read | 01-12 | 07:00 | 20 min'],
    ['Run', 'Read | 20 min'],
    ['Run Fridays 7am', 'Read | 20 min']
  ])('after %j gives %s', (previousLines, expected) => {
    expect(describeText(`${previousLines}\nRead 20 min`).at(-1)).toBe(expected);
  });

  it('passes midnight from the shown day', () => {
    expect(describeText('Sleep 11pm-7am\nRead 20 min', { shownDayKey: '2027-02-01' })[1]).toBe(
      'Read | 02-02 | 07:00 | 20 min'
    );
  });
});

it('accepts the maximum line count', () => {
  expect(parseText('Shop\n\n'.repeat(MAX_ENTRY_LINES)).entries).toHaveLength(MAX_ENTRY_LINES);
});

it('refuses one line more', () => {
  const lineCount = MAX_ENTRY_LINES + 1;
  expect(parseText('Shop\n'.repeat(lineCount))).toEqual({ status: 'tooManyLines', lineCount });
});
