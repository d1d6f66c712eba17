import type { IClockReading } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import type { TRoutineDeletion } from '@/lib/types/Routine';
import { addDays } from '@/utils/dayKeys';
import { getItemState } from '@/utils/items/itemTimes';
import type { IRoutineHistory } from '@/utils/routines/histories';
import { getFirstUpcomingDayKey } from '@/utils/routines/revisions';
import type { IScheduledChanges } from '@/utils/routines/scheduleUpdate';

interface IDeletionInput {
  deletion: TRoutineDeletion;
  /** The routine's instances that start today, whose times can differ from the routine's. */
  instancesToday: IOccurrence[];
}

interface IScheduledDeletion extends IScheduledChanges {
  /** Today's upcoming instances, if the revision starts tomorrow and so does not remove them. */
  removedItemIds: string[];
}

/** Dates a deletion so that it removes the upcoming instances and none that has started. */
export function scheduleDeletion(
  history: IRoutineHistory,
  { deletion, instancesToday }: IDeletionInput,
  clock: IClockReading
): IScheduledDeletion {
  const changes = { deletion };
  const fromDayKey = instancesToday.some(({ startMin }) => startMin <= clock.minuteOfDay)
    ? addDays(clock.todayKey, 1)
    : getFirstUpcomingDayKey(history, changes, clock);
  if (fromDayKey === clock.todayKey) return { changes, fromDayKey, removedItemIds: [] };

  const removedItemIds = instancesToday
    .filter((instance) => getItemState(instance, clock) === 'upcoming')
    .filter(({ detached }) => !detached || deletion === 'removeDetached')
    .map(({ id }) => id);
  return { changes, fromDayKey, removedItemIds };
}
