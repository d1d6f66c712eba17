import { useAtomValue, useSetAtom } from 'jotai';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { selectDayAtom } from '@/atoms/selectedDay';
import { Touchable } from '@/components/buttons/Touchable';
import { DayRing } from '@/components/month/DayRing';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import { FULL_RADIUS } from '@/lib/constants/layout';
import type { TDayKey } from '@/lib/types/calendar';
import { getDayOfMonth } from '@/utils/dayKeys';
import { getDayTextColor } from '@/utils/month/dayColors';

const RING_SIZE = 34;
const MAX_FONT_SCALE = 1.2;

interface IDayTabProps {
  dayKey: TDayKey;
  isSelected: boolean;
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  disc: {
    position: 'absolute',
    inset: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: FULL_RADIUS
  },
  date: { fontSize: 13 }
});

export const DayTab = memo(function DayTab({ dayKey, isSelected }: IDayTabProps): ReactElement {
  const { formatDay } = useLocalizer();
  const { palette } = useTheme();
  const todayKey = useAtomValue(todayKeyAtom);
  const selectDay = useSetAtom(selectDayAtom);
  const color = getDayTextColor(dayKey, todayKey);

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      style={styles.tab}
      onPress={() => selectDay(dayKey)}
    >
      <AppText
        aria-hidden
        variant="overline"
        color={dayKey === todayKey ? 'accent' : 'secondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDay(dayKey, 'weekdayNarrow')}
      </AppText>
      {/* The tab takes its screen reader name from this view, so it must not be flattened. */}
      <View
        cssInterop={false}
        collapsable={false}
        role="img"
        aria-label={`${formatDay(dayKey, 'weekday')} ${formatDay(dayKey, 'dayMonth')}`}
      >
        <DayRing dayKey={dayKey} size={RING_SIZE} isDimmed={dayKey < todayKey} />
        <View
          aria-hidden
          cssInterop={false}
          style={[styles.disc, { backgroundColor: isSelected ? palette[color] : 'transparent' }]}
        >
          <AppText
            variant="label"
            color={isSelected ? 'page' : color}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.date}
          >
            {getDayOfMonth(dayKey)}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
});
