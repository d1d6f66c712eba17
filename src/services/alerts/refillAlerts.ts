import {
  alertStatusAtom,
  areDeviceAlertsOnAtom,
  areScheduledAlertsStaleAtom,
  dismissedAlertProblemAtom,
  type IAlertStatus,
  snoozesAtom,
  type TAlertProblem,
  trialEndMsAtom
} from '@/atoms/alerts';
import { localizerAtom } from '@/atoms/locale';
import { settingsAtom } from '@/atoms/settings';
import { REFILL_ALERT_ID } from '@/lib/constants/alerts';
import type { IRuntime } from '@/lib/types/IRuntime';
import type { IAlert, TAlertPermission } from '@/lib/types/Notifier';
import { createAlertDayFilter } from '@/services/alerts/alertDays';
import { dismissAnsweredAlerts } from '@/services/alerts/alertResponses';
import { armAlerts, registerLabels, replacePendingAlerts } from '@/services/alerts/systemSchedule';
import { createDayReader } from '@/services/days';
import { defineExclusiveTask } from '@/services/exclusiveTask';
import { listUpcomingAlerts } from '@/utils/alerts/upcomingAlerts';
import { readClock } from '@/utils/wallClock';

const UNKNOWN_STATUS = { permission: null, problem: null, hasItemAlerts: false };

function listDeviceAlerts(runtime: IRuntime): IAlert[] {
  const { platform, store } = runtime;
  if (!store.get(areDeviceAlertsOnAtom)) return [];
  return listUpcomingAlerts({
    clock: readClock(platform.clock),
    settings: store.get(settingsAtom),
    localizer: store.get(localizerAtom),
    readDay: createDayReader(runtime),
    mayHaveAlerts: createAlertDayFilter(runtime),
    snoozes: store.get(snoozesAtom),
    trialEndMs: store.get(trialEndMsAtom)
  });
}

function findProblem(permission: TAlertPermission, isExact: boolean): TAlertProblem | null {
  if (permission !== 'granted') return 'noPermission';
  return isExact ? null : 'inexact';
}

async function updateSchedule(runtime: IRuntime): Promise<IAlertStatus> {
  const { notifier } = runtime.platform;
  await registerLabels(runtime);
  const [permission, isExact] = await Promise.all([
    notifier.permission(),
    notifier.canScheduleExactly()
  ]);
  await armAlerts(runtime, isExact);

  const upcomingAlerts = listDeviceAlerts(runtime);
  const alerts = permission === 'granted' ? upcomingAlerts : [];
  await replacePendingAlerts(runtime, alerts);
  await dismissAnsweredAlerts(runtime);

  return {
    permission,
    problem: findProblem(permission, isExact),
    hasItemAlerts: upcomingAlerts.some(({ payload }) => payload.itemIds),
    scheduledUntilMs: alerts.findLast(({ id }) => id !== REFILL_ALERT_ID)?.payload.fireAtMs ?? null,
    hasFailed: false
  };
}

/** Makes the pending alerts match the days. It never rejects: `alertStatusAtom` has the outcome. */
export const refillAlerts = defineExclusiveTask(async (runtime) => {
  const { platform, store } = runtime;
  try {
    const status = await updateSchedule(runtime);
    const wasProblemFixed = store.get(alertStatusAtom)?.problem && !status.problem;
    store.set(alertStatusAtom, status);

    // A problem that returns after it was fixed is reported again.
    if (wasProblemFixed && store.get(dismissedAlertProblemAtom))
      store.set(dismissedAlertProblemAtom, null);
  } catch (error) {
    platform.logger.logError('refillAlerts', error);
    const lastStatus = store.get(alertStatusAtom) ?? UNKNOWN_STATUS;
    store.set(areScheduledAlertsStaleAtom, true);
    store.set(alertStatusAtom, { ...lastStatus, scheduledUntilMs: null, hasFailed: true });
  }
});

/** Refills against the system's own list, which can change while the app is away. */
export function reconcileAlerts(runtime: IRuntime): Promise<void> {
  runtime.store.set(areScheduledAlertsStaleAtom, true);
  return refillAlerts(runtime);
}
