import type { TWeekday } from '@/lib/types/calendar';
import type { IDeviceLocale } from '@/lib/types/IDeviceLocale';

export function getBrowserLocale(): IDeviceLocale {
  // Chromium on Linux can report a POSIX modifier, as in "en-US@posix", which Intl rejects.
  const languageTags = navigator.languages.map((tag) => tag.split('@')[0]);
  const locale = new Intl.Locale(languageTags[0]);
  return {
    languageTags,
    uses24HourClock: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) as TWeekday
  };
}
