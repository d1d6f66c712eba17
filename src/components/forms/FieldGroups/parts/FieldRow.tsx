import { memo, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { ChoiceRow } from '@/components/rows/ChoiceRow';
import { Row } from '@/components/rows/Row';
import { SwitchRow } from '@/components/rows/SwitchRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { EFieldKind } from '@/lib/enums/EFieldKind';
import type { IEditorValues } from '@/lib/types/drafts';
import type { IEditorForm, TFieldSpec } from '@/lib/types/forms';
import { listEarlyAlertOptions } from '@/utils/alerts/earlyAlertOptions';
import { describeRepeat } from '@/utils/routines/describeRepeat';

import { ColorField } from './ColorField';
import { DayField } from './DayField';
import { RepeatField } from './RepeatField';
import { TimesField } from './TimesField';
import { TitleField } from './TitleField';

/** A field's declaration together with its current value. */
type TFilledField<TSpec = TFieldSpec> = TSpec extends TFieldSpec
  ? TSpec & { value: IEditorValues[TSpec['name']] }
  : never;

type TFieldRowProps = TFieldSpec & { form: IEditorForm; onSubmit: () => void };

export const FieldRow = memo(function FieldRow({
  form,
  onSubmit,
  ...spec
}: TFieldRowProps): ReactElement {
  const localizer = useLocalizer();
  const { getText } = localizer;

  function handleChange(value: TFilledField['value']): void {
    form.setManualValues({ [spec.name]: value });
  }

  function renderControl(field: TFilledField): ReactElement {
    switch (field.kind) {
      case EFieldKind.TITLE:
        return (
          <TitleField
            form={form}
            text={field.value}
            shouldAutoFocus={field.shouldAutoFocus}
            onSubmit={onSubmit}
          />
        );
      case EFieldKind.TIMES:
        return <TimesField form={form} times={field.value} onSubmit={onSubmit} />;
      case EFieldKind.SWITCH:
        return (
          <SwitchRow
            label={field.label}
            detail={field.detail}
            isOn={field.value}
            onChange={handleChange}
          />
        );
      case EFieldKind.COLOR:
        return <ColorField selectedColor={field.value} onChange={handleChange} />;
      case EFieldKind.DAY:
        return <DayField dayKey={field.value} detail={field.detail} onChange={handleChange} />;
      case EFieldKind.EARLY_ALERT:
        return (
          <ChoiceRow
            label={getText('item.earlyAlert')}
            options={listEarlyAlertOptions(localizer)}
            value={field.value}
            onChange={handleChange}
          />
        );
      case EFieldKind.REPEAT_LINK:
        return (
          <Row
            label={getText('repeat.title')}
            value={describeRepeat(field.value.repeat, localizer)}
            valueColor="accent"
            onPress={field.onPress}
          />
        );
      case EFieldKind.REPEAT:
        return (
          <RepeatField form={form} recurrence={field.value} onPresetPick={field.onPresetPick} />
        );
    }
  }

  return (
    <Controller
      control={form.control}
      name={spec.name}
      render={({ field: { value } }) => renderControl({ ...spec, value } as TFilledField)}
    />
  );
});
