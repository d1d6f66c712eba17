import { DEFAULT_TASK_DURATION_MIN, MIN_TASK_DURATION_MIN } from '@/lib/constants/limits';
import type { TDayKey } from '@/lib/types/calendar';
import type { IDraft, IEditorValues, IRepeatValue } from '@/lib/types/drafts';
import type { IItemContent, IItemFields, IItemTimes, TWhen } from '@/lib/types/Item';
import type { IRoutineFields } from '@/lib/types/Routine';
import { pickItemDetails } from '@/utils/items/itemFields';
import { getDurationMin } from '@/utils/items/itemTimes';
import { areValuesEqual, pickChangedFields } from '@/utils/json';

export const NO_RECURRENCE: IRepeatValue = { repeat: null, untilDayKey: null };

const SCHEDULE_FIELD_NAMES = ['kind', 'dayKey', 'times', 'recurrence', 'done', 'active'] as const;

export function areDraftsEqual(first: IDraft, second: IDraft): boolean {
  return (
    areValuesEqual(pickItemDetails(first), pickItemDetails(second)) &&
    SCHEDULE_FIELD_NAMES.every((name) => areValuesEqual(first[name], second[name]))
  );
}

/** Lists what Save writes: one draft, or one for each line. */
export function listDrafts(values: IEditorValues): IDraft[] {
  return values.reading.type === 'lines' ? values.reading.drafts : [values];
}

export function getDraftTimes({ kind, times }: Pick<IDraft, 'kind' | 'times'>): IItemTimes {
  return { startMin: times.startMin, endMin: kind === 'reminder' ? null : times.endMin };
}

function getDraftWhen(draft: IDraft): TWhen {
  const { kind, dayKey, times } = draft;
  if (kind !== 'anytime') return { dayKey, ...getDraftTimes(draft) };

  // The times of an untimed draft are hidden, so they are not validated.
  const isDurationValid = getDurationMin(times) >= MIN_TASK_DURATION_MIN;
  const durationMin = isDurationValid ? getDurationMin(times) : DEFAULT_TASK_DURATION_MIN;
  return { dayKey, startMin: null, durationMin };
}

export function convertToItemFields(draft: IDraft): IItemContent & { done: boolean } {
  return { ...pickItemDetails(draft), when: getDraftWhen(draft), done: draft.done };
}

/** Returns undefined when `draft` does not repeat. */
export function convertToRoutineFields(draft: IDraft): IRoutineFields | undefined {
  const { repeat, untilDayKey } = draft.recurrence;
  if (!repeat) return undefined;
  const times = getDraftTimes(draft);
  return { ...pickItemDetails(draft), times, repeat, untilDayKey, active: draft.active };
}

/** Returns the fields that the user changed. An untimed item stays listed on the day of its tick. */
export function pickItemChanges(
  initialDraft: IDraft,
  draft: IDraft,
  todayKey: TDayKey
): Partial<IItemFields> {
  const [before, after] = [initialDraft, draft].map((version) => ({
    ...convertToItemFields(version),
    doneDayKey: version.done && version.kind === 'anytime' ? todayKey : null
  }));
  return pickChangedFields(before, after);
}
