import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { draggedArcAtom } from '@/atoms/dial';
import { useTheme } from '@/hooks/useTheme';
import type { IDialProposal } from '@/lib/types/dial';
import type { IItemTimes } from '@/lib/types/Item';
import { type IDragSubject, PROPOSAL_KEY } from '@/utils/dial/dragSubjects';
import { buildHandlesPath } from '@/utils/dial/handles';

import { DashedArc } from './DashedArc';
import { DialCanvas } from './DialCanvas';
import { DraggedArc } from './DraggedArc';

interface IDragLayerProps {
  draggedTimes: SharedValue<IItemTimes | null>;
  handleOwners: IDragSubject[];
  proposal?: IDialProposal;
}

/** Draws the proposal, the handles and the dragged arc. A drag repaints this layer alone. */
export function DragLayer({
  draggedTimes,
  handleOwners,
  proposal
}: IDragLayerProps): ReactElement | null {
  const { palette } = useTheme();
  const draggedArc = useAtomValue(draggedArcAtom);
  if (!draggedArc && handleOwners.length === 0) return null;

  const handleStyle = { fill: palette.switchThumb, stroke: palette.secondary, strokeWidth: 1 };
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <DialCanvas>
        {proposal && draggedArc?.key !== PROPOSAL_KEY && (
          <DashedArc testID="proposal-arc" times={proposal.times} color={proposal.color} />
        )}
        {draggedArc ? (
          <DraggedArc arc={draggedArc} draggedTimes={draggedTimes} handleStyle={handleStyle} />
        ) : (
          <Path testID="handles" d={handleOwners.map(buildHandlesPath).join('')} {...handleStyle} />
        )}
      </DialCanvas>
    </View>
  );
}
