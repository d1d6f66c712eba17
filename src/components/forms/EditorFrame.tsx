import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';

import { UnlockButton } from '@/components/buttons/UnlockButton';
import { type ISheetFrameProps, SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IEditorForm } from '@/lib/types/forms';

import { KindSwitch } from './parts/KindSwitch';
import { SaveButton } from './parts/SaveButton';

interface IEditorFrameProps extends Pick<
  ISheetFrameProps,
  'title' | 'discardGuard' | 'subPage' | 'children'
> {
  form: IEditorForm;
  /** Follow the fields, unless the form is read-only. */
  actions?: ReactNode;
  onSubmit: () => void;
}

/** The sheet that the item editor and the routine editor share. */
export function EditorFrame({
  form,
  title,
  actions,
  children,
  onSubmit,
  ...frameProps
}: IEditorFrameProps): ReactElement {
  const { getText } = useLocalizer();
  const isReadOnly = useAtomValue(form.isReadOnlyAtom);

  return (
    <SheetFrame
      {...frameProps}
      title={isReadOnly ? getText('paywall.expired') : title}
      headerCenter={isReadOnly ? undefined : <KindSwitch form={form} />}
      headerAction={isReadOnly ? <UnlockButton /> : <SaveButton form={form} onPress={onSubmit} />}
    >
      {children}
      {!isReadOnly && actions}
    </SheetFrame>
  );
}
