import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TDayKey } from '@/lib/types/calendar';
import { isInRange, type TDayRange } from '@/utils/month/dayRanges';

interface IRangeBandProps {
  week: (TDayKey | null)[];
  range: TDayRange;
}

/** Tints the days of `week` that lie in `range`. */
export function RangeBand({ week, range }: IRangeBandProps): ReactElement | null {
  const dayKeys = week.filter((dayKey) => dayKey && isInRange(range, dayKey));
  if (dayKeys.length === 0) return null;

  const columnPercent = 100 / week.length;
  return (
    <View
      className="absolute inset-y-px rounded-full bg-accent opacity-15"
      style={{
        left: `${week.indexOf(dayKeys[0]) * columnPercent}%`,
        width: `${dayKeys.length * columnPercent}%`
      }}
    />
  );
}
