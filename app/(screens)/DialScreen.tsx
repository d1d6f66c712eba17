import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shiftSelectedDayAtom } from '@/atoms/selectedDay';
import { Agenda } from '@/components/home/Agenda/Agenda';
import { DayFooter } from '@/components/home/DayFooter';
import { DayHeader } from '@/components/home/DayHeader/DayHeader';
import { DayPager } from '@/components/home/DayPager/DayPager';
import { WeekStrip } from '@/components/home/WeekStrip/WeekStrip';
import { DayList } from '@/components/items/DayList';
import { useHomeLayout } from '@/hooks/home/useHomeLayout';
import { useKeyCommands } from '@/hooks/useKeyCommands';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export function DialScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { isLandscape, isShort } = useWindowLayout();
  const {
    dialSize,
    dialColumnWidth,
    panelWidth,
    headerMargin,
    hasWeekStrip,
    rowCount,
    hasRoomForAll
  } = useHomeLayout();
  const shiftDay = useSetAtom(shiftSelectedDayAtom);

  useKeyCommands({ left: () => shiftDay(-1), right: () => shiftDay(1) });

  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right
  };
  const hasList = rowCount === 0;
  const isBesideList = hasList && (isLandscape || isShort);

  // Above the glow, which overhangs the dial.
  const header = (
    <View className="z-10" style={{ marginBottom: headerMargin }}>
      <DayHeader width={panelWidth} />
      {hasWeekStrip && <WeekStrip width={panelWidth} />}
    </View>
  );
  const dial = (
    <DayPager dialSize={dialSize} width={dialColumnWidth} isBesideList={isBesideList}>
      {!hasList && <Agenda rowCount={rowCount} hasRoomForAll={hasRoomForAll} />}
    </DayPager>
  );
  const list = hasList && <DayList />;

  if (isLandscape) {
    return (
      <View role="main" className="flex-1 flex-row overflow-hidden" style={padding}>
        {dial}
        <View style={{ width: panelWidth }}>
          {header}
          {list}
          <DayFooter />
        </View>
      </View>
    );
  }

  return (
    <View role="main" className="flex-1 overflow-hidden" style={padding}>
      {header}
      <View className={isBesideList ? 'flex-1 flex-row' : 'flex-1'}>
        {dial}
        {list}
      </View>
      <DayFooter />
    </View>
  );
}
