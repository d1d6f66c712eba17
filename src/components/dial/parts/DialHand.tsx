import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { HAND, TRACK } from '@/lib/constants/dial';
import { buildRadialPath } from '@/utils/dial/paths';
import { getPoint } from '@/utils/dial/polar';

const SOLID_INNER_RADIUS = TRACK.radius - TRACK.width / 2 - 2;

interface IDialHandProps {
  minuteOfDay: number;
  testID?: string;
}

/** Solid across the ring, and faint where it crosses titles. */
export function DialHand({ minuteOfDay, testID }: IDialHandProps): ReactElement {
  const { palette } = useTheme();
  const tip = getPoint(minuteOfDay, HAND.outerRadius);
  return (
    <>
      <Path
        d={buildRadialPath(minuteOfDay, HAND.innerRadius, SOLID_INNER_RADIUS)}
        stroke={palette.text}
        strokeOpacity={0.3}
        strokeWidth={1}
      />
      <Path
        d={buildRadialPath(minuteOfDay, SOLID_INNER_RADIUS, HAND.outerRadius)}
        stroke={palette.text}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Circle testID={testID} cx={tip.x} cy={tip.y} r={4.2} fill={palette.text} />
    </>
  );
}
