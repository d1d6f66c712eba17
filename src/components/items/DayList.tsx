import { useAtomValue } from 'jotai';
import { type ReactElement, useRef } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import { ItemRow } from '@/components/items/ItemRow';
import { AppText, MAX_FONT_SCALE } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import type { IOccurrence } from '@/lib/types/occurrences';
import { getItemState } from '@/utils/items/itemTimes';
import { clampNumber } from '@/utils/numbers';

const BASE_ROW_HEIGHT = 52;

/** A day's items in order. It opens scrolled to now, so give it a `key` for each day. */
export function DayList({ items }: { items: IOccurrence[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { getText } = useLocalizer();
  const { openItem } = useScreens();
  const clock = useAtomValue(clockAtom);
  const listRef = useRef<FlatList<IOccurrence>>(null);
  const rowHeight = BASE_ROW_HEIGHT * clampNumber(fontScale, 1, MAX_FONT_SCALE);

  // The last past item stays in view for context.
  function handleLayout(): void {
    if (items[0].dayKey !== clock.todayKey) return;
    const nowIndex = items.findIndex((item) => getItemState(item, clock) !== 'past');
    const topIndex = Math.max(0, (nowIndex === -1 ? items.length : nowIndex) - 1);
    listRef.current?.scrollToOffset({ offset: topIndex * rowHeight, animated: false });
  }

  if (items.length === 0) {
    return (
      <View className="flex-1 justify-center px-4">
        <AppText variant="message" color="secondary">
          {getText('dial.emptyList')}
        </AppText>
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="day-list"
      data={items}
      extraData={clock}
      className="flex-1"
      contentContainerClassName="px-2"
      windowSize={5}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      renderItem={({ item }) => (
        <View style={{ height: rowHeight }}>
          {getItemState(item, clock) === 'current' && (
            <View className="absolute inset-0 rounded-xl bg-sheet" />
          )}
          <ItemRow item={item} clock={clock} onPress={openItem} />
        </View>
      )}
      onLayout={handleLayout}
    />
  );
}
