import type { TRecord } from '@/lib/types/records';
import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export type TCloudStatus =
  | { state: 'available'; accountId: string }
  | { state: 'offline' | 'signedOut' | 'needsConsent' | 'unavailable' };

export type TSyncErrorCode =
  Exclude<TCloudStatus['state'], 'available'> | 'cloudErased' | 'quotaExceeded' | 'refused';

export interface IPullPage {
  /** Unvalidated: the cloud may hold anything. */
  records: unknown[];
  cursor: string;
  hasMore: boolean;
}

export interface IPushResult {
  /** The cloud's copy of each record, unvalidated. `mergeIntoCloudCopy` says what it becomes. */
  cloudRecords: unknown[];
  /** Why the remaining records were not accepted. */
  errorCode: TSyncErrorCode | null;
}

/** The user's private cloud storage. `push` and `pull` reject with a `SyncError`. */
export interface SyncStore {
  status(): Promise<TCloudStatus>;
  /** `since` is the cursor of an earlier page, or null to read everything. */
  pull(since: string | null): Promise<IPullPage>;
  push(records: TRecord[]): Promise<IPushResult>;
  /** Calls `listener` when a pull is worthwhile: on a remote, account or connectivity change. */
  subscribe(listener: () => void): TUnsubscribe;
  /** Shows the platform's consent prompt. Present on stores that can report `needsConsent`. */
  requestConsent?(): Promise<void>;
}
