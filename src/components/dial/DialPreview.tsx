import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { useCenterContent } from '@/hooks/dial/useCenterContent';
import { useDialLayout } from '@/hooks/dial/useDialLayout';
import { useDay } from '@/hooks/useDay';
import { DIAL_SIZE } from '@/lib/constants/dial';
import { addDays } from '@/utils/dayKeys';
import { getCenterBox } from '@/utils/dial/viewCoordinates';

import { CenterText } from './parts/CenterText';
import { LiveFace } from './parts/LiveFace';

interface IDialPreviewProps {
  /** Days after the selected day. */
  dayOffset: number;
  size: number;
}

/** A dial without controls, for the day that a swipe reveals. */
export function DialPreview({ dayOffset, size }: IDialPreviewProps): ReactElement {
  const dayKey = addDays(useAtomValue(selectedDayKeyAtom), dayOffset);
  const scale = size / DIAL_SIZE;
  const items = useDay(dayKey);
  const { entries } = useDialLayout(items, scale);
  const content = useCenterContent(dayKey, items);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <LiveFace dayKey={dayKey} entries={entries} scale={scale} />
      <View className="absolute items-center justify-center" style={getCenterBox(scale)}>
        <CenterText content={content} scale={scale} />
      </View>
    </View>
  );
}
