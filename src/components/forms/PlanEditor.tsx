import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useState } from 'react';

import { isReadOnlyAtom } from '@/atoms/access';
import { RoundButton } from '@/components/buttons/RoundButton';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { UnlockButton } from '@/components/buttons/UnlockButton';
import { FieldGroups } from '@/components/forms/FieldGroups/FieldGroups';
import { DiscardDialog } from '@/components/modals/DiscardDialog';
import { type ISheetFrameProps, SheetFrame } from '@/components/modals/SheetFrame/SheetFrame';
import type { IPlanForm } from '@/hooks/forms/usePlanForm';
import type { IDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocalizer } from '@/hooks/useLocalizer';
import { EFieldKind } from '@/lib/enums/EFieldKind';
import type { IFieldGroup, IPlanFormValues, TFieldSpec } from '@/lib/types/forms';

import { LengthOptions } from './parts/LengthOptions';

interface IPlanEditorProps extends Pick<ISheetFrameProps, 'title' | 'renderPreview'> {
  form: IPlanForm;
  discardGuard: IDiscardGuard;
  shouldFocusTitle: boolean;
  titleFooter?: ReactNode;
  /** The field that says on which day or days the plan applies. */
  dayField: TFieldSpec;
  /** The switch for the plan's own state: done, or active. */
  stateField: TFieldSpec;
  children?: ReactNode;
  onSave: (values: IPlanFormValues) => void;
}

/** The sheet, fields and validation that the item editor and the routine editor share. */
export function PlanEditor(props: IPlanEditorProps): ReactElement {
  const {
    form,
    discardGuard,
    shouldFocusTitle,
    titleFooter,
    dayField,
    stateField,
    children,
    onSave,
    ...frameProps
  } = props;
  const { getText, formatDuration } = useLocalizer();
  const isAppReadOnly = useAtomValue(isReadOnlyAtom);
  const [wasOpenedReadOnly] = useState(isAppReadOnly);

  // A draft stays editable if the trial ends while it is open. Saving it opens the paywall.
  const isReadOnly = isAppReadOnly && wasOpenedReadOnly;
  const { durationMin } = form.values;
  const isReminder = form.values.kind === 'reminder';

  const handleSubmit = (): void => form.submitValues(onSave);
  const handleSplit = (): void => form.submitValues(onSave, 'endMin');

  const groups: IFieldGroup[] = [
    {
      fields: [
        {
          kind: EFieldKind.TITLE,
          name: 'title',
          label: getText('item.title'),
          shouldAutoFocus: shouldFocusTitle
        }
      ],
      footer: titleFooter
    },
    {
      fields: [
        { kind: EFieldKind.TIME, name: 'startMin', label: getText('item.start') },
        {
          kind: EFieldKind.TIME,
          name: 'endMin',
          label: getText('item.end'),
          hint: durationMin ? formatDuration(durationMin) : undefined,
          isHidden: isReminder
        }
      ],
      footer: !isReminder && !isReadOnly && <LengthOptions form={form} onSplit={handleSplit} />
    },
    { fields: [dayField, stateField] },
    {
      fields: [
        { kind: EFieldKind.COLOR, name: 'color', label: getText('item.color') },
        { kind: EFieldKind.SWITCH, name: 'alerts', label: getText('item.alerts') },
        {
          kind: EFieldKind.SWITCH,
          name: 'fixed',
          label: getText('item.fixed'),
          isHidden: isReminder
        }
      ]
    }
  ];

  const kindSwitch = (
    <SegmentedControl
      label={getText('item.kind')}
      options={(['task', 'reminder'] as const).map((kind) => ({
        value: kind,
        label: getText(`item.${kind}`)
      }))}
      value={form.values.kind}
      onChange={(kind) => form.updateValues({ kind })}
    />
  );
  const saveButton = (
    <RoundButton
      icon="check"
      tone="primary"
      label={getText('common.save')}
      isDisabled={!form.isValid}
      onPress={handleSubmit}
    />
  );

  return (
    <SheetFrame
      {...frameProps}
      headerCenter={isReadOnly ? undefined : kindSwitch}
      headerAction={isReadOnly ? <UnlockButton /> : saveButton}
      title={isReadOnly ? getText('paywall.expired') : frameProps.title}
      isSwipeLocked={discardGuard.isGuarding}
    >
      <FieldGroups form={form} groups={groups} isReadOnly={isReadOnly} onSubmit={handleSubmit} />
      {!isReadOnly && children}
      <DiscardDialog guard={discardGuard} />
    </SheetFrame>
  );
}
