import { alertStatusAtom, areDeviceAlertsOnAtom, trialEndMsAtom } from '@/atoms/alerts';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { applyAlertResponse } from '@/services/alerts/alertResponses';
import { reconcileAlerts, refillAlerts } from '@/services/alerts/refillAlerts';
import { registerLabels } from '@/services/alerts/systemSchedule';
import { createErrorHandler } from '@/services/errorReports';
import { defineExclusiveTask } from '@/services/exclusiveTask';
import { combineSubscriptions, subscribeAfterFrame } from '@/services/subscriptions';

async function promptIfUnanswered(runtime: IRuntime): Promise<void> {
  const { notifier } = runtime.platform;
  if ((await notifier.permission()) !== 'undetermined') return;

  // Android shows the prompt only once a channel exists.
  await registerLabels(runtime);
  await notifier.requestPermission();
  await refillAlerts(runtime);
}

const requestAlertPermission = defineExclusiveTask(async (runtime) => {
  if (!runtime.store.get(areDeviceAlertsOnAtom)) return;
  await promptIfUnanswered(runtime).catch(
    createErrorHandler(runtime, 'requestAlertPermission', 'alerts.failed')
  );
});

/** Shows the prompt, or opens the page of the system settings, that lets alerts ring on time. */
export async function fixAlertProblem(runtime: IRuntime): Promise<void> {
  const { notifier } = runtime.platform;
  const permission = runtime.store.get(alertStatusAtom)?.permission;
  if (permission === 'undetermined') return requestAlertPermission(runtime);

  const opening =
    permission === 'granted' ? notifier.openExactAlarmSettings() : notifier.openSystemSettings();
  await opening.catch(createErrorHandler(runtime, 'openSystemSettings', 'alerts.settingsFailed'));
}

/** Switches every alert of this device. The choice does not sync. */
export async function setDeviceAlerts(runtime: IRuntime, isOn: boolean): Promise<void> {
  runtime.store.set(areDeviceAlertsOnAtom, isOn);
  await Promise.all([refillAlerts(runtime), requestAlertPermission(runtime)]);
}

export function startAlertService(runtime: IRuntime): TUnsubscribe {
  const startRefill = (): void => void refillAlerts(runtime);

  void reconcileAlerts(runtime);
  return combineSubscriptions([
    subscribeAfterFrame(runtime, ['dataChanged'], startRefill),
    subscribeAfterFrame(runtime, ['timeChanged'], () => void reconcileAlerts(runtime)),
    subscribeAfterFrame(runtime, ['alertingItemSaved'], () => void requestAlertPermission(runtime)),
    runtime.store.sub(trialEndMsAtom, startRefill),
    runtime.platform.notifier.subscribe(
      (response) => void applyAlertResponse(runtime, response).then(startRefill)
    )
  ]);
}
