import { useRef } from 'react';

import type { IPlanForm } from '@/hooks/forms/usePlanForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { IPlanFormValues, TPlanFormUpdate } from '@/lib/types/forms';
import { completeFormUpdate } from '@/utils/forms/planFormValues';
import { buildQuickEntryUpdate } from '@/utils/forms/quickEntryUpdate';
import type { ITitleSuggestion } from '@/utils/items/titleSuggestions';
import { parseQuickEntry } from '@/utils/quickEntry/parseQuickEntry';
import { readClock } from '@/utils/wallClock';

interface IQuickEntryForm extends IPlanForm {
  /** Reverts what was read from the title and stops reading it. */
  keepTitleAsText(): void;
  applySuggestion(suggestion: ITitleSuggestion): void;
}

/** Extends `form` so that typing a title also fills the day and times that it mentions. */
export function useQuickEntry(form: IPlanForm, initialValues: IPlanFormValues): IQuickEntryForm {
  const { platform } = useRuntime();
  const localizer = useLocalizer();
  const manualValuesRef = useRef<TPlanFormUpdate>({});
  const defaultValuesRef = useRef(initialValues);
  const isParsingEnabledRef = useRef(true);

  function setTitle(title: string, shouldParse: boolean): void {
    const entry = shouldParse ? parseQuickEntry(title, localizer, readClock(platform.clock)) : null;
    form.updateValues({
      title,
      ...buildQuickEntryUpdate(entry, manualValuesRef.current, defaultValuesRef.current)
    });
  }

  return {
    ...form,
    updateValues(update) {
      if (update.title !== undefined) return setTitle(update.title, isParsingEnabledRef.current);
      manualValuesRef.current = {
        ...manualValuesRef.current,
        ...completeFormUpdate(form.values, update)
      };
      form.updateValues(update);
    },
    keepTitleAsText() {
      isParsingEnabledRef.current = false;
      setTitle(form.values.title, false);
    },
    applySuggestion({ title, color, durationMin }) {
      if (durationMin > 0)
        defaultValuesRef.current = {
          ...initialValues,
          endMin: initialValues.startMin + durationMin
        };
      form.updateValues({ color, kind: durationMin > 0 ? 'task' : 'reminder' });
      setTitle(title, false);
    }
  };
}
