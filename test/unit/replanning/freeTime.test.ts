import fc from 'fast-check';

import { countFreeMinutes, findNextFreeSlot, fitSlotToGap } from '@/utils/replanning/freeTime';
import { getTimesError } from '@/utils/validation';

import { dayItemsArbitrary } from '../../support/arbitraries';
import { buildItem, parseTime } from '../../support/builders';

const DAY = '2027-01-07';
const items = [buildItem('Write', '09:00', '11:00'), buildItem('Lunch', '11:40', '13:00')];
const minuteArbitrary = fc.integer({ min: 0, max: 1439 });

it('starts a new item after the running task', () => {
  expect(findNextFreeSlot(items, DAY, { todayKey: DAY, minuteOfDay: parseTime('10:02') })).toEqual({
    startMin: 660,
    endMin: 690
  });
});

it('fills a short gap that is tapped', () => {
  expect(fitSlotToGap(items, parseTime('11:15'))).toEqual({ startMin: 660, endMin: 700 });
});

it('takes one hour of a long gap that is tapped', () => {
  expect(fitSlotToGap(items, parseTime('16:04'))).toEqual({ startMin: 960, endMin: 1020 });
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

it('counts exactly the minutes that no task covers', () => {
  fc.assert(
    fc.property(dayItemsArbitrary, minuteArbitrary, (dayItems, fromMin) => {
      const minutes = Array.from({ length: 1440 - fromMin }, (_, index) => fromMin + index);
      const freeMinutes = minutes.filter(
        (minute) => !dayItems.some(({ startMin, endMin }) => startMin <= minute && minute < endMin)
      );
      expect(countFreeMinutes(dayItems, fromMin)).toBe(freeMinutes.length);
    }),
    { seed: 2 }
  );
});
