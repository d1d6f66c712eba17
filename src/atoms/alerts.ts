import { atom } from 'jotai';

import type { TAlertPermission } from '@/lib/types/Notifier';

interface IAlertStatus {
  permission: TAlertPermission;
  /** When the last scheduled alert fires, in epoch milliseconds. */
  scheduledUntilMs: number | null;
  hasFailed: boolean;
}

/** The outcome of the last refill. Null before the first one. */
export const alertStatusAtom = atom<IAlertStatus | null>(null);

/** Incremented when the user saves something with alerts on. The first asks for permission. */
export const alertingSaveCountAtom = atom(0);
