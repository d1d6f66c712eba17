import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import type { IOccurrence } from '@/lib/types/occurrences';
import { type IDialLayout, layOutDial } from '@/utils/dial/dialLayout';
import { getTitleFontSizes } from '@/utils/dial/fontSizes';

// Below this many points per dial unit, a legible title would hold about five letters.
const MIN_TITLED_SCALE = 0.45;

export function useDialLayout(items: IOccurrence[], scale: number): IDialLayout {
  const clock = useAtomValue(clockAtom);
  const { fontScale } = useWindowDimensions();
  return useMemo(() => {
    const fontSizes = scale < MIN_TITLED_SCALE ? null : getTitleFontSizes(scale, fontScale);
    return layOutDial(items, clock, fontSizes);
  }, [items, clock, scale, fontScale]);
}
