import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/lib/constants/layout';
import { clampNumber } from '@/utils/numbers';

/** Returns the factor by which the room for text grows with the system's text size. */
export function useFontScale(): number {
  return clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
