import { RINGS } from '@/lib/constants/dial';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import { buildArcPath } from '@/utils/dial/paths';
import { convertMinutesToLength, RADIANS_PER_MINUTE } from '@/utils/dial/polar';
import { truncateText } from '@/utils/textWidth';

const FONT_SIZES_BY_RING = [11.5, 10, 8.5];
const LABEL_PADDING = 6;

// Longer straight text would leave the curved arc.
const MAX_STRAIGHT_LENGTH = 84;

// The baseline is this far from the ring's center line, which centers lowercase text on it.
const BASELINE_OFFSET_EM = 0.34;

interface IFittedTitle {
  text: string;
  fontSize: number;
}

function fitTitle(
  title: string,
  durationMin: number,
  ringIndex: number,
  maxLength = Infinity
): IFittedTitle | null {
  const fontSize = FONT_SIZES_BY_RING[ringIndex];
  const length = Math.min(
    convertMinutesToLength(durationMin, RINGS[ringIndex].radius) - LABEL_PADDING,
    maxLength
  );
  const text = truncateText(title, length / fontSize);
  return text === null ? null : { text, fontSize };
}

// Text on the lower half runs counterclockwise, so that it is never upside down.
function isOnLowerHalf(minuteOfDay: number): boolean {
  return Math.abs(minuteOfDay - MINUTES_PER_DAY / 2) < MINUTES_PER_DAY / 4;
}

/** Fits `title` to an arc and returns the baseline that it follows, or null if it does not fit. */
export function layOutArcLabel(
  title: string,
  startMin: number,
  endMin: number,
  ringIndex: number
): (IFittedTitle & { path: string }) | null {
  const label = fitTitle(title, endMin - startMin, ringIndex);
  if (!label) return null;

  const { radius } = RINGS[ringIndex];
  const baselineOffset = label.fontSize * BASELINE_OFFSET_EM;
  const path = isOnLowerHalf((startMin + endMin) / 2)
    ? buildArcPath(endMin, startMin, radius + baselineOffset)
    : buildArcPath(startMin, endMin, radius - baselineOffset);
  return { ...label, path };
}

/** Like `layOutArcLabel`, for straight text that is rotated by `rotation` radians. */
export function layOutStraightLabel(
  title: string,
  startMin: number,
  endMin: number,
  ringIndex: number
): (IFittedTitle & { rotation: number }) | null {
  const label = fitTitle(
    title,
    endMin - startMin,
    ringIndex,
    MAX_STRAIGHT_LENGTH / (1 + ringIndex / 2)
  );
  const middleMin = (startMin + endMin) / 2;
  return (
    label && {
      ...label,
      rotation: middleMin * RADIANS_PER_MINUTE + (isOnLowerHalf(middleMin) ? Math.PI : 0)
    }
  );
}
