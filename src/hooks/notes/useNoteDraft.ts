import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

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

/** Edits the note of `dayKey`. The text is read once, so a pull never replaces what is being typed. */
export function useNoteDraft(dayKey: TDayKey): INoteDraft {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [note, setNote] = useState(() => readEditableNote(runtime, dayKey));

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
