import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { clockAtom } from '@/atoms/clock';
import { draggedArcAtom } from '@/atoms/dial';
import { DialFace } from '@/components/dial/DialFace';
import { DialGlow } from '@/components/dial/DialGlow';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDialEntry } from '@/utils/dial/dialLayout';
import { getPoint } from '@/utils/dial/polar';

import { DialHand } from './DialHand';
import { DraftArc } from './DraftArc';

const GLOW_CENTER_RADIUS = 140;

interface ILiveFaceProps {
  dayKey: TDayKey;
  entries: IDialEntry[];
  scale: number;
  /** Set for the interactive dial alone, so that a preview does not repeat its ids. */
  hasTestIds?: boolean;
}

/** The face with the light, the hand and the editor's draft. It takes no input. */
export const LiveFace = memo(function LiveFace({
  dayKey,
  entries,
  scale,
  hasTestIds
}: ILiveFaceProps): ReactElement {
  const { todayKey, minuteOfDay } = useAtomValue(clockAtom);
  const draggedKey = useAtomValue(draggedArcAtom)?.key;
  const isToday = dayKey === todayKey;

  // A dragged item stays faintly at its saved time.
  const shownEntries = entries.map<IDialEntry>((entry) =>
    entry.item.id === draggedKey ? { ...entry, appearance: 'preview' } : entry
  );

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      {isToday && <DialGlow center={getPoint(minuteOfDay, GLOW_CENTER_RADIUS)} />}
      <DialFace
        entries={shownEntries}
        scale={scale}
        titleTestId={hasTestIds ? 'dial-title' : undefined}
      >
        {isToday && <DialHand minuteOfDay={minuteOfDay} testID={hasTestIds ? 'hand' : undefined} />}
      </DialFace>
      <DraftArc dayKey={dayKey} />
    </View>
  );
});
