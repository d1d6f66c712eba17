import type { TDayKey } from '@/lib/types/calendar';
import type { IItemDetails, IItemTimes } from '@/lib/types/Item';
import type { TRepeat } from '@/lib/types/repeats';

/** The fields of a routine that a user edits. */
export interface IRoutineFields extends IItemDetails {
  times: IItemTimes;
  repeat: TRepeat;
  /** The last day that it can fall on. Null is no end. */
  untilDayKey: TDayKey | null;
  active: boolean;
}

/** Whether deleting a routine also removes the upcoming instances that were edited alone. */
export type TRoutineDeletion = 'removeDetached' | 'keepDetached';

export interface IRoutineState extends IRoutineFields {
  deletion: TRoutineDeletion | null;
}

/** A routine with all its revisions applied. All routines share `horizonDayKeyAtom`. */
export interface Routine extends IRoutineFields {
  id: string;
}

export type TRoutineChange =
  | { type: 'create'; fields: IRoutineFields; routineId?: string }
  | {
      type: 'update';
      routineId: string;
      fields: Partial<IRoutineFields>;
      applyToUpcoming: boolean;
    }
  | { type: 'delete'; routineId: string; deletion: TRoutineDeletion };

export interface IDaysOffFields {
  /** Inclusive. */
  range: { firstDayKey: TDayKey; lastDayKey: TDayKey };
  /** The user's choices. Without one, a task is skipped and a reminder is kept. */
  isKeptByRoutineId: Record<string, boolean>;
}

export interface IDaysOff extends IDaysOffFields {
  id: string;
}
