import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useDayPlan } from '@/hooks/useDayPlan';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import type { TDayKey } from '@/lib/types/calendar';
import { groupValues } from '@/utils/collections';
import { getDayTextColor } from '@/utils/dayColors';
import { getDayOfMonth } from '@/utils/dayKeys';
import { buildArcPath } from '@/utils/dial/paths';
import { isTask } from '@/utils/itemTimes';

const RING_RADIUS = 17.5;

interface IDayCellProps {
  dayKey: TDayKey;
  todayKey: TDayKey;
  isSelected: boolean;
  isCheckbox: boolean;
  onPress: (dayKey: TDayKey) => void;
}

/** A date inside a ring of the day's arcs, above a dot for items and a line for a note. */
export const DayCell = memo(function DayCell({
  dayKey,
  todayKey,
  isSelected,
  isCheckbox,
  onPress
}: IDayCellProps): ReactElement {
  const { getText, formatDay } = useLocalizer();
  const { palette } = useTheme();
  const { items, noteText } = useDayPlan(dayKey);
  const tasksByColor = groupValues(items.filter(isTask), (task) => palette[task.color]);

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? isSelected : undefined}
      aria-label={getText(noteText ? 'calendar.dayWithNote' : 'calendar.day', {
        date: formatDay(dayKey, 'full'),
        count: items.length
      })}
      className="h-[50px] flex-1 items-center"
      onPress={() => onPress(dayKey)}
    >
      <View className="h-10 w-10 items-center justify-center">
        {tasksByColor.size > 0 && (
          <Svg
            viewBox="-20 -20 40 40"
            opacity={dayKey < todayKey ? 0.45 : 1}
            style={StyleSheet.absoluteFill}
          >
            {[...tasksByColor].map(([color, tasks]) => (
              <Path
                key={color}
                d={tasks
                  .map((task) => buildArcPath(task.startMin, task.endMin, RING_RADIUS))
                  .join('')}
                fill="none"
                stroke={color}
                strokeWidth={2.5}
              />
            ))}
          </Svg>
        )}
        {isSelected && <View className="absolute h-7 w-7 rounded-full bg-accent" />}
        <AppText
          variant="label"
          color={isSelected ? 'onFill' : getDayTextColor(dayKey, todayKey)}
          maxFontSizeMultiplier={1.3}
        >
          {getDayOfMonth(dayKey)}
        </AppText>
      </View>
      <View className="mt-0.5 h-1 flex-row items-center gap-1">
        {items.length > 0 && <View className="h-1 w-1 rounded-full bg-secondary" />}
        {noteText !== '' && <View className="h-0.5 w-3 rounded-full bg-secondary" />}
      </View>
    </Touchable>
  );
});
