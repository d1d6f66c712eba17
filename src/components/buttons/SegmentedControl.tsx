import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';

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

const styles = StyleSheet.create({
  segment: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    flexGrow: 1,
    justifyContent: 'center'
  }
});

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
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            {isSelected && <View className="absolute inset-[3px] rounded-full bg-selection" />}
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'secondary'}
              maxFontSizeMultiplier={1.3}
              style={{
                paddingHorizontal: isInline ? 14 : 6,
                fontSize: isNarrow ? 12 : 14,
                textAlign: 'center'
              }}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
