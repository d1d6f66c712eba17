import { memo, type ReactElement } from 'react';

import { FieldGroups, type IFormProps } from '@/components/forms/FieldGroups/FieldGroups';
import { TitleReading } from '@/components/quickEntry/TitleReading';
import { useFormLayout } from '@/hooks/forms/useFormLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { EFieldKind } from '@/lib/enums/EFieldKind';
import type { IFieldGroup } from '@/lib/types/forms';

import { InstanceScope } from './parts/InstanceScope';
import { LengthChips } from './parts/LengthChips';
import { MoreFields } from './parts/MoreFields';

interface IItemFieldsProps extends IFormProps {
  /** The item is one day of a routine. */
  isInstance: boolean;
  onOpenRepeat: () => void;
  onEditRoutine: () => void;
}

export const ItemFields = memo(function ItemFields({
  form,
  isInstance,
  onOpenRepeat,
  onEditRoutine,
  onSubmit
}: IItemFieldsProps): ReactElement {
  const { getText } = useLocalizer();
  const layout = useFormLayout(form);
  const { isList, isUntimed, hasLength } = layout;

  const groups: IFieldGroup[] = [
    {
      fields: [{ kind: EFieldKind.TITLE, name: 'text', shouldAutoFocus: form.isNew }],
      footer: form.isNew ? (
        <TitleReading form={form} />
      ) : (
        isInstance && <InstanceScope onEditRoutine={onEditRoutine} />
      )
    },
    {
      fields: [
        { kind: EFieldKind.TIMES, name: 'times', isHidden: isUntimed || isList },
        {
          kind: EFieldKind.DAY,
          name: 'dayKey',
          detail: getText('item.anytimeDetail'),
          isHidden: !isUntimed
        },
        {
          kind: EFieldKind.REPEAT_LINK,
          name: 'recurrence',
          onPress: onOpenRepeat,
          isHidden: isUntimed || isInstance
        },
        {
          kind: EFieldKind.SWITCH,
          name: 'alerts',
          label: getText('item.alerts'),
          isHidden: isUntimed
        },
        { kind: EFieldKind.SWITCH, name: 'done', label: getText('item.done'), isHidden: form.isNew }
      ]
    }
  ];

  return (
    <>
      <FieldGroups form={form} groups={groups} onSubmit={onSubmit} />
      <MoreFields form={form} layout={layout} onSubmit={onSubmit}>
        {hasLength && <LengthChips form={form} />}
      </MoreFields>
    </>
  );
});
