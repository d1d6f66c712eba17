import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { draftPreviewAtom } from '@/atoms/dial';
import type { TDayKey } from '@/lib/types/calendar';
import { addDays } from '@/utils/dayKeys';
import { isSplit } from '@/utils/items/itemTimes';

import { DashedArc } from './DashedArc';
import { DialCanvas } from './DialCanvas';

/** Draws the open editor's draft on a layer of its own. A split task shows whole on both its days. */
export function DraftArc({ dayKey }: { dayKey: TDayKey }): ReactElement | null {
  const draft = useAtomValue(draftPreviewAtom);
  if (!draft) return null;
  const lastDayKey = isSplit(draft) ? addDays(draft.dayKey, 1) : draft.dayKey;
  if (dayKey !== draft.dayKey && dayKey !== lastDayKey) return null;

  return (
    <DialCanvas>
      <DashedArc testID="ghost-arc" times={draft} color={draft.color} isEmphasized />
    </DialCanvas>
  );
}
