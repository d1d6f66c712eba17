import { atom } from 'jotai';

import type { TAlertPermission } from '@/lib/types/Notifier';

interface IAlertStatus {
  /** Null when it could not be read. */
  permission: TAlertPermission | null;
  /** When the last scheduled alert fires, in epoch milliseconds. */
  scheduledUntilMs: number | null;
  hasFailed: boolean;
}

/** The outcome of the last refill. Null before the first one. */
export const alertStatusAtom = atom<IAlertStatus | null>(null);
