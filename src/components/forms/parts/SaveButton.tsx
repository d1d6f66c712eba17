import { memo, type ReactElement } from 'react';

import { ConfirmButton } from '@/components/buttons/ConfirmButton';
import { useFormSelector } from '@/hooks/forms/useEditorForm';
import type { IEditorForm } from '@/lib/types/forms';

interface ISaveButtonProps {
  form: IEditorForm;
  onPress: () => void;
}

export const SaveButton = memo(function SaveButton({
  form,
  onPress
}: ISaveButtonProps): ReactElement {
  const hasErrors = useFormSelector(form, form.hasErrors);
  return <ConfirmButton isDisabled={hasErrors} onPress={onPress} />;
});
