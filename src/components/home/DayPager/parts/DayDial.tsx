import { useAtom, useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';

import { isSleepArcShownAtom, sleepTimesAtom } from '@/atoms/onboarding';
import { Dial } from '@/components/dial/Dial';
import { useDay } from '@/hooks/useDay';
import type { TDayKey } from '@/lib/types/calendar';
import { SLEEP_COLOR } from '@/utils/onboarding/cards';

interface IDayDialProps {
  dayKey: TDayKey;
  size: number;
}

export const DayDial = memo(function DayDial({ dayKey, size }: IDayDialProps): ReactElement {
  const items = useDay(dayKey);
  const isSleepArcShown = useAtomValue(isSleepArcShownAtom);
  const [times, setTimes] = useAtom(sleepTimesAtom);

  return (
    <Dial
      dayKey={dayKey}
      items={items}
      size={size}
      proposal={isSleepArcShown ? { times, color: SLEEP_COLOR, onChange: setTimes } : undefined}
    />
  );
});
