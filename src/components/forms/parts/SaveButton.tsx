import { memo, type ReactElement } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { useFormSelector } from '@/hooks/forms/useEditorForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IEditorForm } from '@/lib/types/forms';

interface ISaveButtonProps {
  form: IEditorForm;
  onPress: () => void;
}

export const SaveButton = memo(function SaveButton({
  form,
  onPress
}: ISaveButtonProps): ReactElement {
  const { getText } = useLocalizer();
  const hasErrors = useFormSelector(form, form.hasErrors);
  return (
    <RoundButton
      icon="check"
      tone="primary"
      label={getText('common.save')}
      isDisabled={hasErrors}
      onPress={onPress}
    />
  );
});
