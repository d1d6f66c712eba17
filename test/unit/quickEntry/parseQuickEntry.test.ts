import { LANGUAGES } from '@/lib/constants/languages';
import { parseQuickEntry } from '@/utils/quickEntry/parseQuickEntry';

import { createClock, describeLine } from './describeLine';
import { LINES } from './lines';

const convertToFullWidth = (digit) => String.fromCharCode(digit.charCodeAt(0) + 0xfee0);

const VARIANTS = {
  'upper case': (text) => text.toUpperCase(),
  'full-width digits': (text) => text.replace(/\d/g, convertToFullWidth),
  'typographic dashes': (text) => text.replaceAll('-', '–'),
  'odd spaces': (text) => `\u200b${text.replaceAll(' ', '\u00a0\u3000')}\t`,
  'decomposed accents': (text) => text.normalize('NFD'),
  'missing accents': (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')
};

const omitTitle = (description) => description?.split(' | ').slice(1) ?? null;

describe.each(LANGUAGES)('a line in %s', (language) => {
  it.each(LINES[language])('"%s" gives %s', (line, expected) => {
    expect(describeLine(line, { language })).toBe(expected);
  });

  it.each(Object.entries(VARIANTS))('gives the same schedule with %s', (_, applyVariant) => {
    const results = LINES[language].map(([line]) => [
      line,
      omitTitle(describeLine(applyVariant(line), { language }))
    ]);
    expect(results).toEqual(LINES[language].map(([line, expected]) => [line, omitTitle(expected)]));
  });

  it.each([
    ['Yoga 7pm', 'Yoga | 19:00'],
    ['Yoga at 7 am', 'Yoga | 07:00'],
    ['12:30 Yoga', 'Yoga | 12:30'],
    ['Yoga from 9 am to 5 pm', 'Yoga | 09:00-17:00'],
    ['Yoga 9pm for 45 min', 'Yoga | 21:00 | 45 min']
  ])('reads the English time in "%s"', (line, expected) => {
    expect(describeLine(line, { language })).toBe(expected);
  });
});

it('omits the fields that a line does not state', () => {
  expect(
    parseQuickEntry('Sleep 11pm-7am', { language: 'en', uses24HourClock: false }, createClock())
  ).toStrictEqual({ title: 'Sleep', startMin: 1380, endMin: 420 });
});
