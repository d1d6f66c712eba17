import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { AppTextInput } from '@/components/text/AppTextInput';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IEditorForm } from '@/lib/types/forms';

interface ITitleFieldProps {
  form: IEditorForm;
  text: string;
  shouldAutoFocus: boolean;
  onSubmit: () => void;
}

/** It is multiline, because a single-line input drops the line breaks of pasted text. Enter submits. */
export function TitleField({
  form,
  text,
  shouldAutoFocus,
  onSubmit
}: ITitleFieldProps): ReactElement {
  const label = useLocalizer().getText('item.title');
  const isReadOnly = useAtomValue(form.isReadOnlyAtom);
  return (
    <AppTextInput
      multiline
      aria-label={label}
      className="max-h-32 min-h-[50px] web:[field-sizing:content]"
      value={text}
      placeholder={label}
      autoFocus={shouldAutoFocus && !isReadOnly}
      readOnly={isReadOnly}
      enterKeyHint="done"
      submitBehavior="submit"
      // react-native-web reads only this predecessor of `submitBehavior`.
      blurOnSubmit
      onChangeText={form.setText}
      onSubmitEditing={onSubmit}
    />
  );
}
