import type { TLanguage } from '@/lib/constants/languages';
import type { TColorScheme } from '@/lib/constants/palettes';
import type { TWeekday } from '@/lib/types/calendar';

export interface Settings {
  theme: 'system' | TColorScheme;
  language: 'system' | TLanguage;
  clockFormat: 'system' | '12h' | '24h';
  firstWeekday: 'system' | TWeekday;
  dragEnabled: boolean;
  startEndAlerts: boolean;
  /** The early alert of a new item, in minutes. 0 is none. */
  defaultEarlyAlertMin: number;
  summaryEnabled: boolean;
  summaryMin: number;
  liveActivity: boolean;
  /** Epoch milliseconds. */
  firstLaunchAt: number;
}
