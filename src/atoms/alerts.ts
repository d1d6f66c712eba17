import { atom } from 'jotai';
import * as v from 'valibot';

import { createPreferenceAtom } from '@/atoms/preferences';
import type { TAlertPermission } from '@/lib/types/Notifier';

interface IAlertStatus {
  /** Null when it could not be read. */
  permission: TAlertPermission | null;
  /** Whether an upcoming item would alert on this device, given permission. */
  hasItemAlerts: boolean;
  /** When the last scheduled alert fires, in epoch milliseconds. */
  scheduledUntilMs: number | null;
  hasFailed: boolean;
}

/** The outcome of the last refill. Null before the first one. */
export const alertStatusAtom = atom<IAlertStatus | null>(null);

export const isAlertChipDismissedAtom = createPreferenceAtom(
  'alertChipDismissed',
  v.boolean(),
  false
);

export const isAlertChipShownAtom = atom((get) => {
  const status = get(alertStatusAtom);
  return (
    !!status?.hasItemAlerts && status.permission !== 'granted' && !get(isAlertChipDismissedAtom)
  );
});
