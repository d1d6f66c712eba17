import fc from 'fast-check';

import { WEEKDAYS } from '@/lib/constants/time';
import { addDays } from '@/utils/dayKeys';
import { isRepeatDay } from '@/utils/routines/repeats';
import { listNextRanges } from '@/utils/routines/repeatValue';

/** Counts out twelve years from Friday 1 January 2027, with no date library. */
function buildCalendar() {
  const days = [];
  let weekday = 5;
  for (let year = 2027; year < 2039; year++) {
    const monthLengths = [31, year % 4 === 0 ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
    for (const [monthIndex, monthLength] of monthLengths.entries()) {
      const monthDays = [];
      for (let date = 1; date <= monthLength; date++) {
        const parts = [year, monthIndex + 1, date].map((part) => String(part).padStart(2, '0'));
        monthDays.push({ dayKey: parts.join('-'), date, weekday, monthDays });
        weekday = weekday === 7 ? 1 : weekday + 1;
      }
      days.push(...monthDays);
    }
  }
  return days;
}

const CALENDAR = buildCalendar();

const MODELS = {
  weekly: {
    startsPeriod: (repeat, day) => day.weekday === repeat.firstWeekday,
    matchesDay: (repeat, day, index) => index === 0 && repeat.weekdays.includes(day.weekday)
  },
  monthlyDate: {
    startsPeriod: (_, day) => day.date === 1,
    matchesDay: (repeat, day, index) =>
      index === 0 && day === (day.monthDays[repeat.dayOfMonth - 1] ?? day.monthDays.at(-1))
  },
  monthlyWeekday: {
    startsPeriod: (_, day) => day.date === 1,
    matchesDay({ weekday, ordinal }, day, index) {
      const candidates = day.monthDays.filter((other) => other.weekday === weekday);
      return index === 0 && day === candidates.at(ordinal === -1 ? -1 : ordinal - 1);
    }
  },
  cycle: {
    startsPeriod: () => true,
    matchesDay: (repeat, _, index) => repeat.activeDayIndexes.includes(index)
  }
};

/** Walks from the anchor one day at a time, counting the repeat's weeks, months or days. */
function listModelDays(repeat) {
  const { startsPeriod, matchesDay } = MODELS[repeat.type];
  const dayKeys = [];
  let periodIndex = 0;
  for (const day of CALENDAR.filter(({ dayKey }) => dayKey >= repeat.anchorDayKey)) {
    if (day.dayKey > repeat.anchorDayKey && startsPeriod(repeat, day)) periodIndex++;
    if (periodIndex === (repeat.interval ?? repeat.dayCount)) periodIndex = 0;
    if (matchesDay(repeat, day, periodIndex)) dayKeys.push(day.dayKey);
  }
  return dayKeys;
}

const weekday = fc.constantFrom(...WEEKDAYS);
const createCountArbitrary = (max) => fc.integer({ min: 1, max });

const FIELD_ARBITRARIES = {
  weekly: fc.record({
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    interval: createCountArbitrary(8),
    firstWeekday: weekday
  }),
  monthlyDate: fc.record({
    dayOfMonth: fc.oneof(createCountArbitrary(28), fc.constantFrom(29, 30, 31)),
    interval: createCountArbitrary(12)
  }),
  monthlyWeekday: fc.record({
    weekday,
    ordinal: fc.constantFrom(1, 2, 3, 4, -1),
    interval: createCountArbitrary(12)
  }),
  cycle: fc.integer({ min: 2, max: 56 }).chain((dayCount) =>
    fc.record({
      dayCount: fc.constant(dayCount),
      activeDayIndexes: fc.subarray([...Array(dayCount).keys()], { minLength: 1 })
    })
  )
};

describe.each(Object.keys(MODELS))('a %s repeat', (type) => {
  const repeatArbitrary = fc
    .tuple(FIELD_ARBITRARIES[type], fc.nat(730))
    .map(([fields, dayOffset]) => ({
      ...fields,
      type,
      anchorDayKey: addDays('2027-01-01', dayOffset)
    }));

  it('agrees with a day-by-day model over ten years', () => {
    fc.assert(
      fc.property(repeatArbitrary, (repeat) => {
        const dayKeys = CALENDAR.map(({ dayKey }) => dayKey);
        expect(dayKeys.filter((dayKey) => isRepeatDay(repeat, dayKey))).toEqual(
          listModelDays(repeat)
        );
      }),
      { seed: 1, numRuns: 30 }
    );
  });

  it('names the same next day as the model', () => {
    fc.assert(
      fc.property(repeatArbitrary, fc.nat(1500), (repeat, dayIndex) => {
        const todayKey = CALENDAR[dayIndex].dayKey;
        const [range] = listNextRanges({ repeat, untilDayKey: null }, todayKey, 1);
        expect(range.firstDayKey).toBe(listModelDays(repeat).find((dayKey) => dayKey >= todayKey));
      }),
      { seed: 1, numRuns: 20 }
    );
  });
});
