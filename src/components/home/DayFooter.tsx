import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { isListOpenAtom } from '@/atoms/home';
import { shiftSelectedDayAtom } from '@/atoms/selectedDay';
import { visibleNoticeAtom } from '@/atoms/toasts';
import { RoundButton } from '@/components/buttons/RoundButton';
import { NotePreview } from '@/components/notes/NotePreview';
import { ToastSlot } from '@/components/Toasts/ToastSlot';
import { SwipeArea } from '@/components/views/SwipeArea';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { FOOTER_HEIGHT } from '@/utils/home/homeLayout';

const ADD_BUTTON_SIZE = 52;

export const DayFooter = memo(function DayFooter(): ReactElement {
  const { getText } = useLocalizer();
  const { openNewItem } = useScreens();
  const { isLandscape, isShort, isTablet } = useWindowLayout();
  const [isListOpen, setIsListOpen] = useAtom(isListOpenAtom);
  const shiftDay = useSetAtom(shiftSelectedDayAtom);

  // A short window has no height to spare for a toast, and a tablet has the width for one.
  // In landscape the footer is too narrow, and the list above it can give up the height.
  const isToastInline = (isShort || isTablet) && !isLandscape;

  // A notice can be long, so in a short window it briefly takes the room of all but Add.
  const isNoticeWide = useAtomValue(
    useMemo(
      () => atom((get) => isShort && isToastInline && get(visibleNoticeAtom) !== null),
      [isShort, isToastInline]
    )
  );

  return (
    <>
      {!isToastInline && <ToastSlot className="px-3" />}
      <SwipeArea
        className="flex-row items-center gap-2 pl-2 pr-4"
        style={{ minHeight: FOOTER_HEIGHT }}
        onSwipeSideways={shiftDay}
        onSwipeUp={openNewItem}
      >
        <View className="flex-1 flex-row items-center">
          {!isNoticeWide && <NotePreview isBesideToast={isToastInline} />}
          {isToastInline && <ToastSlot className="flex-1" />}
        </View>
        {!isLandscape && !isNoticeWide && (
          <RoundButton
            icon="list"
            tone={isListOpen ? 'filled' : 'quiet'}
            label={getText(isListOpen ? 'home.hideList' : 'home.showList')}
            onPress={() => setIsListOpen(!isListOpen)}
          />
        )}
        <RoundButton
          icon="add"
          tone="primary"
          size={ADD_BUTTON_SIZE}
          label={getText('home.add')}
          onPress={openNewItem}
        />
      </SwipeArea>
    </>
  );
});
