import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';

export interface IValueFormat<TValue> {
  isValid(json: unknown): json is TValue;
  /** Extracts the usable part of an invalid value. */
  recoverValue?(json: unknown): TValue | undefined;
}

/** JSON values in a key-value store, with atomic transactions that outlive a failed write. */
export interface IDatabase {
  /** Moves an unreadable value to a quarantine key and returns whatever can be recovered. */
  readValue<TValue>(key: string, format: IValueFormat<TValue>): TValue | undefined;
  /** An undefined `value` removes the key. Outside a transaction, the write is its own. */
  writeValue(key: string, value: unknown): void;
  listKeys(prefix: string): string[];
  /** Stores all the writes of `action` or none. A nested call joins the outer transaction. */
  runTransaction(action: () => void): void;
  /** Failed writes stay readable in memory until they are retried or discarded. */
  hasFailedWrites(): boolean;
  retryFailedWrites(): void;
  discardFailedWrites(): void;
  subscribe(listener: () => void): TUnsubscribe;
}
