import { atom } from 'jotai';
import debounce from 'lodash.debounce';

import { isReadOnlyAtom as isAppReadOnlyAtom } from '@/atoms/access';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IEditorInput, IEditorSource, IManualValues } from '@/lib/types/drafts';
import type { IEditorForm } from '@/lib/types/forms';
import type { IRuntime } from '@/lib/types/IRuntime';
import { createEditorContext, parseEditorText } from '@/services/forms/editorContext';
import { createValidatedValues } from '@/services/forms/validatedValues';
import { areDraftsEqual } from '@/utils/forms/draftFields';
import { buildEndRule, isRunningOvernight } from '@/utils/forms/draftTimes';
import { itemFormSchema, routineFormSchema } from '@/utils/forms/editorSchemas';
import { resolveEditorValues } from '@/utils/forms/resolveEditorValues';
import { matchTitles } from '@/utils/items/titleSuggestions';
import { createTypingParser } from '@/utils/quickEntry/createTypingParser';

// The automatic color depends on the title, and would flicker if it followed each keystroke.
const COLOR_DELAY_MS = 600;

/** `readSource` is called again when the day changes or the app resumes. */
export function createEditorForm(runtime: IRuntime, readSource: () => IEditorSource): IEditorForm {
  const { store, events } = runtime;
  let context = createEditorContext(runtime, readSource());
  const { defaults: initialDraft, isNew, isRoutine } = context;
  let input: IEditorInput = {
    text: initialDraft.title,
    parsedText: null,
    suggestion: null,
    manual: {}
  };
  let isParsingEnabled = isNew;
  const parseText = createTypingParser();

  const wasOpenedReadOnly = store.get(isAppReadOnlyAtom);
  const isReadOnlyAtom = atom((get) => wasOpenedReadOnly && get(isAppReadOnlyAtom));
  const { setValues, ...values } = createValidatedValues(
    isRoutine ? routineFormSchema : itemFormSchema,
    resolveEditorValues(context, input)
  );
  const updateValues = (): void => setValues(resolveEditorValues(context, input));
  const updateColorLater = debounce(updateValues, COLOR_DELAY_MS);

  function updateInput(update: Partial<IEditorInput>): void {
    if (!store.get(isReadOnlyAtom)) input = { ...input, ...update };
    updateValues();
  }

  function setManualValues(manualValues: IManualValues): void {
    updateInput({ manual: { ...input.manual, ...manualValues } });
  }

  function setText(text: string): void {
    if (text === '') isParsingEnabled = isNew;
    const parsedText = isParsingEnabled
      ? parseEditorText(runtime, context, { ...input, text }, parseText)
      : null;
    input = { ...input, text, parsedText };
    setValues(resolveEditorValues(context, input, values.getValues().color));
    updateColorLater();
  }

  return {
    ...values,
    initialDraft,
    isNew,
    isRoutine,
    isReadOnlyAtom,
    setText,
    setManualValues,
    startUpdates() {
      updateValues();
      const unsubscribe = events.timeChanged.subscribe(() => {
        if (!isNew) return;
        context = createEditorContext(runtime, readSource());

        // A night that is under way stays on its day, while any other draft follows today.
        const draft = values.getValues();
        setManualValues(isRunningOvernight(draft, context.clock) ? { dayKey: draft.dayKey } : {});
      });
      return () => {
        unsubscribe();
        updateColorLater.cancel();
      };
    },
    hasChanges() {
      const draft = values.getValues();
      if (!context.hasAutomaticColor) return !areDraftsEqual(context.defaults, draft);
      return (
        'color' in input.manual ||
        !areDraftsEqual({ ...context.defaults, color: draft.color }, draft)
      );
    },
    listSuggestions: (text) =>
      text === '' || text === input.suggestion?.title
        ? []
        : matchTitles(context.getRecentTitles(), text),
    keepTextPlain() {
      isParsingEnabled = false;
      updateInput({ parsedText: null });
    },
    applySuggestion: (suggestion) =>
      updateInput({ suggestion, text: suggestion.title, parsedText: null }),
    setEnd: (minuteOfDay) =>
      setManualValues({
        endRule: buildEndRule(input.manual.startMin, minuteOfDay || MINUTES_PER_DAY)
      }),
    createCheckpoint() {
      const savedInput = input;
      return () => updateInput(savedInput);
    },
    submitValues(onValid) {
      updateColorLater.flush();
      return values.submitValues(onValid);
    }
  };
}
