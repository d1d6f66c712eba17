import fc from 'fast-check';

import { compareOccurrences } from '@/utils/items/itemTimes';

import { buildItem } from './builders';

const taskTimesArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 1435 }), fc.integer({ min: 5, max: 300 }))
  .map(([startMin, durationMin]) => ({ startMin, endMin: Math.min(startMin + durationMin, 1440) }));

const reminderTimesArbitrary = fc
  .integer({ min: 0, max: 1439 })
  .map((startMin) => ({ startMin, endMin: null }));

export const timesArbitrary = fc.oneof(
  { arbitrary: taskTimesArbitrary, weight: 3 },
  { arbitrary: reminderTimesArbitrary, weight: 1 }
);

/** One day's items in order, each with a distinct title. */
export const dayItemsArbitrary = fc
  .array(fc.tuple(timesArbitrary, fc.constantFrom(false, false, false, true)), {
    minLength: 1,
    maxLength: 25,
    size: 'max'
  })
  .map((entries) =>
    entries
      .map(([times, fixed], index) =>
        buildItem(`item-${index}`, '00:00', undefined, {
          when: { dayKey: '2027-01-07', ...times },
          fixed
        })
      )
      .sort(compareOccurrences)
  );
