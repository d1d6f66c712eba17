import type { TWeekday } from '@/lib/types/calendar';

export interface IDeviceLocale {
  /** BCP 47 tags in order of preference. */
  languageTags: string[];
  uses24HourClock: boolean;
  firstWeekday: TWeekday;
}
