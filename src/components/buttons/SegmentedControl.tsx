import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';

export interface IChoiceProps<TValue> {
  label: string;
  options: { value: TValue; label: string }[];
  value: TValue;
  onChange: (value: TValue) => void;
}

export function SegmentedControl<TValue>({
  label,
  options,
  value,
  onChange
}: IChoiceProps<TValue>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-full flex-row flex-wrap rounded-3xl bg-field px-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11 grow px-0.5 py-1"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow justify-center rounded-full px-3 ${isSelected ? 'bg-selection' : 'bg-field'}`}
            >
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'secondary'}
                className="text-center"
                style={{ fontSize: 14 }}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
