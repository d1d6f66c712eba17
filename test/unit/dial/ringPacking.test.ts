import fc from 'fast-check';

import { packRings } from '@/utils/dial/ringPacking';
import { isTask } from '@/utils/items/itemTimes';

import { dayItemsArbitrary } from '../../support/arbitraries';
import { buildItem } from '../../support/builders';

const listRingIndexes = (items) => packRings(items).placements.map(({ ringIndex }) => ringIndex);
const assertForAllDays = (predicate) =>
  fc.assert(fc.property(dayItemsArbitrary, predicate), { seed: 1 });

it('keeps adjacent tasks on the outer ring', () => {
  expect(
    listRingIndexes([buildItem('A', '09:00', '10:00'), buildItem('B', '10:00', '11:00')])
  ).toEqual([0, 0]);
});

it('separates two reminders at the same minute', () => {
  expect(listRingIndexes([buildItem('A', '08:00'), buildItem('B', '08:00')])).toEqual([0, 1]);
});

it('separates reminders on either side of midnight', () => {
  expect(listRingIndexes([buildItem('A', '00:00'), buildItem('B', '23:59')])).toEqual([0, 1]);
});

it('returns every item exactly once', () => {
  assertForAllDays((items) => {
    const { placements, overflow } = packRings(items);
    const ids = [...placements.map(({ item }) => item), ...overflow].map(({ id }) => id);
    expect(ids.sort()).toEqual(items.map(({ id }) => id).sort());
  });
});

it('never overlaps two tasks on one ring', () => {
  assertForAllDays((items) => {
    const lastEndByRing = [0, 0, 0];
    for (const { item, ringIndex } of packRings(items).placements.filter(({ item }) =>
      isTask(item)
    )) {
      expect(item.startMin).toBeGreaterThanOrEqual(lastEndByRing[ringIndex]);
      lastEndByRing[ringIndex] = item.endMin;
    }
  });
});

it('overflows a task only when three others are running at its start', () => {
  assertForAllDays((items) => {
    const { placements, overflow } = packRings(items);
    for (const { startMin } of overflow.filter(isTask)) {
      expect(
        placements.filter(({ item }) => item.startMin <= startMin && startMin < item.endMin)
      ).toHaveLength(3);
    }
  });
});
