import type { ICloudLog } from '../../test/fakes/memoryCloud';

const HEAD_KEY = 'halora-cloud/head';

interface ILogHead {
  generation: number;
  batchCount: number;
}

function getBatchKey(batchIndex: number): string {
  return `halora-cloud/batch/${batchIndex}`;
}

function readHead(): ILogHead {
  return JSON.parse(localStorage.getItem(HEAD_KEY) ?? '{"generation":0,"batchCount":0}');
}

/** A simulated cloud account in localStorage, shared by all tabs through storage events. */
export function createBrowserCloud(): ICloudLog {
  let cache = { generation: 0, batchCount: 0, records: [] as unknown[] };

  return {
    accountId: 'dev-account',
    getGeneration: () => readHead().generation,
    readRecords() {
      const { generation, batchCount } = readHead();
      if (generation !== cache.generation) cache = { generation, batchCount: 0, records: [] };
      for (; cache.batchCount < batchCount; cache.batchCount++) {
        cache.records.push(
          ...JSON.parse(localStorage.getItem(getBatchKey(cache.batchCount)) ?? '[]')
        );
      }
      return cache.records;
    },
    appendRecords(records) {
      const head = readHead();
      localStorage.setItem(getBatchKey(head.batchCount), JSON.stringify(records));
      localStorage.setItem(HEAD_KEY, JSON.stringify({ ...head, batchCount: head.batchCount + 1 }));
    },
    eraseRecords() {
      localStorage.setItem(
        HEAD_KEY,
        JSON.stringify({ generation: readHead().generation + 1, batchCount: 0 })
      );
    },
    subscribe(listener) {
      function handleStorage(event: StorageEvent): void {
        if (event.key === HEAD_KEY) listener();
      }
      addEventListener('storage', handleStorage);
      return () => removeEventListener('storage', handleStorage);
    }
  };
}
