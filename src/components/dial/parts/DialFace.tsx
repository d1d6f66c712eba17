import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { clockAtom } from '@/atoms/clock';
import { draggedItemIdAtom } from '@/atoms/dial';
import { DialCanvas } from '@/components/dial/DialCanvas';
import { DialGlow } from '@/components/dial/DialGlow';
import { DialTrack } from '@/components/dial/DialTrack';
import { HourLabels } from '@/components/dial/HourLabels';
import { ItemShape } from '@/components/dial/ItemShape';
import { useTheme } from '@/hooks/useTheme';
import { HAND, RINGS } from '@/lib/constants/dial';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { buildRadialPath } from '@/utils/dial/paths';
import { getPoint } from '@/utils/dial/polar';
import type { IRingPlacement } from '@/utils/dial/ringPacking';
import { getItemState } from '@/utils/items/itemTimes';

import { PreviewShape } from './PreviewShape';

const TRACK_INNER_RADIUS = RINGS[0].radius - RINGS[0].width / 2;

interface IDialFaceProps {
  dayKey: TDayKey;
  placements: IRingPlacement<IOccurrence>[];
  scale: number;
}

/** Everything that the dial draws. It takes no input. */
export const DialFace = memo(function DialFace({
  dayKey,
  placements,
  scale
}: IDialFaceProps): ReactElement {
  const { palette } = useTheme();
  const clock = useAtomValue(clockAtom);
  const draggedItemId = useAtomValue(draggedItemIdAtom);

  const isToday = dayKey === clock.todayKey;
  const handTip = getPoint(clock.minuteOfDay, HAND.outerRadius);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {isToday && <DialGlow center={getPoint(clock.minuteOfDay, TRACK_INNER_RADIUS)} />}
      <DialCanvas>
        <DialTrack />
        {placements.map(({ item, ringIndex }) => (
          <ItemShape
            key={item.id}
            title={item.id === draggedItemId ? undefined : item.title}
            startMin={item.startMin}
            endMin={item.endMin}
            color={item.color}
            ringIndex={ringIndex}
            state={item.id === draggedItemId ? 'past' : getItemState(item, clock)}
          />
        ))}
        {isToday && (
          <>
            <Path
              d={buildRadialPath(clock.minuteOfDay, HAND.innerRadius, TRACK_INNER_RADIUS)}
              stroke={palette.text}
              strokeWidth={2.5}
              strokeLinecap="round"
            />

            {/* The hand is faint where it crosses the track, so a title stays legible. */}
            <Path
              d={buildRadialPath(clock.minuteOfDay, TRACK_INNER_RADIUS, HAND.outerRadius)}
              stroke={palette.text}
              strokeWidth={2.5}
              strokeOpacity={0.4}
            />
            <Circle testID="hand" cx={handTip.x} cy={handTip.y} r={5} fill={palette.text} />
          </>
        )}
      </DialCanvas>
      <HourLabels scale={scale} />
      <PreviewShape dayKey={dayKey} />
    </View>
  );
});
