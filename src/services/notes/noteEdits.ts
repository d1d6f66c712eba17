import uuid from 'react-native-uuid';

import { isReadOnlyAtom } from '@/atoms/access';
import { getNoteAtom } from '@/atoms/days';
import { localizerAtom } from '@/atoms/locale';
import { MAX_NOTE_LENGTH } from '@/lib/constants/limits';
import type { TDayKey } from '@/lib/types/calendar';
import type { INoteDraft } from '@/lib/types/DayNote';
import type { IRuntime } from '@/lib/types/IRuntime';
import { commitEdit, isEditAccepted } from '@/services/edits/commitEdit';
import { storedNoteDrafts } from '@/storage/storedValues';
import { countCharacters, isWithinLength } from '@/utils/validation';

/** Stores the note as it is typed, so that it survives the process being killed. */
export function storeNoteDraft({ database }: IRuntime, dayKey: TDayKey, draft: INoteDraft): void {
  database.runUserTransaction(() =>
    storedNoteDrafts.write(database, { ...storedNoteDrafts.read(database), [dayKey]: draft })
  );
}

/** Returns the day's unsaved draft if it has one, and otherwise a new draft of its note. */
export function readEditableNote({ database, store }: IRuntime, dayKey: TDayKey): INoteDraft {
  return (
    storedNoteDrafts.read(database)?.[dayKey] ?? {
      ...store.get(getNoteAtom(dayKey)),
      newVersionId: uuid.v4()
    }
  );
}

/** Notes joined by sync can exceed the usual limit. Such a note can be edited but not lengthened. */
export function getNoteLengthLimit({ store }: IRuntime, dayKey: TDayKey): number {
  return Math.max(MAX_NOTE_LENGTH, countCharacters(store.get(getNoteAtom(dayKey)).text));
}

export function discardNoteDraft({ database }: IRuntime, dayKey: TDayKey): void {
  const drafts = { ...storedNoteDrafts.read(database) };
  delete drafts[dayKey];
  storedNoteDrafts.write(database, drafts);
}

// A version that arrived while the user was typing is not among `versionIds`, so it is kept.
function saveNote(
  runtime: IRuntime,
  dayKey: TDayKey,
  { text, versionIds, newVersionId }: INoteDraft
): boolean {
  if (text === runtime.store.get(getNoteAtom(dayKey)).text) return true;
  if (!isWithinLength(text, getNoteLengthLimit(runtime, dayKey))) return false;

  const fields = {
    ...Object.fromEntries(versionIds.map((id) => [id, null])),
    [newVersionId]: text || null
  };
  const noticeText = runtime.store.get(localizerAtom).getText('notice.noteSaved');
  return isEditAccepted(commitEdit(runtime, [{ type: 'note', id: dayKey, fields }], noticeText));
}

/** Saves each draft to the day it was typed for. One that is too long or blocked stays a draft. */
export function commitNoteDrafts(runtime: IRuntime): void {
  // This runs without a tap, so it must not open the paywall.
  if (runtime.store.get(isReadOnlyAtom)) return;
  for (const [dayKey, draft] of Object.entries(storedNoteDrafts.read(runtime.database) ?? {})) {
    if (saveNote(runtime, dayKey, { ...draft, text: draft.text.trim() }))
      discardNoteDraft(runtime, dayKey);
  }
}
