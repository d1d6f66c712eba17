import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import type { TColorToken } from '@/lib/constants/palettes';
import { DAYS_PER_WEEK } from '@/lib/constants/time';

import { CircleBadge } from './CircleBadge';

const CIRCLE_SIZE = 35;

export interface ICircleGridProps<TValue extends number> {
  label: string;
  role: 'checkbox' | 'radio';
  values: TValue[];
  selectedValues: TValue[];
  color: TColorToken;
  /** Fewer columns are used where these would be narrower than a touch target. */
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
  columnCount = DAYS_PER_WEEK,
  formatText = String,
  formatLabel = String,
  onPress
}: ICircleGridProps<TValue>): ReactElement {
  // Rounded down, so that a full row never sums to more than 100% and wraps.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      className="flex-row flex-wrap py-1.5"
    >
      {values.map((value) => (
        <Touchable
          key={value}
          role={role}
          aria-label={formatLabel(value)}
          aria-checked={selectedValues.includes(value)}
          className="h-11 min-w-11 items-center justify-center"
          style={{ width: `${widthPercent}%` }}
          onPress={() => onPress(value)}
        >
          <CircleBadge
            text={formatText(value)}
            size={CIRCLE_SIZE}
            fillColor={selectedValues.includes(value) ? color : null}
          />
        </Touchable>
      ))}
    </View>
  );
}
