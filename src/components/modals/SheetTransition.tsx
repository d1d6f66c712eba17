import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { MotionView } from '@/components/views/MotionView';
import { useIsClosing } from '@/hooks/useIsClosing';
import { useTouchShield } from '@/hooks/useTouchShield';

interface ISheetTransitionProps extends ViewProps {
  effect: 'fade' | 'slide';
}

/** Animates in on mount and out when its screen closes, without a render of its children. */
export function SheetTransition({ effect, ...viewProps }: ISheetTransitionProps): ReactElement {
  const isClosing = useIsClosing();
  useTouchShield(isClosing);
  return <MotionView animation={isClosing ? `${effect}Out` : `${effect}In`} {...viewProps} />;
}
