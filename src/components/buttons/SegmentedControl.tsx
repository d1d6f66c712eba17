import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export interface IChoiceProps<TValue> {
  label: string;
  options: { value: TValue; label: string }[];
  value: TValue;
  onChange: (value: TValue) => void;
}

interface ISegmentedControlProps<TValue> extends IChoiceProps<TValue> {
  /** Takes the width of its labels instead of its parent's. */
  isInline?: boolean;
}

export function SegmentedControl<TValue>({
  label,
  options,
  value,
  isInline,
  onChange
}: ISegmentedControlProps<TValue>): ReactElement {
  const { isNarrow } = useWindowLayout();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row flex-wrap rounded-3xl bg-field ${isInline ? 'max-w-full' : 'w-full'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11 min-w-11 grow justify-center"
            onPress={() => onChange(option.value)}
          >
            {isSelected && <View className="absolute inset-[3px] rounded-full bg-selection" />}
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'secondary'}
              maxFontSizeMultiplier={1.3}
              className={`text-center ${isInline ? 'px-3.5' : 'px-1.5'}`}
              style={{ fontSize: isNarrow ? 12 : 14 }}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
