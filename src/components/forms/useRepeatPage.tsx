import { useState } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { FieldGroups } from '@/components/forms/FieldGroups/FieldGroups';
import type { ISheetFrameProps } from '@/components/modals/SheetFrame/SheetFrame';
import { useFormSelector } from '@/hooks/forms/useEditorForm';
import { useLocalizer } from '@/hooks/useLocalizer';
import { EFieldKind } from '@/lib/enums/EFieldKind';
import type { IEditorForm, TFieldSpec } from '@/lib/types/forms';

interface IRepeatPage extends Pick<ISheetFrameProps, 'subPage'> {
  openPage(): void;
}

/** The item sheet's Repeat page. It edits the form directly, and Close reverts what it changed. */
export function useRepeatPage(form: IEditorForm): IRepeatPage {
  const { getText } = useLocalizer();
  const [page, setPage] = useState<{ revertChanges(): void } | null>(null);
  const hasError = useFormSelector(form, () => form.getErrorKey('recurrence') !== undefined);

  const openPage = useLatestCallback(() => {
    Keyboard.dismiss();
    setPage({ revertChanges: form.createCheckpoint() });
  });
  if (!page) return { openPage };

  const handleConfirm = (): void => setPage(null);
  const fields: TFieldSpec[] = [
    { kind: EFieldKind.REPEAT, name: 'recurrence', onPresetPick: handleConfirm }
  ];

  return {
    openPage,
    subPage: {
      title: getText('repeat.title'),
      content: (
        <FieldGroups form={form} groups={[{ fields, isUnframed: true }]} onSubmit={handleConfirm} />
      ),
      isConfirmDisabled: hasError,
      onConfirm: handleConfirm,
      onClose() {
        page.revertChanges();
        setPage(null);
      }
    }
  };
}
