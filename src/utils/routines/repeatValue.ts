import type { TTextKey } from '@/i18n/translator';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRepeatValue } from '@/lib/types/drafts';
import type { TRepeat } from '@/lib/types/repeats';
import { addDays, getLaterDayKey } from '@/utils/dayKeys';
import { buildDayRange, type TDayRange } from '@/utils/month/dayRanges';
import { getRepeatPreset } from '@/utils/routines/repeatPresets';
import { isRepeatDay } from '@/utils/routines/repeats';

/** How a routine's days differ from those of its repeat. */
export interface IRepeatExceptions {
  isDaySkipped?: (dayKey: TDayKey) => boolean;
  /** Upcoming days that have an instance whatever the repeat and `isDaySkipped` say. */
  addedDayKeys?: TDayKey[];
}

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
 * Lists up to `maxCount` runs of consecutive days from `fromDayKey` on. A daily repeat gives single
 * days.
 */
export function listNextRanges(
  { repeat, untilDayKey }: IRepeatValue,
  fromDayKey: TDayKey,
  maxCount: number,
  { isDaySkipped, addedDayKeys = [] }: IRepeatExceptions = {}
): TDayRange[] {
  if (repeat === null) return [];
  const ranges: TDayRange[] = [];
  const startDayKeys = [getLaterDayKey(fromDayKey, repeat.anchorDayKey), ...addedDayKeys].sort();

  let endDayKey = addDays(startDayKeys[startDayKeys.length - 1], MAX_SCANNED_DAYS);
  for (let [dayKey] = startDayKeys; dayKey < endDayKey; dayKey = addDays(dayKey, 1)) {
    if (!addedDayKeys.includes(dayKey)) {
      const hasEnded = untilDayKey !== null && dayKey > untilDayKey;
      if (hasEnded && addedDayKeys.every((addedDayKey) => addedDayKey < dayKey)) break;
      if (hasEnded || !isRepeatDay(repeat, dayKey)) continue;
      if (isDaySkipped?.(dayKey)) {
        endDayKey = getLaterDayKey(endDayKey, addDays(dayKey, MAX_SCANNED_DAYS));
        continue;
      }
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
