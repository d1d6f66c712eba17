import { memo, type ReactElement } from 'react';

import { ItemRowLayout } from '@/components/items/ItemRowLayout';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { IClockReading } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { describeItem } from '@/utils/descriptions';
import { getItemState, isDueReminder } from '@/utils/items/itemTimes';
import { areValuesEqual } from '@/utils/json';

interface IItemRowProps {
  item: IOccurrence;
  clock: IClockReading;
  onPress: (item: IOccurrence) => void;
}

// A new minute changes a row only if it changes the item's state.
function arePropsEqual(previous: IItemRowProps, next: IItemRowProps): boolean {
  return (
    previous.onPress === next.onPress &&
    previous.clock.todayKey === next.clock.todayKey &&
    getItemState(previous.item, previous.clock) === getItemState(next.item, next.clock) &&
    isDueReminder(previous.item, previous.clock) === isDueReminder(next.item, next.clock) &&
    areValuesEqual(previous.item, next.item)
  );
}

/** A timed item in a list, with its whole times. */
export const ItemRow = memo(function ItemRow({
  item,
  clock,
  onPress
}: IItemRowProps): ReactElement {
  const localizer = useLocalizer();
  return (
    <ItemRowLayout
      item={item}
      label={describeItem(item, clock, localizer)}
      timeText={localizer.formatTimes(item.when)}
      isPast={getItemState(item, clock) === 'past' && !isDueReminder(item, clock)}
      onPress={() => onPress(item)}
    />
  );
}, arePropsEqual);
