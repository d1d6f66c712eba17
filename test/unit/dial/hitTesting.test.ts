import fc from 'fast-check';

import { TRACK } from '@/lib/constants/dial';
import { layOutDial } from '@/utils/dial/dialLayout';
import { getTitleFontSizes } from '@/utils/dial/fontSizes';
import { findTarget, hitTestDial } from '@/utils/dial/hitTesting';
import { getPoint } from '@/utils/dial/polar';
import { getShapeCenter } from '@/utils/dial/shapeGeometry';

import { dayItemsArbitrary, timesArbitrary } from '../../support/arbitraries';
import { buildItem, parseTime } from '../../support/builders';

const TARGET_SIZE = 44;

const buildEntries = (items) => layOutDial(items, null, getTitleFontSizes(1, 1)).entries;
const tapAt = (items, time, radius) =>
  hitTestDial(buildEntries(items), getPoint(parseTime(time), radius), TARGET_SIZE);
const listTitles = ({ targets }) => targets.map(({ item }) => item.title);

it('selects each item at its own center', () => {
  fc.assert(
    fc.property(dayItemsArbitrary.map(buildEntries), (entries) => {
      for (const entry of entries)
        expect(hitTestDial(entries, getShapeCenter(entry), TARGET_SIZE).targets).toContain(entry);
    }),
    { seed: 1 }
  );
});

it('selects each item alone by its title', () => {
  fc.assert(
    fc.property(dayItemsArbitrary.map(buildEntries), (entries) => {
      for (const { item, titleLayout } of entries.filter((entry) => entry.titleLayout))
        expect(listTitles(hitTestDial(entries, titleLayout.center, TARGET_SIZE))).toEqual([
          item.title
        ]);
    }),
    { seed: 2 }
  );
});

it('selects an isolated item within half a target of its center, however small it is', () => {
  fc.assert(
    fc.property(timesArbitrary, fc.integer({ min: 0, max: 1439 }), (times, directionMin) => {
      const entries = buildEntries([{ ...times, title: 'A' }]);
      const center = getShapeCenter(entries[0]);
      const offset = getPoint(directionMin, TARGET_SIZE / 2 - 1);
      const point = { x: center.x + offset.x, y: center.y + offset.y };
      expect(findTarget(entries, point, TARGET_SIZE)).toBe(entries[0]);
    }),
    { seed: 3 }
  );
});

it.each([
  ['09:10', 'Work'],
  ['11:50', 'Call']
])('selects the topmost wedge at %s', (time, expectedTitle) => {
  const items = [buildItem('Work', '09:00', '17:00'), buildItem('Call', '10:00', '12:00')];
  expect(listTitles(tapAt(items, time, 85))).toEqual([expectedTitle]);
});

it('returns the minute of a touch on the free track', () => {
  const hit = tapAt([buildItem('Work', '09:00', '12:00')], '12:10', TRACK.radius);
  expect(hit.minuteOfDay).toBeCloseTo(parseTime('12:10'));
});

it('returns all of three consecutive 5-minute tasks', () => {
  const items = [
    buildItem('A', '09:00', '09:05'),
    buildItem('B', '09:05', '09:10'),
    buildItem('C', '09:10', '09:15')
  ];
  expect(listTitles(tapAt(items, '09:07', TRACK.radius))).toEqual(['A', 'B', 'C']);
});

it('finds nothing for a key press, which has no position', () => {
  const entries = buildEntries([buildItem('Work', '09:00', '12:00')]);
  expect(hitTestDial(entries, { x: NaN, y: NaN }, TARGET_SIZE)).toEqual({ type: 'none' });
});
