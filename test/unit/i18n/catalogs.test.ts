import { loadCatalog } from '@/i18n/catalogs';
import { CREDITS_BY_LICENSE } from '@/lib/constants/credits';
import { LANGUAGES } from '@/lib/constants/languages';
import { parseQuickEntry } from '@/utils/quickEntry/parseQuickEntry';
import { getClockReading } from '@/utils/wallClock';

import { dependencies } from '../../../package.json';

const LANGUAGES_WITHOUT_SINGULAR = ['ja', 'ko', 'zh-Hans'];

/** Lists each non-empty message as `key: placeholders`. */
function listSignatures(node, key = '') {
  if (typeof node !== 'string')
    return Object.entries(node).flatMap(([name, child]) => listSignatures(child, `${key}.${name}`));
  return node === '' ? [] : [`${key}: ${(node.match(/%\{\w+\}/g) ?? []).sort()}`];
}

describe.each(LANGUAGES)('the %s catalog', (language) => {
  it('has every key, plural form and placeholder', () => {
    const expected = listSignatures(loadCatalog('en')).filter(
      (signature) => !LANGUAGES_WITHOUT_SINGULAR.includes(language) || !signature.includes('.one:')
    );
    expect(listSignatures(loadCatalog(language)).sort()).toEqual(expected.sort());
  });

  it('gives an example that quick entry can parse', () => {
    const [, example] = /[“„«「](.+)[”“»」]/.exec(loadCatalog(language).item.titleExample);
    expect(
      parseQuickEntry(example, { language, uses24HourClock: true }, getClockReading(0, 'UTC'))
    ).toEqual({
      title: expect.stringMatching(/^\p{L}+$/u),
      startMin: 1260,
      durationMin: expect.any(Number)
    });
  });
});

it('credits every runtime dependency', () => {
  expect(Object.values(CREDITS_BY_LICENSE).flat()).toEqual(
    expect.arrayContaining(Object.keys(dependencies))
  );
});
