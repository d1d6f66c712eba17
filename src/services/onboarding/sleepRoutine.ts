import uuid from 'react-native-uuid';

import { localizerAtom } from '@/atoms/locale';
import { noticeAtom } from '@/atoms/notice';
import { dismissCardAtom, restoreCardAtom, sleepTimesAtom } from '@/atoms/onboarding';
import { WEEKDAYS } from '@/lib/constants/time';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IRoutineState } from '@/lib/types/Routine';
import { commitEdit, isEditAccepted } from '@/services/edits/commitEdit';
import { addDays } from '@/utils/dayKeys';
import { isSplit } from '@/utils/items/itemTimes';
import { SLEEP_COLOR } from '@/utils/onboarding/cards';
import { buildWeeklyRepeat } from '@/utils/routines/repeats';
import { buildRevisionFields } from '@/utils/routines/revisions';
import { readClock } from '@/utils/wallClock';

/**
 * Creates the nightly routine from the first card's times. A night across midnight starts
 * yesterday, so today shows both of its ends. Alerts are off, so no permission dialog follows.
 */
export function createSleepRoutine(runtime: IRuntime): void {
  const { store, platform } = runtime;
  const { getText, firstWeekday } = store.get(localizerAtom);
  const clock = readClock(platform.clock);
  const times = store.get(sleepTimesAtom);
  const fromDayKey = addDays(clock.todayKey, isSplit(times) ? -1 : 0);

  const changes: IRoutineState = {
    title: getText('onboarding.sleepTitle'),
    color: SLEEP_COLOR,
    times,
    repeat: buildWeeklyRepeat(WEEKDAYS, fromDayKey, firstWeekday),
    untilDayKey: null,
    active: true,
    alerts: false,
    earlyAlertMin: 0,
    fixed: false,
    deletion: null
  };
  const fields = buildRevisionFields({ routineId: uuid.v4(), changes, fromDayKey }, clock);
  const result = commitEdit(
    runtime,
    [{ type: 'routine', id: uuid.v4(), fields }],
    getText('notice.routineSaved')
  );
  if (!isEditAccepted(result)) return;

  store.set(dismissCardAtom, 'sleep');
  const onUndo = (): void => store.set(restoreCardAtom, 'sleep');
  store.set(noticeAtom, (notice) => notice && { ...notice, onUndo });
}
