import { MS_PER_MINUTE } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';

/** Returns `YYYY-MM-DDTHH:mm`, which native code reads in the device's zone. Minute 1440 is the next day. */
export function formatWallTime(dayKey: TDayKey, minuteOfDay: number): string {
  const isoText = new Date(Date.parse(dayKey) + minuteOfDay * MS_PER_MINUTE).toISOString();
  return isoText.slice(0, 'YYYY-MM-DDTHH:mm'.length);
}
