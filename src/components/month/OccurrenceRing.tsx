import type { ReactElement } from 'react';

import { StrokeCanvas } from '@/components/month/StrokeCanvas';
import type { IOccurrence } from '@/lib/types/occurrences';
import { buildRingStrokes } from '@/utils/month/ringStrokes';

export interface IOccurrenceRingProps {
  occurrences: IOccurrence[];
  /** The outer diameter, in points. */
  size: number;
  strokeWidth?: number;
  isDimmed?: boolean;
}

/** A dial in miniature: the track, and an arc for each task. */
export function OccurrenceRing({
  size,
  strokeWidth = 3,
  ...ring
}: IOccurrenceRingProps): ReactElement {
  const strokes = buildRingStrokes({
    ...ring,
    center: { x: size / 2, y: size / 2 },
    radius: (size - strokeWidth) / 2,
    width: strokeWidth
  });
  return <StrokeCanvas width={size} height={size} strokes={strokes} />;
}
