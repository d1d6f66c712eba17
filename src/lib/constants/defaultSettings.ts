import { MINUTES_PER_HOUR } from '@/lib/constants/time';
import type { Settings } from '@/lib/types/Settings';

export const FIRST_LAUNCH_SETTING = 'firstLaunchAt' satisfies keyof Settings;

export const DEFAULT_SETTINGS: Omit<Settings, typeof FIRST_LAUNCH_SETTING> = {
  theme: 'system',
  language: 'system',
  clockFormat: 'system',
  firstWeekday: 'system',
  dragEnabled: true,
  startEndAlerts: true,
  defaultEarlyAlertMin: 0,
  summaryEnabled: true,
  summaryMin: 21 * MINUTES_PER_HOUR,
  liveActivity: true
};
