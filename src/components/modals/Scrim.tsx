import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { markTouchHandledAtom } from '@/atoms/touchShield';

/** Dims what is behind a sheet or a dialog. Assistive technology uses the Close button instead. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const markTouchHandled = useSetAtom(markTouchHandledAtom);

  function handlePress(): void {
    markTouchHandled();
    onPress();
  }

  return (
    <Pressable accessible={false} tabIndex={-1} className="flex-1 bg-scrim" onPress={handlePress} />
  );
}
