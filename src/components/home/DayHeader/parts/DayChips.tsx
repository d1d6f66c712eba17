import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { accessLabelAtom, entitlementAtom } from '@/atoms/access';
import { clockAtom } from '@/atoms/clock';
import { selectDayAtom } from '@/atoms/selectedDay';
import { Chip } from '@/components/buttons/Chip';
import { ChipRow } from '@/components/views/ChipRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import type { IOccurrence } from '@/lib/types/occurrences';
import { describeRelativeDay } from '@/utils/descriptions';
import { countFreeMinutes } from '@/utils/replanning/freeTime';

interface IDayChipsProps {
  dayKey: TDayKey;
  items: IOccurrence[];
}

export function DayChips({ dayKey, items }: IDayChipsProps): ReactElement {
  const localizer = useLocalizer();
  const { openScreen } = useScreens();
  const { todayKey, minuteOfDay } = useAtomValue(clockAtom);
  const { status } = useAtomValue(entitlementAtom);
  const accessLabel = useAtomValue(accessLabelAtom);
  const selectDay = useSetAtom(selectDayAtom);

  const isToday = dayKey === todayKey;
  const freeMin =
    items.length > 0 && dayKey >= todayKey ? countFreeMinutes(items, isToday ? minuteOfDay : 0) : 0;

  return (
    <ChipRow>
      <Chip
        label={describeRelativeDay(dayKey, todayKey, localizer)}
        color="accent"
        icon={isToday ? undefined : 'back'}
        onPress={isToday ? undefined : () => selectDay(todayKey)}
      />
      {freeMin > 0 && (
        <Chip
          label={localizer.getText('dial.freeTime', {
            duration: localizer.formatDuration(freeMin)
          })}
        />
      )}
      {status !== 'active' && (
        <Chip label={accessLabel} onPress={() => openScreen(ERoute.PAYWALL)} />
      )}
    </ChipRow>
  );
}
