import * as v from 'valibot';

import type { IPlanFormValues } from '@/lib/types/forms';
import { getFormTimes, getFormTitle } from '@/utils/forms/planFormValues';
import {
  getTimesError,
  getTitleError,
  getWeekdaysError,
  type TValidationError
} from '@/utils/validation';

// valibot's forward accepts an object type but not an interface.
type TValues = Pick<IPlanFormValues, keyof IPlanFormValues>;

export type TPlanFormSchema = v.GenericSchema<IPlanFormValues>;

function checkField(
  name: 'title' | 'endMin' | 'weekdays',
  getError: (values: IPlanFormValues) => TValidationError | null
): v.GenericValidation<TValues> {
  return v.forward(
    v.check(
      (values: TValues) => getError(values) === null,
      (issue) => String(getError(issue.input))
    ),
    [name]
  );
}

export const itemFormSchema: TPlanFormSchema = v.pipe(
  v.custom<IPlanFormValues>((values) => typeof values === 'object'),
  checkField('title', (values) => getTitleError(getFormTitle(values))),
  checkField('endMin', (values) => getTimesError(getFormTimes(values)))
);

export const routineFormSchema: TPlanFormSchema = v.pipe(
  itemFormSchema,
  checkField('weekdays', (values) => getWeekdaysError(values.weekdays))
);

export function listInvalidFields(schema: TPlanFormSchema, values: IPlanFormValues): string[] {
  return (v.safeParse(schema, values).issues ?? []).flatMap((issue) => v.getDotPath(issue) ?? []);
}
