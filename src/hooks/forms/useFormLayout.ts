import { useWatch } from 'react-hook-form';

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

export function useFormLayout({ control }: IEditorForm): IFormLayout {
  return useWatch({
    control,
    name: ['kind', 'reading', 'recurrence', 'alerts'],
    exact: true,
    compute([kind, reading, recurrence, alerts]) {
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
  });
}
