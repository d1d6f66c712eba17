import fc from 'fast-check';

import { advanceDrag, beginDrag, getDraggedTimes } from '@/utils/dial/dragging';
import { getDurationMin, getEndMin } from '@/utils/items/itemTimes';
import { getTimesError } from '@/utils/validation';

import { timesArbitrary } from '../../support/arbitraries';
import { parseTime } from '../../support/builders';

const pathArbitrary = fc.array(fc.double({ min: 0, max: 1439, noNaN: true }), { minLength: 1 });

function dragAlong(times, [grabMin, ...pointerMinutes]) {
  return getDraggedTimes(
    pointerMinutes.reduce(advanceDrag, beginDrag({ item: times, ringIndex: 0 }, grabMin))
  );
}

const dragFromMiddle = (times, path) =>
  dragAlong(times, [(times.startMin + getEndMin(times)) / 2, ...path]);

it.each([
  ['moves', ['09:30', '14:31'], '14:00', '15:00'],
  ['stops at 24:00', ['09:30', '16:00', '23:00', '02:00'], '23:00', '24:00'],
  ['stops at 00:00', ['09:30', '01:00', '22:00'], '00:00', '01:00'],
  ['resizes the end', ['09:58', '10:58'], '09:00', '11:00'],
  ['resizes the start', ['09:02', '08:32'], '08:30', '10:00'],
  ['keeps 5 minutes', ['09:58', '07:00'], '09:00', '09:05']
])('a drag of 09:00–10:00 %s', (_, path, start, end) => {
  expect(dragAlong({ startMin: 540, endMin: 600 }, path.map(parseTime))).toEqual({
    startMin: parseTime(start),
    endMin: parseTime(end)
  });
});

it('does not snap an item that is held still', () => {
  expect(dragFromMiddle({ startMin: 542, endMin: 602 }, [573])).toEqual({
    startMin: 542,
    endMin: 602
  });
});

it('gives valid times for any path', () => {
  fc.assert(
    fc.property(timesArbitrary, pathArbitrary, (times, path) =>
      expect(getTimesError(dragAlong(times, path))).toBeNull()
    ),
    { seed: 1 }
  );
});

it('keeps the duration of a moved item', () => {
  fc.assert(
    fc.property(timesArbitrary, pathArbitrary, (times, path) =>
      expect(getDurationMin(dragFromMiddle(times, path))).toBe(getDurationMin(times))
    ),
    { seed: 2 }
  );
});

it('snaps a moved item to 5 minutes', () => {
  fc.assert(
    fc.property(timesArbitrary, pathArbitrary, (times, path) => {
      const { startMin, endMin } = dragFromMiddle(times, path);
      fc.pre(startMin !== times.startMin && endMin !== 1440);
      expect(startMin % 5).toBe(0);
    }),
    { seed: 3 }
  );
});
