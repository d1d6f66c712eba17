import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { TickCircle } from '@/components/items/TickCircle';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IClockReading } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { describeItem } from '@/utils/descriptions';
import { getItemState, isDueReminder } from '@/utils/items/itemTimes';
import { areValuesEqual } from '@/utils/json';

export interface IRowSummary {
  /** The row's screen reader name. */
  label: string;
  timeText: string;
  /** How many more items share the row. */
  otherCount: number;
}

interface IItemRowProps {
  item: IOccurrence;
  clock: IClockReading;
  /** Replaces the item's whole times, and keeps the row to one line. */
  summary?: IRowSummary;
  onPress: (item: IOccurrence) => void;
}

// A new minute changes a row only if it changes the item's state.
function arePropsEqual(previous: IItemRowProps, next: IItemRowProps): boolean {
  return (
    previous.onPress === next.onPress &&
    areValuesEqual(previous.summary, next.summary) &&
    previous.clock.todayKey === next.clock.todayKey &&
    getItemState(previous.item, previous.clock) === getItemState(next.item, next.clock) &&
    areValuesEqual(previous.item, next.item)
  );
}

/** A timed item with its tick circle. A calendar event or a preview has an icon there instead. */
export const ItemRow = memo(function ItemRow({
  item,
  clock,
  summary,
  onPress
}: IItemRowProps): ReactElement {
  const localizer = useLocalizer();
  const isDimmed =
    item.isPreview || (getItemState(item, clock) === 'past' && !isDueReminder(item, clock));

  return (
    <View className={`grow flex-row ${summary ? 'min-h-11' : 'min-h-[50px]'}`}>
      {item.isEditable ? (
        <TickCircle item={item} />
      ) : (
        <View className="w-12 items-center justify-center">
          <AppIcon
            name={item.isPreview ? 'repeat' : 'event'}
            color={item.isPreview ? 'hairline' : item.color}
          />
        </View>
      )}
      <Touchable
        aria-label={summary?.label ?? describeItem(item, clock, localizer)}
        className="flex-1 flex-row items-center gap-2 pr-3"
        onPress={() => onPress(item)}
      >
        <AppText
          variant="row"
          color={isDimmed ? 'secondary' : 'text'}
          numberOfLines={summary ? 1 : 2}
          className="shrink"
        >
          {item.title}
        </AppText>
        {summary && summary.otherCount > 0 && (
          <AppText variant="subtitle" color="secondary">
            {`+${summary.otherCount}`}
          </AppText>
        )}
        <AppText
          variant="label"
          color={isDimmed ? 'secondary' : item.color}
          className="ml-auto max-w-[65%] shrink-0 text-right"
        >
          {summary?.timeText ?? localizer.formatTimes(item.when)}
        </AppText>
      </Touchable>
    </View>
  );
}, arePropsEqual);
