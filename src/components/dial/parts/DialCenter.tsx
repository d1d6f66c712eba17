import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { useCenterContent } from '@/hooks/dial/useCenterContent';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { getCenterBox } from '@/utils/dial/viewCoordinates';

import { CenterText } from './CenterText';
import { OverflowButton } from './OverflowButton';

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
  const { openItem, openScreen } = useScreens();
  const content = useCenterContent(dayKey, items);
  const namedItem = content.heading;

  function handlePress(item: IOccurrence): void {
    if (item.isEditable) openScreen(ERoute.ITEM_ACTIONS, { itemId: item.id });
    else openItem(item);
  }

  const boxProps = {
    testID: 'dial-center',
    className: 'absolute items-center justify-center',
    style: getCenterBox(scale),
    children: <CenterText content={content} isCompact={overflow.length > 0} scale={scale} />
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
