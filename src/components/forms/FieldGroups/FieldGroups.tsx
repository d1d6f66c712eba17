import type { ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { RowGroup } from '@/components/rows/RowGroup';
import { ErrorText } from '@/components/text/ErrorText';
import type { IPlanForm } from '@/hooks/forms/usePlanForm';
import type { IFieldGroup } from '@/lib/types/forms';

import { FieldRow, type TFilledField } from './parts/FieldRow';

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
  // With stable handlers, a keystroke renders only the rows that it changes.
  const handleUpdate = useLatestCallback(form.updateValues);
  const handleSubmit = useLatestCallback(onSubmit);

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
                    {...({ ...field, value: form.values[field.name] } as TFilledField)}
                    isReadOnly={isReadOnly}
                    onUpdate={handleUpdate}
                    onSubmit={handleSubmit}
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
