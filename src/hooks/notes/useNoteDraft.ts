import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { TDayKey } from '@/lib/types/calendar';
import {
  commitNoteDrafts,
  discardNoteDraft,
  readEditableNote,
  storeNoteDraft
} from '@/services/notes/noteEdits';

interface INoteDraft {
  text: string;
  changeText(text: string): void;
  saveText(): void;
  discardText(): void;
}

/** Edits the note of `dayKey`. The text is read once, so a pull never replaces what is being typed. */
export function useNoteDraft(dayKey: TDayKey): INoteDraft {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const [text, setText] = useState(() => readEditableNote(runtime, dayKey));

  // A field that is removed while it has focus reports no blur.
  useEffect(
    () => navigation.addListener('beforeRemove', () => commitNoteDrafts(runtime)),
    [navigation, runtime]
  );

  return {
    text,
    changeText(nextText) {
      setText(nextText);
      storeNoteDraft(runtime, dayKey, nextText);
    },
    saveText: () => commitNoteDrafts(runtime),
    discardText: () => discardNoteDraft(runtime, dayKey)
  };
}
