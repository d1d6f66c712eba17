import * as v from 'valibot';

import type { TTextKey } from '@/i18n/translator';
import type { IDraft, IEditorValues } from '@/lib/types/drafts';
import { listDrafts } from '@/utils/forms/draftFields';
import { getRepeatError } from '@/utils/routines/repeatValue';
import { getTimesError, getTitleError } from '@/utils/validation';

// valibot's forward accepts an object type but not an interface.
type TValues = Pick<IEditorValues, keyof IEditorValues>;
type TGetError<TInput> = (input: TInput) => TTextKey | null;

export type TEditorSchema = v.GenericSchema<IEditorValues>;

function getDraftTimesError({ kind, times }: IDraft): TTextKey | null {
  return kind === 'task' ? getTimesError(times) : null;
}

/** Returns the key of the message for one of several lines. */
export function getLineError(draft: IDraft): TTextKey | null {
  return getTitleError(draft.title) ?? getDraftTimesError(draft);
}

function getTextError({ title, reading }: IEditorValues): TTextKey | null {
  if (reading.type === 'tooManyLines') return 'validation.tooManyLines';
  if (reading.type !== 'lines') return getTitleError(title);
  return reading.drafts.some(getLineError) ? 'validation.invalidLines' : null;
}

function findDraftError(values: IEditorValues, getError: TGetError<IDraft>): TTextKey | null {
  return listDrafts(values).map(getError).find(Boolean) ?? null;
}

function checkField(
  name: 'text' | 'times' | 'recurrence',
  getError: TGetError<IEditorValues>
): v.GenericValidation<TValues> {
  return v.forward(
    v.check(
      (values: TValues) => getError(values) === null,
      (issue) => String(getError(issue.input))
    ),
    [name]
  );
}

function createEditorSchema(getRecurrenceError: TGetError<IDraft>): TEditorSchema {
  return v.pipe(
    v.custom<IEditorValues>((values) => typeof values === 'object'),
    checkField('text', getTextError),
    checkField('times', (values) =>
      values.reading.type === 'lines' ? null : getDraftTimesError(values)
    ),
    checkField('recurrence', (values) => findDraftError(values, getRecurrenceError))
  );
}

export const itemFormSchema = createEditorSchema(({ recurrence }) => getRepeatError(recurrence));

export const routineFormSchema = createEditorSchema(({ recurrence }) =>
  recurrence.repeat ? getRepeatError(recurrence) : 'repeat.dayRequired'
);
