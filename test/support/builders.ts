import type { IItemFields, Item } from '@/lib/types/Item';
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
