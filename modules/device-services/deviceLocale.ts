import { type Calendar, getCalendars, getLocales } from 'expo-localization';

import { DAYS_PER_WEEK } from '@/lib/constants/time';
import { memoizeByKey } from '@/lib/memoize';
import type { TWeekday } from '@/lib/types/calendar';
import type { IClock } from '@/lib/types/IClock';
import type { IDeviceLocale } from '@/lib/types/IDeviceLocale';

const CACHE_INTERVAL_MS = 1000;

const getCalendarOfInterval = memoizeByKey<number, Calendar>(1, () => getCalendars()[0]);

// One edit reads the zone many times. A minute's tick always falls in a new interval.
function getDeviceCalendar(): Calendar {
  return getCalendarOfInterval(Math.floor(Date.now() / CACHE_INTERVAL_MS));
}

export const deviceClock: IClock = {
  getNowMs: () => Date.now(),
  getZone: () => getDeviceCalendar().timeZone ?? 'system'
};

export function getDeviceLocale(): IDeviceLocale {
  const { uses24hourClock, firstWeekday } = getDeviceCalendar();
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: uses24hourClock ?? true,

    // expo-localization numbers Sunday 1, where ISO numbers it 7.
    firstWeekday: (firstWeekday === null ? 1 : firstWeekday - 1 || DAYS_PER_WEEK) as TWeekday
  };
}
