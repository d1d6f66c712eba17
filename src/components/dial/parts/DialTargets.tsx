import { useAtomValue } from 'jotai';
import { memo, type ReactElement, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import { Touchable } from '@/components/buttons/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { describeItem } from '@/utils/descriptions';
import { getShapeCenter, getShapeSize, hitTestDial } from '@/utils/dial/hitTesting';
import type { IRingPlacement } from '@/utils/dial/ringPacking';
import { convertToDialPoint, getBoxAround } from '@/utils/dial/viewCoordinates';
import { fitSlotToGap } from '@/utils/replanning/freeTime';

interface IDialTargetsProps {
  dayKey: TDayKey;
  items: IOccurrence[];
  placements: IRingPlacement<IOccurrence>[];
  scale: number;
}

/**
 * One surface resolves taps by angle and radius. Above it, each item has a button inside its shape
 * for screen readers and keyboards, in chronological order.
 */
export const DialTargets = memo(function DialTargets({
  dayKey,
  items,
  placements,
  scale
}: IDialTargetsProps): ReactElement {
  const localizer = useLocalizer();
  const { openItem, openNewItem, openScreen } = useScreens();
  const clock = useAtomValue(clockAtom);
  const touchPointRef = useRef({ x: 0, y: 0 });

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    touchPointRef.current = convertToDialPoint(nativeEvent.locationX, nativeEvent.locationY, scale);
  }

  function handlePress(): void {
    const hit = hitTestDial(placements, touchPointRef.current, TOUCH_TARGET_SIZE / scale);
    if (hit.type === 'none') return;
    if (hit.type === 'track') return openNewItem(fitSlotToGap(items, hit.minuteOfDay) ?? undefined);
    if (hit.placements.length === 1) return openItem(hit.placements[0].item);
    openScreen(ERoute.ITEM_CHOOSER, { dayKey, itemIds: hit.placements.map(({ item }) => item.id) });
  }

  return (
    <>
      <Touchable
        role={undefined}
        accessible={false}
        tabIndex={-1}
        className="absolute inset-0 web:outline-none"
        onPressIn={handlePressIn}
        onPress={handlePress}
      />
      {placements.map((placement) => {
        const { length, width } = getShapeSize(placement);
        const side = Math.min(length, width) * Math.SQRT1_2;
        return (
          <Touchable
            key={placement.item.id}
            aria-label={describeItem(placement.item, clock, localizer)}
            className="absolute rounded-full"
            style={getBoxAround(getShapeCenter(placement), side, side, scale)}
            onPress={() => openItem(placement.item)}
          />
        );
      })}
    </>
  );
});
