import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type IChoiceProps, SegmentedControl } from '@/components/buttons/SegmentedControl';
import { Row } from '@/components/rows/Row';
import { AppText } from '@/components/text/AppText';
import { Fold } from '@/components/views/Fold';
import { ScrollIntoView } from '@/components/views/ScrollIntoView';

const MAX_SEGMENT_COUNT = 3;

/** Up to three options are segments. More unfold as a list below the row. */
export function ChoiceRow<TValue>(props: IChoiceProps<TValue>): ReactElement {
  const { label, options, value, onChange } = props;
  const [isExpanded, setIsExpanded] = useState(false);

  function handleSelect(selectedValue: TValue): void {
    setIsExpanded(false);
    onChange(selectedValue);
  }

  if (options.length <= MAX_SEGMENT_COUNT) {
    return (
      <View className="min-h-[50px] flex-row flex-wrap items-center justify-between py-[3px] pl-4 pr-2">
        <AppText variant="row" className="py-3">
          {label}
        </AppText>
        <SegmentedControl isInline {...props} />
      </View>
    );
  }

  return (
    <View>
      <Row
        label={label}
        value={options.find((option) => option.value === value)?.label}
        icon={isExpanded ? 'chevronUp' : 'chevronDown'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <Fold isOpen={isExpanded}>
        <ScrollIntoView>
          <View role="radiogroup" aria-label={label} className="pl-4">
            {options.map((option) => (
              <Row
                key={String(option.value)}
                role="radio"
                aria-checked={option.value === value}
                label={option.label}
                labelColor={option.value === value ? 'accent' : 'text'}
                icon={option.value === value ? 'check' : undefined}
                onPress={() => handleSelect(option.value)}
              />
            ))}
          </View>
        </ScrollIntoView>
      </Fold>
    </View>
  );
}
