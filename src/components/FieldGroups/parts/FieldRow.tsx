import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/rows/SwitchRow';
import { TimeRow } from '@/components/rows/TimeRow';
import { AppTextInput } from '@/components/text/AppTextInput';
import type { IPlanForm } from '@/hooks/forms/usePlanForm';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import { EFieldKind } from '@/lib/enums/EFieldKind';
import type { IPlanFormValues, TFieldSpec } from '@/lib/types/forms';

import { ColorField } from './ColorField';
import { DayField } from './DayField';
import { WeekdaysField } from './WeekdaysField';

interface IFieldRowProps {
  field: TFieldSpec;
  form: IPlanForm;
  isReadOnly: boolean;
  onSubmit: () => void;
}

export function FieldRow({ field, form, isReadOnly, onSubmit }: IFieldRowProps): ReactElement {
  const { label } = field;
  const { values } = form;

  function handleChange(value: IPlanFormValues[TFieldSpec['name']]): void {
    form.updateValues({ [field.name]: value });
  }

  switch (field.kind) {
    case EFieldKind.TITLE:
      return (
        <AppTextInput
          aria-label={label}
          className="min-h-[50px]"
          value={values.title}
          placeholder={label}
          autoFocus={field.shouldAutoFocus && !isReadOnly}
          readOnly={isReadOnly}
          enterKeyHint="done"
          onChangeText={handleChange}
          onSubmitEditing={onSubmit}
        />
      );
    case EFieldKind.TIME:
      return (
        <TimeRow
          label={label}
          hint={field.hint}
          minuteOfDay={values[field.name] % MINUTES_PER_DAY}
          onChange={handleChange}
          onSubmit={onSubmit}
        />
      );
    case EFieldKind.SWITCH:
      return <SwitchRow label={label} isOn={values[field.name]} onChange={handleChange} />;
    case EFieldKind.COLOR:
      return <ColorField label={label} selectedColor={values.color} onChange={handleChange} />;
    case EFieldKind.WEEKDAYS:
      return <WeekdaysField label={label} weekdays={values.weekdays} onChange={handleChange} />;
    case EFieldKind.DAY:
      return <DayField label={label} dayKey={values.dayKey} onChange={handleChange} />;
  }
}
