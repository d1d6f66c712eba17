import type { ILocalePreferences } from '@/i18n/localePreferences';
import { createTranslator, type TGetText } from '@/i18n/translator';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/lib/constants/time';
import { memoizeByKey } from '@/lib/memoize';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import type { IItemTimes } from '@/lib/types/Item';

const MAX_CACHED_TEXTS = 512;

const DATE_FORMATS = {
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  shortWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type TDateFormat = keyof typeof DATE_FORMATS;

/** Text, date and time formatting for one set of locale preferences. */
export interface ILocalizer extends ILocalePreferences {
  getText: TGetText;
  /** `07:05` or `7:05 AM`. Minute 1440 is `24:00` or `12:00 AM`, and later ones wrap. */
  formatTime(minuteOfDay: number): string;
  /** `07:00–07:45` for a task and `08:00` for a reminder. */
  formatTimes(times: IItemTimes): string;
  /** `45 min`, `2 h` or `4 h 15 min`. */
  formatDuration(durationMin: number): string;
  /** Joins the titles of `items` into a list. */
  formatTitles(items: { title: string }[]): string;
  formatDay(dayKey: TDayKey, format: TDateFormat): string;
  formatWeekday(weekday: TWeekday, format: Extract<TDateFormat, `weekday${string}`>): string;
}

// Floating dates and times are formatted as UTC instants, so the device's zone has no effect.
// Each `Intl` call is a native call on a phone, hence the cache.
function createFormatter(locale: string, format: TDateFormat): (epochMs: number) => string {
  const formatter = new Intl.DateTimeFormat(locale, {
    ...DATE_FORMATS[format],
    calendar: 'gregory',
    timeZone: 'UTC'
  });
  return memoizeByKey(MAX_CACHED_TEXTS, (epochMs) => formatter.format(epochMs));
}

export function createLocalizer(preferences: ILocalePreferences): ILocalizer {
  const getText = createTranslator(preferences.language);
  const formatters: Partial<Record<TDateFormat, (epochMs: number) => string>> = {};

  function formatUtc(epochMs: number, format: TDateFormat): string {
    formatters[format] ??= createFormatter(preferences.formatLocale, format);
    return formatters[format](epochMs);
  }

  function formatTime(minuteOfDay: number): string {
    if (!preferences.uses24HourClock) return formatUtc(minuteOfDay * MS_PER_MINUTE, 'time12');
    return formatTime24(
      minuteOfDay > MINUTES_PER_DAY ? minuteOfDay - MINUTES_PER_DAY : minuteOfDay
    );
  }

  function formatTimes({ startMin, endMin }: IItemTimes): string {
    if (endMin === null) return formatTime(startMin);
    return getText('time.range', { start: formatTime(startMin), end: formatTime(endMin) });
  }

  function formatDuration(durationMin: number): string {
    const hours = Math.floor(durationMin / MINUTES_PER_HOUR);
    const minutes = durationMin % MINUTES_PER_HOUR;
    if (hours === 0) return getText('time.minutes', { minutes });
    return getText(minutes === 0 ? 'time.hours' : 'time.hoursMinutes', { hours, minutes });
  }

  return {
    ...preferences,
    getText,
    formatTime,
    formatTimes,
    formatDuration,
    formatTitles: (items) => items.map((item) => item.title).join(getText('time.listSeparator')),
    formatDay: (dayKey, format) => formatUtc(Date.parse(dayKey), format),

    // 1 January 2024 is a Monday, so the day of that month equals the ISO weekday.
    formatWeekday: (weekday, format) => formatUtc(Date.UTC(2024, 0, weekday), format)
  };
}

/** Formats wall-clock minutes as `HH:mm`. */
export function formatTime24(minuteOfDay: number): string {
  const hours = String(Math.floor(minuteOfDay / MINUTES_PER_HOUR));
  const minutes = String(minuteOfDay % MINUTES_PER_HOUR);
  return `${hours.padStart(2, '0')}:${minutes.padStart(2, '0')}`;
}
