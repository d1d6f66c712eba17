import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { type ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isMotionReducedAtom } from '@/atoms/motion';
import { SheetTransition } from '@/components/modals/SheetTransition';
import { ToastSlot } from '@/components/Toasts/ToastSlot';
import type { IDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { FADE_DURATION_MS, SHEET_PADDING } from '@/lib/constants/layout';

import { KeyboardSpacer } from './KeyboardSpacer';
import { SheetScrollView } from './SheetScrollView';
import { SwipeablePanel } from './SwipeablePanel';

const LANDSCAPE_WIDTH = 440;
const MARGIN = 16;
const TOP_MARGIN = 20;
const MIN_SIDE_TOAST_WIDTH = 200;

export interface ISheetContainerProps {
  header: ReactNode;
  scrollRef: RefObject<ScrollView | null>;
  /** While it is guarding, `onClose` asks a question instead of closing. */
  discardGuard?: IDiscardGuard;
  children: ReactNode;
  onClose: () => void;
  onResize: () => void;
}

const styles = StyleSheet.create({
  root: { position: 'relative', flex: 1 },
  // The header, the content and the spacer draw the background, so that a toast floats above them.
  modal: {
    flexShrink: 1,
    backgroundColor: 'transparent',
    elevation: 0,
    shadowColor: 'transparent'
  },
  // The overlap closes the seams that fractional pixel densities leave between the three.
  body: { marginVertical: -1 },
  content: { paddingHorizontal: SHEET_PADDING, paddingBottom: SHEET_PADDING }
});

export function BottomSheet({
  header,
  scrollRef,
  discardGuard,
  children,
  onClose,
  onResize
}: ISheetContainerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { palette } = useTheme();
  const { width, isLandscape } = useWindowLayout();
  const isMotionReduced = useAtomValue(isMotionReducedAtom);

  // In landscape, a toast above the sheet would leave no room for a field above the keyboard.
  const sideWidth = width - insets.left - insets.right - LANDSCAPE_WIDTH - MARGIN;
  const isToastBeside = isLandscape && sideWidth >= MIN_SIDE_TOAST_WIDTH;
  const toastSlot = <ToastSlot className="px-3" />;
  const columnStyle: StyleProp<ViewStyle> = isLandscape && {
    alignSelf: 'flex-end',
    width: LANDSCAPE_WIDTH,
    marginRight: insets.right + MARGIN
  };

  return (
    <SheetTransition effect="slide" pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      {isToastBeside && (
        <View
          className="absolute"
          style={{ width: sideWidth, left: insets.left, top: insets.top + MARGIN }}
        >
          {toastSlot}
        </View>
      )}
      <SwipeablePanel
        discardGuard={discardGuard}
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
        rootStyle={[styles.root, { marginTop: insets.top + TOP_MARGIN }]}
        modalStyle={[styles.modal, columnStyle]}
        childrenStyle={[styles.body, { backgroundColor: palette.sheet }]}
        customRenderer={
          <SheetScrollView contentContainerStyle={styles.content} onResize={onResize}>
            {children}
          </SheetScrollView>
        }
        HeaderComponent={
          <>
            {!isToastBeside && toastSlot}
            {header}
          </>
        }
        onClose={onClose}
        // Android's Back goes to the navigator, where the discard guard sees it.
        onBackButtonPress={() => false}
      />
      {/* As Modalize's footer, it would render Modalize on each frame of the keyboard's animation. */}
      <KeyboardSpacer style={[columnStyle, { backgroundColor: palette.sheet }]} />
    </SheetTransition>
  );
}
