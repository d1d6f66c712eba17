import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { draftPreviewAtom } from '@/atoms/dial';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IPlanFormValues } from '@/lib/types/forms';

/** Shows the form's times on the dial as a ghost arc. One that crosses midnight stops there. */
export function useDraftPreview({ dayKey, kind, startMin, endMin, color }: IPlanFormValues): void {
  const setDraftPreview = useSetAtom(draftPreviewAtom);

  useEffect(() => {
    const taskEndMin = endMin < startMin ? MINUTES_PER_DAY : endMin;
    setDraftPreview({ dayKey, color, startMin, endMin: kind === 'task' ? taskEndMin : null });
    return () => setDraftPreview(null);
  }, [color, dayKey, endMin, kind, setDraftPreview, startMin]);
}
