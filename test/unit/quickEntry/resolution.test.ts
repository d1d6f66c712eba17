import { describeLine } from './describeLine';

describe('the current time', () => {
  it.each([
    ['Dinner at 7', '15:00', 'Dinner | 19:00'],
    ['Call at 7', '15:00', 'Call | 19:00'],
    ['Call at 7', '20:00', 'Call | 07:00'],
    ['Call at 3', '20:00', 'Call | 15:00'],
    ['Call at 07', '15:00', 'Call | 07:00'],
    ['Call 9am', '15:00', 'Call | 09:00'],
    ['Call Monday 9am', '15:00', 'Call | 01-18 | 09:00'],
    ['Work 9-5', '10:00', 'Work | 09:00-17:00'],
    ['Party from 10 to 2', '15:00', 'Party | 22:00-02:00'],
    ['Feed baby 1am', '15:00', 'Feed baby | 01:00'],
    ['Feed baby 1am', '22:50', 'Feed baby | 01-12 | 01:00'],
    ['Feed baby tonight at 1am', '15:00', 'Feed baby | 01-12 | 01:00'],
    ['Feed baby at 3 at night', '01:00', 'Feed baby | 03:00'],
    ['Bed at midnight', '22:50', 'Bed | 01-12 | 00:00'],
    ['Bed 12am', '15:00', 'Bed | 01-12 | 00:00'],
    ['Bed at 12', '22:50', 'Bed | 01-12 | 00:00'],
    ['Tea in 20 minutes', '23:50', 'Tea | 01-12 | 00:10']
  ])('resolves "%s" at %s as %s', (line, time, expected) => {
    expect(describeLine(line, { time })).toBe(expected);
  });

  it.each([
    ['on another day', 'Call at 7', { shownDayKey: '2027-01-13' }, 'Call | 07:00'],
    ['in the routine editor', 'Call at 7', { isRoutine: true }, 'Call | 07:00'],
    ['on a typed day', 'Call tomorrow at 7', {}, 'Call | 01-12 | 07:00'],
    ['on a repeating line', 'Call Mondays at 7', {}, 'Call | 07:00 | weekly/1 1 from 01-11']
  ])('is ignored %s', (_, line, options, expected) => {
    expect(describeLine(line, { time: '15:00', ...options })).toBe(expected);
  });
});

describe('the night', () => {
  it.each([
    ['Bed at midnight', { shownDayKey: '2027-01-13' }, 'Bed | 01-14 | 00:00'],
    ['Bed at midnight', { isRoutine: true }, 'Bed | 00:00'],
    ['Taxi Friday night at 1', {}, 'Taxi | 01-16 | 01:00'],
    ['Taxi tonight 04:00', {}, 'Taxi | 01-12 | 04:00'],
    ['Taxi Friday 1am', {}, 'Taxi | 01-15 | 01:00'],
    ['Bed every day at midnight', {}, 'Bed | 00:00 | weekly/1 1234567 from 01-11'],
    ['Backup Fridays at midnight', {}, null]
  ])('resolves "%s" with %j as %s', (line, options, expected) => {
    expect(describeLine(line, options)).toBe(expected);
  });
});

