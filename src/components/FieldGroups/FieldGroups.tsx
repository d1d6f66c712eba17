import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/rows/RowGroup';
import { ErrorText } from '@/components/text/ErrorText';
import type { IPlanForm } from '@/hooks/forms/usePlanForm';
import type { IFieldGroup } from '@/lib/types/forms';

import { FieldRow } from './parts/FieldRow';

interface IFieldGroupsProps {
  form: IPlanForm;
  groups: IFieldGroup[];
  isReadOnly: boolean;
  onSubmit: () => void;
}

/** Renders a declared form. Each group is a card, followed by its errors and its footer. */
export function FieldGroups({
  form,
  groups,
  isReadOnly,
  onSubmit
}: IFieldGroupsProps): ReactElement {
  return (
    <View className={isReadOnly ? 'pointer-events-none' : ''}>
      {groups.map(({ fields, footer }, groupIndex) => {
        const errorKey = fields.map(({ name }) => form.getError(name)).find(Boolean);
        return (
          <View key={fields[0].name}>
            <RowGroup>
              {fields
                .filter((field) => !field.isHidden)
                .map((field) => (
                  <FieldRow
                    key={field.name}
                    field={field}
                    form={form}
                    isReadOnly={isReadOnly}
                    onSubmit={onSubmit}
                  />
                ))}
            </RowGroup>
            {errorKey && <ErrorText errorKey={errorKey} />}
            <View className={groupIndex < groups.length - 1 ? 'min-h-4' : ''}>{footer}</View>
          </View>
        );
      })}
    </View>
  );
}
