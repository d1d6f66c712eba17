import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';

import { isReadOnlyAtom } from '@/atoms/access';
import { todayKeyAtom } from '@/atoms/clock';
import { accessChipLabelAtom, hasPreviewsAtom } from '@/atoms/home';
import { selectDayAtom, selectedDayKeyAtom } from '@/atoms/selectedDay';
import { AlertPermissionChip } from '@/components/alerts/AlertPermissionChip';
import { Chip } from '@/components/buttons/Chip';
import { AllDayChips } from '@/components/deviceCalendar/AllDayChips';
import { FreeUntilChip } from '@/components/replanning/FreeUntilChip';
import { LeftoversChip } from '@/components/replanning/LeftoversChip';
import { DaysOffChip } from '@/components/routines/DaysOffChip';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import { describeRelativeDay } from '@/utils/descriptions';

export function DayChips(): ReactElement {
  const localizer = useLocalizer();
  const { openScreen } = useScreens();
  const dayKey = useAtomValue(selectedDayKeyAtom);
  const todayKey = useAtomValue(todayKeyAtom);
  const hasPreviews = useAtomValue(hasPreviewsAtom);
  const accessLabel = useAtomValue(accessChipLabelAtom);
  const isReadOnly = useAtomValue(isReadOnlyAtom);
  const selectDay = useSetAtom(selectDayAtom);

  const isToday = dayKey === todayKey;
  const accessChip = accessLabel !== undefined && (
    <Chip label={accessLabel} onPress={() => openScreen(ERoute.PAYWALL)} />
  );

  return (
    <>
      <Chip
        label={describeRelativeDay(dayKey, todayKey, localizer)}
        color="accent"
        icon={isToday ? undefined : 'back'}
        onPress={isToday ? undefined : () => selectDay(todayKey)}
      />
      {isReadOnly && accessChip}
      <AlertPermissionChip />
      <DaysOffChip dayKey={dayKey} />
      <LeftoversChip dayKey={dayKey} />
      <FreeUntilChip dayKey={dayKey} />
      <AllDayChips dayKey={dayKey} />
      {hasPreviews && <Chip label={localizer.getText('home.beyondHorizon')} />}
      {!isReadOnly && accessChip}
    </>
  );
}
