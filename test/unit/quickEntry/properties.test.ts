import fc from 'fast-check';

import { LANGUAGES } from '@/lib/constants/languages';
import { isDayKey } from '@/utils/dayKeys';
import { parseEntryLines } from '@/utils/quickEntry/parseEntryLines';
import { parseQuickEntry } from '@/utils/quickEntry/parseQuickEntry';

import { createClock } from './describeLine';
import { LINES } from './lines';

// In a template, H is the 24-hour hour, K the 12-hour one and N the minutes.
const FORMATS = {
  en: ['Water the plants', 'tomorrow', 'at H:N', 'K:Nam', 'at K:N pm', 'for N minutes'],
  de: ['Blumen gießen', 'morgen', 'um H.N Uhr', 'morgens um K:N', 'K:N pm', 'für N Minuten'],
  es: [
    'Regar plantas',
    'mañana',
    'a las H:N',
    'a las K:N de la mañana',
    'K:N p. m.',
    'durante N min'
  ],
  fr: ['Arroser le ficus', 'demain', 'à HhN', 'à KhN du matin', 'K:N pm', 'pendant N minutes'],
  it: ['Annaffiare piante', 'domani', 'alle H.N', 'alle K:N di mattina', 'K:N pm', 'per N minuti'],
  'pt-BR': ['Regar plantas', 'amanhã', 'às HhN', 'às K:N da manhã', 'K:N pm', 'por N minutos'],
  ja: ['買い物 そうじ メール', '明日', 'H時N分に', '午前K時N分', '午後K時N分', 'N分間'],
  ko: ['화분 물주기', '내일', 'H시 N분에', '오전 K시 N분', '오후 K시 N분', 'N분 동안'],
  'zh-Hans': ['浇花 买菜', '明天', 'H点N分', '上午K点N分', '下午K点N分', 'N分钟']
};

const clock = createClock();
const padNumber = (value) => String(value).padStart(2, '0');

function fillTemplate(template, hour, minute) {
  return template
    .replace('H', padNumber(hour))
    .replace('K', hour % 12 || 12)
    .replace('N', padNumber(minute));
}

describe.each(LANGUAGES)('in %s', (language) => {
  const options = { language, uses24HourClock: false };

  it('round-trips a title with a day, a time and a length in any order', () => {
    const [words, dayWord, template24, templateAm, templatePm, lengthTemplate] = FORMATS[language];
    const dayKey = '2027-01-12';
    const entryArbitrary = fc.record({
      titleWords: fc.shuffledSubarray([words, 'Zoë', 'R2D2x', '🌱', '<b>'], { minLength: 1 }),
      hour: fc.integer({ min: 1, max: 23 }),
      minute: fc.integer({ min: 0, max: 59 }),
      durationMin: fc.integer({ min: 10, max: 240 }),
      is24Hour: fc.boolean(),
      order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 })
    });
    fc.assert(
      fc.property(entryArbitrary, ({ titleWords, hour, minute, durationMin, is24Hour, order }) => {
        const title = titleWords.join(' ');
        const template12 = hour < 12 ? templateAm : templatePm;
        const time = fillTemplate(is24Hour ? template24 : template12, hour, minute);
        const parts = [title, dayWord, time, fillTemplate(lengthTemplate, 0, durationMin)];
        const line = order.map((index) => parts[index]).join(' ');
        expect([line, parseQuickEntry(line, options, clock)]).toEqual([
          line,
          { title, dayKey, startMin: hour * 60 + minute, durationMin }
        ]);
      }),
      { seed: 1, numRuns: 200 }
    );
  });

  const fragments = LINES[language].flatMap(([line]) => line.split(/ |(?<=\d)(?=\D)/));
  const wordArbitrary = fc.oneof(
    { arbitrary: fc.constantFrom(...fragments, '24:00', '0', '9'.repeat(30)), weight: 8 },
    fc.nat(99).map(String),
    fc.string({ unit: 'grapheme', maxLength: 3 })
  );
  const lineArbitrary = fc
    .tuple(fc.array(wordArbitrary, { maxLength: 7 }), fc.constantFrom(' ', ' ', ''))
    .map(([words, separator]) => `Zoë ${words.join(separator)}`);

  it('gives a real day and times within it, or nothing, for any mix of words', () => {
    fc.assert(
      fc.property(lineArbitrary, (line) => {
        const entry = parseQuickEntry(line, options, clock);
        const { dayKey = clock.todayKey, startMin = 0, endMin = 1, durationMin = 1 } = entry ?? {};
        const minutes = [startMin, endMin - 1, durationMin - 1];
        return (
          isDayKey(dayKey) &&
          minutes.every((minute) => Number.isInteger(minute) && minute >= 0 && minute < 1440)
        );
      }),
      { seed: 2, numRuns: 400 }
    );
  });

  it('keeps every word of a line from which nothing is read', () => {
    const splitWords = (text) => text.normalize('NFC').match(/\S+/g);
    fc.assert(
      fc.property(lineArbitrary, (line) => {
        const [{ title, ...schedule }] = parseEntryLines(line, options, clock).entries;
        fc.pre(Object.keys(schedule).length === 0);
        expect(splitWords(title)).toEqual(splitWords(line));
      }),
      { seed: 3, numRuns: 200 }
    );
  });

  it('finishes on a long run of any one word', () => {
    for (const fragment of [...new Set(fragments)].filter((word) => word.length <= 2))
      expect(() => parseQuickEntry(`${fragment.repeat(60)}뷁`, options, clock)).not.toThrow();
  });
});
