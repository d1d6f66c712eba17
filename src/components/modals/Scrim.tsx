import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { markTouchHandledAtom } from '@/atoms/touchShield';
import { MotionView } from '@/components/views/MotionView';

interface IScrimProps {
  isClosing?: boolean;
  onPress: () => void;
}

/** Dims what is behind a sheet or a dialog. Assistive technology uses the Close button instead. */
export function Scrim({ isClosing, onPress }: IScrimProps): ReactElement {
  const markTouchHandled = useSetAtom(markTouchHandledAtom);

  function handlePress(): void {
    markTouchHandled();
    onPress();
  }

  return (
    <MotionView animation={isClosing ? 'fadeOut' : 'fadeIn'} style={StyleSheet.absoluteFill}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="flex-1 bg-scrim"
        onPress={handlePress}
      />
    </MotionView>
  );
}
