import { useAtomValue } from 'jotai';

import { clockAtom } from '@/atoms/clock';
import { useDay } from '@/hooks/useDay';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { addDays } from '@/utils/dayKeys';
import { describeOtherDay, describeToday, type IDayContent } from '@/utils/dial/centerContent';

export function useCenterContent(dayKey: TDayKey, items: IOccurrence[]): IDayContent {
  const localizer = useLocalizer();
  const clock = useAtomValue(clockAtom);
  const tomorrowItems = useDay(addDays(clock.todayKey, 1));
  return dayKey === clock.todayKey
    ? describeToday(items, tomorrowItems, clock, localizer)
    : describeOtherDay(dayKey, items, clock.todayKey, localizer);
}
