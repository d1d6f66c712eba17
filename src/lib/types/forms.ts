import type { ReactNode } from 'react';

import type { EFieldKind } from '@/lib/enums/EFieldKind';
import type { TDayKey, TWeekday } from '@/lib/types/calendar';
import type { IItemDetails, TItemKind } from '@/lib/types/Item';
import type { IRoutineFields } from '@/lib/types/Routine';

/** The values of the item editor and the routine editor. Each shows the fields that it needs. */
export interface IPlanFormValues extends IItemDetails {
  kind: TItemKind;
  done: boolean;
  startMin: number;
  /** Kept for a reminder too, so that switching back to a task restores it. */
  endMin: number;
  /** The length that moving the start keeps. Null after the user sets an end before the start. */
  durationMin: number | null;
  /** The title without the date and time that quick entry read from it. */
  parsedTitle: string | null;
  dayKey: TDayKey;
  weekdays: TWeekday[];
  active: boolean;
}

export type TPlanFormUpdate = Partial<IPlanFormValues>;

export type TFieldSpec = { label: string; isHidden?: boolean } & (
  | { kind: EFieldKind.TITLE; name: 'title'; shouldAutoFocus: boolean }
  | { kind: EFieldKind.TIME; name: 'startMin' | 'endMin'; hint?: string }
  | { kind: EFieldKind.SWITCH; name: 'alerts' | 'fixed' | 'done' | 'active' }
  | { kind: EFieldKind.COLOR; name: 'color' }
  | { kind: EFieldKind.WEEKDAYS; name: 'weekdays' }
  | { kind: EFieldKind.DAY; name: 'dayKey' }
);

export interface IFieldGroup {
  fields: TFieldSpec[];
  footer?: ReactNode;
}

export interface IItemEditorParams {
  dayKey: TDayKey;
  /** Absent for a new item. */
  itemId?: string;
  slot?: { startMin: number; endMin: number };
}

export interface IRoutineEditorParams {
  /** Absent for a new routine. */
  routineId?: string;
  draft?: Partial<IRoutineFields>;
}
