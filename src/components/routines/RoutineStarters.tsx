import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { todayKeyAtom } from '@/atoms/clock';
import { Chip } from '@/components/buttons/Chip';
import { PillButton } from '@/components/buttons/PillButton';
import { AppText } from '@/components/text/AppText';
import { ChipRow } from '@/components/views/ChipRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { MINUTES_PER_HOUR, WEEKDAYS } from '@/lib/constants/time';
import type { IRoutineFields } from '@/lib/types/Routine';
import { buildWeeklyRepeat } from '@/utils/routines/repeats';

const STARTERS = [
  { titleKey: 'routines.sleep', startHour: 23, endHour: 31, color: 'indigo' },
  { titleKey: 'routines.lunch', startHour: 12.5, endHour: 13.5, color: 'green' },
  { titleKey: 'routines.walk', startHour: 17.5, endHour: 18, color: 'cyan' }
] as const;

/** The empty state of the routines list. */
export function RoutineStarters({
  onCreate
}: {
  onCreate: (draft?: Partial<IRoutineFields>) => void;
}): ReactElement {
  const { getText, firstWeekday } = useLocalizer();
  const todayKey = useAtomValue(todayKeyAtom);

  function handlePickStarter({
    titleKey,
    startHour,
    endHour,
    color
  }: (typeof STARTERS)[number]): void {
    onCreate({
      title: getText(titleKey),
      times: { startMin: startHour * MINUTES_PER_HOUR, endMin: endHour * MINUTES_PER_HOUR },
      repeat: buildWeeklyRepeat(WEEKDAYS, todayKey, firstWeekday),
      color
    });
  }

  return (
    <View className="items-center py-6">
      <AppText variant="message" color="secondary">
        {getText('routines.empty')}
      </AppText>
      <PillButton
        className="mb-8 mt-4 min-w-40"
        tone="primary"
        label={getText('common.create')}
        onPress={onCreate}
      />
      <AppText variant="subtitle" color="secondary" className="text-center">
        {getText('routines.starters')}
      </AppText>
      <ChipRow>
        {STARTERS.map((starter) => (
          <Chip
            key={starter.titleKey}
            label={getText(starter.titleKey)}
            color={starter.color}
            onPress={() => handlePickStarter(starter)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
