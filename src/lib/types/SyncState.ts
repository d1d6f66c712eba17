import type { SYNC_FAILURES } from '@/lib/constants/syncFailures';
import type { TSyncErrorCode } from '@/lib/types/SyncStore';

export type TSyncFailure = (typeof SYNC_FAILURES)[number];
export type TSyncPhase =
  'syncing' | 'idle' | 'accountChanged' | 'updateNeeded' | TSyncErrorCode | TSyncFailure;

export interface SyncState {
  /** Epoch milliseconds. */
  lastSyncAt: number | null;
  pendingCount: number;
  lastError: TSyncFailure | null;
}
