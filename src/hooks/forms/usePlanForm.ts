import { valibotResolver } from '@hookform/resolvers/valibot';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { IPlanFormValues, TPlanFormUpdate } from '@/lib/types/forms';
import type { TPlanFormSchema } from '@/utils/forms/planFormSchema';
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
  const { control, formState, getValues, handleSubmit, setValue, trigger } =
    useForm<IPlanFormValues>({
      defaultValues,
      criteriaMode: 'all',
      resolver: valibotResolver(schema)
    });
  const values = useWatch({ control }) as IPlanFormValues;
  const { errors, isValid, isSubmitted, touchedFields } = formState;

  useEffect(() => void trigger(), [trigger]);

  return {
    values,
    isValid,
    isTitleEdited: values.title.trim() !== defaultValues.title,
    getError(name) {
      // A new form is not in error merely for being empty.
      const isUntouched =
        (name === 'title' || name === 'weekdays') && !touchedFields[name] && !touchedFields.title;
      return isUntouched && !isSubmitted
        ? undefined
        : (errors[name]?.message as TValidationError | undefined);
    },
    updateValues(update) {
      for (const [name, value] of Object.entries(completeFormUpdate(getValues(), update))) {
        setValue(name as TFieldName, value, { shouldTouch: true });
      }
      void trigger();
    },
    submitValues(onValid, ignoredField) {
      void handleSubmit(onValid, (fieldErrors) => {
        if (Object.keys(fieldErrors).every((name) => name === ignoredField)) onValid(getValues());
      })();
    }
  };
}
