import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { isReadOnlyAtom } from '@/atoms/access';
import { todayKeyAtom } from '@/atoms/clock';
import { accessChipLabelAtom, hasPreviewsAtom } from '@/atoms/home';
import { selectDayAtom } from '@/atoms/selectedDay';
import { AlertPermissionChip } from '@/components/alerts/AlertPermissionChip';
import { Chip } from '@/components/buttons/Chip';
import { AllDayChips } from '@/components/deviceCalendar/AllDayChips';
import { FreeUntilChip } from '@/components/replanning/FreeUntilChip';
import { LeftoversChip } from '@/components/replanning/LeftoversChip';
import { DaysOffChip } from '@/components/routines/DaysOffChip';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useScreens } from '@/hooks/useScreens';
import { ERoute } from '@/lib/enums/ERoute';
import type { TDayKey } from '@/lib/types/calendar';
import { describeRelativeDay } from '@/utils/descriptions';

/** One line that scrolls sideways, so chips never move the dial. */
export function DayChips({ dayKey }: { dayKey: TDayKey }): ReactElement {
  const localizer = useLocalizer();
  const { openScreen } = useScreens();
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
    <ScrollView
      horizontal
      testID="day-chips"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      className="-mt-1 grow-0"
      contentContainerClassName="min-h-11 items-center gap-1.5 px-4"
    >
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
    </ScrollView>
  );
}
