import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { groupValues } from '@/utils/collections';
import type { IStroke } from '@/utils/month/ringStrokes';

interface IStrokeCanvasProps {
  width: number;
  height: number;
  strokes: IStroke[];
}

/** Draws the strokes of each style as one path, because every path is a native view. */
export function StrokeCanvas({ width, height, strokes }: IStrokeCanvasProps): ReactElement {
  const { palette } = useTheme();
  const strokesByStyle = groupValues(
    strokes,
    (stroke) => `${stroke.color} ${stroke.width} ${stroke.opacity} ${stroke.lineCap}`
  );

  return (
    <Svg aria-hidden width={width} height={height} fill="none">
      {[...strokesByStyle].map(([styleKey, group]) => (
        <Path
          key={styleKey}
          d={group.map(({ path }) => path).join('')}
          stroke={palette[group[0].color]}
          strokeWidth={group[0].width}
          strokeOpacity={group[0].opacity}
          strokeLinecap={group[0].lineCap}
        />
      ))}
    </Svg>
  );
}
