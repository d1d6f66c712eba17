import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { agendaHeightAtom, cardBottomAtom, createAgendaRowsAtom } from '@/atoms/home';
import { activeCardAtom } from '@/atoms/onboarding';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { AnytimeChips } from '@/components/replanning/AnytimeChips';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AgendaCard } from './parts/AgendaCard';
import { AgendaRow } from './parts/AgendaRow';
import { OverflowScrollView } from './parts/OverflowScrollView';

/** What lies below the dial: the due and next rows, Anytime, and a first-launch card. */
export function Agenda({ rowCount }: { rowCount: number }): ReactElement {
  const dayKey = useAtomValue(selectedDayKeyAtom);
  const { isTablet, isShort } = useWindowLayout();
  const setAgendaHeight = useSetAtom(agendaHeightAtom);
  const setCardBottom = useSetAtom(cardBottomAtom);
  const rows = useAtomValue(
    useMemo(() => createAgendaRowsAtom(rowCount, !isShort), [isShort, rowCount])
  );

  // A tablet has its rows side by side. In a short window, one row fills the height of a card.
  const rowClassName = `${isTablet ? 'flex-1 rounded-xl bg-card' : ''} ${isShort ? 'py-2' : ''}`;

  // This card appears together with a toast, which would push it out of a small window.
  const isCardFirst = useAtomValue(activeCardAtom) === 'calendars' && rowCount === 1;

  const rowsAndChips = (
    <>
      <View testID="agenda-rows" className={`px-2.5 ${isTablet ? 'flex-row gap-3' : ''}`}>
        {rows.map((row) => (
          <View key={row.item.id} className={rowClassName}>
            <AgendaRow dayKey={dayKey} {...row} />
          </View>
        ))}
      </View>
      <View className="px-[22px]">
        <AnytimeChips dayKey={dayKey} />
      </View>
    </>
  );

  return (
    <OverflowScrollView onHeightChange={setAgendaHeight}>
      <View className="w-full max-w-[680px] self-center">
        <View onLayout={({ nativeEvent }) => setCardBottom(nativeEvent.layout.height)}>
          {!isCardFirst && rowsAndChips}
          <AgendaCard />
        </View>
        {isCardFirst && rowsAndChips}
      </View>
    </OverflowScrollView>
  );
}
