import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Controller } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Chip } from '@/components/buttons/Chip';
import { FieldGroups, type IFormProps } from '@/components/forms/FieldGroups/FieldGroups';
import { ChipRow } from '@/components/views/ChipRow';
import { Fold } from '@/components/views/Fold';
import { ScrollIntoView } from '@/components/views/ScrollIntoView';
import type { IFormLayout } from '@/hooks/forms/useFormLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import { EFieldKind } from '@/lib/enums/EFieldKind';
import type { TFieldSpec } from '@/lib/types/forms';

interface IMoreFieldsProps extends IFormProps {
  layout: IFormLayout;
  /** Share the row of the More chip. */
  children?: ReactNode;
}

/** The More chip, and the fields that it unfolds. A read-only form shows them without the chip. */
export function MoreFields({ form, layout, children, onSubmit }: IMoreFieldsProps): ReactElement {
  const { getText } = useLocalizer();
  const isReadOnly = useAtomValue(form.isReadOnlyAtom);
  const [isOpen, setIsOpen] = useState(false);
  const { isTask, isUntimed, hasRepeat, hasAlerts } = layout;

  function handleToggle(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  const fields: TFieldSpec[] = [
    { kind: EFieldKind.DAY, name: 'dayKey', isHidden: isUntimed || hasRepeat },
    { kind: EFieldKind.COLOR, name: 'color' },
    { kind: EFieldKind.EARLY_ALERT, name: 'earlyAlertMin', isHidden: isUntimed || !hasAlerts },
    {
      kind: EFieldKind.SWITCH,
      name: 'fixed',
      label: getText('item.fixed'),
      detail: getText('item.fixedDetail'),
      isHidden: !isTask
    }
  ];
  const group = <FieldGroups form={form} groups={[{ fields }]} onSubmit={onSubmit} />;
  if (isReadOnly) return <View className="pt-4">{group}</View>;

  return (
    <>
      <ChipRow>
        {children}
        <View className="ml-auto">
          <Controller
            control={form.control}
            name="color"
            render={({ field }) => (
              <Chip
                label={getText('item.more')}
                aria-expanded={isOpen}
                dotColor={field.value}
                isSelected={isOpen}
                onPress={handleToggle}
              />
            )}
          />
        </View>
      </ChipRow>
      <Fold isOpen={isOpen}>
        <ScrollIntoView>{group}</ScrollIntoView>
      </Fold>
    </>
  );
}
