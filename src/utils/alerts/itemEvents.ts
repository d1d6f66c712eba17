import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence, TReadDay } from '@/lib/types/occurrences';
import { isFirstHalf, isSecondHalf } from '@/utils/items/itemTimes';
import { createInstantResolver } from '@/utils/wallClock';

export interface IItemEvent {
  type: 'start' | 'end';
  fireAtMs: number;
  item: IOccurrence;
}

/** Lists the starts and ends of a day's alerting items. A split task has none at midnight. */
export function listItemEvents(dayKey: TDayKey, zone: string, readDay: TReadDay): IItemEvent[] {
  const items = readDay(dayKey).filter((item) => item.alerts && !item.done);
  if (items.length === 0) return [];
  const resolveInstant = createInstantResolver(dayKey, zone);

  return items.flatMap((item) => {
    const events: IItemEvent[] = [];
    const startMs = resolveInstant(item.startMin);
    const endMs = resolveInstant(item.endMin ?? item.startMin);
    if (!isSecondHalf(item)) events.push({ type: 'start', fireAtMs: startMs, item });

    // A reminder, or a task inside a skipped hour, ends when it starts.
    if (endMs > startMs && !isFirstHalf(item)) events.push({ type: 'end', fireAtMs: endMs, item });
    return events;
  });
}
