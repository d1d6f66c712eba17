import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import type { IClockReading } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { setItemDone } from '@/services/items/itemEdits';
import { describeItem } from '@/utils/descriptions';
import { getItemState } from '@/utils/items/itemTimes';

interface IItemRowProps {
  item: IOccurrence;
  clock: IClockReading;
  onPress: (item: IOccurrence) => void;
}

export const ItemRow = memo(function ItemRow({
  item,
  clock,
  onPress
}: IItemRowProps): ReactElement {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const { palette } = useTheme();
  const isPast = getItemState(item, clock) === 'past';

  return (
    <View className="min-h-[50px] grow flex-row">
      <Touchable
        role="checkbox"
        aria-checked={item.done}
        aria-label={localizer.getText('item.markDone', { title: item.title })}
        className="w-12 items-center justify-center"
        onPress={() => setItemDone(runtime, item, !item.done)}
      >
        <View
          className="h-[22px] w-[22px] items-center justify-center rounded-full border-2"
          style={{ borderColor: palette[item.color] }}
        >
          {item.done && <AppIcon name="check" size={14} color={item.color} />}
        </View>
      </Touchable>
      <Touchable
        aria-label={describeItem(item, clock, localizer)}
        className="flex-1 flex-row items-center gap-2 pr-3"
        onPress={() => onPress(item)}
      >
        <AppText
          variant="row"
          color={isPast ? 'secondary' : 'text'}
          numberOfLines={2}
          className="flex-1"
        >
          {item.title}
        </AppText>
        <AppText
          variant="label"
          color={isPast ? 'secondary' : item.color}
          className="max-w-[65%] text-right"
        >
          {localizer.formatTimes(item.when)}
        </AppText>
      </Touchable>
    </View>
  );
});
