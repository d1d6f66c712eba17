import useLatestCallback from 'use-latest-callback';

import { useRuntime } from '@/hooks/useRuntime';
import type { IEditorValues } from '@/lib/types/drafts';
import type { IEditorForm } from '@/lib/types/forms';
import { createErrorHandler } from '@/services/errorReports';

/** Returns a stable handler that calls `onValid` if the form passes its schema. */
export function useFormSubmit(
  form: IEditorForm,
  onValid: (values: IEditorValues) => void
): () => void {
  const runtime = useRuntime();
  return useLatestCallback(() => {
    form.submitValues(onValid).catch(createErrorHandler(runtime, 'submitValues'));
  });
}
