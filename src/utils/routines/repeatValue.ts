import type { TTextKey } from '@/i18n/translator';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRepeatValue } from '@/lib/types/drafts';
import type { TRepeat } from '@/lib/types/repeats';
import { addDays, getLaterDayKey } from '@/utils/dayKeys';
import { buildDayRange, type TDayRange } from '@/utils/month/dayRanges';
import { getRepeatPreset } from '@/utils/routines/repeatPresets';
import { isRepeatDay } from '@/utils/routines/repeats';

export type TDayPredicate = (dayKey: TDayKey) => boolean;

// Longer than any gap between two days of a repeat, which is at most 53 weeks.
const MAX_SCANNED_DAYS = 380;

export function isDailyRepeat(repeat: TRepeat): boolean {
  if (repeat.type === 'cycle') return repeat.activeDayIndexes.length === repeat.dayCount;
  return getRepeatPreset(repeat) === 'daily';
}

function hasChosenDays(repeat: TRepeat): boolean {
  if (repeat.type === 'weekly') return repeat.weekdays.length > 0;
  return repeat.type !== 'cycle' || repeat.activeDayIndexes.length > 0;
}

/**
 * Lists up to `maxCount` runs of consecutive days from `fromDayKey` on, without the skipped days.
 * A daily repeat gives single days.
 */
export function listNextRanges(
  { repeat, untilDayKey }: IRepeatValue,
  fromDayKey: TDayKey,
  maxCount: number,
  isDaySkipped?: TDayPredicate
): TDayRange[] {
  if (repeat === null) return [];
  const ranges: TDayRange[] = [];
  const firstDayKey = getLaterDayKey(fromDayKey, repeat.anchorDayKey);

  let endIndex = MAX_SCANNED_DAYS;
  for (let dayIndex = 0; dayIndex < endIndex; dayIndex++) {
    const dayKey = addDays(firstDayKey, dayIndex);
    if (untilDayKey !== null && dayKey > untilDayKey) break;
    if (!isRepeatDay(repeat, dayKey)) continue;
    if (isDaySkipped?.(dayKey)) {
      endIndex = dayIndex + MAX_SCANNED_DAYS;
      continue;
    }

    const lastRange = isDailyRepeat(repeat) ? undefined : ranges.at(-1);
    if (lastRange?.lastDayKey === addDays(dayKey, -1)) lastRange.lastDayKey = dayKey;
    else if (ranges.length < maxCount) ranges.push(buildDayRange(dayKey));
    else break;
  }
  return ranges;
}

/** Returns the key of the message that says why `value` falls on no day, or null if it is valid. */
export function getRepeatError(value: IRepeatValue): TTextKey | null {
  const { repeat, untilDayKey } = value;
  if (repeat === null) return null;
  if (!hasChosenDays(repeat)) return 'repeat.dayRequired';
  if (untilDayKey === null) return null;
  return listNextRanges(value, repeat.anchorDayKey, 1).length > 0 ? null : 'repeat.endsTooEarly';
}
