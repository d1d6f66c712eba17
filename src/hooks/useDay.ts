import { useAtomValue } from 'jotai';

import { getDayAtom } from '@/atoms/days';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';

export function useDay(dayKey: TDayKey): IOccurrence[] {
  return useAtomValue(getDayAtom(dayKey));
}
