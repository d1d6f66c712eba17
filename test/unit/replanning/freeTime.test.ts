import fc from 'fast-check';

import { findFreeUntilMin, findNextFreeSlot, fitSlotToGap } from '@/utils/replanning/freeTime';
import { getTimesError } from '@/utils/validation';

import { dayItemsArbitrary } from '../../support/arbitraries';
import { buildItem, buildTimes, parseTime } from '../../support/builders';

const DAY = '2027-01-07';
const items = [buildItem('Write', '09:00', '11:00'), buildItem('Lunch', '11:40', '13:00')];
const minuteArbitrary = fc.integer({ min: 0, max: 1439 });

const getClock = (time) => ({ todayKey: DAY, minuteOfDay: parseTime(time) });

it('starts a new item after the running task', () => {
  expect(findNextFreeSlot(items, DAY, getClock('10:02'))).toEqual({
    startMin: 660,
    endMin: 690
  });
});

it('fills a short gap that is tapped', () => {
  expect(fitSlotToGap(items, parseTime('11:15'), getClock('08:00'))).toEqual({
    startMin: 660,
    endMin: 700
  });
});

it('takes one hour of a long gap that is tapped', () => {
  expect(fitSlotToGap(items, parseTime('16:04'), getClock('08:00'))).toEqual({
    startMin: 960,
    endMin: 1020
  });
});

it('always finds a valid slot', () => {
  fc.assert(
    fc.property(dayItemsArbitrary, minuteArbitrary, (dayItems, minuteOfDay) =>
      expect(
        getTimesError(findNextFreeSlot(dayItems, DAY, { todayKey: DAY, minuteOfDay }))
      ).toBeNull()
    ),
    { seed: 1 }
  );
});

describe('a task that is ticked early', () => {
  const tickedItems = [{ ...items[0], done: true }, items[1]];

  it('frees the next slot', () => {
    expect(findNextFreeSlot(tickedItems, DAY, getClock('10:02'))).toEqual(
      buildTimes('10:05', '10:35')
    );
  });

  it('gives its remaining time to the gap that is tapped', () => {
    expect(fitSlotToGap(tickedItems, parseTime('11:15'), getClock('10:02'))).toEqual(
      buildTimes('10:05', '11:40')
    );
  });

  it('keeps the time that has passed', () => {
    expect(fitSlotToGap(tickedItems, parseTime('11:15'), getClock('18:00'))).toEqual(
      buildTimes('11:00', '11:40')
    );
  });
});

it.each([
  ['after a busy event', true, '10:00'],
  ['during a free event', false, '09:00']
])('starts a new item %s', (_, isBusy, expected) => {
  const event = buildItem('Meeting', '09:00', '10:00', { source: 'calendar', fixed: true, isBusy });
  expect(findNextFreeSlot([event], DAY, getClock('09:00')).startMin).toBe(parseTime(expected));
});

it.each([
  ['before the first task', '03:00', null],
  ['during a task', '10:59', null],
  ['between two tasks', '11:00', parseTime('11:40')],
  ['after the last task', '13:00', null]
])('finds the end of the free time %s', (_, time, expected) => {
  expect(findFreeUntilMin(items, parseTime(time))).toBe(expected);
});
