import type { TSyncErrorCode } from '@/lib/types/SyncStore';

export type TSyncFailure = Extract<TSyncErrorCode, 'refused' | 'quotaExceeded'>;
export type TSyncPhase = 'syncing' | 'idle' | 'accountChanged' | TSyncErrorCode;

export interface SyncState {
  /** Epoch milliseconds. */
  lastSyncAt: number | null;
  pendingCount: number;
  lastError: TSyncFailure | null;
}
