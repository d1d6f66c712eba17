import { memo, type ReactElement } from 'react';
import { Defs, RadialGradient, Stop } from 'react-native-svg';

import { TRACK, WEDGE_INNER_RADIUS } from '@/lib/constants/dial';
import { PALETTES, type TItemColor } from '@/lib/constants/palettes';

const OUTER_RADIUS = TRACK.radius - TRACK.width / 2;

interface IWedgeGradientProps {
  id: string;
  color: TItemColor;
}

/** Fades from the ring to the center. It uses the dark theme's brighter colors in both themes. */
export const WedgeGradient = memo(function WedgeGradient({
  id,
  color
}: IWedgeGradientProps): ReactElement {
  const stopColor = PALETTES.dark[color];
  return (
    <Defs>
      <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={OUTER_RADIUS}>
        <Stop offset={WEDGE_INNER_RADIUS / OUTER_RADIUS} stopColor={stopColor} stopOpacity={0} />
        <Stop offset={1} stopColor={stopColor} stopOpacity={1} />
      </RadialGradient>
    </Defs>
  );
});
