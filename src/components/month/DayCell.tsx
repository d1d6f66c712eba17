import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getNoteAtom } from '@/atoms/days';
import { Touchable } from '@/components/buttons/Touchable';
import { OccurrenceRing } from '@/components/month/OccurrenceRing';
import { AppText } from '@/components/text/AppText';
import { useDay } from '@/hooks/useDay';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TDayKey } from '@/lib/types/calendar';
import { getDayOfMonth } from '@/utils/dayKeys';
import { getDayTextColor } from '@/utils/month/dayColors';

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
  const items = useDay(dayKey).filter((item) => !item.isPreview);
  const noteText = useAtomValue(getNoteAtom(dayKey)).text;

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
        <View className="absolute">
          <OccurrenceRing occurrences={items} size={36} isDimmed={dayKey < todayKey} />
        </View>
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
