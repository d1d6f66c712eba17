import { useAtomValue } from 'jotai';
import { memo, type ReactElement, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { clockAtom } from '@/atoms/clock';
import { Touchable } from '@/components/buttons/Touchable';
import { useEntryKeys } from '@/hooks/dial/useEntryKeys';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { describeItem } from '@/utils/descriptions';
import type { IDialEntry } from '@/utils/dial/dialLayout';
import { hitTestDial } from '@/utils/dial/hitTesting';
import { getShapeCenter, getShapeSize } from '@/utils/dial/shapeGeometry';
import { convertToDialPoint } from '@/utils/dial/viewCoordinates';
import { fitSlotToGap } from '@/utils/replanning/freeTime';

import { ItemTarget } from './ItemTarget';

interface IDialTargetsProps {
  dayKey: TDayKey;
  items: IOccurrence[];
  entries: IDialEntry[];
  scale: number;
}

/**
 * One surface resolves taps by angle and radius. Above it, each item has a button inside its shape
 * for screen readers and keyboards, in chronological order. A preview has none.
 */
export const DialTargets = memo(function DialTargets({
  dayKey,
  items,
  entries,
  scale
}: IDialTargetsProps): ReactElement {
  const localizer = useLocalizer();
  const { openItem, openNewItem, openScreen } = useScreens();
  const clock = useAtomValue(clockAtom);
  const keys = useEntryKeys(entries);
  const touchPointRef = useRef({ x: 0, y: 0 });

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    touchPointRef.current = convertToDialPoint(nativeEvent.locationX, nativeEvent.locationY, scale);
  }

  function handlePress(): void {
    const hit = hitTestDial(entries, touchPointRef.current, TOUCH_TARGET_SIZE / scale);
    if (hit.type === 'none') return;
    if (hit.type === 'track')
      return openNewItem(fitSlotToGap(items, hit.minuteOfDay, clock) ?? undefined);
    if (hit.targets.length === 1) return openItem(hit.targets[0].item);
    openScreen(ERoute.ITEM_CHOOSER, { dayKey, itemIds: hit.targets.map(({ item }) => item.id) });
  }

  const handleItemPress = useLatestCallback((itemId: string) => {
    const item = items.find(({ id }) => id === itemId);
    if (item) openItem(item);
  });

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
      {entries.map((entry) => {
        if (entry.item.isPreview) return null;
        const { length, width } = getShapeSize(entry);
        return (
          <ItemTarget
            key={keys.get(entry.item.id)}
            itemId={entry.item.id}
            label={describeItem(entry.item, clock, localizer)}
            {...getShapeCenter(entry)}
            side={Math.min(length, width) * Math.SQRT1_2}
            scale={scale}
            onPress={handleItemPress}
          />
        );
      })}
    </>
  );
});
