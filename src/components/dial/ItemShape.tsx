import { memo, type ReactElement, useId } from 'react';
import { Defs, Path, Text, TextPath } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { FONTS } from '@/lib/constants/fonts';
import type { TItemColor } from '@/lib/constants/palettes';
import type { IItemTimes, TItemState } from '@/lib/types/Item';
import { layOutArcLabel } from '@/utils/dial/arcLabels';
import { buildShape, getLabelColor } from '@/utils/dial/shapeStyles';

interface IItemShapeProps extends IItemTimes {
  title?: string;
  color: TItemColor;
  ringIndex: number;
  state: TItemState;
}

/** An arc with its title, or a dot. Its props are primitives, so it renders only when it changes. */
export const ItemShape = memo(function ItemShape({
  title,
  startMin,
  endMin,
  color,
  ringIndex,
  state
}: IItemShapeProps): ReactElement {
  const { palette } = useTheme();
  const baselineId = useId();
  const { path, fillOpacity, strokeWidth } = buildShape({ startMin, endMin }, ringIndex, state);
  const label =
    title && endMin !== null ? layOutArcLabel(title, startMin, endMin, ringIndex) : null;

  return (
    <>
      <Path
        d={path}
        fill={palette[color]}
        fillOpacity={fillOpacity}
        stroke={palette[color]}
        strokeWidth={strokeWidth}
      />
      {label && (
        <>
          <Defs>
            <Path id={baselineId} d={label.path} />
          </Defs>
          <Text
            fill={palette[getLabelColor(color, state)]}
            {...FONTS.roundedHeavy}
            fontSize={label.fontSize}
            textAnchor="middle"
          >
            <TextPath href={`#${baselineId}`} startOffset="50%">
              {label.text}
            </TextPath>
          </Text>
        </>
      )}
    </>
  );
});
