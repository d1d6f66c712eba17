import { getCalendars, getLocales } from 'expo-localization';

import { DAYS_PER_WEEK } from '@/lib/constants/time';
import type { TWeekday } from '@/lib/types/calendar';
import type { IClock } from '@/lib/types/IClock';
import type { IDeviceLocale } from '@/lib/types/IDeviceLocale';

export const deviceClock: IClock = {
  getNowMs: () => Date.now(),
  getZone: () => getCalendars()[0].timeZone ?? 'system'
};

export function getDeviceLocale(): IDeviceLocale {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: uses24hourClock ?? true,

    // expo-localization numbers Sunday 1, where ISO numbers it 7.
    firstWeekday: (firstWeekday === null ? 1 : firstWeekday - 1 || DAYS_PER_WEEK) as TWeekday
  };
}
