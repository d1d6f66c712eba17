import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useDialDrag } from '@/hooks/dial/useDialDrag';
import { DIAL_SIZE } from '@/lib/constants/dial';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { packRings } from '@/utils/dial/ringPacking';

import { DialCenter } from './parts/DialCenter';
import { DialFace } from './parts/DialFace';
import { DialTargets } from './parts/DialTargets';

interface IDialProps {
  dayKey: TDayKey;
  items: IOccurrence[];
  /** The side of the square, in points. */
  size: number;
}

export function Dial({ dayKey, items, size }: IDialProps): ReactElement {
  const { placements, overflow } = useMemo(() => packRings(items), [items]);
  const scale = size / DIAL_SIZE;
  const dragGesture = useDialDrag(placements, scale);

  return (
    <View testID="dial" style={{ width: size, height: size }}>
      <DialFace dayKey={dayKey} placements={placements} scale={scale} />
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} className="absolute inset-0">
          <DialTargets dayKey={dayKey} items={items} placements={placements} scale={scale} />
        </View>
      </GestureDetector>
      <DialCenter dayKey={dayKey} items={items} overflow={overflow} scale={scale} />
    </View>
  );
}
