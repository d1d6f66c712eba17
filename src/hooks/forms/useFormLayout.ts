import { useWatch } from 'react-hook-form';

import type { IEditorValues } from '@/lib/types/drafts';
import type { IEditorForm } from '@/lib/types/forms';

/** What decides which fields apply. */
export interface IFormLayout {
  /** The title holds several lines, each with its own times. */
  isList: boolean;
  isTask: boolean;
  isUntimed: boolean;
  hasLength: boolean;
  hasRepeat: boolean;
  hasAlerts: boolean;
}

function getFormLayout({ kind, reading, recurrence, alerts }: IEditorValues): IFormLayout {
  const isList = reading.type === 'lines' || reading.type === 'tooManyLines';
  return {
    isList,
    isTask: kind === 'task',
    isUntimed: kind === 'anytime',
    hasLength: kind !== 'reminder' && !isList,
    hasRepeat: recurrence.repeat !== null,
    hasAlerts: alerts
  };
}

export function useFormLayout({ control }: IEditorForm): IFormLayout {
  return useWatch({ control, compute: getFormLayout });
}
