import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { horizonDayKeyAtom, routinesAtom } from '@/atoms/routines';
import { Dial } from '@/components/dial/Dial';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';

const DIAL_MARGIN = 4;

interface IDialAreaProps {
  dayKey: TDayKey;
  items: IOccurrence[];
  /** One row below the dial. */
  caption?: ReactNode;
}

/** Centers the largest dial that fits in the available area. */
export function DialArea({ dayKey, items, caption }: IDialAreaProps): ReactElement {
  const { getText } = useLocalizer();
  const { width, height } = useWindowLayout();
  const horizonDayKey = useAtomValue(horizonDayKeyAtom);
  const routines = useAtomValue(routinesAtom);

  // On a phone the window's short side decides, so the first frame already has the right size.
  const [availableSize, setAvailableSize] = useState(Math.min(width, height));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const size = Math.min(layout.width, layout.height - (caption ? TOUCH_TARGET_SIZE : 0));
    if (size > 2 * DIAL_MARGIN) setAvailableSize(size);
  }

  return (
    <>
      <View className="flex-1 items-center justify-center" onLayout={handleLayout}>
        <Dial dayKey={dayKey} items={items} size={availableSize - 2 * DIAL_MARGIN} />
        {caption}
      </View>
      {dayKey > horizonDayKey && routines.some((routine) => routine.active) && (
        <AppText variant="chip" color="secondary" className="px-4 pb-1 text-center">
          {getText('dial.beyondHorizon')}
        </AppText>
      )}
    </>
  );
}
