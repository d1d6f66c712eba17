import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { getNoteAtom } from '@/atoms/days';
import { useRuntime } from '@/hooks/useRuntime';
import type { TDayKey } from '@/lib/types/calendar';
import {
  commitNoteDrafts,
  discardNoteDraft,
  getNoteLengthLimit,
  readEditableNote,
  storeNoteDraft
} from '@/services/notes/noteEdits';

interface INoteDraft {
  text: string;
  lengthLimit: number;
  changeText(text: string): void;
  saveText(): void;
  discardText(): void;
}

/** Edits the note of `dayKey`. Undo or a pull updates the text, but never while it has unsaved changes. */
export function useNoteDraft(dayKey: TDayKey): INoteDraft {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [note, setNote] = useState(() => readEditableNote(runtime, dayKey));

  useEffect(
    () => runtime.store.sub(getNoteAtom(dayKey), () => setNote(readEditableNote(runtime, dayKey))),
    [dayKey, runtime]
  );

  // A field that is removed while it has focus reports no blur.
  useEffect(
    () => navigation.addListener('beforeRemove', () => commitNoteDrafts(runtime)),
    [navigation, runtime]
  );

  return {
    text: note.text,
    lengthLimit: getNoteLengthLimit(runtime, dayKey),
    changeText(text) {
      setNote({ ...note, text });
      storeNoteDraft(runtime, dayKey, { ...note, text });
    },
    saveText: () => commitNoteDrafts(runtime),
    discardText: () => discardNoteDraft(runtime, dayKey)
  };
}
