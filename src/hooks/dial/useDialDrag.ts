import { useAtomValue } from 'jotai';
import { use, useEffect, useMemo, useRef, useState } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import { clearDragAtom, draggedArcAtom } from '@/atoms/dial';
import { settingsAtom } from '@/atoms/settings';
import { useDragGesture } from '@/hooks/dial/useDragGesture';
import { useRuntime } from '@/hooks/useRuntime';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDialProposal } from '@/lib/types/dial';
import type { IItemTimes } from '@/lib/types/Item';
import type { IOccurrence } from '@/lib/types/occurrences';
import { GestureGuardContext } from '@/providers/GestureGuardContext';
import { saveDraggedTimes } from '@/services/dial/dragEdits';
import { showDragStep } from '@/services/dial/dragFeedback';
import type { IDialEntry } from '@/utils/dial/dialLayout';
import { type IDragSubject, PROPOSAL_KEY } from '@/utils/dial/dragSubjects';
import { buildDragTargets } from '@/utils/dial/dragTargets';
import { buildTimedWhen } from '@/utils/items/itemTimes';

// How long a task keeps its handles after it is released.
const HANDLE_TIMEOUT_MS = 5000;

interface IDialDragOptions {
  dayKey: TDayKey;
  entries: IDialEntry[];
  proposal?: IDialProposal;
  scale: number;
  draggedTimes: SharedValue<IItemTimes | null>;
}

interface IDialDrag {
  gesture: ComposedGesture;
  handleOwners: IDragSubject[];
}

/** Moves and resizes items and the proposal. Nothing is written until an item is released. */
export function useDialDrag(options: IDialDragOptions): IDialDrag {
  const { dayKey, entries, proposal, scale, draggedTimes } = options;
  const runtime = useRuntime();
  const { store } = runtime;
  const gestureGuard = use(GestureGuardContext);
  const { dragEnabled } = useAtomValue(settingsAtom);

  // The item as it was when the drag started, since a sync can change or remove it meanwhile.
  const draggedItemRef = useRef<IOccurrence>(undefined);
  const [selection, setSelection] = useState<{ dayKey: TDayKey; itemId: string } | null>(null);
  const selectedItemId = selection?.dayKey === dayKey ? selection.itemId : null;
  const proposedTimes = proposal?.times;

  const targets = useMemo(
    () => buildDragTargets(dragEnabled ? entries : [], selectedItemId, proposedTimes),
    [dragEnabled, entries, selectedItemId, proposedTimes]
  );

  useEffect(() => {
    if (!selection) return;
    const timer = setTimeout(() => setSelection(null), HANDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [selection]);

  const handleStart = useLatestCallback(({ key, ringIndex, edges, times }: IDragSubject) => {
    gestureGuard?.beginGesture();
    const item = entries.find((entry) => entry.item.id === key)?.item;
    const color = (key === PROPOSAL_KEY ? proposal : item)?.color;
    if (!color) return;
    draggedItemRef.current = item;
    store.set(draggedArcAtom, { key, ringIndex, edges, color, title: item?.title ?? null });
    showDragStep(runtime, times);
  });

  const handleStep = useLatestCallback((times: IItemTimes) => {
    const draggedArc = store.get(draggedArcAtom);
    if (draggedArc) showDragStep(runtime, times);
    if (draggedArc?.key !== PROPOSAL_KEY) return;
    const { startMin, endMin } = buildTimedWhen(dayKey, times);
    proposal?.onChange({ startMin, endMin });
  });

  const handleEnd = useLatestCallback((times: IItemTimes | null) => {
    gestureGuard?.endGesture();
    const item = store.get(draggedArcAtom) && draggedItemRef.current;
    store.set(clearDragAtom);
    if (!item) return;
    setSelection({ dayKey, itemId: item.id });
    if (times) saveDraggedTimes(runtime, item, times);
  });

  const listeners = { onStart: handleStart, onStep: handleStep, onEnd: handleEnd };
  const gesture = useDragGesture(targets, scale, draggedTimes, listeners);
  return { gesture, handleOwners: targets.handleOwners };
}
