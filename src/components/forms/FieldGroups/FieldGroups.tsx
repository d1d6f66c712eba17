import { useAtomValue } from 'jotai';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '@/components/text/SectionHeading';
import { Fold } from '@/components/views/Fold';
import type { IEditorForm, IFieldGroup, TFieldSpec } from '@/lib/types/forms';

import { FieldRow } from './parts/FieldRow';
import { GroupError } from './parts/GroupError';

export interface IFormProps {
  form: IEditorForm;
  onSubmit: () => void;
}

interface IFieldGroupsProps extends IFormProps {
  groups: IFieldGroup[];
}

/** Renders a declared form. Each group is a card, followed by its error and its footer. */
export function FieldGroups({ form, groups, onSubmit }: IFieldGroupsProps): ReactElement {
  const isReadOnly = useAtomValue(form.isReadOnlyAtom);

  function renderField(
    { isHidden, ...spec }: TFieldSpec,
    fieldIndex: number,
    fields: TFieldSpec[]
  ): ReactElement {
    const hasSeparator = fields.slice(0, fieldIndex).some((field) => !field.isHidden);
    const row = (
      <Fragment key={spec.name}>
        {hasSeparator && <View className="mx-4 h-px bg-separator opacity-50" />}
        <FieldRow {...spec} form={form} onSubmit={onSubmit} />
      </Fragment>
    );
    if (isHidden === undefined) return row;
    return (
      <Fold key={spec.name} isOpen={!isHidden}>
        {row}
      </Fold>
    );
  }

  return (
    <View className={isReadOnly ? 'pointer-events-none' : ''}>
      {groups.map(({ heading, fields, isUnframed, footer }, groupIndex) => (
        <Fragment key={fields[0].name}>
          {heading && <SectionHeading text={heading} />}
          <View className={isUnframed ? '' : 'overflow-hidden rounded-xl bg-field'}>
            {fields.map(renderField)}
          </View>
          <GroupError form={form} fields={fields} />
          {(!isReadOnly && footer) || (groupIndex < groups.length - 1 && <View className="h-4" />)}
        </Fragment>
      ))}
    </View>
  );
}
