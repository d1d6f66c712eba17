import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { MotionView } from '@/components/views/MotionView';

export function FadeInView(viewProps: ViewProps): ReactElement {
  return <MotionView animation="fadeIn" {...viewProps} />;
}
