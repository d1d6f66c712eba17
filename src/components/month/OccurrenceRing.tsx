import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import type { IOccurrence } from '@/lib/types/occurrences';
import { buildRingPaths } from '@/utils/month/ringPaths';

const TRACK_OPACITY = 0.3;
const PREVIEW_OPACITY = 0.35;
const DIMMED_OPACITY = 0.5;

export interface IOccurrenceRingProps {
  occurrences: IOccurrence[];
  /** The outer diameter, in points. */
  size: number;
  strokeWidth?: number;
  isDimmed?: boolean;
}

/** A dial in miniature: the track, and an arc for each task. */
export function OccurrenceRing({
  occurrences,
  size,
  strokeWidth = 3,
  isDimmed
}: IOccurrenceRingProps): ReactElement {
  const { palette } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const arcOpacity = isDimmed ? DIMMED_OPACITY : 1;

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
      fill="none"
      strokeWidth={strokeWidth}
    >
      <Circle r={radius} stroke={palette.hairline} strokeOpacity={TRACK_OPACITY} />
      {buildRingPaths(occurrences, radius).map(({ key, color, isPreview, path }) => (
        <Path
          key={key}
          d={path}
          stroke={palette[color]}
          strokeOpacity={isPreview ? PREVIEW_OPACITY : arcOpacity}
        />
      ))}
    </Svg>
  );
}
