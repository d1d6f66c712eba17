import type { TUnsubscribe } from '@/lib/types/TUnsubscribe';
import { createEmitter } from '@/utils/emitter';

/** The data of one cloud account: an append-only log of the record versions that it accepted. */
export interface ICloudLog {
  accountId: string;
  /** Changes when the log is erased, which invalidates every cursor. */
  getGeneration(): number;
  readRecords(): unknown[];
  appendRecords(records: unknown[]): void;
  eraseRecords(): void;
  subscribe(listener: () => void): TUnsubscribe;
}

export function createMemoryCloud(accountId = 'account-1'): ICloudLog {
  const changeEmitter = createEmitter();
  let generation = 0;
  let records: unknown[] = [];

  return {
    accountId,
    getGeneration: () => generation,
    readRecords: () => records,
    appendRecords(newRecords) {
      records.push(...JSON.parse(JSON.stringify(newRecords)));
      changeEmitter.emit();
    },
    eraseRecords() {
      generation += 1;
      records = [];
    },
    subscribe: changeEmitter.subscribe
  };
}
