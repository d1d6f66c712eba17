import { DEFAULT_TASK_DURATION_MIN } from '@/lib/constants/limits';
import { MINUTES_PER_DAY } from '@/lib/constants/time';
import type { IPlanFormValues, TPlanFormUpdate } from '@/lib/types/forms';
import type { IQuickEntry } from '@/utils/quickEntry/parseQuickEntry';

// A slot that midnight cut short regains its full length when it moves earlier.
function getDefaultDurationMin({ startMin, endMin }: IPlanFormValues): number {
  return Math.max(endMin - startMin, endMin === MINUTES_PER_DAY ? DEFAULT_TASK_DURATION_MIN : 0);
}

/** Resolves the day and times: a value in `manualValues` wins, then `entry`, then `defaultValues`. */
export function buildQuickEntryUpdate(
  entry: IQuickEntry | null,
  manualValues: TPlanFormUpdate,
  defaultValues: IPlanFormValues
): TPlanFormUpdate {
  const startMin = manualValues.startMin ?? entry?.startMin ?? defaultValues.startMin;
  const update = {
    parsedTitle: entry?.title ?? null,
    dayKey: manualValues.dayKey ?? entry?.dayKey ?? defaultValues.dayKey,
    startMin
  };

  if (manualValues.durationMin !== undefined)
    return { ...update, durationMin: manualValues.durationMin };
  if (entry?.endMin !== undefined) return { ...update, endMin: entry.endMin };

  // A length that the user typed may cross midnight and be split. The default one stops there.
  const defaultDurationMin = Math.min(
    getDefaultDurationMin(defaultValues),
    MINUTES_PER_DAY - startMin
  );
  return { ...update, durationMin: entry?.durationMin ?? defaultDurationMin };
}
