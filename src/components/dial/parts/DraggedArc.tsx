import { type ReactElement, useId } from 'react';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import type { IDraggedArc } from '@/atoms/dial';
import { useTheme } from '@/hooks/useTheme';
import { RINGS } from '@/lib/constants/dial';
import type { IItemTimes } from '@/lib/types/Item';
import { buildHandlesPath } from '@/utils/dial/handles';
import { buildWedgePath } from '@/utils/dial/paths';
import { getSpan } from '@/utils/dial/ringPacking';
import { buildShapePath } from '@/utils/dial/shapeGeometry';
import { getWedgeOpacity } from '@/utils/dial/shapeStyles';

import { WedgeGradient } from './WedgeGradient';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = 'M0 0';

interface IDraggedArcProps {
  arc: IDraggedArc;
  draggedTimes: SharedValue<IItemTimes | null>;
  handleStyle: PathProps;
}

/** Follows `draggedTimes` on the UI thread, without rendering. A split task is drawn whole. */
export function DraggedArc({ arc, draggedTimes, handleStyle }: IDraggedArcProps): ReactElement {
  const { palette, scheme } = useTheme();
  const gradientId = useId();
  const { ringIndex, edges, color } = arc;
  const ring = RINGS[ringIndex];

  // A reminder casts a wedge too, because the finger hides its dot.
  const wedgeProps = useAnimatedProps(() => {
    const times = draggedTimes.get();
    const span = times && getSpan(times);
    return { d: span ? buildWedgePath(span.fromMin, span.toMin, ring) : EMPTY_PATH };
  });
  const shapeProps = useAnimatedProps(() => {
    const times = draggedTimes.get();
    return { d: times ? buildShapePath(times, ring) : EMPTY_PATH };
  });
  const handleProps = useAnimatedProps(() => {
    const times = draggedTimes.get();
    return { d: (times && buildHandlesPath({ times, ringIndex, edges })) || EMPTY_PATH };
  });

  return (
    <>
      <WedgeGradient id={gradientId} color={color} />
      <AnimatedPath
        animatedProps={wedgeProps}
        fill={`url(#${gradientId})`}
        opacity={getWedgeOpacity('current', scheme)}
      />
      <AnimatedPath testID="dragged-arc" animatedProps={shapeProps} fill={palette[color]} />
      <AnimatedPath animatedProps={handleProps} {...handleStyle} />
    </>
  );
}
