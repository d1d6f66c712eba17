import { DAWN_MIN } from '@/lib/constants/time';
import type { IClockReading } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { findNextItem } from '@/utils/items/dayFocus';
import { isDueReminder } from '@/utils/items/itemTimes';

type TWallClock = Pick<IClockReading, 'todayKey' | 'minuteOfDay'>;

export interface IAgendaRow {
  item: IOccurrence;
  /** The ids of all due reminders, of which `item` is the latest. Empty for an upcoming item. */
  dueIds: string[];
}

function listNextRows(items: IOccurrence[], clock: TWallClock, rowCount: number): IAgendaRow[] {
  const item = rowCount > 0 ? findNextItem(items, clock) : undefined;
  if (!item) return [];

  // Tomorrow's repeat of an item adds nothing to today's row, and is easily ticked by mistake.
  const laterRows = listNextRows(items.slice(items.indexOf(item) + 1), clock, rowCount - 1).filter(
    (row) => row.item.dayKey === item.dayKey || row.item.title !== item.title
  );
  return [{ item, dueIds: [] }, ...laterRows];
}

/**
 * Returns at most `rowCount` rows: one for all due reminders, then what comes next. `items` are in
 * order, of one day or several. A single row prefers what comes next today or tonight.
 */
export function listAgendaRows(
  items: IOccurrence[],
  clock: TWallClock,
  rowCount: number
): IAgendaRow[] {
  const nextRows = listNextRows(items, clock, rowCount);
  const dueItems = items.filter((item) => isDueReminder(item, clock));
  const latestDueItem = dueItems.at(-1);
  const isNextSoon = nextRows.some(
    ({ item }) => item.dayKey === clock.todayKey || item.startMin < DAWN_MIN
  );
  if (!latestDueItem || (rowCount === 1 && isNextSoon)) return nextRows;

  const dueRow = { item: latestDueItem, dueIds: dueItems.map(({ id }) => id) };
  return [dueRow, ...nextRows].slice(0, rowCount);
}
