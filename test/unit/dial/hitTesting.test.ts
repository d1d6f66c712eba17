import fc from 'fast-check';

import { TRACK } from '@/lib/constants/dial';
import { getShapeCenter, hitTestDial } from '@/utils/dial/hitTesting';
import { getPoint } from '@/utils/dial/polar';
import { packRings } from '@/utils/dial/ringPacking';

import { dayItemsArbitrary, timesArbitrary } from '../../support/arbitraries';
import { buildItem } from '../../support/builders';

const TARGET_SIZE = 44;

it('selects each item at its own center', () => {
  fc.assert(
    fc.property(dayItemsArbitrary, (items) => {
      const { placements } = packRings(items);
      for (const placement of placements) {
        expect(hitTestDial(placements, getShapeCenter(placement), TARGET_SIZE).placements[0]).toBe(
          placement
        );
      }
    }),
    { seed: 1 }
  );
});

it('selects an isolated item within half a target of its center, however small it is', () => {
  fc.assert(
    fc.property(timesArbitrary, fc.integer({ min: 0, max: 1439 }), (times, directionMin) => {
      const { placements } = packRings([times]);
      const center = getShapeCenter(placements[0]);
      const offset = getPoint(directionMin, TARGET_SIZE / 2 - 1);
      expect(
        hitTestDial(placements, { x: center.x + offset.x, y: center.y + offset.y }, TARGET_SIZE)
          .placements
      ).toEqual(placements);
    }),
    { seed: 2 }
  );
});

it('returns the minute of a touch on the free track', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1439 }), (minuteOfDay) => {
      expect(
        hitTestDial([], getPoint(minuteOfDay, TRACK.radius), TARGET_SIZE).minuteOfDay
      ).toBeCloseTo(minuteOfDay);
    }),
    { seed: 3 }
  );
});

it('returns all of three consecutive 5-minute tasks', () => {
  const { placements } = packRings([
    buildItem('A', '09:00', '09:05'),
    buildItem('B', '09:05', '09:10'),
    buildItem('C', '09:10', '09:15')
  ]);
  expect(
    hitTestDial(placements, getShapeCenter(placements[1]), TARGET_SIZE).placements
  ).toHaveLength(3);
});
