import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { createAgendaRowsAtom } from '@/atoms/home';
import { OnboardingCard } from '@/components/onboarding/OnboardingCard';
import { AnytimeChips } from '@/components/replanning/AnytimeChips';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { TDayKey } from '@/lib/types/calendar';

import { AgendaRow } from './parts/AgendaRow';
import { OverflowScrollView } from './parts/OverflowScrollView';

interface IAgendaProps {
  dayKey: TDayKey;
  rowCount: number;
}

/** What lies below the dial: the due and next rows, Anytime, and a first-launch card. */
export function Agenda({ dayKey, rowCount }: IAgendaProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const rows = useAtomValue(useMemo(() => createAgendaRowsAtom(rowCount), [rowCount]));

  return (
    <OverflowScrollView>
      <View className={isTablet ? 'w-[520px] self-center' : undefined}>
        <View testID="agenda-rows" className="px-2.5">
          {rows.map((row) => (
            <AgendaRow key={row.item.id} dayKey={dayKey} {...row} />
          ))}
        </View>
        <View className="px-[22px]">
          <AnytimeChips dayKey={dayKey} />
        </View>
        <OnboardingCard />
      </View>
    </OverflowScrollView>
  );
}
