import { useAtomValue } from 'jotai';

import { allDayEventsAtom } from '@/atoms/allDayEvents';
import type { TDayKey } from '@/lib/types/calendar';
import { isInRange } from '@/utils/month/dayRanges';

/** Lists the all-day events on `dayKey`, and those of 24 hours or more. */
export function useAllDayEvents(dayKey: TDayKey): { id: string; title: string }[] {
  return useAtomValue(allDayEventsAtom).filter((event) => isInRange(event, dayKey));
}
