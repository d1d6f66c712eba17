import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { agendaHeightAtom, cardBottomAtom, shouldDeferCardAtom } from '@/atoms/home';
import { activeCardAtom } from '@/atoms/onboarding';
import type { IHomeLayout } from '@/utils/home/homeLayout';

import { AgendaCard } from './parts/AgendaCard';
import { AgendaItems } from './parts/AgendaItems';
import { OverflowScrollView } from './parts/OverflowScrollView';

/** What lies below the dial: the due and next rows, Anytime, and a first-launch card. */
export function Agenda({
  rowCount,
  hasRoomForAll
}: Pick<IHomeLayout, 'rowCount' | 'hasRoomForAll'>): ReactElement {
  const setAgendaHeight = useSetAtom(agendaHeightAtom);
  const setCardBottom = useSetAtom(cardBottomAtom);
  const isCardDeferred = useAtomValue(shouldDeferCardAtom) && !hasRoomForAll;

  // This card appears together with a toast, which would push it out of a small window.
  const isCardFirst = useAtomValue(activeCardAtom) === 'calendars' && rowCount === 1;

  return (
    <OverflowScrollView onHeightChange={setAgendaHeight}>
      <View className="w-full max-w-[680px] self-center">
        <View onLayout={({ nativeEvent }) => setCardBottom(nativeEvent.layout.height)}>
          {!isCardFirst && <AgendaItems rowCount={rowCount} />}
          {!isCardDeferred && <AgendaCard />}
        </View>
        {isCardFirst && <AgendaItems rowCount={rowCount} />}
      </View>
    </OverflowScrollView>
  );
}
