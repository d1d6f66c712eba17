import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { createFormControl } from 'react-hook-form';

import type { IEditorValues } from '@/lib/types/drafts';
import type { IValidatedValues, TFieldName } from '@/lib/types/forms';
import { createEmitter } from '@/utils/emitter';
import type { TEditorSchema } from '@/utils/forms/editorSchemas';
import { pickChangedFields } from '@/utils/json';

/** Holds an editor's values in react-hook-form, and validates them with `schema` after each change. */
export function createValidatedValues(
  schema: TEditorSchema,
  defaultValues: IEditorValues
): IValidatedValues & { setValues(values: IEditorValues): void } {
  const { control, getFieldState, getValues, handleSubmit, setValue, subscribe, trigger } =
    createFormControl<IEditorValues>({
      defaultValues,
      resolver: standardSchemaResolver(schema)
    });
  const validations = createEmitter();
  let hasErrors = false;

  // react-hook-form filters each of its events for each subscriber, so the listeners share one.
  subscribe({
    formState: { errors: true },
    callback({ errors = {} }) {
      hasErrors = Object.keys(errors).length > 0;
      validations.emit();
    }
  });

  return {
    control,
    getValues,
    subscribe: validations.subscribe,
    hasErrors: () => hasErrors,
    getErrorKey(name) {
      if (!hasErrors) return undefined;

      // A new form is not in error merely for being empty.
      const { error, isTouched } = getFieldState(name);
      return isTouched || getFieldState('text').isTouched ? error?.message : undefined;
    },
    setValues(values) {
      for (const [name, value] of Object.entries(pickChangedFields(getValues(), values)))
        setValue(name as TFieldName, value, { shouldTouch: name !== 'reading' });
      void trigger();
    },
    async submitValues(onValid) {
      await handleSubmit(onValid, () => trigger('text', { shouldTouch: true }))();
    }
  };
}
