import type { TDayKey } from '@/lib/types/calendar';
import type { Item, TReadDayItems } from '@/lib/types/Item';
import { findFirstHalf, findSecondHalf } from '@/utils/splitTasks';
import { createInstantResolver } from '@/utils/wallClock';

export interface IItemEvent {
  type: 'start' | 'end';
  fireAtMs: number;
  item: Item;
}

/** Lists the starts and ends of a day's alerting items. A split task has none at midnight. */
export function listItemEvents(
  dayKey: TDayKey,
  zone: string,
  readDayItems: TReadDayItems
): IItemEvent[] {
  const items = readDayItems(dayKey).filter((item) => item.alerts && !item.done);
  if (items.length === 0) return [];
  const resolveInstant = createInstantResolver(dayKey, zone);

  return items.flatMap((item) => {
    const events: IItemEvent[] = [];
    const startMs = resolveInstant(item.startMin);
    const endMs = resolveInstant(item.endMin ?? item.startMin);
    if (!findFirstHalf(item, readDayItems)) events.push({ type: 'start', fireAtMs: startMs, item });

    // A reminder, or a task inside a skipped hour, ends when it starts.
    if (endMs > startMs && !findSecondHalf(item, readDayItems))
      events.push({ type: 'end', fireAtMs: endMs, item });
    return events;
  });
}
