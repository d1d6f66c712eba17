import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { BRAND_MARK } from '@/lib/constants/brand';
import { buildArcPath } from '@/utils/dial/paths';
import { getPoint } from '@/utils/dial/polar';

export function BrandMark({ size }: { size: number }): ReactElement {
  const { palette } = useTheme();
  const { arcs, dotMin, radius, strokeWidth } = BRAND_MARK;
  const dot = getPoint(dotMin, radius);
  return (
    <Svg aria-hidden viewBox="-50 -50 100 100" width={size} height={size}>
      {arcs.map(({ startMin, endMin, color }) => (
        <Path
          key={color}
          d={buildArcPath(startMin, endMin, radius)}
          fill="none"
          stroke={palette[color]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      ))}
      <Circle cx={dot.x} cy={dot.y} r={strokeWidth / 2} fill={palette.text} />
    </Svg>
  );
}
