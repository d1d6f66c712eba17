import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useDay } from '@/hooks/useDay';
import { DIAL_SIZE } from '@/lib/constants/dial';
import type { TDayKey } from '@/lib/types/calendar';
import { packRings } from '@/utils/dial/ringPacking';

import { DialFace } from './parts/DialFace';

interface IDialPreviewProps {
  dayKey: TDayKey;
  size: number;
}

/** A dial without controls. It keeps a draft's ghost arc in view above the item editor. */
export function DialPreview({ dayKey, size }: IDialPreviewProps): ReactElement {
  const items = useDay(dayKey);
  const { placements } = useMemo(() => packRings(items), [items]);
  return (
    <View style={{ width: size, height: size }}>
      <DialFace dayKey={dayKey} placements={placements} scale={size / DIAL_SIZE} />
    </View>
  );
}
