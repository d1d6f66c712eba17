import { useAtomValue } from 'jotai';
import { memo, type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { getAnytimeSummaryAtom } from '@/atoms/replanning';
import { AppText } from '@/components/text/AppText';
import { TYPOGRAPHY } from '@/components/text/typography';
import { useLocalizer } from '@/hooks/useLocalizer';
import { FONTS } from '@/lib/constants/fonts';
import { MAX_FONT_SCALE } from '@/lib/constants/layout';
import type { TDayKey } from '@/lib/types/calendar';
import { layOutChips } from '@/utils/replanning/chipLayout';

import { AnytimeChip } from './parts/AnytimeChip';
import { OverflowChip } from './parts/OverflowChip';

// The line's width is estimated from the window until it has been measured.
const PAGE_MARGINS = 48;

/** One line of the items that are open on `dayKey` and have no time. Absent when there are none. */
export const AnytimeChips = memo(function AnytimeChips({
  dayKey
}: {
  dayKey: TDayKey;
}): ReactElement | null {
  const { getText } = useLocalizer();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { firstItems, totalCount } = useAtomValue(getAnytimeSummaryAtom(dayKey));
  const [width, setWidth] = useState(windowWidth - PAGE_MARGINS);
  if (totalCount === 0) return null;

  const heading = getText('anytime.title');
  const { visibleCount, maxChipWidth } = layOutChips({
    heading,
    titles: firstItems.map(({ title }) => title),
    totalCount,
    width,
    fontSize: TYPOGRAPHY.chip.fontSize * Math.min(fontScale, MAX_FONT_SCALE)
  });

  return (
    <View
      className="mx-[22px] h-11 flex-row items-center gap-1.5"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <AppText variant="chip" color="secondary" style={FONTS.roundedHeavy}>
        {heading}
      </AppText>
      {firstItems.slice(0, visibleCount).map((item) => (
        <View key={item.id} className="shrink" style={{ maxWidth: maxChipWidth }}>
          <AnytimeChip item={item} />
        </View>
      ))}
      {totalCount > visibleCount && <OverflowChip count={totalCount - visibleCount} />}
    </View>
  );
});
