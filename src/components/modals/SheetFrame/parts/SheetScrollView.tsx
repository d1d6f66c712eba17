import type { ReactElement } from 'react';
import { Animated, type ScrollViewProps } from 'react-native';

interface ISheetScrollViewProps extends ScrollViewProps {
  onResize: () => void;
}

/**
 * Modalize's scroll view, without the `onLayout` that Modalize adds. That handler serves only
 * `disableScrollIfPossible`, and renders Modalize on each frame of a change in height.
 */
export function SheetScrollView({ onResize, ...scrollProps }: ISheetScrollViewProps): ReactElement {
  return (
    <Animated.ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      onLayout={onResize}
    />
  );
}
