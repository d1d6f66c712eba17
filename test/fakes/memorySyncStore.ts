import { SyncError } from '@/lib/errors/SyncError';
import type { SyncStore } from '@/lib/types/SyncStore';
import { mapInSlices, waitForDelay } from '@/utils/async';
import { createEmitter } from '@/utils/emitter';
import { isRecord, parseRecord } from '@/utils/records/parseRecord';
import { getCloudValueKey, mergeIntoCloudCopy } from '@/utils/sync/cloudCopies';

import { createMemoryCloud, type ICloudLog } from './memoryCloud';

export const SYNC_MODES = ['normal', 'slow', 'refusing', 'full', 'signedOut'] as const;

const PAGE_SIZE = 200;
const SLOW_DELAY_MS = 4000;

type TSyncMode = (typeof SYNC_MODES)[number];

export interface IMemorySyncStore extends SyncStore {
  cloud: ICloudLog;
  getMode(): TSyncMode;
  setMode(mode: TSyncMode): void;
  setOffline(isOffline: boolean): void;
}

/** One device's connection to `cloud`. Stores that share a cloud are devices on one account. */
export function createMemorySyncStore(cloud: ICloudLog = createMemoryCloud()): IMemorySyncStore {
  const changeEmitter = createEmitter();
  const latestRecords = new Map<string | undefined, unknown>();
  let indexed = { generation: 0, recordCount: 0 };
  let mode: TSyncMode = 'normal';
  let isOffline = false;

  // Returns the part of the log that is indexed. The server's work is sliced, so that it blocks no frame.
  async function openConnection(): Promise<unknown[]> {
    if (mode === 'slow') await waitForDelay(SLOW_DELAY_MS);
    if (mode === 'signedOut') throw new SyncError('signedOut');
    if (isOffline) throw new SyncError('offline');

    if (indexed.generation !== cloud.getGeneration()) {
      latestRecords.clear();
      indexed = { generation: cloud.getGeneration(), recordCount: 0 };
    }
    const log = [...cloud.readRecords()];
    await mapInSlices(log.slice(indexed.recordCount), indexValue);
    indexed.recordCount = log.length;
    return log;
  }

  // Two connections can append versions of one record without seeing each other's.
  function indexValue(value: unknown): void {
    const recordKey = getCloudValueKey(value);
    if (recordKey === undefined) return;
    const latest = latestRecords.get(recordKey);
    const record = isRecord(latest) ? parseRecord(value) : undefined;
    latestRecords.set(recordKey, record ? (mergeIntoCloudCopy(latest, record) ?? latest) : value);
  }

  function findLatest(value: unknown): unknown {
    return latestRecords.get(getCloudValueKey(value));
  }

  cloud.subscribe(changeEmitter.emit);
  return {
    cloud,
    subscribe: changeEmitter.subscribe,
    getMode: () => mode,
    setMode(nextMode) {
      const hasAccountChanged = mode === 'signedOut' || nextMode === 'signedOut';
      mode = nextMode;
      if (hasAccountChanged) changeEmitter.emit();
    },
    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
      changeEmitter.emit();
    },
    async status() {
      if (mode === 'signedOut') return { state: 'signedOut' };
      return isOffline ? { state: 'offline' } : { state: 'available', accountId: cloud.accountId };
    },
    async pull(since) {
      const log = await openConnection();
      const [generation, offset] = since?.split(':').map(Number) ?? [cloud.getGeneration(), 0];
      if (generation !== cloud.getGeneration()) throw new SyncError('cloudErased');

      const records = log
        .slice(offset, offset + PAGE_SIZE)
        .map((value) => findLatest(value) ?? value);
      const nextOffset = offset + records.length;
      return {
        records: [...new Set(records)],
        cursor: `${generation}:${nextOffset}`,
        hasMore: nextOffset < log.length
      };
    },
    async push(records) {
      await openConnection();
      if (mode === 'refusing') throw new SyncError('refused');
      if (mode === 'full') throw new SyncError('quotaExceeded');

      const replacements = await mapInSlices(records, (record) =>
        mergeIntoCloudCopy(findLatest(record), record)
      );
      const cloudRecords = records.map(
        (record, index) => replacements[index] ?? findLatest(record)
      );
      const acceptedRecords = replacements.filter((record) => record !== null);
      if (acceptedRecords.length > 0) cloud.appendRecords(acceptedRecords);
      return { cloudRecords, errorCode: null };
    }
  };
}
