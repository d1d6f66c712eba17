import {
  areScheduledAlertsStaleAtom,
  labelLanguageAtom,
  scheduledAlertsAtom,
  wasArmedExactlyAtom
} from '@/atoms/alerts';
import { localizerAtom } from '@/atoms/locale';
import { ALERT_EXTENSION_MIN } from '@/lib/constants/alerts';
import { MS_PER_MINUTE } from '@/lib/constants/time';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IAlert } from '@/lib/types/Notifier';
import { excludeAlerts } from '@/utils/alerts/alertDifference';

/** Names the channel and the actions, once for each language in a process. */
export async function registerLabels({ platform, store }: IRuntime): Promise<void> {
  const { getText, language } = store.get(localizerAtom);
  if (store.get(labelLanguageAtom) === language) return;

  await platform.notifier.setLabels({
    channelName: getText('alerts.heading'),
    actionTitles: {
      done: getText('alerts.doneAction'),
      extend: getText('alerts.extendAction', { minutes: ALERT_EXTENSION_MIN })
    }
  });
  store.set(labelLanguageAtom, language);
}

/** Arms the listed alerts once in each process, and again when exact alarms are granted. */
export async function armAlerts({ platform, store }: IRuntime, isExact: boolean): Promise<void> {
  if (store.get(wasArmedExactlyAtom) === isExact) return;
  await platform.notifier.armPending();
  store.set(wasArmedExactlyAtom, isExact);
}

async function readPendingAlerts({ platform, store }: IRuntime): Promise<IAlert[]> {
  const nowMs = platform.clock.getNowMs();
  const isFuture = ({ payload }: IAlert): boolean => payload.fireAtMs > nowMs;
  if (!store.get(areScheduledAlertsStaleAtom))
    return store.get(scheduledAlertsAtom).filter(isFuture);

  // An alert of this minute is being delivered, and cancelling it would lose it.
  store.set(areScheduledAlertsStaleAtom, false);
  const alerts = await platform.notifier.pending();
  return alerts.filter(
    (alert) => isFuture(alert) || alert.payload.fireAtMs <= nowMs - MS_PER_MINUTE
  );
}

/** Makes `alerts` the pending ones. It cancels before it adds, so the system's limit is never exceeded. */
export async function replacePendingAlerts(runtime: IRuntime, alerts: IAlert[]): Promise<void> {
  const { notifier } = runtime.platform;
  const pendingAlerts = await readPendingAlerts(runtime);
  for (const { id } of excludeAlerts(pendingAlerts, alerts)) await notifier.cancel(id);
  for (const { id, fireAt, title, body, payload } of excludeAlerts(alerts, pendingAlerts)) {
    await notifier.schedule(id, fireAt, title, body, payload);
  }
  runtime.store.set(scheduledAlertsAtom, alerts);
}