describe('the night that is running', () => {
  const TONIGHT_AT_4 = [
    ['en', 'Tea tonight at 4'],
    ['en', 'Tea at 4 tonight'],
    ['de', 'Tea heute Nacht um 4'],
    ['de', 'Tea diese Nacht um 4'],
    ['es', 'Tea esta noche a las 4'],
    ['es', 'Tea esta madrugada a las 4'],
    ['fr', 'Tea cette nuit à 4h'],
    ['it', 'Tea stanotte alle 4'],
    ['it', 'Tea sta notte alle 4'],
    ['pt-BR', 'Tea hoje à noite às 4'],
    ['pt-BR', 'Tea esta madrugada às 4'],
    ['pt-BR', 'Tea hoje de madrugada às 4'],
    ['ja', 'Tea 今夜4時'],
    ['ja', 'Tea 今晩4時'],
    ['ko', 'Tea 오늘 밤 4시'],
    ['ko', 'Tea 오늘 새벽 4시'],
    ['zh-Hans', 'Tea 今晚4点'],
    ['zh-Hans', 'Tea 今天晚上4点']
  ];

  it.each(TONIGHT_AT_4)('ends today after midnight, in %s: "%s"', (language, line) => {
    expect(describeLine(line, { language, time: '02:20' })).toBe('Tea | 01-11 | 04:00');
  });

  it.each(TONIGHT_AT_4)('ends tomorrow before midnight, in %s: "%s"', (language, line) => {
    expect(describeLine(line, { language, time: '22:00' })).toBe('Tea | 01-12 | 04:00');
  });

  it.each([
    ['Tea tonight 4-5', '02:20', 'Tea | 01-11 | 04:00-05:00'],
    ['Tea tonight till 4', '02:20', 'Tea | 01-11 | -04:00'],
    ['Tea tonight at 5', '22:00', 'Tea | 01-12 | 05:00'],
    ['Tea tonight 05:00', '02:20', 'Tea | 01-11 | 05:00'],
    ['Tea at 5 at night', '02:20', 'Tea | 05:00']
  ])('includes "%s" at %s', (line, time, expected) => {
    expect(describeLine(line, { time })).toBe(expected);
  });

  it.each([
    ['Tea tonight at 8', '02:20', 'Tea | 01-11 | 20:00'],
    ['Tea tonight at 4pm', '02:20', 'Tea | 01-11 | 16:00'],
    ['Tea tonight 17:00', '02:20', 'Tea | 01-11 | 17:00'],
    ['Tea tonight 5-7pm', '02:20', 'Tea | 01-11 | 17:00-19:00'],
    ['Tea this evening at 4', '02:20', 'Tea | 01-11 | 16:00'],
    ['Tea tonight at 5:30', '05:10', 'Tea | 01-11 | 17:30'],
    ['Tea tonight at 4:30', '10:00', 'Tea | 01-11 | 16:30']
  ])('excludes "%s" at %s', (line, time, expected) => {
    expect(describeLine(line, { time })).toBe(expected);
  });

  it('leaves "tonight at 5" unread while 05:00 and 17:00 are both ahead', () => {
    expect(describeLine('Tea tonight at 5', { time: '00:30' })).toBeNull();
  });
});

it('puts dinner on another day in the evening', () => {
  expect(describeLine('Dinner Friday at 7')).toBe('Dinner | 01-15 | 19:00');
});

it.each([
  ['Make bed tomorrow at 8', 'Make bed | 01-12 | 08:00'],
  ['Sleep tomorrow till 9', 'Sleep | 01-12 | -09:00']
])('leaves "%s" in the morning', (line, expected) => {
  expect(describeLine(line)).toBe(expected);
});

it('reads an early hour with minutes as the afternoon on a 12-hour clock', () => {
  expect(describeLine('Pickup 3:30', { uses24HourClock: false })).toBe('Pickup | 15:30');
});

describe('a numeric date', () => {
  it.each([
    ['Dentist 3/2 at 2pm', 'en-GB', 'Dentist | 02-03 | 14:00'],
    ['Dentist 3/2 at 2pm', 'en-US', 'Dentist | 03-02 | 14:00'],
    ['Dentist 2027-02-03', 'en-US', 'Dentist | 02-03'],
    ['Dentist 11/5', 'en-GB', 'Dentist | 05-11'],
    ['Dentist 12/5', 'en-GB', null],
    ['Dentist 12/5 at 2pm', 'en-GB', null],
    ['Dentist 12/5/28', 'en-GB', 'Dentist | 2028-05-12']
  ])('"%s" in %s gives %s', (line, formatLocale, expected) => {
    expect(describeLine(line, { formatLocale })).toBe(expected);
  });
});

it.each([
  [1, 'Hike | 01-24'],
  [7, 'Hike | 01-17']
])('starts next week on weekday %i', (firstWeekday, expected) => {
  expect(describeLine('Hike Sunday next week', { firstWeekday })).toBe(expected);
});

describe('a repeat', () => {
  it.each([
    ['Filter every 8 weeks', 'Filter every 9 weeks'],
    ['Filter every 12 months', 'Filter every 13 months'],
    ['Filter every 56 days', 'Filter every 57 days'],
    ['Filter every 1 day', 'Filter every 0 days'],
    ['Shift 28 on 28 off', 'Shift 28 on 29 off']
  ])('is read in "%s" and not in "%s"', (lineAtLimit, linePastLimit) => {
    expect(describeLine(`${lineAtLimit} 9am`)).toContain('from 01-11');
    expect(describeLine(`${linePastLimit} 9am`)).toBeNull();
  });

  it.each([
    ['Bins every other Tuesday', 'Bins | weekly/2 2 from 01-26'],
    ['Tax every 3 months on the 5th', 'Tax | monthly/3 5 from 02-01'],
    ['Club every 2 months on the first Monday', 'Club | monthly/2 1#1 from 02-01']
  ])('"%s" is anchored in the period of its first occurrence', (line, expected) => {
    expect(describeLine(line, { shownDayKey: '2027-01-21' })).toBe(expected);
  });
});
