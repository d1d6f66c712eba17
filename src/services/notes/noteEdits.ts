import { isReadOnlyAtom } from '@/atoms/access';
import { createDayPlanAtom } from '@/atoms/days';
import { localizerAtom } from '@/atoms/locale';
import { MAX_NOTE_LENGTH } from '@/lib/constants/limits';
import type { TDayKey } from '@/lib/types/calendar';
import type { IRuntime } from '@/lib/types/IRuntime';
import { commitEdit, isEditAccepted } from '@/services/edits/commitEdit';
import { storedNoteDrafts } from '@/storage/storedValues';
import { isWithinLength } from '@/utils/validation';

/** Stores the text as it is typed, so that it survives the process being killed. */
export function storeNoteDraft({ database }: IRuntime, dayKey: TDayKey, text: string): void {
  storedNoteDrafts.write(database, { ...storedNoteDrafts.read(database), [dayKey]: text });
}

/** Returns the day's unsaved draft if it has one, and otherwise its note. */
export function readEditableNote({ database, store }: IRuntime, dayKey: TDayKey): string {
  return storedNoteDrafts.read(database)?.[dayKey] ?? store.get(createDayPlanAtom(dayKey)).noteText;
}

export function discardNoteDraft({ database }: IRuntime, dayKey: TDayKey): void {
  const drafts = { ...storedNoteDrafts.read(database) };
  delete drafts[dayKey];
  storedNoteDrafts.write(database, drafts);
}

function saveNote(runtime: IRuntime, dayKey: TDayKey, text: string): boolean {
  const { noteText } = runtime.store.get(createDayPlanAtom(dayKey));
  if (text === noteText) return true;
  if (!isWithinLength(text, MAX_NOTE_LENGTH)) return false;

  const result = commitEdit(runtime, [{ type: 'note', dayKey, text }], {
    text: runtime.store.get(localizerAtom).getText('notice.noteSaved'),
    undoDrafts: [{ type: 'note', dayKey, text: noteText }]
  });
  return isEditAccepted(result);
}

/** Saves each draft to the day it was typed for. One that is too long or blocked stays a draft. */
export function commitNoteDrafts(runtime: IRuntime): void {
  // This runs without a tap, so it must not open the paywall.
  if (runtime.store.get(isReadOnlyAtom)) return;
  for (const [dayKey, text] of Object.entries(storedNoteDrafts.read(runtime.database) ?? {})) {
    if (saveNote(runtime, dayKey, text.trim())) discardNoteDraft(runtime, dayKey);
  }
}
