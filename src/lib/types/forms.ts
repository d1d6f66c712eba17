import type { Atom } from 'jotai';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import type { EFieldKind } from '@/lib/enums/EFieldKind';
import type { TDayKey } from '@/lib/types/calendar';
import type {
  IDraft,
  IDraftTimes,
  IEditorValues,
  IManualValues,
  ITitleSuggestion
} from '@/lib/types/drafts';
import type { IRoutineFields } from '@/lib/types/Routine';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export type TFieldName = keyof IEditorValues;

export interface IValidatedValues {
  control: Control<IEditorValues>;
  getValues(): IEditorValues;
  hasErrors(): boolean;
  /** Returns the key of the message to show by the field. */
  getErrorKey(name: TFieldName): string | undefined;
  /** Calls `listener` after each validation, which follows each change. */
  subscribe(listener: () => void): TUnsubscribe;
  submitValues(onValid: (values: IEditorValues) => void): Promise<void>;
}

/** The form of the item editor or the routine editor. It keeps its identity while the sheet is open. */
export interface IEditorForm extends IValidatedValues {
  initialDraft: IDraft;
  isNew: boolean;
  isRoutine: boolean;
  /** A draft stays editable if the trial ends while it is open. Saving it opens the paywall. */
  isReadOnlyAtom: Atom<boolean>;
  /** Validates the form and keeps its defaults current with the clock. */
  startUpdates(): TUnsubscribe;
  hasChanges(): boolean;
  listSuggestions(text: string): ITitleSuggestion[];

  setText(text: string): void;
  /** Reverts what was read from the text, and reads no more of it until it is cleared. */
  keepTextPlain(): void;
  applySuggestion(suggestion: ITitleSuggestion): void;
  setManualValues(values: IManualValues): void;
  /** `minuteOfDay` 0 means 24:00. */
  setEnd(minuteOfDay: number): void;
  /** Returns a function that reverts everything entered after this call. */
  createCheckpoint(): () => void;
}

export type TFieldSpec = { isHidden?: boolean } & (
  | { kind: EFieldKind.TITLE; name: 'text'; shouldAutoFocus: boolean }
  | { kind: EFieldKind.TIMES; name: 'times' }
  | {
      kind: EFieldKind.SWITCH;
      name: 'alerts' | 'fixed' | 'done' | 'active';
      label: string;
      detail?: string;
    }
  | { kind: EFieldKind.COLOR; name: 'color' }
  | { kind: EFieldKind.DAY; name: 'dayKey'; detail?: string }
  | { kind: EFieldKind.EARLY_ALERT; name: 'earlyAlertMin' }
  | { kind: EFieldKind.REPEAT_LINK; name: 'recurrence'; onPress: () => void }
  | { kind: EFieldKind.REPEAT; name: 'recurrence'; onPresetPick?: () => void }
);

export interface IFieldGroup {
  heading?: string;
  fields: TFieldSpec[];
  /** The fields draw their own cards. */
  isUnframed?: boolean;
  footer?: ReactNode;
}

export interface IItemEditorParams {
  dayKey: TDayKey;
  /** Absent for a new item. */
  itemId?: string;
  slot?: IDraftTimes;
}

export interface IRoutineEditorParams {
  /** Absent for a new routine. */
  routineId?: string;
  draft?: Partial<IRoutineFields>;
}
