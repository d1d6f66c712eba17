import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { DialPreview } from '@/components/dial/DialPreview';
import { SwipeArea } from '@/components/views/SwipeArea';
import { useDayPaging } from '@/hooks/home/useDayPaging';
import { useScreens } from '@/hooks/useScreens';

import { DayDial } from './parts/DayDial';
import { DialPage } from './parts/DialPage';

interface IDayPagerProps {
  dialSize: number;
  width: number;
  /** Centers the dial vertically, and keeps it off the list while it moves. */
  isBesideList: boolean;
  /** Fills the height below the dial. It takes the same swipes but does not move. */
  children?: ReactNode;
}

/** The dial, which follows a sideways swipe to the neighboring day. A swipe up adds an item. */
export function DayPager({
  dialSize,
  width,
  isBesideList,
  children
}: IDayPagerProps): ReactElement {
  const { openNewItem } = useScreens();
  const { position, pageIndex, neighborIndex, tracker, handleSwipe } = useDayPaging(width);
  const isMoving = neighborIndex !== null;

  return (
    <SwipeArea
      gestureTestId="day-swipe"
      className={children ? 'flex-1' : 'justify-center'}
      style={{ width, overflow: isBesideList && isMoving ? 'hidden' : 'visible' }}
      tracker={tracker}
      onSwipeSideways={handleSwipe}
      onSwipeUp={openNewItem}
    >
      <View style={{ height: dialSize }}>
        {isMoving && (
          <DialPage pageIndex={neighborIndex} position={position} width={width}>
            <DialPreview dayOffset={neighborIndex - pageIndex} size={dialSize} />
          </DialPage>
        )}
        <DialPage pageIndex={pageIndex} position={position} width={width}>
          <DayDial size={dialSize} />
        </DialPage>
      </View>
      {children}
    </SwipeArea>
  );
}
