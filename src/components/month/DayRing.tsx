import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { IOccurrence } from '@/lib/types/occurrences';
import { groupValues } from '@/utils/collections';
import { buildArcPath } from '@/utils/dial/paths';
import { isTask } from '@/utils/items/itemTimes';

const RING_RADIUS = 17.5;

interface IDayRingProps {
  items: IOccurrence[];
  isPast: boolean;
}

/** A day's arcs in miniature, as one path for each color. */
export const DayRing = memo(function DayRing({ items, isPast }: IDayRingProps): ReactElement {
  const { palette } = useTheme();

  // Rings are the slowest part of a month to draw, so they follow the dates by a frame.
  const tasks = useDeferredValue(items, []).filter(isTask);

  return (
    <Svg viewBox="-20 -20 40 40" opacity={isPast ? 0.45 : 1} style={StyleSheet.absoluteFill}>
      {[...groupValues(tasks, (task) => palette[task.color])].map(([color, tasks]) => (
        <Path
          key={color}
          d={tasks.map((task) => buildArcPath(task.startMin, task.endMin, RING_RADIUS)).join('')}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
        />
      ))}
    </Svg>
  );
});
