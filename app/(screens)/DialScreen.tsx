import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getNoteAtom } from '@/atoms/days';
import { selectedDayKeyAtom, shiftSelectedDayAtom } from '@/atoms/selectedDay';
import { RoundButton } from '@/components/buttons/RoundButton';
import { DayFooter } from '@/components/home/DayFooter';
import { DayHeader } from '@/components/home/DayHeader/DayHeader';
import { DialArea } from '@/components/home/DialArea';
import { WeekStrip } from '@/components/home/WeekStrip';
import { DayList } from '@/components/items/DayList';
import { NotePreview } from '@/components/notes/NotePreview';
import { SwipeArea } from '@/components/views/SwipeArea';
import { useDay } from '@/hooks/useDay';
import { useKeyCommands } from '@/hooks/useKeyCommands';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { clampNumber } from '@/utils/numbers';

const LIST_WIDTH = { fraction: 0.45, min: 320, max: 400 };

export function DialScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { getText } = useLocalizer();
  const { openNewItem } = useScreens();
  const { width, isLandscape, isTablet, isShort } = useWindowLayout();
  const dayKey = useAtomValue(selectedDayKeyAtom);
  const shiftDay = useSetAtom(shiftSelectedDayAtom);
  const items = useDay(dayKey).filter((item) => !item.isPreview);
  const noteText = useAtomValue(getNoteAtom(dayKey)).text;
  const [isListOpen, setIsListOpen] = useState(false);

  useKeyCommands({ left: () => shiftDay(-1), right: () => shiftDay(1) });

  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right
  };
  const swipeHandlers = { onSwipeSideways: shiftDay, onSwipeUp: openNewItem };
  const note = <NotePreview dayKey={dayKey} noteText={noteText} />;
  const list = <DayList key={dayKey} items={items} />;

  if (isLandscape) {
    const listWidth = clampNumber(width * LIST_WIDTH.fraction, LIST_WIDTH.min, LIST_WIDTH.max);
    return (
      <View role="main" className="flex-1 flex-row overflow-hidden" style={padding}>
        <SwipeArea className="flex-1" {...swipeHandlers}>
          <DialArea dayKey={dayKey} items={items} />
        </SwipeArea>
        <View style={{ width: listWidth }}>
          <DayHeader dayKey={dayKey} items={items} width={listWidth} />
          {list}
          <SwipeArea {...swipeHandlers}>
            <DayFooter leading={note} onAdd={openNewItem} />
          </SwipeArea>
        </View>
      </View>
    );
  }

  const isCompact = isShort || isListOpen;
  const listToggle = (
    <RoundButton
      icon="list"
      tone={isListOpen ? 'filled' : 'quiet'}
      label={getText(isListOpen ? 'dial.hideList' : 'dial.showList')}
      onPress={() => setIsListOpen(!isListOpen)}
    />
  );
  return (
    <View role="main" className="flex-1 overflow-hidden" style={padding}>
      <DayHeader dayKey={dayKey} items={items} width={width} />
      {!isTablet && !isCompact && <WeekStrip />}
      <View className={isShort ? 'flex-1 flex-row' : 'flex-1'}>
        <SwipeArea className="flex-1" {...swipeHandlers}>
          <DialArea dayKey={dayKey} items={items} caption={!isCompact && note} />
        </SwipeArea>
        {isListOpen && <View className={isShort ? 'w-[55%]' : 'h-[42%]'}>{list}</View>}
      </View>
      <SwipeArea {...swipeHandlers}>
        <DayFooter leading={isCompact && note} trailing={listToggle} onAdd={openNewItem} />
      </SwipeArea>
    </View>
  );
}
