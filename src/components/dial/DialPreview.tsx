import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDialLayout } from '@/hooks/dial/useDialLayout';
import { useDay } from '@/hooks/useDay';
import { DIAL_SIZE } from '@/lib/constants/dial';
import type { TDayKey } from '@/lib/types/calendar';

import { LiveFace } from './parts/LiveFace';

interface IDialPreviewProps {
  dayKey: TDayKey;
  size: number;
}

/** A dial without controls or a center. */
export function DialPreview({ dayKey, size }: IDialPreviewProps): ReactElement {
  const scale = size / DIAL_SIZE;
  const { entries } = useDialLayout(useDay(dayKey), scale);
  return (
    <View style={{ width: size, height: size }}>
      <LiveFace dayKey={dayKey} entries={entries} scale={scale} />
    </View>
  );
}
