import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { DIAL_VIEW_BOX } from '@/lib/constants/dial';

/** One layer of the dial, in dial units. Layers are separate so that each repaints alone. */
export function DialCanvas({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg viewBox={DIAL_VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
