import { memo, type ReactElement } from 'react';

import { FieldGroups, type IFormProps } from '@/components/forms/FieldGroups/FieldGroups';
import { TitleReading } from '@/components/quickEntry/TitleReading';
import { useFormLayout } from '@/hooks/forms/useFormLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { EFieldKind } from '@/lib/enums/EFieldKind';
import type { IFieldGroup } from '@/lib/types/forms';

import { LengthChips } from './parts/LengthChips';
import { MoreFields } from './parts/MoreFields';

export const RoutineFields = memo(function RoutineFields({
  form,
  onSubmit
}: IFormProps): ReactElement {
  const { getText } = useLocalizer();
  const layout = useFormLayout(form);

  const groups: IFieldGroup[] = [
    {
      fields: [
        { kind: EFieldKind.TITLE, name: 'text', shouldAutoFocus: form.initialDraft.title === '' }
      ],
      footer: form.isNew && <TitleReading form={form} />
    },
    {
      fields: [{ kind: EFieldKind.TIMES, name: 'times', isHidden: layout.isList }],
      footer: layout.hasLength && <LengthChips form={form} />
    },
    {
      heading: getText('repeat.title'),
      fields: [{ kind: EFieldKind.REPEAT, name: 'recurrence' }],
      isUnframed: true
    },
    {
      fields: [
        { kind: EFieldKind.SWITCH, name: 'alerts', label: getText('item.alerts') },
        { kind: EFieldKind.SWITCH, name: 'active', label: getText('routines.active') }
      ]
    }
  ];

  return (
    <>
      <FieldGroups form={form} groups={groups} onSubmit={onSubmit} />
      <MoreFields form={form} layout={layout} onSubmit={onSubmit} />
    </>
  );
});
