import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { IPlanFormValues, TPlanFormUpdate } from '@/lib/types/forms';
import { listInvalidFields, type TPlanFormSchema } from '@/utils/forms/planFormSchema';
import { completeFormUpdate } from '@/utils/forms/planFormValues';
import type { TValidationError } from '@/utils/validation';

type TFieldName = keyof IPlanFormValues;

export interface IPlanForm {
  values: IPlanFormValues;
  isValid: boolean;
  isTitleEdited: boolean;
  getError(name: TFieldName): TValidationError | undefined;
  /** Applies `update` with the values that follow from it, and validates. */
  updateValues(update: TPlanFormUpdate): void;
  /** Calls `onValid` if every field other than `ignoredField` is valid. */
  submitValues(onValid: (values: IPlanFormValues) => void, ignoredField?: TFieldName): void;
}

export function usePlanForm(schema: TPlanFormSchema, defaultValues: IPlanFormValues): IPlanForm {
  const { control, formState, getValues, setValue, trigger } = useForm<IPlanFormValues>({
    defaultValues,
    criteriaMode: 'all',
    resolver: valibotResolver(schema)
  });
  const values = useWatch({ control }) as IPlanFormValues;
  const { errors, touchedFields } = formState;
  const invalidFields = listInvalidFields(schema, values);

  // The sleep starter opens with its end before its start.
  useEffect(() => {
    if (listInvalidFields(schema, defaultValues).includes('endMin')) void trigger();
  }, [defaultValues, schema, trigger]);

  function updateValues(update: TPlanFormUpdate): void {
    for (const [name, value] of Object.entries(completeFormUpdate(getValues(), update))) {
      setValue(name as TFieldName, value, { shouldTouch: true });
    }
    if (listInvalidFields(schema, getValues()).length > 0) void trigger();
  }

  return {
    values,
    isValid: invalidFields.length === 0,
    isTitleEdited: values.title.trim() !== defaultValues.title,
    getError(name) {
      // A new form is not in error merely for being empty.
      const isUntouched = name !== 'endMin' && !touchedFields[name] && !touchedFields.title;
      if (isUntouched || !invalidFields.includes(name)) return undefined;
      return errors[name]?.message as TValidationError | undefined;
    },
    updateValues,
    submitValues(onValid, ignoredField) {
      if (listInvalidFields(schema, getValues()).every((name) => name === ignoredField))
        onValid(getValues());
      else updateValues({ title: getValues('title') });
    }
  };
}
