import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDaySummaryAtom } from '@/atoms/month';
import { Touchable } from '@/components/buttons/Touchable';
import { OccurrenceRing } from '@/components/month/OccurrenceRing';
import { AppText } from '@/components/text/AppText';
import { useTheme } from '@/hooks/useTheme';
import type { ILocalizer } from '@/i18n/localizer';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDaysOffFields } from '@/lib/types/Routine';
import { getDayOfMonth } from '@/utils/dayKeys';
import { getDayTextColor } from '@/utils/month/dayColors';
import { omitSkipped } from '@/utils/routines/instances';

const RING_SIZE = 40;

// The dot and the note line lie side by side under the date, inside the ring.
const styles = StyleSheet.create({
  selection: { position: 'absolute', width: 31, height: 31, borderRadius: 16 },
  date: { position: 'absolute', fontSize: 14 },
  mark: { position: 'absolute', top: '50%', left: '50%', marginTop: 8 },
  dot: { width: 4, height: 4, borderRadius: 2 },
  line: { width: 7, height: 2, borderRadius: 1, marginTop: 9 }
});

interface IDayCellProps {
  dayKey: TDayKey;
  todayKey: TDayKey;
  localizer: ILocalizer;
  isSelected: boolean;
  isCheckbox: boolean;
  isDayOff: boolean;
  isInNextMonth: boolean;
  /** Unsaved days off, whose effect the ring shows. */
  draftDaysOff?: IDaysOffFields;
  onPress: (dayKey: TDayKey) => void;
}

/** A date inside the ring of its day, with a dot for items and a line for a note. */
export const DayCell = memo(function DayCell({
  dayKey,
  todayKey,
  localizer: { getText, formatDay },
  isSelected,
  isCheckbox,
  isDayOff,
  isInNextMonth,
  draftDaysOff,
  onPress
}: IDayCellProps): ReactElement {
  const { palette } = useTheme();
  const { occurrences, untimedCount, hasNote } = useAtomValue(getDaySummaryAtom(dayKey));
  const shownOccurrences = draftDaysOff ? omitSkipped(occurrences, draftDaysOff) : occurrences;
  const itemCount = shownOccurrences.filter(({ isPreview }) => !isPreview).length + untimedCount;
  const date = formatDay(dayKey, 'full');
  const textColor = isInNextMonth ? 'secondary' : getDayTextColor(dayKey, todayKey);
  const backgroundColor = isSelected ? palette.onFill : palette.secondary;

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? isSelected : undefined}
      aria-label={getText(hasNote ? 'calendar.dayWithNote' : 'calendar.day', {
        date: isDayOff ? getText('daysOff.day', { date }) : date,
        count: itemCount
      })}
      className="flex-1 items-center justify-center"
      onPress={() => onPress(dayKey)}
    >
      <OccurrenceRing
        occurrences={shownOccurrences}
        size={RING_SIZE}
        isDimmed={dayKey < todayKey || isInNextMonth}
      />
      {isSelected && <View style={[styles.selection, { backgroundColor: palette.accent }]} />}
      <AppText
        variant="label"
        color={isSelected ? 'onFill' : textColor}
        maxFontSizeMultiplier={1.3}
        style={styles.date}
      >
        {getDayOfMonth(dayKey)}
      </AppText>
      {itemCount > 0 && (
        <View
          style={[styles.mark, styles.dot, { backgroundColor, marginLeft: hasNote ? -6.5 : -2 }]}
        />
      )}
      {hasNote && (
        <View
          style={[
            styles.mark,
            styles.line,
            { backgroundColor, marginLeft: itemCount > 0 ? -0.5 : -3.5 }
          ]}
        />
      )}
    </Touchable>
  );
});
