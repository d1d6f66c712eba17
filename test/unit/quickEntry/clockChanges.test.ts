import { parseQuickEntry } from '@/utils/quickEntry/parseQuickEntry';
import { getClockReading } from '@/utils/wallClock';

import { describeEntry } from './describeLine';

// In 2027, London's clocks go forward on 28 March and back on 31 October, both at 01:00 UTC.
function parseInLondon(line, isoInstant) {
  const clock = getClockReading(Date.parse(isoInstant), 'Europe/London');
  return parseQuickEntry(line, { language: 'en', uses24HourClock: true }, clock);
}

it.each([
  ['Paracetamol in 4 hours', '2027-10-30T22:00:00+01:00'],
  ['Obs in 90 min', '2027-10-31T01:10:00+01:00']
])('leaves "%s" unread at %s, because its time would ring an hour early', (line, isoInstant) => {
  expect(parseInLondon(line, isoInstant)).toBeNull();
});

it.each([
  ['Obs in 3 hours', '2027-10-30T22:00:59+01:00', 'Obs | 10-31 | 01:00'],
  ['Obs in 5 hours', '2027-10-30T22:00:00+01:00', 'Obs | 10-31 | 02:00'],
  ['Obs in 60 min', '2027-10-31T01:10:00+01:00', 'Obs | 10-31 | 01:10'],
  ['Obs in 30 min', '2027-10-31T01:10:00Z', 'Obs | 10-31 | 01:40'],
  ['Obs in 4 hours', '2027-03-27T22:00:00Z', 'Obs | 03-28 | 03:00']
])('reads "%s" at %s as %s', (line, isoInstant, expected) => {
  expect(describeEntry(parseInLondon(line, isoInstant))).toBe(expected);
});
