import { atom } from 'jotai';
import * as v from 'valibot';

import { entitlementAtom, trialStartAtom } from '@/atoms/access';
import { createPreferenceAtom } from '@/atoms/preferences';
import { TRIAL_DURATION_MS } from '@/lib/constants/access';
import type { TLanguage } from '@/lib/constants/languages';
import type { IAlert, TAlertPermission } from '@/lib/types/Notifier';
import type { ISnooze } from '@/utils/alerts/candidates';

const ALERT_PROBLEMS = ['noPermission', 'inexact'] as const;

export type TAlertProblem = (typeof ALERT_PROBLEMS)[number];

export interface IAlertStatus {
  /** Null when it could not be read. */
  permission: TAlertPermission | null;
  /** What the user must allow before alerts ring on time. */
  problem: TAlertProblem | null;
  /** Whether an upcoming item would alert on this device, given permission. */
  hasItemAlerts: boolean;
  /** When the last scheduled alert fires, in epoch milliseconds. */
  scheduledUntilMs: number | null;
  hasFailed: boolean;
}

/** The outcome of the last refill. Null before the first one. */
export const alertStatusAtom = atom<IAlertStatus | null>(null);

// What this process has already told the system, so that a refill repeats none of it.
export const labelLanguageAtom = atom<TLanguage | null>(null);
export const wasArmedExactlyAtom = atom<boolean | null>(null);
export const scheduledAlertsAtom = atom<IAlert[]>([]);
export const areScheduledAlertsStaleAtom = atom(true);

export const areDeviceAlertsOnAtom = createPreferenceAtom('deviceAlerts', v.boolean(), true);

export const dismissedAlertProblemAtom = createPreferenceAtom<TAlertProblem | null>(
  'dismissedAlertProblem',
  v.nullable(v.picklist(ALERT_PROBLEMS)),
  null
);

export const snoozesAtom = createPreferenceAtom<ISnooze[]>(
  'snoozes',
  v.array(
    v.object({ itemId: v.string(), dayKey: v.string(), dueMin: v.number(), fireAtMs: v.number() })
  ),
  []
);

/** The latest alert actions that were applied, by `getResponseKey`. */
export const appliedResponseKeysAtom = createPreferenceAtom<string[]>(
  'appliedAlertResponses',
  v.array(v.string()),
  []
);

/** When editing ends without a purchase, in epoch milliseconds. Infinity after a purchase. */
export const trialEndMsAtom = atom((get) =>
  get(entitlementAtom).status === 'active' ? Infinity : get(trialStartAtom) + TRIAL_DURATION_MS
);

/** The problem that the chip on the dial reports. */
export const reportedAlertProblemAtom = atom((get) => {
  const status = get(alertStatusAtom);
  return status?.hasItemAlerts && status.problem !== get(dismissedAlertProblemAtom)
    ? status.problem
    : null;
});
