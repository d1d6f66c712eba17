import { useAtomValue, useStore } from 'jotai';
import { type ReactElement, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import { listEntriesAtom } from '@/atoms/home';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { DayListEntry } from '@/components/items/DayListEntry';
import { OnboardingCard } from '@/components/onboarding/OnboardingCard';
import { AppText } from '@/components/text/AppText';
import { useFontScale } from '@/hooks/home/useFontScale';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TDayKey } from '@/lib/types/calendar';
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

/** The selected day's items in order. Each day opens scrolled to now. */
export function DayList(): ReactElement {
  const store = useStore();
  const dayKey = useAtomValue(selectedDayKeyAtom);
  const entries = useAtomValue(listEntriesAtom);
  const rowHeight = BASE_ROW_HEIGHT * useFontScale();
  const listRef = useRef<FlatList<TListEntry>>(null);
  const scrolledDayKeyRef = useRef<TDayKey>(null);

  // Once for a day: a later scroll would move the rows under a finger that is ticking them.
  function handleContentSizeChange(): void {
    if (scrolledDayKeyRef.current === dayKey) return;
    scrolledDayKeyRef.current = dayKey;
    const index = findAnchorIndex(entries, store.get(clockAtom));
    listRef.current?.scrollToOffset({ offset: index * rowHeight, animated: false });
  }

  return (
    <FlatList
      key={dayKey}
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
