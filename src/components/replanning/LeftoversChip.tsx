import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { todayKeyAtom } from '@/atoms/clock';
import { leftoverCountAtom } from '@/atoms/replanning';
import { Chip } from '@/components/buttons/Chip';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';

/** "3 from yesterday", on today alone. */
export function LeftoversChip({ dayKey }: { dayKey: TDayKey }): ReactElement | null {
  const { getText } = useLocalizer();
  const { openScreen } = useScreens();
  const todayKey = useAtomValue(todayKeyAtom);
  const count = useAtomValue(leftoverCountAtom);
  if (dayKey !== todayKey || count === 0) return null;

  return (
    <Chip
      label={getText('leftovers.chip', { count })}
      onPress={() => openScreen(ERoute.LEFTOVERS)}
    />
  );
}
