import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useDialDrag } from '@/hooks/dial/useDialDrag';
import { useDialLayout } from '@/hooks/dial/useDialLayout';
import { useDialSurface } from '@/hooks/dial/useDialSurface';
import { DIAL_SIZE } from '@/lib/constants/dial';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDialProposal } from '@/lib/types/dial';
import type { IOccurrence } from '@/lib/types/occurrences';

import { DialCenter } from './parts/DialCenter';
import { DialTargets } from './parts/DialTargets';
import { DraggedChip } from './parts/DraggedChip';
import { DragLayer } from './parts/DragLayer';
import { LiveFace } from './parts/LiveFace';

interface IDialProps {
  dayKey: TDayKey;
  items: IOccurrence[];
  /** The side of the square, in points. */
  size: number;
  proposal?: IDialProposal;
}

/** The interactive dial of the selected day. Only one is mounted at a time. */
export const Dial = memo(function Dial({
  dayKey,
  items,
  size,
  proposal
}: IDialProps): ReactElement {
  const scale = size / DIAL_SIZE;
  const { entries, overflow } = useDialLayout(items, scale);
  const { viewRef, draggedTimes, offRingPoint } = useDialSurface();
  const { gesture, handleOwners } = useDialDrag({ dayKey, entries, proposal, scale, draggedTimes });

  return (
    <View ref={viewRef} testID="dial" style={{ width: size, height: size }}>
      <LiveFace dayKey={dayKey} entries={entries} scale={scale} hasTestIds />
      <DragLayer draggedTimes={draggedTimes} handleOwners={handleOwners} proposal={proposal} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="absolute inset-0">
          <DialTargets dayKey={dayKey} items={items} entries={entries} scale={scale} />
        </View>
      </GestureDetector>
      <DialCenter dayKey={dayKey} items={items} overflow={overflow} scale={scale} />
      <DraggedChip point={offRingPoint} scale={scale} />
    </View>
  );
});
