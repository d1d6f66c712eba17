import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { todayKeyAtom } from '@/atoms/clock';
import { freeUntilMinAtom } from '@/atoms/replanning';
import { Chip } from '@/components/buttons/Chip';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { TDayKey } from '@/lib/types/calendar';

/** "Free until 11:30", between two of today's tasks. */
export function FreeUntilChip({ dayKey }: { dayKey: TDayKey }): ReactElement | null {
  const { getText, formatTime } = useLocalizer();
  const todayKey = useAtomValue(todayKeyAtom);
  const freeUntilMin = useAtomValue(freeUntilMinAtom);
  if (dayKey !== todayKey || freeUntilMin === null) return null;

  return <Chip label={getText('replan.freeUntil', { time: formatTime(freeUntilMin) })} />;
}
