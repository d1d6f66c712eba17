import type { ViewStyle } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/lib/constants/layout';
import { DAYS_PER_WEEK } from '@/lib/constants/time';

/** Fits seven touch targets. On a narrow phone, the view extends into its parent's padding. */
export const WEEK_WIDTH_STYLE: ViewStyle = {
  width: '100%',
  minWidth: DAYS_PER_WEEK * TOUCH_TARGET_SIZE,
  alignSelf: 'center'
};
