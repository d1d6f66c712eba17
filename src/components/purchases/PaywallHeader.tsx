import { atom, useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { entitlementAtom, isSubscriptionUncheckedAtom } from '@/atoms/access';
import { todayKeyAtom } from '@/atoms/clock';
import { DayRing } from '@/components/month/DayRing';
import { AppText } from '@/components/text/AppText';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { createDayReader } from '@/services/days';
import { listRecentDayKeys } from '@/utils/purchases/recentDays';

const LARGE_RING = { size: 100, strokeWidth: 9 };
const SMALL_RING = { size: 60, strokeWidth: 6 };
const MIN_LARGE_RING_WINDOW = { width: 375, height: 800 };

const accessStateAtom = atom((get) =>
  get(isSubscriptionUncheckedAtom) ? 'unchecked' : get(entitlementAtom).status
);

/** The user's own last three days, and what buying gives. */
export function PaywallHeader(): ReactElement {
  const runtime = useRuntime();
  const { getText, formatDay } = useLocalizer();
  const { width, height } = useWindowLayout();
  const accessState = useAtomValue(accessStateAtom);
  const [dayKeys] = useState(() =>
    listRecentDayKeys(runtime.store.get(todayKeyAtom), createDayReader(runtime))
  );

  const ring =
    width >= MIN_LARGE_RING_WINDOW.width && height >= MIN_LARGE_RING_WINDOW.height
      ? LARGE_RING
      : SMALL_RING;
  return (
    <View className="gap-1 pb-3">
      <View aria-hidden testID="recent-days" className="flex-row justify-center gap-3.5 pb-2">
        {dayKeys.map((dayKey) => (
          <View key={dayKey} className="items-center justify-center">
            <DayRing dayKey={dayKey} {...ring} />
            <AppText variant="chip" color="secondary" allowFontScaling={false} className="absolute">
              {formatDay(dayKey, 'weekdayShort')}
            </AppText>
          </View>
        ))}
      </View>
      <AppText role="heading" variant="display" className="text-center" style={{ fontSize: 23 }}>
        {getText('paywall.title')}
      </AppText>
      <AppText variant="subtitle" color="secondary" className="text-center">
        {getText(`paywall.intro.${accessState}`)}
      </AppText>
    </View>
  );
}
