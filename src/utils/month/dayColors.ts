import type { TColorToken } from '@/lib/constants/palettes';
import type { TDayKey } from '@/lib/types/calendar';

export function getDayTextColor(dayKey: TDayKey, todayKey: TDayKey): TColorToken {
  if (dayKey === todayKey) return 'accent';
  return dayKey < todayKey ? 'secondary' : 'text';
}
