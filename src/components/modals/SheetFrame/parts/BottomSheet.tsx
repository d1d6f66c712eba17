import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, type RefObject, useLayoutEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { Modalize } from 'react-native-modalize';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isMotionReducedAtom } from '@/atoms/motion';
import { ToastSlot } from '@/components/Toasts/ToastSlot';
import { MotionView } from '@/components/views/MotionView';
import { useSwipeToClose } from '@/hooks/useSwipeToClose';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { FADE_DURATION_MS } from '@/lib/constants/layout';

import { KeyboardSpacer } from './KeyboardSpacer';

const LANDSCAPE_WIDTH = 440;
const MARGIN = 16;
const MIN_SIDE_TOAST_WIDTH = 200;

export interface ISheetContainerProps {
  header: ReactNode;
  scrollRef: RefObject<ScrollView | null>;
  isClosing: boolean;
  /** True if `onClose` will ask a question instead of closing. */
  isGuarded?: boolean;
  children: ReactNode;
  onClose: () => void;
  onResize: () => void;
}

const styles = StyleSheet.create({
  // The header, the content and the spacer draw the background, so that a toast floats above them.
  modal: { backgroundColor: 'transparent', elevation: 0, shadowColor: 'transparent' },
  // The overlap closes the seams that fractional pixel densities leave between the three.
  body: { marginVertical: -1 },
  content: { paddingHorizontal: MARGIN, paddingBottom: MARGIN }
});

export function BottomSheet({
  header,
  scrollRef,
  isClosing,
  isGuarded = false,
  children,
  onClose,
  onResize
}: ISheetContainerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { palette } = useTheme();
  const { width, isLandscape } = useWindowLayout();
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const swipeProps = useSwipeToClose(isGuarded, onClose);
  const modalizeRef = useRef<Modalize>(null);

  useLayoutEffect(() => modalizeRef.current?.open(), []);

  // In landscape, a toast above the sheet would leave no room for a field above the keyboard.
  const sideWidth = width - insets.left - insets.right - LANDSCAPE_WIDTH - MARGIN;
  const isToastBeside = isLandscape && sideWidth >= MIN_SIDE_TOAST_WIDTH;
  const toastSlot = <ToastSlot className="px-3" />;

  return (
    <MotionView
      animation={isClosing ? 'slideOut' : 'slideIn'}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      {isToastBeside && (
        <View style={{ width: sideWidth, marginLeft: insets.left, marginTop: insets.top + MARGIN }}>
          {toastSlot}
        </View>
      )}
      <Modalize
        ref={modalizeRef}
        contentRef={scrollRef as RefObject<ScrollView>}
        adjustToContentHeight
        panGestureComponentEnabled
        withOverlay={false}
        withHandle={false}
        handlePosition="inside"
        disableScrollIfPossible={false}
        tapGestureEnabled={false}
        avoidKeyboardLikeIOS={false}
        modalTopOffset={insets.top}
        openAnimationConfig={{ timing: { duration: 0 } }}
        closeAnimationConfig={{ timing: { duration: isMotionReduced ? 0 : FADE_DURATION_MS } }}
        modalStyle={[
          styles.modal,
          isLandscape && {
            alignSelf: 'flex-end',
            width: LANDSCAPE_WIDTH,
            marginRight: insets.right + MARGIN
          }
        ]}
        childrenStyle={[styles.body, { backgroundColor: palette.sheet }]}
        scrollViewProps={{
          tabIndex: 0,
          keyboardShouldPersistTaps: 'handled',
          contentContainerStyle: styles.content
        }}
        HeaderComponent={
          <>
            {!isToastBeside && toastSlot}
            {header}
          </>
        }
        FooterComponent={<KeyboardSpacer backgroundColor={palette.sheet} />}
        onLayout={onResize}
        // Android's Back goes to the navigator, where the discard guard sees it.
        onBackButtonPress={() => false}
        {...swipeProps}
      >
        {children}
      </Modalize>
    </MotionView>
  );
}
