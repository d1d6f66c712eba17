import { useState } from 'react';

import { todayKeyAtom } from '@/atoms/clock';
import { useDraftPreview } from '@/hooks/forms/useDraftPreview';
import { useEditorForm } from '@/hooks/forms/useEditorForm';
import { useRuntime } from '@/hooks/useRuntime';
import type { IEditorForm, IItemEditorParams } from '@/lib/types/forms';
import type { Item } from '@/lib/types/Item';
import { findItem } from '@/services/days';
import { getItemSource, getNewItemSource } from '@/services/forms/editorSources';

interface IItemForm {
  form: IEditorForm;
  /** The item as it was when the sheet opened, so that it outlives a deletion elsewhere. */
  item: Item | undefined;
}

/** A new item that was opened for today follows today across midnight. */
export function useItemForm({ dayKey, itemId, slot }: IItemEditorParams): IItemForm {
  const runtime = useRuntime();
  const [item] = useState(() => (itemId ? findItem(runtime, itemId) : undefined));
  const [isForToday] = useState(() => dayKey === runtime.store.get(todayKeyAtom));

  const form = useEditorForm(() =>
    item
      ? getItemSource(runtime, item)
      : getNewItemSource(runtime, isForToday ? runtime.store.get(todayKeyAtom) : dayKey, slot)
  );
  useDraftPreview(form);
  return { form, item };
}
