import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetTransition } from '@/components/modals/SheetTransition';
import { ToastSlot } from '@/components/Toasts/ToastSlot';

import type { ISheetContainerProps } from './BottomSheet';
import { KeyboardSpacer } from './KeyboardSpacer';

const CARD_WIDTH = 480;
const CARD_MARGIN = 24;

export function CenteredCard({
  header,
  scrollRef,
  children,
  onResize
}: ISheetContainerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [toastHeight, setToastHeight] = useState(0);

  return (
    <SheetTransition
      effect="fade"
      pointerEvents="box-none"
      style={{
        flex: 1,
        alignSelf: 'center',
        justifyContent: 'center',
        width: CARD_WIDTH,
        paddingTop: insets.top + CARD_MARGIN,
        paddingBottom: CARD_MARGIN
      }}
    >
      {/* The toast's height is added above and below at once, so that the card does not move. */}
      <View style={{ height: toastHeight }}>
        <View
          className="absolute inset-x-0 bottom-0"
          onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
        >
          <ToastSlot />
        </View>
      </View>
      <View className="max-h-[860px] shrink overflow-hidden rounded-[28px] bg-sheet">
        {header}
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="px-4 pb-4"
          onLayout={onResize}
        >
          {children}
        </ScrollView>
      </View>
      <View pointerEvents="none" style={{ height: toastHeight }} />
      <KeyboardSpacer />
    </SheetTransition>
  );
}
