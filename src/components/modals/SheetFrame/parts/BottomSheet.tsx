import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Easing, View } from 'react-native';
import { Modalize } from 'react-native-modalize';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isMotionReducedAtom } from '@/atoms/motion';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const SLIDE_DURATION_MS = 220;
const CORNER_RADIUS = 28;
const MAX_LANDSCAPE_WIDTH = 440;
const MIN_BOTTOM_PADDING = 16;
const MIN_PREVIEW_SIZE = 150;

interface IBottomSheetProps {
  header: ReactNode;
  isSwipeLocked?: boolean;
  renderPreview?: (size: number) => ReactNode;
  children: ReactNode;
  onClose: () => void;
}

export function BottomSheet({
  header,
  isSwipeLocked,
  renderPreview,
  children,
  onClose
}: IBottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { palette } = useTheme();
  const { width, height, isLandscape } = useWindowLayout();
  const keyboardHeight = useKeyboardHeight();
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const modalizeRef = useRef<Modalize>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(height);

  const bottomPadding = Math.max(insets.bottom - keyboardHeight, MIN_BOTTOM_PADDING);
  const previewSize = Math.min(
    width,
    height - insets.top - headerHeight - contentHeight - keyboardHeight
  );
  const animation = {
    timing: { duration: isMotionReduced ? 0 : SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }
  };

  useLayoutEffect(() => modalizeRef.current?.open(), []);

  return (
    <>
      {renderPreview && !isLandscape && previewSize >= MIN_PREVIEW_SIZE && (
        <View
          className="pointer-events-none absolute inset-0 items-center bg-page"
          style={{ paddingTop: insets.top }}
        >
          {renderPreview(previewSize)}
        </View>
      )}
      <Modalize
        ref={modalizeRef}
        adjustToContentHeight
        withOverlay={false}
        handlePosition="inside"
        disableScrollIfPossible={false}
        tapGestureEnabled={false}
        panGestureEnabled={!isSwipeLocked}
        avoidKeyboardLikeIOS={false}
        modalTopOffset={insets.top}
        openAnimationConfig={animation}
        closeAnimationConfig={animation}
        handleStyle={{ backgroundColor: palette.hairline, width: 36, top: 6 }}
        modalStyle={[
          {
            backgroundColor: palette.sheet,
            borderTopLeftRadius: CORNER_RADIUS,
            borderTopRightRadius: CORNER_RADIUS
          },
          isLandscape && {
            alignSelf: 'flex-end',
            width: MAX_LANDSCAPE_WIDTH,
            marginRight: insets.right + MIN_BOTTOM_PADDING
          }
        ]}
        scrollViewProps={{ keyboardShouldPersistTaps: 'handled', tabIndex: 0 }}
        HeaderComponent={
          <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            {header}
          </View>
        }
        FooterComponent={<View testID="keyboard-spacer" style={{ height: keyboardHeight }} />}
        onLayout={({ layout }) => setContentHeight(layout.height)}
        // Android's Back goes to the navigator, which asks before it discards typed text.
        onBackButtonPress={() => false}
        onClosed={onClose}
      >
        <View className="px-4" style={{ paddingBottom: bottomPadding }}>
          {children}
        </View>
      </Modalize>
    </>
  );
}
