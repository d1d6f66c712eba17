import type { IClockReading } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { getItemState } from '@/utils/items/itemTimes';

/** `key` is an item's id. */
export type TListEntry =
  | { type: 'timed'; key: string; item: IOccurrence }
  | { type: 'anytimeHeading' | 'anytime'; key: string };

/** The timed items, then the Anytime items below their heading. */
export function buildListEntries(items: IOccurrence[], anytimeIds: string[]): TListEntry[] {
  const entries = items.map((item): TListEntry => ({ type: 'timed', key: item.id, item }));
  if (anytimeIds.length === 0) return entries;
  return [
    ...entries,
    { type: 'anytimeHeading', key: 'anytimeHeading' },
    ...anytimeIds.map((key): TListEntry => ({ type: 'anytime', key }))
  ];
}

/** Returns the index of the entry that the list opens on. For today, that is the last past item. */
export function findAnchorIndex(
  entries: TListEntry[],
  clock: Pick<IClockReading, 'todayKey' | 'minuteOfDay'>
): number {
  const items = entries.flatMap((entry) => (entry.type === 'timed' ? entry.item : []));
  if (items[0]?.dayKey !== clock.todayKey) return 0;
  const nowIndex = items.findIndex((item) => getItemState(item, clock) !== 'past');
  return Math.max(0, (nowIndex === -1 ? items.length : nowIndex) - 1);
}
