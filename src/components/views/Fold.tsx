import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { isMotionReducedAtom } from '@/atoms/motion';
import { useTouchShield } from '@/hooks/useTouchShield';
import { FADE_DURATION_MS } from '@/lib/constants/layout';

interface IFoldProps {
  isOpen: boolean;
  children: ReactNode;
}

interface IFoldContentProps extends IFoldProps {
  isAnimating: boolean;
}

function FoldContent({ isOpen, isAnimating, children }: IFoldContentProps): ReactElement {
  const progress = useSharedValue(isAnimating && isOpen ? 0 : 1);
  const contentHeight = useSharedValue(0);

  useEffect(() => {
    const target = Number(isOpen);
    progress.set(isAnimating ? withTiming(target, { duration: FADE_DURATION_MS }) : target);
  }, [isAnimating, isOpen, progress]);

  const clipStyle = useAnimatedStyle(() => ({
    height: progress.get() === 1 ? 'auto' : progress.get() * contentHeight.get(),
    overflow: progress.get() === 1 ? 'visible' : 'hidden',
    opacity: progress.get()
  }));

  // Absolute content keeps its full height, which can then be measured, inside a lower parent.
  const contentStyle = useAnimatedStyle(() => ({
    position: progress.get() === 1 ? 'relative' : 'absolute',
    width: '100%'
  }));

  return (
    <Animated.View testID="fold" aria-hidden={!isOpen} style={clipStyle}>
      <Animated.View
        style={contentStyle}
        onLayout={({ nativeEvent }) => contentHeight.set(nativeEvent.layout.height)}
      >
        {children}
      </Animated.View>
    </Animated.View>
  );
}

/** Expands and collapses its children, which are unmounted while it is closed. */
export function Fold({ isOpen, children }: IFoldProps): ReactNode {
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [hasBeenClosed, setHasBeenClosed] = useState(!isOpen);
  if (!isOpen && !hasBeenClosed) setHasBeenClosed(true);
  const isAnimating = isOpen !== wasOpen && !isMotionReduced;

  useTouchShield(isOpen);
  useEffect(() => {
    if (isOpen === wasOpen) return;
    const timer = setTimeout(() => setWasOpen(isOpen), FADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, wasOpen]);

  // A fold that has always been open needs no animated views.
  if (!hasBeenClosed) return children;
  if (!isOpen && !isAnimating) return null;
  return (
    <FoldContent isOpen={isOpen} isAnimating={isAnimating}>
      {children}
    </FoldContent>
  );
}
