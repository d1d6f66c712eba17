import type { TWeekday } from '@/lib/types/calendar';
import type { IItemFields } from '@/lib/types/Item';

/** The fields of a routine that a user edits. */
export interface IRoutineFields extends Omit<IItemFields, 'endMin' | 'done'> {
  /** Null for a reminder. */
  durationMin: number | null;
  weekdays: TWeekday[];
  active: boolean;
}

/** A routine as its newest revision describes it. All routines share `horizonDayKeyAtom`. */
export interface Routine extends IRoutineFields {
  id: string;
  /** Epoch milliseconds. */
  updatedAt: number;
  deleted: boolean;
}

export type TRoutineChange =
  | { type: 'create'; fields: IRoutineFields }
  | {
      type: 'update';
      routineId: string;
      fields: Partial<IRoutineFields>;
      applyToUpcoming: boolean;
    };
