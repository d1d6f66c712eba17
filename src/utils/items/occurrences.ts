import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { TDayKey } from '@/lib/types/calendar';
import type { Item, ITimedWhen, TWhen } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import { isTimed } from '@/utils/items/itemTimes';

/** Returns the day that lists an item: the one it starts on, or for an untimed one the day of its tick. */
export function getListedDayKey(when: TWhen, doneDayKey: TDayKey | null | undefined): TDayKey {
  return isTimed(when) ? when.dayKey : (doneDayKey ?? when.dayKey);
}

/** Returns the part of `when` on `dayKey`, which is the day that it starts on or the next one. */
export function getPartOnDay(when: ITimedWhen, dayKey: TDayKey): ITimedWhen {
  const { startMin, endMin } = when;
  if (endMin === null) return { dayKey, startMin, endMin };
  if (when.dayKey === dayKey)
    return { dayKey, startMin, endMin: Math.min(endMin, MINUTES_PER_DAY) };
  return { dayKey, startMin: 0, endMin: endMin - MINUTES_PER_DAY };
}

/** Returns undefined for an untimed item. */
export function buildOccurrence(
  item: Item,
  dayKey: TDayKey,
  horizonDayKey: TDayKey
): IOccurrence | undefined {
  const { when, routineId } = item;
  if (!isTimed(when)) return undefined;
  const isPreview =
    routineId !== null && when.dayKey > horizonDayKey && !item.detached && !item.done;
  const { startMin, endMin } = getPartOnDay(when, dayKey);

  // This runs for every item of a day, and a spread is several times slower than a literal.
  return {
    id: item.id,
    title: item.title,
    color: item.color,
    alerts: item.alerts,
    earlyAlertMin: item.earlyAlertMin,
    fixed: item.fixed,
    done: item.done,
    doneDayKey: item.doneDayKey,
    dismissed: item.dismissed,
    detached: item.detached,
    updatedAt: item.updatedAt,
    routineId,
    when,
    dayKey,
    startMin,
    endMin,
    source: routineId === null ? 'oneOff' : 'routine',
    isEditable: !isPreview,
    isBusy: true,
    isPreview
  };
}
