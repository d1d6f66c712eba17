import { resolveLocalePreferences } from '@/i18n/localePreferences';
import { createLocalizer } from '@/i18n/localizer';
import { DEFAULT_SETTINGS } from '@/lib/constants/defaultSettings';

function createDeviceLocalizer(languageTags, settings = {}) {
  return createLocalizer(
    resolveLocalePreferences(
      { ...DEFAULT_SETTINGS, ...settings },
      { languageTags, uses24HourClock: true, firstWeekday: 1 }
    )
  );
}

it.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-CN'], 'zh-Hans'],
  [['sv-SE', 'fr-FR'], 'fr'],
  [['sv-SE'], 'en']
])('resolves the device languages %j to %s', (languageTags, expected) => {
  expect(createDeviceLocalizer(languageTags).language).toBe(expected);
});

it.each([
  ['en', 0, '0 items'],
  ['en', 1, '1 item'],
  ['fr', 0, '0 élément'],
  ['ja', 1, '1件']
])('pluralizes in %s for a count of %i', (language, count, expected) => {
  expect(createDeviceLocalizer([language]).getText('dial.itemCount', { count })).toBe(expected);
});

it.each([
  ['en-US', 'January 7'],
  ['en-GB', '7 January'],
  ['de-AT', '7. Jänner'],
  ['ko', '1월 7일']
])('formats a date for %s', (languageTag, expected) => {
  expect(createDeviceLocalizer([languageTag]).formatDay('2027-01-07', 'dayMonth')).toBe(expected);
});

it("formats a 12-hour time in the language's own order", () => {
  expect(createDeviceLocalizer(['ja'], { clockFormat: '12h' }).formatTime(930)).toBe('午後3:30');
});

it.each(['%{times}', '{{times}}', '$& $1', 'R&D <draft>'])(
  'inserts the title %s as typed',
  (title) => {
    expect(createDeviceLocalizer(['en']).getText('dial.past', { title, times: '12:30' })).toBe(
      `${title}, 12:30, past`
    );
  }
);
