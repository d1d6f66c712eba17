import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { RINGS } from '@/lib/constants/dial';
import type { TItemColor } from '@/lib/constants/palettes';
import type { TAppearance } from '@/lib/types/dial';
import type { IItemTimes } from '@/lib/types/Item';
import { buildWedgePath } from '@/utils/dial/paths';
import { buildShape, getWedgeOpacity } from '@/utils/dial/shapeStyles';

interface IItemShapeProps extends IItemTimes {
  color: TItemColor;
  ringIndex: number;
  appearance: TAppearance;
  gradientId: string;
}

/** An arc with its wedge, or a dot. Its props are primitives, so it renders only when it changes. */
export const ItemShape = memo(function ItemShape({
  startMin,
  endMin,
  color,
  ringIndex,
  appearance,
  gradientId
}: IItemShapeProps): ReactElement {
  const { palette, scheme } = useTheme();
  const { path, ...style } = buildShape({ startMin, endMin }, ringIndex, appearance);

  return (
    <>
      {endMin !== null && (
        <Path
          d={buildWedgePath(startMin, endMin, RINGS[ringIndex])}
          fill={`url(#${gradientId})`}
          opacity={getWedgeOpacity(appearance, scheme)}
        />
      )}
      <Path d={path} fill={palette[color]} stroke={palette[color]} {...style} />
    </>
  );
});
