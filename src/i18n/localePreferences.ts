import { LANGUAGES, type TLanguage } from '@/lib/constants/languages';
import type { TWeekday } from '@/lib/types/calendar';
import type { IDeviceLocale } from '@/lib/types/IDeviceLocale';
import type { Settings } from '@/lib/types/Settings';

export interface ILocalePreferences {
  language: TLanguage;
  /** The tag for date and time formats: the device's regional variant of `language`, if any. */
  formatLocale: string;
  uses24HourClock: boolean;
  firstWeekday: TWeekday;
}

function findSupportedLanguage(languageTag: string): TLanguage | undefined {
  const [primarySubtag] = languageTag.toLowerCase().split('-');
  return LANGUAGES.find((language) => language.split('-')[0] === primarySubtag);
}

/** Applies the user's overrides to the device's locale. An unsupported language gives English. */
export function resolveLocalePreferences(
  settings: Pick<Settings, 'language' | 'clockFormat' | 'firstWeekday'>,
  device: IDeviceLocale
): ILocalePreferences {
  const deviceLanguage = device.languageTags.map(findSupportedLanguage).find(Boolean) ?? 'en';
  const language = settings.language === 'system' ? deviceLanguage : settings.language;

  return {
    language,
    formatLocale: device.languageTags.find((tag) => tag.startsWith(language)) ?? language,
    uses24HourClock:
      settings.clockFormat === 'system' ? device.uses24HourClock : settings.clockFormat === '24h',
    firstWeekday: settings.firstWeekday === 'system' ? device.firstWeekday : settings.firstWeekday
  };
}
