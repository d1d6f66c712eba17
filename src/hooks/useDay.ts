import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { createDayPlanAtom, type IDayPlan } from '@/atoms/days';
import type { TDayKey } from '@/lib/types/calendar';

export function useDay(dayKey: TDayKey): IDayPlan {
  return useAtomValue(useMemo(() => createDayPlanAtom(dayKey), [dayKey]));
}
