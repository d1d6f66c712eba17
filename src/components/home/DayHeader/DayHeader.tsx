import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { DayChips } from './parts/DayChips';
import { DayTitle } from './parts/DayTitle';
import { HeaderButtons } from './parts/HeaderButtons';

// Four buttons, the page's padding, and a gap with room for an error in the width estimate.
const RESERVED_WIDTH = 4 * 45 + 2 * 16 + 12;

export function DayHeader({ width }: { width: number }): ReactElement {
  return (
    <>
      <View className="flex-row items-center gap-1 px-4 pt-1.5">
        <View className="flex-1">
          <DayTitle width={width - RESERVED_WIDTH} />
        </View>
        <HeaderButtons />
      </View>
      {/* One line that scrolls sideways, so chips never move the dial. */}
      <ScrollView
        horizontal
        testID="day-chips"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        className="-mt-1 grow-0"
        contentContainerClassName="min-h-11 items-center gap-1.5 px-4"
      >
        <DayChips />
      </ScrollView>
    </>
  );
}
