import type { ReactElement, ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

interface IDialPageProps {
  pageIndex: number;
  /** The pager's scroll position, in pages. */
  position: SharedValue<number>;
  width: number;
  children: ReactNode;
}

export function DialPage({ pageIndex, position, width, children }: IDialPageProps): ReactElement {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }]
  }));
  return (
    <Animated.View
      testID="dial-page"
      style={[
        { position: 'absolute', left: pageIndex * width, width, alignItems: 'center' },
        scrollStyle
      ]}
    >
      {children}
    </Animated.View>
  );
}
