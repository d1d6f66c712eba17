import { formatTime24 } from '@/i18n/localizer';
import type { IItemFields, Item } from '@/lib/types/Item';
import type { INoteRecord } from '@/lib/types/records';
import type { IRoutineFields } from '@/lib/types/Routine';

/** Converts `HH:mm` to minutes after midnight. */
export function parseTime(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Builds a task, or a reminder when `end` is omitted. */
export function buildItemFields(title: string, start: string, end?: string): IItemFields {
  return {
    title,
    kind: end ? 'task' : 'reminder',
    startMin: parseTime(start),
    endMin: end ? parseTime(end) : null,
    alerts: true,
    color: 'green',
    fixed: false,
    done: false
  };
}

export function buildItem(
  title: string,
  start: string,
  end?: string,
  overrides: Partial<Item> = {}
): Item {
  return {
    ...buildItemFields(title, start, end),
    id: title,
    dayKey: '2027-01-07',
    routineId: null,
    detached: false,
    updatedAt: 0,
    deleted: false,
    ...overrides
  };
}

export function buildRoutineFields(overrides: Partial<IRoutineFields> = {}): IRoutineFields {
  return {
    title: 'Coffee',
    kind: 'task',
    startMin: parseTime('08:00'),
    durationMin: 30,
    weekdays: [1, 2, 3, 4, 5],
    active: true,
    alerts: true,
    color: 'brown',
    fixed: false,
    ...overrides
  };
}

export function buildNoteRecord(text: string, updatedAt: number): INoteRecord {
  return { type: 'note', dayKey: '2027-01-07', text, updatedAt };
}

/** Formats a task as `Run 07:00-07:45` and a reminder as `Pills 08:00`. */
export function formatItem({ title, startMin, endMin }: Item): string {
  return `${title} ${formatTime24(startMin)}${endMin === null ? '' : `-${formatTime24(endMin)}`}`;
}
