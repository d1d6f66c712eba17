import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SHEET_PADDING, TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import type { TColorToken } from '@/lib/constants/palettes';
import { splitIntoChunks } from '@/utils/collections';
import { countCircleColumns } from '@/utils/routines/circleColumns';

import { CircleBadge } from './CircleBadge';

const CIRCLE_SIZE = 35;
const CARD_PADDING = 16;

// Aligns the outer circles with the card's text. It shrinks where the touch targets need the width.
const SIDE_MARGIN_STYLE = {
  width: CARD_PADDING - (TOUCH_TARGET_SIZE - CIRCLE_SIZE) / 2,
  flexShrink: 1
};

export interface ICircleGridProps<TValue extends number> {
  label: string;
  role: 'checkbox' | 'radio';
  values: TValue[];
  selectedValues: TValue[];
  color: TColorToken;
  /** The default balances the rows in a card as wide as a sheet's content. */
  columnCount?: number;
  formatText?: (value: TValue) => string;
  /** Returns a circle's screen reader name. */
  formatLabel?: (value: TValue) => string;
  onPress: (value: TValue) => void;
}

export function CircleGrid<TValue extends number>({
  label,
  role,
  values,
  selectedValues,
  color,
  columnCount: fixedColumnCount,
  formatText = String,
  formatLabel = String,
  onPress
}: ICircleGridProps<TValue>): ReactElement {
  const { width } = useWindowLayout();
  const columnCount =
    fixedColumnCount ?? countCircleColumns(values.length, width - 2 * SHEET_PADDING);

  function renderCell(value: TValue | undefined, columnIndex: number): ReactElement {
    if (value === undefined) return <View key={columnIndex} className="w-11" />;
    return (
      <Touchable
        key={columnIndex}
        role={role}
        aria-label={formatLabel(value)}
        aria-checked={selectedValues.includes(value)}
        className="h-11 w-11 items-center justify-center"
        onPress={() => onPress(value)}
      >
        <CircleBadge
          text={formatText(value)}
          size={CIRCLE_SIZE}
          fillColor={selectedValues.includes(value) ? color : null}
        />
      </Touchable>
    );
  }

  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      className="flex-row py-1.5"
    >
      <View style={SIDE_MARGIN_STYLE} />
      <View className="grow" style={{ width: columnCount * TOUCH_TARGET_SIZE }}>
        {splitIntoChunks(values, columnCount).map((rowValues) => (
          <View key={rowValues[0]} className="flex-row justify-between">
            {Array.from({ length: columnCount }, (_, index) => renderCell(rowValues[index], index))}
          </View>
        ))}
      </View>
      <View style={SIDE_MARGIN_STYLE} />
    </View>
  );
}
