import { todayKeyAtom } from '@/atoms/clock';
import { localizerAtom } from '@/atoms/locale';
import { isDaySkippedAtom } from '@/atoms/nextInstance';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import type { IDraft } from '@/lib/types/drafts';
import type { IRuntime } from '@/lib/types/IRuntime';
import { addDays } from '@/utils/dayKeys';
import { describeDay, joinSummary } from '@/utils/forms/describeDraft';
import { getDraftTimes } from '@/utils/forms/draftFields';
import { isSplit } from '@/utils/items/itemTimes';
import { listNextRanges } from '@/utils/routines/repeatValue';

// Without its next day, a routine that starts during days off would seem to have vanished.
function describeSavedRoutine({ store }: IRuntime, draft: IDraft): string {
  const localizer = store.get(localizerAtom);
  const todayKey = store.get(todayKeyAtom);
  const isDaySkipped = store.get(isDaySkippedAtom);
  const [firstRange] = listNextRanges(draft.recurrence, todayKey, 1);
  const nextRange = listNextRanges(draft.recurrence, todayKey, 1, {
    isDaySkipped: (dayKey) => isDaySkipped({ times: getDraftTimes(draft) }, dayKey)
  }).at(0);

  const savedText = localizer.getText('notice.routineSaved');
  if (!nextRange || nextRange.firstDayKey === firstRange.firstDayKey) return savedText;
  const date = describeDay(nextRange.firstDayKey, todayKey, localizer);
  return joinSummary([savedText, localizer.getText('routines.next', { date })]);
}

export function buildNoticeText(runtime: IRuntime, drafts: IDraft[]): string {
  const { store } = runtime;
  const localizer = store.get(localizerAtom);
  const [{ kind, dayKey, times, recurrence }] = drafts;
  if (drafts.length > 1) return localizer.getText('item.savedCount', { count: drafts.length });
  if (recurrence.repeat) return describeSavedRoutine(runtime, drafts[0]);

  const lastDayKey = kind === 'task' && isSplit(times) ? addDays(dayKey, 1) : dayKey;
  if ([dayKey, lastDayKey].includes(store.get(selectedDayKeyAtom)))
    return localizer.getText('notice.saved');
  const date = describeDay(dayKey, store.get(todayKeyAtom), localizer);
  return localizer.getText('notice.savedToDay', { date });
}
