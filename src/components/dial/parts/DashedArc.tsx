import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { TRACK } from '@/lib/constants/dial';
import type { TItemColor } from '@/lib/constants/palettes';
import type { IItemTimes } from '@/lib/types/Item';
import { buildShapePath } from '@/utils/dial/shapeGeometry';

interface IDashedArcProps {
  times: IItemTimes;
  color: TItemColor;
  /** Makes the arc stand out above other arcs and through a scrim. */
  isEmphasized?: boolean;
  testID: string;
}

/** Draws times that are not saved yet. */
export function DashedArc({ times, color, isEmphasized, testID }: IDashedArcProps): ReactElement {
  const { palette } = useTheme();
  return (
    <Path
      testID={testID}
      d={buildShapePath(times, TRACK)}
      fill={palette[color]}
      fillOpacity={isEmphasized ? 0.6 : 0.22}
      stroke={palette[isEmphasized ? 'text' : color]}
      strokeWidth={1.6}
      strokeDasharray="4 4"
    />
  );
}
