import { useAtomValue } from 'jotai';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { createAgendaRowsAtom } from '@/atoms/home';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import { AnytimeChips } from '@/components/replanning/AnytimeChips';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AgendaRow } from './AgendaRow';

/** The selected day's due and next rows, and its Anytime chips. */
export function AgendaItems({ rowCount }: { rowCount: number }): ReactElement {
  const dayKey = useAtomValue(selectedDayKeyAtom);
  const { isTablet, isShort } = useWindowLayout();
  const rows = useAtomValue(
    useMemo(() => createAgendaRowsAtom(rowCount, !isShort), [isShort, rowCount])
  );

  // A tablet has its rows side by side. In a short window, one row fills the height of a card.
  const rowClassName = `${isTablet ? 'flex-1 rounded-xl bg-card' : ''} ${isShort ? 'py-2' : ''}`;

  return (
    <>
      <View testID="agenda-rows" className={`px-2.5 ${isTablet ? 'flex-row gap-3' : ''}`}>
        {rows.map((row) => (
          <View key={row.item.id} className={rowClassName}>
            <AgendaRow dayKey={dayKey} {...row} />
          </View>
        ))}
      </View>
      <AnytimeChips dayKey={dayKey} />
    </>
  );
}
