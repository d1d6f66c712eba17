import { useAtomValue, useStore } from 'jotai';
import { type ReactElement, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import { listEntriesAtom } from '@/atoms/home';
import { DayListEntry } from '@/components/items/DayListEntry';
import { OnboardingCard } from '@/components/onboarding/OnboardingCard';
import { AppText } from '@/components/text/AppText';
import { useFontScale } from '@/hooks/home/useFontScale';
import { useLocalizer } from '@/hooks/useLocalizer';
import { findAnchorIndex, type TListEntry } from '@/utils/home/listEntries';

const BASE_ROW_HEIGHT = 50;

function EmptyList(): ReactElement {
  const { getText } = useLocalizer();
  return (
    <View className="grow justify-center px-4">
      <AppText variant="message" color="secondary">
        {getText('home.emptyList')}
      </AppText>
    </View>
  );
}

/** The selected day's items in order. It opens scrolled to now, so give it a `key` for each day. */
export function DayList(): ReactElement {
  const store = useStore();
  const entries = useAtomValue(listEntriesAtom);
  const rowHeight = BASE_ROW_HEIGHT * useFontScale();
  const listRef = useRef<FlatList<TListEntry>>(null);
  const hasScrolledRef = useRef(false);

  // Only once: a later scroll would move the rows under a finger that is ticking them.
  function handleContentSizeChange(): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    const index = findAnchorIndex(entries, store.get(clockAtom));
    listRef.current?.scrollToOffset({ offset: index * rowHeight, animated: false });
  }

  return (
    <FlatList
      ref={listRef}
      testID="day-list"
      data={entries}
      className="flex-1"
      contentContainerClassName="grow"
      windowSize={5}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      renderItem={({ item }) => (
        <View className="justify-end px-2.5" style={{ height: rowHeight }}>
          <DayListEntry entry={item} />
        </View>
      )}
      ListEmptyComponent={EmptyList}
      ListFooterComponent={OnboardingCard}
      onContentSizeChange={handleContentSizeChange}
    />
  );
}
