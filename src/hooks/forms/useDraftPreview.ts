import { useStore } from 'jotai';
import { useEffect } from 'react';

import { draftPreviewAtom } from '@/atoms/dial';
import type { TItemColor } from '@/lib/constants/palettes';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IEditorValues } from '@/lib/types/drafts';
import type { IEditorForm } from '@/lib/types/forms';
import type { ITimedWhen } from '@/lib/types/Item';
import { getDraftTimes } from '@/utils/forms/draftFields';
import { areValuesEqual } from '@/utils/json';

function buildPreview(values: IEditorValues): (ITimedWhen & { color: TItemColor }) | null {
  const { kind, reading, dayKey, color } = values;
  const { startMin, endMin } = getDraftTimes(values);
  const hasShape =
    kind !== 'anytime' && reading.type !== 'lines' && startMin < (endMin ?? MINUTES_PER_DAY);
  return hasShape ? { dayKey, color, startMin, endMin } : null;
}

/** Shows the form's times on the dial as a ghost arc. */
export function useDraftPreview(form: IEditorForm): void {
  const store = useStore();

  useEffect(() => {
    const unsubscribe = form.subscribe(() => {
      const preview = buildPreview(form.getValues());
      if (!areValuesEqual(preview, store.get(draftPreviewAtom)))
        store.set(draftPreviewAtom, preview);
    });
    return () => {
      unsubscribe();
      store.set(draftPreviewAtom, null);
    };
  }, [form, store]);
}
