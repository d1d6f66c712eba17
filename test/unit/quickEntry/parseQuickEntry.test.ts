import fc from 'fast-check';

import { formatTime24 } from '@/i18n/localizer';
import { LANGUAGES } from '@/lib/constants/languages';
import { parseQuickEntry } from '@/utils/quickEntry/parseQuickEntry';
import { getClockReading } from '@/utils/wallClock';

import { PHRASES } from './phrases';

const clock = getClockReading(Date.parse('2027-01-07T10:30:00Z'), 'UTC');

function describeEntry(text, language, uses24HourClock = true) {
  const entry = parseQuickEntry(text, { language, uses24HourClock }, clock);
  if (!entry) return null;
  const [start, end] = [entry.startMin, entry.endMin].map((minute) =>
    minute === undefined ? '' : formatTime24(minute)
  );
  const times = end ? `${start}-${end}` : start;
  return [entry.title, entry.dayKey, times, entry.durationMin && `${entry.durationMin} min`]
    .filter(Boolean)
    .join(' | ');
}

describe.each(LANGUAGES)('quick entry in %s', (language) => {
  it.each(PHRASES[language])('parses "%s" as %s', (text, expected) => {
    expect(describeEntry(text, language)).toBe(expected);
  });
});

it('parses an early hour as the afternoon on a 12-hour clock', () => {
  expect(describeEntry('Pickup 3:30', 'en', false)).toBe('Pickup | 15:30');
});

it('returns times within the day for any mix of phrase fragments', () => {
  const fragments = Object.values(PHRASES)
    .flat()
    .flatMap(([text]) => text.split(' '));
  const lineArbitrary = fc.array(fc.constantFrom(...fragments, '24:00', '25時', '99', '0'), {
    maxLength: 6
  });
  fc.assert(
    fc.property(lineArbitrary, fc.constantFrom(...LANGUAGES), (words, language) => {
      const entry = parseQuickEntry(words.join(' '), { language, uses24HourClock: false }, clock);
      expect(entry?.startMin ?? 0).toBeLessThan(1440);
      expect(entry?.endMin ?? 0).toBeLessThanOrEqual(1440);
    }),
    { seed: 1, numRuns: 2000 }
  );
});
