import { alertingSaveCountAtom, alertStatusAtom } from '@/atoms/alerts';
import { timeChangeCountAtom } from '@/atoms/clock';
import { recordChangeCountAtom } from '@/atoms/database';
import { showDayAtom } from '@/atoms/selectedDay';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IAlertResponse } from '@/lib/types/Notifier';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { refillAlerts } from '@/services/alerts/refillAlerts';
import { findItem } from '@/services/days';
import { defineExclusiveTask } from '@/services/exclusiveTask';
import { showNotice } from '@/services/notices';
import { setItemDone } from '@/services/replanning/replanEdits';
import { combineSubscriptions, subscribeAfterFrame } from '@/services/subscriptions';

/** Shows the system prompt unless the user has already answered it. */
export const requestAlertPermission = defineExclusiveTask(async (runtime) => {
  // A refill creates the Android channel, which must exist before the prompt.
  if (runtime.store.get(alertStatusAtom) === null) await refillAlerts(runtime);
  const permission = await runtime.platform.notifier.permission().catch(() => null);
  if (permission !== 'undetermined') return;

  await runtime.platform.notifier
    .requestPermission()
    .catch(() => showNotice(runtime, 'alerts.failed'));
  await refillAlerts(runtime);
});

function handleAlertResponse(runtime: IRuntime, { action, payload }: IAlertResponse): void {
  const { dayKey, itemId } = payload;
  runtime.store.set(showDayAtom, dayKey);

  const item = action === 'done' && itemId ? findItem(runtime, { dayKey, id: itemId }) : undefined;
  if (item) setItemDone(runtime, item, true);
}

export function startAlertService(runtime: IRuntime): TUnsubscribe {
  void refillAlerts(runtime);
  return combineSubscriptions([
    subscribeAfterFrame(
      runtime,
      [recordChangeCountAtom, timeChangeCountAtom],
      () => void refillAlerts(runtime)
    ),
    subscribeAfterFrame(
      runtime,
      [alertingSaveCountAtom],
      () => void requestAlertPermission(runtime)
    ),
    runtime.platform.notifier.subscribe((response) => handleAlertResponse(runtime, response))
  ]);
}
