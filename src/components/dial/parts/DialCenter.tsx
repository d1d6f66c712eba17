import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import { Touchable } from '@/components/buttons/Touchable';
import { useDay } from '@/hooks/useDay';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { addDays } from '@/utils/dayKeys';
import { describeOtherDay, describeToday } from '@/utils/dial/centerContent';
import { getBoxAround } from '@/utils/dial/viewCoordinates';

import { CenterText } from './CenterText';
import { OverflowButton } from './OverflowButton';

// In dial units. A box of this size stays inside the center's radius.
const BOX = { width: 116, height: 78 };
const MIN_TWO_LINE_SCALE = 0.85;

interface IDialCenterProps {
  dayKey: TDayKey;
  items: IOccurrence[];
  /** The items that fit on no ring. */
  overflow: IOccurrence[];
  scale: number;
}

/** Names the running task or the next item, and a tap acts on that item. */
export const DialCenter = memo(function DialCenter({
  dayKey,
  items,
  overflow,
  scale
}: IDialCenterProps): ReactElement {
  const localizer = useLocalizer();
  const { openItem, openScreen } = useScreens();
  const clock = useAtomValue(clockAtom);
  const tomorrowItems = useDay(addDays(clock.todayKey, 1));

  const content =
    dayKey === clock.todayKey
      ? describeToday(items, tomorrowItems, clock, localizer)
      : describeOtherDay(dayKey, items, clock.todayKey, localizer);
  const namedItem = content.heading;
  const isCompact = overflow.length > 0 || (namedItem && scale < MIN_TWO_LINE_SCALE);

  function handlePress(item: IOccurrence): void {
    if (item.isEditable) openScreen(ERoute.ITEM_ACTIONS, { itemId: item.id });
    else openItem(item);
  }

  const height = Math.max(BOX.height, TOUCH_TARGET_SIZE / scale);
  const boxProps = {
    testID: 'dial-center',
    className: 'absolute items-center justify-center',
    style: getBoxAround({ x: 0, y: 0 }, BOX.width, height, scale),
    children: <CenterText content={content} maxLineCount={isCompact ? 1 : 2} scale={scale} />
  };
  return (
    <>
      {namedItem ? (
        <Touchable {...boxProps} onPress={() => handlePress(namedItem)} />
      ) : (
        <View {...boxProps} />
      )}
      {overflow.length > 0 && <OverflowButton dayKey={dayKey} items={overflow} scale={scale} />}
    </>
  );
});
