import { alertStatusAtom } from '@/atoms/alerts';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IAlertResponse } from '@/lib/types/Notifier';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { refillAlerts } from '@/services/alerts/refillAlerts';
import { findItem, showDay } from '@/services/days';
import { defineExclusiveTask } from '@/services/exclusiveTask';
import { setItemDone } from '@/services/items/itemEdits';
import { showNotice } from '@/services/notices';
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
  showDay(runtime, dayKey);

  const item = action === 'done' && itemId ? findItem(runtime, itemId) : undefined;
  if (item) setItemDone(runtime, item, true);
}

export function startAlertService(runtime: IRuntime): TUnsubscribe {
  void refillAlerts(runtime);
  return combineSubscriptions([
    subscribeAfterFrame(runtime, ['dataChanged', 'timeChanged'], () => void refillAlerts(runtime)),
    subscribeAfterFrame(runtime, ['alertingItemSaved'], () => void requestAlertPermission(runtime)),
    runtime.platform.notifier.subscribe((response) => handleAlertResponse(runtime, response))
  ]);
}
