import type { ReactElement } from 'react';

import { ErrorText } from '@/components/text/ErrorText';
import { useFormSelector } from '@/hooks/forms/useEditorForm';
import type { TTextKey } from '@/i18n/translator';
import { EFieldKind } from '@/lib/enums/EFieldKind';
import type { IEditorForm, TFieldSpec } from '@/lib/types/forms';

interface IGroupErrorProps {
  form: IEditorForm;
  fields: TFieldSpec[];
}

/** The first error of `fields`. The times show their own, next to its remedy. */
export function GroupError({ form, fields }: IGroupErrorProps): ReactElement | null {
  const errorKey = useFormSelector(form, () =>
    fields
      .filter(({ kind }) => kind !== EFieldKind.TIMES)
      .map(({ name }) => form.getErrorKey(name))
      .find(Boolean)
  );
  return errorKey ? <ErrorText errorKey={errorKey as TTextKey} /> : null;
}
