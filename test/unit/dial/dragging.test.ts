import fc from 'fast-check';

import { TRACK } from '@/lib/constants/dial';
import { advanceDrag, beginDrag, getDraggedTimes, getDropTimes } from '@/utils/dial/dragging';
import { buildItemSubject, buildProposalSubject } from '@/utils/dial/dragSubjects';
import { findHandleMode, getHandleCenter, getLongPressMode } from '@/utils/dial/handles';
import { getPoint } from '@/utils/dial/polar';
import { getMiddleMin } from '@/utils/dial/shapeGeometry';
import { buildTimedWhen, getDurationMin, getEndMin } from '@/utils/items/itemTimes';

import { timesArbitrary } from '../../support/arbitraries';
import { buildItem, buildTimes, buildWhen, parseTime } from '../../support/builders';

const [THURSDAY, FRIDAY] = ['2027-01-07', '2027-01-08'];
const TASK = buildItem('Write', '09:00', '10:00');
const FIRST_HALF = buildItem('Sleep', '23:00', '07:00');
const SECOND_HALF = buildItem('Sleep', '23:00', '07:00', { when: FIRST_HALF.when, dayKey: FRIDAY });

const itemArbitrary = fc.oneof(
  timesArbitrary.map((times) =>
    buildItem('A', '00:00', undefined, { when: { dayKey: THURSDAY, ...times } })
  ),
  fc.constantFrom(FIRST_HALF, SECOND_HALF)
);
const pathArbitrary = fc.array(fc.integer({ min: 0, max: 1439 }), { minLength: 1 });

const getRingPoint = (minuteOfDay) => getPoint(minuteOfDay, TRACK.radius);
const buildSubject = (item) => buildItemSubject({ item, ringIndex: 0 });

function dragAlong(item, minutes, mode?) {
  const [origin, ...points] = minutes.map(getRingPoint);
  const subject = buildSubject(item);
  const initialDrag = beginDrag(subject, mode ?? getLongPressMode(subject, origin), origin);
  const finalDrag = points.reduce((drag, point) => advanceDrag(drag, point, 1), initialDrag);
  return buildTimedWhen(item.dayKey, getDraggedTimes(finalDrag));
}

it.each([
  ['moves', ['09:30', '14:31'], '14:00', '15:00'],
  ['stops at 24:00', ['09:30', '16:00', '23:00', '02:00'], '23:00', '24:00'],
  ['stops at 00:00', ['09:30', '01:00', '22:00'], '00:00', '01:00'],
  ['resizes the end', ['09:58', '10:58'], '09:00', '11:00'],
  ['resizes the start', ['09:02', '08:32'], '08:30', '10:00'],
  ['keeps 5 minutes', ['09:58', '07:00'], '09:00', '09:05'],
  ['ignores a slip of 4 points', ['09:30', '09:36'], '09:00', '10:00'],
  ['can return to one step', ['09:30', '09:50', '09:35'], '09:05', '10:05']
])('a drag of 09:00–10:00 %s', (_, path, start, end) => {
  expect(dragAlong(TASK, path.map(parseTime))).toEqual(buildWhen(start, end));
});

it.each([
  ['start', '23:00', 570, '07:00'],
  ['end', '08:30', 510, '15:30']
])("drags the sleep proposal's %s past its other edge", (mode, start, travelMin, expectedEnd) => {
  const subject = buildProposalSubject(buildTimes(start, '07:00'));
  expect(buildTimedWhen(THURSDAY, getDraggedTimes({ subject, mode, travelMin }))).toMatchObject(
    buildTimes('08:30', expectedEnd)
  );
});

it.each([
  ['moves by its first half', FIRST_HALF, ['23:30', '22:30'], buildWhen('22:00', '06:00')],
  ['moves by its second half', SECOND_HALF, ['03:00', '03:30'], buildWhen('23:30', '07:30')],
  ['moves past midnight', SECOND_HALF, ['03:00', '04:30'], buildWhen('00:30', '08:30', FRIDAY)],
  ['resizes its start', FIRST_HALF, ['23:02', '22:02'], buildWhen('22:00', '07:00')],
  ['resizes its end', SECOND_HALF, ['06:58', '07:58'], buildWhen('23:00', '08:00')],
  ['moves when held before midnight', FIRST_HALF, ['23:58', '23:28'], buildWhen('22:30', '06:30')],
  ['moves when held after midnight', SECOND_HALF, ['00:02', '00:32'], buildWhen('23:30', '07:30')]
])('a split task %s', (_, item, path, expectedWhen) => {
  expect(dragAlong(item, path.map(parseTime))).toEqual(expectedWhen);
});

it('moves a task that is held near its end in the wedge', () => {
  expect(getLongPressMode(buildSubject(TASK), getPoint(parseTime('09:58'), 120))).toBe('move');
});

it('gives a valid length for any path', () => {
  fc.assert(
    fc.property(
      itemArbitrary,
      pathArbitrary,
      fc.constantFrom('start', 'end'),
      (item, path, edge) => {
        fc.pre(buildSubject(item).edges.includes(edge));
        const durationMin = getDurationMin(dragAlong(item, path, edge));
        expect(durationMin).toBeGreaterThanOrEqual(5);
        expect(durationMin).toBeLessThanOrEqual(1440);
      }
    ),
    { seed: 1 }
  );
});

it('keeps the duration of a moved item', () => {
  fc.assert(
    fc.property(itemArbitrary, pathArbitrary, (item, path) =>
      expect(getDurationMin(dragAlong(item, path, 'move'))).toBe(getDurationMin(item.when))
    ),
    { seed: 2 }
  );
});

it('keeps an ordinary item within its day', () => {
  fc.assert(
    fc.property(itemArbitrary, pathArbitrary, (item, path) => {
      fc.pre(getEndMin(item.when) <= 1440);
      const when = dragAlong(item, path);
      expect([when.dayKey, getEndMin(when) <= 1440]).toEqual([THURSDAY, true]);
    }),
    { seed: 3 }
  );
});

it('resizes a task of any length by each handle', () => {
  fc.assert(
    fc.property(itemArbitrary.map(buildSubject), (subject) => {
      const modes = subject.edges.map((edge) =>
        findHandleMode(subject, getHandleCenter(subject, edge), 44)
      );
      expect(modes).toEqual(subject.edges);
    }),
    { seed: 4 }
  );
});

it('never resizes a task by its middle', () => {
  fc.assert(
    fc.property(itemArbitrary.map(buildSubject), (subject) => {
      const middle = getRingPoint(getMiddleMin(subject.times));
      expect(findHandleMode(subject, middle, 44) ?? getLongPressMode(subject, middle)).toBe('move');
    }),
    { seed: 5 }
  );
});

it.each([
  ['on the ring starts there', '14:02', TRACK.radius, buildTimes('14:00', '14:30')],
  ['before midnight ends at 24:00', '23:55', TRACK.radius, buildTimes('23:30', '24:00')],
  ['in the center has no times', '14:00', 40, null],
  ['outside the dial has no times', '12:00', 220, null]
])('a drop %s', (_, time, radius, expectedTimes) => {
  expect(getDropTimes(getPoint(parseTime(time), radius), 30)).toEqual(expectedTimes);
});
