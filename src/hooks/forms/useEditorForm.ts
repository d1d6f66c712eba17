import { useEffect, useState, useSyncExternalStore } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import type { IEditorSource } from '@/lib/types/drafts';
import type { IEditorForm } from '@/lib/types/forms';
import { createEditorForm } from '@/services/forms/editorForm';

/** Creates the form once. Its changes do not render the calling component. */
export function useEditorForm(readSource: () => IEditorSource): IEditorForm {
  const runtime = useRuntime();
  const [form] = useState(() => createEditorForm(runtime, readSource));
  useEffect(() => form.startUpdates(), [form]);
  return form;
}

/** Renders only when the result of `select` changes. */
export function useFormSelector<TValue extends string | boolean | undefined>(
  form: IEditorForm,
  select: () => TValue
): TValue {
  return useSyncExternalStore(form.subscribe, select);
}
