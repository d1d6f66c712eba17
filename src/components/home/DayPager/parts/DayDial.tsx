import { memo, type ReactElement } from 'react';

import { Dial } from '@/components/dial/Dial';
import { useDay } from '@/hooks/useDay';
import type { TDayKey } from '@/lib/types/calendar';

interface IDayDialProps {
  dayKey: TDayKey;
  size: number;
}

export const DayDial = memo(function DayDial({ dayKey, size }: IDayDialProps): ReactElement {
  const items = useDay(dayKey);
  return <Dial dayKey={dayKey} items={items} size={size} />;
});
