import { memo, type ReactElement } from 'react';

import { SwitchRow } from '@/components/rows/SwitchRow';
import { TimeRow } from '@/components/rows/TimeRow';
import { AppTextInput } from '@/components/text/AppTextInput';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import { EFieldKind } from '@/lib/enums/EFieldKind';
import type { IPlanFormValues, TFieldSpec, TPlanFormUpdate } from '@/lib/types/forms';

import { ColorField } from './ColorField';
import { DayField } from './DayField';
import { WeekdaysField } from './WeekdaysField';

/** A field's declaration together with its current value. */
export type TFilledField<TSpec = TFieldSpec> = TSpec extends TFieldSpec
  ? TSpec & { value: IPlanFormValues[TSpec['name']] }
  : never;

type TFieldRowProps = TFilledField & {
  isReadOnly: boolean;
  onUpdate: (update: TPlanFormUpdate) => void;
  onSubmit: () => void;
};

export const FieldRow = memo(function FieldRow(field: TFieldRowProps): ReactElement {
  const { label, isReadOnly, onUpdate, onSubmit } = field;

  function handleChange(value: TFilledField['value']): void {
    if (!isReadOnly) onUpdate({ [field.name]: value });
  }

  switch (field.kind) {
    case EFieldKind.TITLE:
      return (
        <AppTextInput
          aria-label={label}
          className="min-h-[50px]"
          value={field.value}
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
          minuteOfDay={field.value % MINUTES_PER_DAY}
          onChange={handleChange}
          onSubmit={onSubmit}
        />
      );
    case EFieldKind.SWITCH:
      return <SwitchRow label={label} isOn={field.value} onChange={handleChange} />;
    case EFieldKind.COLOR:
      return <ColorField label={label} selectedColor={field.value} onChange={handleChange} />;
    case EFieldKind.WEEKDAYS:
      return <WeekdaysField label={label} weekdays={field.value} onChange={handleChange} />;
    case EFieldKind.DAY:
      return <DayField label={label} dayKey={field.value} onChange={handleChange} />;
  }
});
