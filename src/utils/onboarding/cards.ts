import type { IClockReading } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { Routine } from '@/lib/types/Routine';
import { findCurrentTask } from '@/utils/items/dayFocus';
import { isSecondHalf, isSplit, isTask } from '@/utils/items/itemTimes';

const DRAG_HINT_TASK_COUNT = 3;

export const SLEEP_COLOR = 'indigo';

/** In the order that they are shown. */
export const CARD_NAMES = ['sleep', 'calendars', 'lateHint', 'dragHint'] as const;

export type TCardName = (typeof CARD_NAMES)[number];

/** What each hint applies to: the id of a running task, or a day. A hint shows for one only. */
export type THintSubjects = Partial<Record<TCardName, string>>;

export function findHintSubjects(todayItems: IOccurrence[], clock: IClockReading): THintSubjects {
  const currentTask = findCurrentTask(todayItems, clock);

  // The night that the first card adds is nothing to be late for.
  const canRunLate = currentTask?.isEditable && !isSplit(currentTask.when);
  const ownTasks = todayItems.filter(
    (item) => item.isEditable && isTask(item) && !isSecondHalf(item)
  );
  return {
    lateHint: canRunLate ? currentTask.id : undefined,
    dragHint: ownTasks.length >= DRAG_HINT_TASK_COUNT ? clock.todayKey : undefined
  };
}

/** Tells whether a nightly routine named `sleepTitle` would repeat or overlap what exists. */
export function hasNightTask(
  routines: Routine[],
  todayItems: IOccurrence[],
  sleepTitle: string
): boolean {
  return (
    routines.some(({ times }) => isSplit(times)) ||
    [...routines, ...todayItems].some(
      ({ title }) => title.toLowerCase() === sleepTitle.toLowerCase()
    )
  );
}
