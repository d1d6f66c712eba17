import { buildListEntries, findAnchorIndex } from '@/utils/home/listEntries';

import { buildItem, parseTime } from '../../support/builders';
import { TODAY, TOMORROW } from '../../support/testDevice';

const ITEMS = [
  buildItem('Run', '07:00', '08:00'),
  buildItem('Write', '09:00', '10:00'),
  buildItem('Lunch', '12:00', '13:00')
];
const ENTRIES = buildListEntries(ITEMS, ['stamps']);

it('lists Anytime items below a heading, after the timed items', () => {
  expect(ENTRIES.map(({ key }) => key)).toEqual([
    'Run',
    'Write',
    'Lunch',
    'anytimeHeading',
    'stamps'
  ]);
});

it('has no heading without Anytime items', () => {
  expect(buildListEntries(ITEMS, [])).toHaveLength(ITEMS.length);
});

it.each([
  ['06:00', 0],
  ['12:30', 1],
  ['22:00', 2]
])('opens today on the last past item at %s', (time, expectedIndex) => {
  const clock = { todayKey: TODAY, minuteOfDay: parseTime(time) };
  expect(findAnchorIndex(ENTRIES, clock)).toBe(expectedIndex);
});

it('opens another day at the top', () => {
  expect(findAnchorIndex(ENTRIES, { todayKey: TOMORROW, minuteOfDay: 720 })).toBe(0);
});
