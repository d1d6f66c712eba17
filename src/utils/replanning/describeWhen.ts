import type { ILocalizer } from '@/i18n/localizer';
import type { TDayKey } from '@/lib/types/calendar';
import type { TWhen } from '@/lib/types/Item';
import { describeRelativeDay } from '@/utils/descriptions';
import { isTimed } from '@/utils/items/itemTimes';

/** Returns `09:00–10:00`, `Tomorrow, 07:00` or `Anytime, 30 min`. */
export function describeWhen(when: TWhen, todayKey: TDayKey, localizer: ILocalizer): string {
  const { getText, formatTimes, formatDuration } = localizer;
  if (!isTimed(when))
    return getText('anytime.withDuration', { duration: formatDuration(when.durationMin) });
  if (when.dayKey <= todayKey) return formatTimes(when);
  const day = describeRelativeDay(when.dayKey, todayKey, localizer);
  return getText('time.dayAndTime', { day, time: formatTimes(when) });
}
