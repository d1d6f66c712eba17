import { alertStatusAtom } from '@/atoms/alerts';
import { localizerAtom } from '@/atoms/locale';
import { settingsAtom } from '@/atoms/settings';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IAlert, Notifier, TAlertPermission } from '@/lib/types/Notifier';
import { createDayReader } from '@/services/days';
import { defineExclusiveTask } from '@/services/exclusiveTask';
import { planAlerts, REFILL_ALERT_ID } from '@/utils/alerts/alertPlan';
import { toCanonicalJson } from '@/utils/json';
import { readClock } from '@/utils/wallClock';

function excludeAlerts(alerts: IAlert[], excludedAlerts: IAlert[]): IAlert[] {
  const excludedTexts = new Set(excludedAlerts.map(toCanonicalJson));
  return alerts.filter((alert) => !excludedTexts.has(toCanonicalJson(alert)));
}

// Cancels before it adds, so the platform's limit is never exceeded.
async function applyDifference(notifier: Notifier, plannedAlerts: IAlert[]): Promise<void> {
  const pendingAlerts = await notifier.pending();
  for (const { id } of excludeAlerts(pendingAlerts, plannedAlerts)) await notifier.cancel(id);
  for (const { id, fireAt, title, body, payload } of excludeAlerts(plannedAlerts, pendingAlerts)) {
    await notifier.schedule(id, fireAt, title, body, payload);
  }
}

function planRuntimeAlerts(runtime: IRuntime): IAlert[] {
  return planAlerts({
    clock: readClock(runtime.platform.clock),
    settings: runtime.store.get(settingsAtom),
    localizer: runtime.store.get(localizerAtom),
    readDay: createDayReader(runtime)
  });
}

/** Makes the pending alerts match the plan. It never rejects: `alertStatusAtom` has the outcome. */
export const refillAlerts = defineExclusiveTask(async (runtime) => {
  const { platform, store } = runtime;
  const { getText } = store.get(localizerAtom);
  let permission: TAlertPermission | null = null;
  try {
    await platform.notifier.setLabels({
      channelName: getText('alerts.heading'),
      doneAction: getText('item.done')
    });
    permission = await platform.notifier.permission();
    const upcomingAlerts = planRuntimeAlerts(runtime);
    const alerts = permission === 'granted' ? upcomingAlerts : [];
    await applyDifference(platform.notifier, alerts);

    const lastAlert = alerts.findLast((alert) => alert.id !== REFILL_ALERT_ID);
    store.set(alertStatusAtom, {
      permission,
      hasItemAlerts: upcomingAlerts.some(({ id }) => id.startsWith('items')),
      scheduledUntilMs: lastAlert?.fireAt.getTime() ?? null,
      hasFailed: false
    });
  } catch (error) {
    platform.logger.logError('refillAlerts', error);
    store.set(alertStatusAtom, {
      permission,
      hasItemAlerts: false,
      scheduledUntilMs: null,
      hasFailed: true
    });
  }
});
