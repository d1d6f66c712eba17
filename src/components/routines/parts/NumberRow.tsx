import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/buttons/Chip';
import { Dialog } from '@/components/modals/Dialog';
import { Row } from '@/components/rows/Row';
import { ChipRow } from '@/components/views/ChipRow';
import { DAYS_PER_WEEK } from '@/lib/constants/time';

import { CircleGrid } from './CircleGrid';
import { WEEK_WIDTH_STYLE } from './weekWidth';

interface INumberRowProps {
  label: string;
  value: number;
  min?: number;
  max: number;
  columnCount?: number;
  /** A line under the picker's title. */
  hint?: string;
  /** Chips above the numbers. */
  shortcuts?: { label: string; onPress: () => void }[];
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** A row that opens a grid of the numbers from `min` to `max`, so that any of them is two taps away. */
export function NumberRow({
  label,
  value,
  min = 1,
  max,
  columnCount = DAYS_PER_WEEK,
  hint,
  shortcuts,
  formatValue,
  onChange
}: INumberRowProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePick(applyChoice: () => void): void {
    setIsPickerOpen(false);
    applyChoice();
  }

  return (
    <>
      <Row
        valueColor="accent"
        label={label}
        value={formatValue(value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Dialog title={label} detail={hint} onClose={() => setIsPickerOpen(false)}>
          {shortcuts && (
            <ChipRow>
              {shortcuts.map(({ label, onPress }) => (
                <Chip
                  key={label}
                  label={label}
                  color="accent"
                  onPress={() => handlePick(onPress)}
                />
              ))}
            </ChipRow>
          )}
          <View className="rounded-xl bg-field" style={WEEK_WIDTH_STYLE}>
            <CircleGrid
              label={label}
              role="radio"
              values={Array.from({ length: max - min + 1 }, (_, index) => min + index)}
              selectedValues={[value]}
              color="accent"
              columnCount={columnCount}
              formatLabel={formatValue}
              onPress={(pickedValue) => handlePick(() => onChange(pickedValue))}
            />
          </View>
        </Dialog>
      )}
    </>
  );
}
