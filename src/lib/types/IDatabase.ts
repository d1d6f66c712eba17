import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export interface IValueFormat<TValue> {
  /** Returns undefined when `json` is invalid. */
  parseValue(json: unknown): TValue | undefined;
  /** Extracts the usable part of a damaged value. */
  recoverValue?(text: string): TValue | undefined;
}

/** JSON values in a key-value store, with atomic transactions that outlive a failed write. */
export interface IDatabase {
  /** A later release wrote the store. Nothing is written to it. */
  isFormatNewer: boolean;
  /** Moves an unreadable value to a quarantine key and returns whatever can be recovered. */
  readValue<TValue>(key: string, format: IValueFormat<TValue>): TValue | undefined;
  /** An undefined `value` removes the key. Outside a transaction, the write is its own. */
  writeValue(key: string, value: unknown): void;
  listKeys(prefix: string): string[];
  /** Stores all the writes of `action` or none. A nested call joins the outer transaction. */
  runTransaction(action: () => void): void;
  /** Like `runTransaction`, for writes that hold the user's input. */
  runUserTransaction(action: () => void): void;
  /**
   * Whether a user transaction failed. Failed writes of any kind stay readable in memory and are
   * retried with the next one.
   */
  hasFailedWrites(): boolean;
  retryFailedWrites(): void;
  discardFailedWrites(): void;
  subscribe(listener: () => void): TUnsubscribe;
}
