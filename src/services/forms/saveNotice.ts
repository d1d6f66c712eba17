import { todayKeyAtom } from '@/atoms/clock';
import { localizerAtom } from '@/atoms/locale';
import { daysOffAtom } from '@/atoms/routines';
import { selectedDayKeyAtom } from '@/atoms/selectedDay';
import type { IDraft } from '@/lib/types/drafts';
import type { IRuntime } from '@/lib/types/IRuntime';
import { addDays } from '@/utils/dayKeys';
import { describeDay, joinSummary } from '@/utils/forms/describeDraft';
import { isSplit } from '@/utils/items/itemTimes';
import { findStartAfterDaysOff } from '@/utils/routines/repeatValue';

// Without its next day, a routine that starts during days off would seem to have vanished.
function describeSavedRoutine({ store }: IRuntime, draft: IDraft): string {
  const localizer = store.get(localizerAtom);
  const todayKey = store.get(todayKeyAtom);
  const dayKey = findStartAfterDaysOff(draft.recurrence, store.get(daysOffAtom), todayKey);
  const date = draft.kind === 'task' && dayKey && describeDay(dayKey, todayKey, localizer);
  return joinSummary([
    localizer.getText('notice.routineSaved'),
    date ? localizer.getText('routines.next', { date }) : false
  ]);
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
