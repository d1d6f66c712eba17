import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  css,
  type CSSAnimationKeyframes,
  type CSSAnimationProperties,
  cubicBezier
} from 'react-native-reanimated';

import { isMotionReducedAtom } from '@/atoms/motion';
import { FADE_DURATION_MS } from '@/lib/constants/layout';

const SLIDE_IN_DURATION_MS = 260;
const OFF_SCREEN = { transform: [{ translateY: '100%' as const }] };
const ON_SCREEN = { transform: [{ translateY: '0%' as const }] };

function createAnimation(keyframes: CSSAnimationKeyframes): CSSAnimationProperties {
  return {
    animationName: css.keyframes(keyframes),
    animationDuration: FADE_DURATION_MS,
    animationFillMode: 'backwards'
  };
}

// Only an exit holds its last frame. A held animation stays active, and is applied on every commit.
function createExitAnimation(keyframes: CSSAnimationKeyframes): CSSAnimationProperties {
  return { ...createAnimation(keyframes), animationFillMode: 'forwards' };
}

const ANIMATIONS = {
  fadeIn: createAnimation({ from: { opacity: 0 }, to: { opacity: 1 } }),
  fadeOut: createExitAnimation({ from: { opacity: 1 }, to: { opacity: 0 } }),
  slideIn: {
    ...createAnimation({ from: OFF_SCREEN, to: ON_SCREEN }),
    animationDuration: SLIDE_IN_DURATION_MS,
    animationTimingFunction: cubicBezier(0.2, 0.9, 0.3, 1)
  },
  slideOut: {
    ...createExitAnimation({ from: ON_SCREEN, to: OFF_SCREEN }),
    animationTimingFunction: 'ease-in'
  }
} satisfies Record<string, CSSAnimationProperties>;

interface IMotionViewProps extends ViewProps {
  animation: keyof typeof ANIMATIONS;
}

/** Plays `animation` on mount and whenever it changes, unless Reduce Motion is on. */
export function MotionView({ animation, style, ...viewProps }: IMotionViewProps): ReactElement {
  const isMotionReduced = useAtomValue(isMotionReducedAtom);
  return (
    <Animated.View style={[style, !isMotionReduced && ANIMATIONS[animation]]} {...viewProps} />
  );
}
