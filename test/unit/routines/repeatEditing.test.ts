import { createLocalizer } from '@/i18n/localizer';
import { LANGUAGES } from '@/lib/constants/languages';
import { describeNextDates, describeRepeat } from '@/utils/routines/describeRepeat';
import {
  applyRepeatPreset,
  buildMonthlyRepeat,
  getRepeatPreset,
  REPEAT_PRESETS,
  resizeCycle
} from '@/utils/routines/repeatPresets';
import { getRepeatError } from '@/utils/routines/repeatValue';

import { buildRepeat } from '../../support/builders';

const WEDNESDAY = '2027-02-03';
const CONTEXT = { startDayKey: WEDNESDAY, todayKey: WEDNESDAY, firstWeekday: 1 };

const buildLocalizer = (language = 'en', formatLocale = language === 'en' ? 'en-GB' : language) =>
  createLocalizer({ language, formatLocale, uses24HourClock: true, firstWeekday: 1 });
const buildCycle = (dayCount, activeDayIndexes) => ({
  type: 'cycle',
  anchorDayKey: WEDNESDAY,
  dayCount,
  activeDayIndexes
});
const ROTA = buildCycle(8, [0, 1, 2, 3]);

describe('presets', () => {
  it.each(REPEAT_PRESETS)('selects %s after it is applied', (preset) => {
    expect(getRepeatPreset(applyRepeatPreset(null, preset, CONTEXT))).toBe(preset);
  });

  it('keeps the anchor and week start of a weekly repeat', () => {
    const repeat = { ...buildRepeat([1], '2026-09-07'), firstWeekday: 7 };
    expect(applyRepeatPreset(repeat, 'weekdays', CONTEXT)).toEqual({
      ...repeat,
      weekdays: [1, 2, 3, 4, 5]
    });
  });

  it('starts a cycle today when it replaces an old weekly repeat', () => {
    expect(applyRepeatPreset(buildRepeat([1], '2026-09-07'), 'cycle', CONTEXT)).toEqual(ROTA);
  });

  it('keeps an edited repeat when its own preset is applied again', () => {
    const repeat = buildCycle(5, [1]);
    expect(applyRepeatPreset(repeat, 'cycle', CONTEXT)).toBe(repeat);
  });

  it('drops the days beyond a shortened cycle', () => {
    expect(resizeCycle(ROTA, 3)).toEqual(buildCycle(3, [0, 1, 2]));
  });
});

it.each([
  ['no weekday', buildRepeat([]), null, 'repeat.dayRequired'],
  ['no cycle day', buildCycle(8, []), null, 'repeat.dayRequired'],
  ['an end before its first day', buildRepeat([5], WEDNESDAY), '2027-02-04', 'repeat.endsTooEarly'],
  ['an end on its first day', buildRepeat([5], WEDNESDAY), '2027-02-05', null]
])('validates a repeat with %s', (_, repeat, untilDayKey, expected) => {
  expect(getRepeatError({ repeat, untilDayKey })).toBe(expected);
});

describe('in words', () => {
  it.each([
    ['Every day', buildRepeat([1, 2, 3, 4, 5, 6, 7])],
    ['Weekdays', buildRepeat([1, 2, 3, 4, 5])],
    ['Every Mon, Wed and Fri', buildRepeat([1, 3, 5])],
    ['Every 2 weeks on Tuesday', { ...buildRepeat([2]), interval: 2 }],
    ['Monthly on the 22nd', buildMonthlyRepeat('monthlyDate', '2027-01-22')],
    ['Every 3 months on the last day', buildMonthlyRepeat('monthlyDate', '2027-01-31', 3)],
    ['Monthly on the second Tuesday', buildMonthlyRepeat('monthlyWeekday', '2027-01-12')],
    ['Monthly on the last Friday', buildMonthlyRepeat('monthlyWeekday', '2027-01-29')],
    ['Every 3 days', buildCycle(3, [0])],
    ['3 on, 2 off', buildCycle(5, [0, 3, 4])],
    ['2-2-3 rota', buildCycle(14, [0, 1, 4, 5, 6, 9, 10])],
    ['3 days in every 10', buildCycle(10, [0, 2, 4])]
  ])('says "%s"', (expected, repeat) => {
    expect(describeRepeat(repeat, buildLocalizer())).toBe(expected);
  });

  it('inflects the ordinal of a feminine weekday', () => {
    const repeat = buildMonthlyRepeat('monthlyWeekday', '2027-01-10');
    expect(describeRepeat(repeat, buildLocalizer('it'))).toBe('Ogni mese, la seconda domenica');
  });

  it.each([
    ['en', 'en-GB', '4 on, 4 off. Next: 3–6, 11–14 and 19–22 February.'],
    ['en', 'en-US', 'February 3–6, 11–14 and 19–22.'],
    ['de', 'de', '3.–6., 11.–14. und 19.–22. Februar.'],
    ['zh-Hans', 'zh-Hans', '2月3–6、11–14、19–22日']
  ])('lists the next dates in %s (%s)', (language, formatLocale, expected) => {
    const localizer = buildLocalizer(language, formatLocale);
    expect(describeNextDates({ repeat: ROTA, untilDayKey: null }, WEDNESDAY, localizer)).toContain(
      expected
    );
  });

  it('names each month, and stops at the end day', () => {
    const value = { repeat: ROTA, untilDayKey: '2027-03-01' };
    expect(describeNextDates(value, '2027-02-20', buildLocalizer())).toBe(
      '4 on, 4 off. Next: 20–22 February and 27 February–1 March.'
    );
  });

  it.each(LANGUAGES)('fills every placeholder in %s', (language) => {
    for (const preset of REPEAT_PRESETS) {
      const value = { repeat: applyRepeatPreset(null, preset, CONTEXT), untilDayKey: null };
      expect(describeNextDates(value, WEDNESDAY, buildLocalizer(language))).not.toMatch(
        /%\{|missing|\.\./
      );
    }
  });
});
