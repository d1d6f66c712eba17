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
  /** Why part of this page could not be read. `cursor` leaves that part unread. */
  errorCode?: TSyncErrorCode;
  /** A partition whose data in the cloud is malformed, so its records have to upload again. */
  damagedPartitionKey?: string;
}

export interface IPushResult {
  /** The cloud's copy of each record, unvalidated. `mergeIntoCloudCopy` says what it becomes. */
  cloudRecords: unknown[];
  /** Why the remaining records were not accepted. */
  errorCode: TSyncErrorCode | null;
  /** Replaces the cursor that was passed, so that the next pull skips this upload. */
  cursor?: string;
}

/** The user's private cloud storage. `push` and `pull` reject with a `SyncError`. */
export interface SyncStore {
  status(): Promise<TCloudStatus>;
  /** `since` is the cursor of an earlier page, or null to read everything. */
  pull(since: string | null): Promise<IPullPage>;
  /** `cursor` is the latest one. It tells the store what this device has read. */
  push(records: TRecord[], cursor?: string | null): Promise<IPushResult>;
  /** Calls `listener` when a pull is worthwhile: on a remote, account or connectivity change. */
  subscribe(listener: () => void): TUnsubscribe;
  /** Shows the platform's consent prompt. Present on stores that can report `needsConsent`. */
  requestConsent?(): Promise<void>;
  /** Turns sync off on this device alone, until the next `requestConsent`. */
  withdrawConsent?(): Promise<void>;
  /** Returns the address of the account that the user chose, or null while there is none. */
  getAccountName?(): string | null;
  /** Keeps the app and its timers running in the background until `work` settles. */
  holdBackgroundTime?(work: () => Promise<void>): Promise<void>;
}
