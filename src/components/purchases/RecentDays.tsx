import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { DayRing } from '@/components/month/DayRing';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { createDayReader } from '@/services/days';
import { listRecentDayKeys } from '@/utils/purchases/recentDays';

const LARGE_RING = { size: 104, strokeWidth: 9 };
const COMPACT_RING = { size: 56, strokeWidth: 6 };

/** The user's own last three days. The compact size fits in a sheet's header. */
export function RecentDays({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const runtime = useRuntime();
  const { formatDay } = useLocalizer();
  const [dayKeys] = useState(() =>
    listRecentDayKeys(runtime.store.get(todayKeyAtom), createDayReader(runtime))
  );

  return (
    <View
      aria-hidden
      testID="recent-days"
      className={`flex-row justify-center ${isCompact ? 'gap-2' : 'gap-3.5 pb-3'}`}
    >
      {dayKeys.map((dayKey) => (
        <View key={dayKey} className="items-center justify-center">
          <DayRing dayKey={dayKey} {...(isCompact ? COMPACT_RING : LARGE_RING)} />
          <AppText variant="chip" color="secondary" allowFontScaling={false} className="absolute">
            {formatDay(dayKey, 'weekdayShort')}
          </AppText>
        </View>
      ))}
    </View>
  );
}
