import { atom } from 'jotai';
import { AccessibilityInfo } from 'react-native';

/** Follows the system's Reduce Motion setting. */
export const isMotionReducedAtom = atom(false);

isMotionReducedAtom.onMount = (setIsMotionReduced) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    setIsMotionReduced
  );
  return () => subscription.remove();
};
