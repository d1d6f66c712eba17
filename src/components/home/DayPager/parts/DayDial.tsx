import { useAtom, useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';

import { isSleepArcShownAtom, sleepTimesAtom } from '@/atoms/onboarding';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { Dial } from '@/components/dial/Dial';
import { useDay } from '@/hooks/useDay';
import { SLEEP_COLOR } from '@/utils/onboarding/cards';

export const DayDial = memo(function DayDial({ size }: { size: number }): ReactElement {
  const dayKey = useAtomValue(selectedDayKeyAtom);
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
