import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { DIAL_SIZE } from '@/lib/constants/dial';
import type { IPoint } from '@/utils/dial/polar';

const PEAK_OPACITY = { dark: 0.2, light: 0.55 };
const RADIUS_RATIO = 0.72;
const FALLOFF = [1, 0.62, 0.28, 0.08, 0];

/** The soft light: a disc that is centered on `center` and is free to overhang the dial. */
export function DialGlow({ center }: { center: IPoint }): ReactElement {
  const { palette, scheme } = useTheme();
  const gradientId = useId();
  return (
    <Svg
      viewBox="-1 -1 2 2"
      width="100%"
      height="100%"
      style={{
        position: 'absolute',
        left: `${(center.x / DIAL_SIZE) * 100}%`,
        top: `${(center.y / DIAL_SIZE) * 100}%`
      }}
    >
      <Defs>
        <RadialGradient id={gradientId}>
          {FALLOFF.map((strength, stopIndex) => (
            <Stop
              key={stopIndex}
              offset={stopIndex / (FALLOFF.length - 1)}
              stopColor={palette.glow}
              stopOpacity={strength * PEAK_OPACITY[scheme]}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Circle r={RADIUS_RATIO} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
