import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { todayKeyAtom } from '@/atoms/clock';
import { daysOffAtom } from '@/atoms/routines';
import { Chip } from '@/components/buttons/Chip';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import { isInRange } from '@/utils/month/dayRanges';
import { describeDayRanges } from '@/utils/month/describeDays';

/** Names the days off that include `dayKey`, and opens them. It is absent on any other day. */
export function DaysOffChip({ dayKey }: { dayKey: TDayKey }): ReactElement | null {
  const localizer = useLocalizer();
  const { openScreen } = useScreens();
  const todayKey = useAtomValue(todayKeyAtom);
  const daysOff = useAtomValue(daysOffAtom).find(({ range }) => isInRange(range, dayKey));
  if (!daysOff) return null;

  const dates = describeDayRanges([daysOff.range], todayKey, localizer);
  return (
    <Chip
      label={localizer.getText('daysOff.chip', { dates })}
      onPress={() => openScreen(ERoute.DAYS_OFF, { daysOffId: daysOff.id })}
    />
  );
}
